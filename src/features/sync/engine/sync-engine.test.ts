import { randomUUID } from 'node:crypto';

import { limits } from '@/lib/api/limits.generated';
import { MAX_VALUE_BYTES } from '@/lib/storage';
import { MemoryStorage } from '@test/memory-storage';
import { createLine, createSong, createToken, createWord } from '@test/song-fixtures';
import { createChangePage, createPlaylistRecord, createVocabEntry } from '@test/sync-fixture';

import { chunkArray } from './chunk-array';
import { LimitError } from './limit-error';
import { SyncEngine } from './sync-engine';
import type { ChangePage } from './sync-types';
import { createSaveEdits, createScheduleEdits } from './vocab-edits';

const wordToSave = { word: createWord(createToken('雨', 'yǔ')) };

/** `pages` are the server's next answers; after them it reports no changes. */
function startEngine(storage = new MemoryStorage(), pages: ChangePage[] = []) {
  const api = {
    sendMutation: jest.fn(async () => null),
    fetchChanges: jest.fn(async (_cursor: string | null) => pages.shift() ?? createChangePage()),
    fetchPublishedSongs: jest.fn(async (ids: string[]) => ids.map((id) => createSong({ id }))),
  };
  const onEvent = jest.fn();
  const engine = new SyncEngine({
    storage,
    getDeviceTime: Date.now,
    createId: randomUUID,
    onStateChange: jest.fn(),
    onEvent,
  });
  engine.switchAccount({ userId: 'user-1', api });
  return { engine, api, storage, pages, onEvent };
}

async function restartOffline(storage: MemoryStorage) {
  const device = startEngine(storage);
  device.api.sendMutation.mockRejectedValue(new Error('offline'));
  device.api.fetchChanges.mockRejectedValue(new Error('offline'));
  await device.engine.synchronize();
  return device;
}

function createSource(tokenCount: number, tokenText: string, translation: string) {
  const pinyin = [...tokenText].map(() => 'zhuāng').join(' ');
  const token = createToken(tokenText, pinyin, { wordId: 'w'.repeat(16), estimatedLevel: 3 });
  const line = createLine(0, Array(tokenCount).fill(token), {
    id: randomUUID(),
    translationEn: translation,
    translationEs: translation,
  });
  return { song: createSong({ id: randomUUID(), artworkUrl: `/media/${'a'.repeat(64)}.webp` }), line };
}

function createWords(count: number, source: ReturnType<typeof createSource>) {
  const meanings = ['a meaning of ordinary length', 'another sense', 'a third, rarer sense'];
  const word = createWord(createToken('时间', 'shí jiān'), { meaningsEn: meanings, meaningsEs: meanings });
  return Array.from({ length: count }, (_, index) => ({
    word: { ...word, id: String(index).padStart(16, 'w') },
    source,
  }));
}

function createDownload(words: ReturnType<typeof createWords>): ChangePage[] {
  const entries = createSaveEdits(startEngine().engine.getState(), words)
    .flatMap((edit) => ('snapshots' in edit ? edit.snapshots : []))
    .map(createVocabEntry);
  return chunkArray(entries, 500).map((vocabEntries) => createChangePage({ vocabEntries, hasMore: true }));
}

function listValueSizes(storage: MemoryStorage) {
  return [...storage.values.values()].map((value) => Buffer.byteLength(value));
}

describe('with 20,000 words', () => {
  const words = createWords(
    limits.savedWords,
    createSource(8, '时间', 'A translation of a line of ordinary length'),
  );
  const device = startEngine(new MemoryStorage(), createDownload(words));
  beforeAll(() => device.engine.synchronize());

  it("uses at most half of Android's storage, which app.config.ts raises to 64 MB", () => {
    expect(listValueSizes(device.storage).reduce((total, size) => total + size)).toBeLessThan(
      32 * 1024 * 1024,
    );
  });

  it('restores every entry without a connection', async () => {
    const { engine } = await restartOffline(device.storage);

    const { entriesByWordId } = engine.getState();
    const { id } = words.at(-1)!.word;
    expect(entriesByWordId.size).toBe(limits.savedWords);
    expect(entriesByWordId.get(id)).toEqual(device.engine.getState().entriesByWordId.get(id));
  });

  it('writes less than 100 KB for one review and its sync', async () => {
    const entry = createVocabEntry({ wordId: words[777]!.word.id, intervalDays: 3 });
    device.storage.writtenByteCount = 0;

    await device.engine.edit((state) => createScheduleEdits(state, entry.wordId, entry));
    device.pages.push(createChangePage({ vocabEntries: [entry] }));
    await device.engine.synchronize();

    expect(device.storage.writtenByteCount).toBeLessThan(100_000);
  });

  it('refuses one more word', async () => {
    await expect(device.engine.edit((state) => createSaveEdits(state, [wordToSave]))).rejects.toThrow(
      LimitError,
    );
  });
});

