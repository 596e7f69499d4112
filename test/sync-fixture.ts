import { createSyncApi } from '@/features/sync/engine/sync-api';
import { syncEngine } from '@/features/sync/sync-store';
import { callApi } from '@/lib/api/client';
import type { Schemas, Song } from '@/lib/api/types';

import { mockApiRoute } from './fake-api';
import { signInTestUser } from './test-session';

const USER_ID = 'user-1';
const CREATED_AT = '2026-01-01T00:00:00.000Z';

export function createVocabEntry(fields: Partial<Schemas['VocabEntry']> = {}): Schemas['VocabEntry'] {
  const wordId = fields.wordId ?? 'word-1';
  return {
    id: wordId,
    userId: USER_ID,
    wordId,
    word: {
      hanzi: '时间',
      traditional: '時間',
      pinyin: 'shí jiān',
      tones: [2, 1],
      meaningsEn: ['time'],
      meaningsEs: ['tiempo'],
      hskLevel: 2,
      isDefaultReading: true,
    },
    sourceSongId: null,
    sourceLineId: null,
    sourceSong: null,
    sourceLine: null,
    origin: 'manual',
    lookupCount: 0,
    dueAt: CREATED_AT,
    intervalDays: 0,
    ease: 2.5,
    firstReviewedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function createPlaylistRecord(fields: Partial<Schemas['Playlist']> = {}): Schemas['Playlist'] {
  return {
    id: 'playlist-1',
    userId: USER_ID,
    name: 'Ballads',
    songIds: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function createChangePage(fields: Partial<Schemas['ChangePage']> = {}): Schemas['ChangePage'] {
  return {
    vocabEntries: [],
    deletedWordIds: [],
    playlists: [],
    deletedPlaylistIds: [],
    settings: {},
    cursor: '1',
    hasMore: false,
    isReset: false,
    serverTime: new Date().toISOString(),
    ...fields,
  };
}

/**
 * Signs in with these records on the server and waits for the real engine to download them. No write route is mocked,
 * so later edits stay queued, as they do offline, and show in `useSyncStore`.
 */
export async function signInWithRecords({
  songs,
  ...changes
}: Partial<Schemas['ChangePage']> & { songs?: Song[] } = {}): Promise<void> {
  mockApiRoute('GET /sync/changes', ({ query }) => createChangePage(query.cursor ? {} : changes));
  if (songs) mockApiRoute('GET /songs', () => ({ items: songs, nextCursor: null }));
  syncEngine.switchAccount({ userId: USER_ID, api: createSyncApi(callApi) });
  await syncEngine.synchronize();
  await signInTestUser({ id: USER_ID });
}

beforeEach(() => syncEngine.switchAccount(null));
