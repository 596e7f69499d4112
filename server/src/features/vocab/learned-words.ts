import { and, eq, gte } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/database.js';
import { vocabEntries } from '../../db/schema/sync.js';
import { limits } from '../../limits.js';
import { readSyncState } from '../mutations/run-mutation.js';

const MAX_CACHED_WORD_IDS = 500_000;

/** Returns a function that lists a user's learned words, cached until the user's next change on any instance. */
export function createLearnedWordLister(database: Database): (user: { id: string }) => Promise<string[]> {
  const cache = new LRUCache<string, { sequence: number; wordIds: string[] }>({
    maxSize: MAX_CACHED_WORD_IDS,
    sizeCalculation: ({ wordIds }) => wordIds.length + 1,
  });

  return async ({ id: userId }) => {
    const state = await readSyncState(database, userId);
    const cached = cache.get(userId);
    if (cached?.sequence === state.lastSequence) return cached.wordIds;

    // A delete resets the interval, so no tombstone matches and the index alone answers.
    const rows = await database
      .select({ wordId: vocabEntries.wordId })
      .from(vocabEntries)
      .where(
        and(eq(vocabEntries.userId, userId), gte(vocabEntries.intervalDays, limits.learnedIntervalDays)),
      );
    const wordIds = rows.map((row) => row.wordId);
    cache.set(userId, { sequence: state.lastSequence, wordIds });
    return wordIds;
  };
}