it('keeps every value under 1 MB when lines and playlists have the greatest length', async () => {
  const words = createWords(200, createSource(limits.lineLength, '𠮷', 'ñ'.repeat(1000)));
  const songIds = Array.from({ length: limits.songsPerPlaylist }, (_, index) =>
    String(index).padStart(64, 's'),
  );
  const playlists = Array.from({ length: 20 }, (_, index) =>
    createPlaylistRecord({ id: `playlist-${index}`, songIds }),
  );
  const { engine, storage } = startEngine(new MemoryStorage(), [
    ...createDownload(words.slice(100)),
    createChangePage({ playlists }),
  ]);

  await engine.synchronize();
  await engine.edit((state) => createSaveEdits(state, words));

  expect(Math.max(...listValueSizes(storage))).toBeLessThan(MAX_VALUE_BYTES);
});

it('does not show an edit that the storage refused', async () => {
  const { engine, storage } = startEngine();
  storage.remainingWriteCount = 0;

  await expect(engine.edit((state) => createSaveEdits(state, [wordToSave]))).rejects.toThrow('full');

  expect(engine.getState().entriesByWordId.size).toBe(0);
});

it('reports a corrupt queued edit and keeps the others', async () => {
  const { engine, storage } = startEngine();
  await engine.edit(() => [{ type: 'deleteWord', wordId: 'other' }]);
  await engine.edit((state) => createSaveEdits(state, [wordToSave]));
  storage.values.set(storage.listKeys('queue/')[0]!, '{"edit":{"ty');

  const restarted = await restartOffline(storage);

  expect(restarted.onEvent.mock.calls).toEqual([[{ type: 'editUnreadable' }]]);
  expect(restarted.engine.getState().entriesByWordId.has(wordToSave.word.id)).toBe(true);
});

it.each([
  ['a missing page', '/vocab/', undefined],
  ['a page of the wrong shape', '/vocab/', '{}'],
  ['a corrupt checkpoint', 'checkpoint', '{"curs'],
])('downloads everything again after %s', async (_title, keyPart, value) => {
  const { engine, storage } = startEngine(new MemoryStorage(), [
    createChangePage({ vocabEntries: [createVocabEntry()] }),
  ]);
  await engine.synchronize();
  const key = storage.listKeys(keyPart)[0]!;
  if (value) storage.values.set(key, value);
  else storage.values.delete(key);

  const { api } = await restartOffline(storage);

  expect(api.fetchChanges.mock.calls).toEqual([[null]]);
});

it('keeps the identity of every collection in a sync without changes', async () => {
  const { engine } = startEngine(new MemoryStorage(), [
    createChangePage({ vocabEntries: [createVocabEntry()] }),
  ]);
  await engine.synchronize();
  const previous = engine.getState();

  await engine.synchronize();

  for (const name of ['entriesByWordId', 'playlistsById', 'songsById', 'settings'] as const) {
    expect(engine.getState()[name]).toBe(previous[name]);
  }
});

it('keeps the identity of the vocabulary when sending an edit fails', async () => {
  const { engine } = await restartOffline(new MemoryStorage());
  await engine.edit((state) => createSaveEdits(state, [wordToSave]));
  const previous = engine.getState();

  await engine.synchronize();

  expect(engine.getState().entriesByWordId).toBe(previous.entriesByWordId);
});

it('stops sending a queue when the account changes during a sync', async () => {
  const { engine, api } = startEngine();
  await engine.edit(() => ['first', 'second'].map((wordId) => ({ type: 'deleteWord', wordId })));
  api.sendMutation.mockImplementation(async () => {
    engine.switchAccount(null);
    return null;
  });

  await engine.synchronize();

  expect(api.sendMutation).toHaveBeenCalledTimes(1);
});

it('leaves nothing in storage when the account is cleared during a sync', async () => {
  const { engine, api, storage } = startEngine(new MemoryStorage(), [
    createChangePage({ vocabEntries: [createVocabEntry()] }),
  ]);
  await engine.synchronize();
  await engine.edit((state) => createSaveEdits(state, [wordToSave]));
  api.fetchChanges.mockImplementation(async () => {
    await engine.clearAccountData('user-1');
    return createChangePage({ vocabEntries: [createVocabEntry()] });
  });

  await engine.synchronize();

  expect([...storage.values.keys()]).toEqual([]);
});

it("removes an expired session's records, but not its queue, when another account opens", async () => {
  const { engine, api, storage } = startEngine(new MemoryStorage(), [
    createChangePage({ vocabEntries: [createVocabEntry()] }),
  ]);
  await engine.synchronize();
  await engine.edit((state) => createSaveEdits(state, [wordToSave]));

  engine.switchAccount({ userId: 'user-2', api });
  await engine.synchronize();

  expect(storage.listKeys('user-1')).toEqual(['tonelark:sync:v1/queue/user-1/000000000000']);
});

it('keeps the songs of a playlist for offline use', async () => {
  const playlists = [createPlaylistRecord({ songIds: ['song-1'] })];
  const { engine, storage } = startEngine(new MemoryStorage(), [createChangePage({ playlists })]);
  await engine.synchronize();

  const restarted = await restartOffline(storage);

  expect(restarted.engine.getState().songsById.get('song-1')).toEqual(createSong());
});
