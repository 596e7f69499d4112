import { eq, inArray, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Transaction } from '../../db/database.js';
import { catalogueState, songs } from '../../db/schema/songs.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { type CatalogueEntry, CatalogueIndex } from './catalogue-index.js';

/** The longest that another instance's change goes unnoticed. */
const VERSION_CHECK_INTERVAL_MS = 1000;
const LOAD_BATCH_SIZE = 200;

export interface Catalogue {
  /** Returns the published songs. `index.version` suits as a cache key for anything derived from songs or words. */
  getIndex(): Promise<CatalogueIndex>;
  /** Throws `not_found` unless the song is published. */
  getEntry(songId: string): Promise<CatalogueEntry>;
  /** Runs `change` in a transaction under a new catalogue version, which invalidates every instance's caches. */
  applyChange<Result>(
    change: (transaction: Transaction, version: number) => Promise<Result>,
  ): Promise<Result>;
}

export function createCatalogue({ database }: Pick<Dependencies, 'database'>): Catalogue {
  const index = new CatalogueIndex();
  const runSerially = pLimit(1);
  let lastRefresh: { startTime: number; promise: Promise<void> } | null = null;

  async function loadChanges(): Promise<void> {
    const [state] = await database.select().from(catalogueState);
    if (!state || state.version === index.version) return;

    // Comparing every song's version also holds when a restored database has lost recent changes.
    const publishedSongs = await database
      .select({ id: songs.id, version: songs.version })
      .from(songs)
      .where(eq(songs.status, 'published'));
    const changedIds = publishedSongs
      .filter(({ id, version }) => index.findEntry(id)?.version !== version)
      .map(({ id }) => id);
    for (const ids of chunk(changedIds, LOAD_BATCH_SIZE)) {
      for (const row of await database.select().from(songs).where(inArray(songs.id, ids)))
        index.applyRow(row);
    }
    index.retainSongs(new Set(publishedSongs.map(({ id }) => id)));
    index.version = state.version;
  }

  async function getIndex(): Promise<CatalogueIndex> {
    const now = performance.now();
    if (!lastRefresh || now - lastRefresh.startTime >= VERSION_CHECK_INTERVAL_MS) {
      lastRefresh = { startTime: now, promise: runSerially(loadChanges) };
    }
    await lastRefresh.promise;
    return index;
  }

  return {
    getIndex,

    async getEntry(songId) {
      const entry = (await getIndex()).findEntry(songId);
      if (!entry) throw new ApiError('not_found', `No published song has id "${songId}"`);
      return entry;
    },

    async applyChange(change) {
      const result = await database.transaction(async (transaction) => {
        // Versions follow the clock, so a restored database reuses none that is a cache key.
        // The row stays locked until commit, which serializes changes.
        const clockVersion = Date.now();
        await transaction
          .insert(catalogueState)
          .values({ id: 1, version: clockVersion })
          .onDuplicateKeyUpdate({
            set: { version: sql`GREATEST(${catalogueState.version} + 1, ${clockVersion})` },
          });
        const [state] = await transaction.select().from(catalogueState);
        return change(transaction, state!.version);
      });
      lastRefresh = null;
      return result;
    },
  };
}
