import { getUnixTime } from 'date-fns';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import {
  type PlaylistRow,
  playlists,
  type UserSettingRow,
  userSettings,
  vocabEntries,
  type VocabEntryRow,
} from '../../db/schema/sync.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { readSyncState, type SyncDependencies } from '../mutations/run-mutation.js';
import { toPlaylist } from '../playlists/playlist-service.js';
import { decodeSettings } from '../settings/settings-service.js';
import { toVocabEntry } from '../vocab/vocab-records.js';
import type { ChangePage, ChangeQuery } from './sync-schemas.js';

export interface SyncService {
  listChanges(user: UserRow, query: ChangeQuery): Promise<ChangePage>;
}

interface ChangedRows {
  entryRows: VocabEntryRow[];
  playlistRows: PlaylistRow[];
  settingRows: UserSettingRow[];
}

interface SequenceRange {
  userId: string;
  afterSequence: number;
  lastSequence: number;
}

function matchRange(
  table: typeof vocabEntries | typeof playlists | typeof userSettings,
  { userId, afterSequence, lastSequence }: SequenceRange,
): SQL | undefined {
  return and(eq(table.userId, userId), gt(table.sequence, afterSequence), lte(table.sequence, lastSequence));
}

/** Returns the first `limit` changed entries and all other changes up to the last of them. */
async function readChangedRows(
  database: Database,
  range: SequenceRange,
  limit: number,
): Promise<ChangedRows & { endSequence: number }> {
  if (range.afterSequence === range.lastSequence) {
    return { entryRows: [], playlistRows: [], settingRows: [], endSequence: range.lastSequence };
  }
  const entryRows = await database
    .select()
    .from(vocabEntries, { forceIndex: 'vocab_entries_feed' })
    .where(matchRange(vocabEntries, range))
    .orderBy(vocabEntries.sequence)
    .limit(limit);
  const endSequence = entryRows[limit - 1]?.sequence ?? range.lastSequence;
  const pageRange = { ...range, lastSequence: endSequence };
  const [playlistRows, settingRows] = await Promise.all([
    database.select().from(playlists).where(matchRange(playlists, pageRange)),
    database.select().from(userSettings).where(matchRange(userSettings, pageRange)),
  ]);
  return { entryRows, playlistRows, settingRows, endSequence };
}

/** Invalidates every cursor. A restored database may lack records that devices hold, and no feed reports those. */
export async function resetSyncCursors(database: Database, now: Date): Promise<void> {
  await database.update(users).set({ syncGeneration: getUnixTime(now) });
}

export function createSyncService({ database, getCurrentTime }: SyncDependencies): SyncService {
  return {
    async listChanges({ id: userId, syncGeneration }, query) {
      // Every sequence up to lastSequence is committed. A row that changes during this read moves past it.
      const { lastSequence } = await readSyncState(database, userId);
      const [generation, sequence = 0] = query.cursor?.split('_').map(Number) ?? [];
      // A cursor is ahead of the feed only after the database was restored from a backup.
      const isReset = generation !== syncGeneration || sequence > lastSequence;
      const afterSequence = isReset ? 0 : sequence;
      const rows = await readChangedRows(database, { userId, afterSequence, lastSequence }, query.limit);

      const [deletedEntries, liveEntries] = partition(rows.entryRows, (row) => row.isDeleted);
      const [deletedPlaylists, livePlaylists] = partition(rows.playlistRows, (row) => row.isDeleted);
      return {
        vocabEntries: liveEntries.map(toVocabEntry),
        deletedWordIds: deletedEntries.map((row) => row.wordId),
        playlists: livePlaylists.map(toPlaylist),
        deletedPlaylistIds: deletedPlaylists.map((row) => row.id),
        settings: decodeSettings(rows.settingRows),
        cursor: `${syncGeneration}_${rows.endSequence}`,
        hasMore: rows.endSequence < lastSequence,
        isReset,
        serverTime: getCurrentTime().toISOString(),
      };
    },
  };
}
