import fc from 'fast-check';

import {
  createNewPlaylistEdits,
  createPlaylistChangeEdits,
} from '../src/features/sync/engine/playlist-edits';
import {
  createReference,
  createSaveEdits,
  createScheduleEdits,
} from '../src/features/sync/engine/vocab-edits';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { listWordsToSave, SyncDevice, synchronizeAll } from './support/sync-device';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 30);
const RUN_TIMEOUT_MS = 20_000;
const DAY_MS = 24 * 60 * 60 * 1000;
const DUE_AT = '2030-01-01T00:00:00.000Z';
const EDITED_WORD_COUNT = 3;

function pickItem(items, number) {
  return items[number % items.length];
}

function createChangeEdits(state, number, change) {
  return createPlaylistChangeEdits(state, pickItem([...state.playlistsById.keys()], number), change);
}

/** Each derives an edit from what its device shows, as a screen does. `number` selects the record and the value. */
function createEditBuilders(words, songs) {
  const editedWords = words.slice(0, EDITED_WORD_COUNT);
  const lookedUpWord = words[EDITED_WORD_COUNT];
  const getWordId = (number) => pickItem(editedWords, number).word.id;
  let playlistCount = 0;
  return {
    save: (state, number) => createSaveEdits(state, [pickItem(editedWords, number)]),
    review: (state, number) =>
      createScheduleEdits(state, getWordId(number), {
        intervalDays: number + 1,
        ease: 2.5,
        dueAt: DUE_AT,
        firstReviewedAt: null,
      }),
    deleteWord: (state, number) =>
      state.entriesByWordId.has(getWordId(number)) ? [{ type: 'deleteWord', wordId: getWordId(number) }] : [],
    lookUp: (_state, number) => [
      {
        type: 'recordLookup',
        reference: createReference(lookedUpWord.word.id),
        songSessionId: `session-${number % 6}`,
      },
    ],
    createPlaylist: (state) =>
      createNewPlaylistEdits(state, { id: `playlist-${playlistCount++}`, name: 'New', songs: [] }),
    rename: (state, number) => createChangeEdits(state, number, { type: 'rename', name: `Name ${number}` }),
    addSong: (state, number) =>
      createChangeEdits(state, number, { type: 'addSong', song: pickItem(songs, number) }),
    moveSong: (state, number) =>
      createChangeEdits(state, number, { type: 'insertSong', songId: pickItem(songs, number).id, index: 0 }),
    deletePlaylist: (state, number) =>
      state.playlistsById.size > 0
        ? [{ type: 'deletePlaylist', playlistId: pickItem([...state.playlistsById.keys()], number) }]
        : [],
    changeSetting: (_state, number) => [
      {
        type: 'updateSettings',
        settings: number % 2 ? { newCardsPerDay: number } : { hskLevel: (number % 6) + 1 },
      },
    ],
  };
}

const networkSteps = {
  synchronize: (device) => device.synchronize(),
  async disconnectDuringSync(device, number) {
    Object.assign(device, { remainingRequestCount: number % 3, losesResponse: number % 2 === 0 });
    await device.synchronize();
    device.remainingRequestCount = Infinity;
  },
  async killWhileStoring(device, number) {
    device.storage.remainingWriteCount = number % 3;
    await device.synchronize();
    device.storage.remainingWriteCount = Infinity;
    device.restart();
  },
  restart: (device) => device.restart(),
  deliverAgain: (device, number) => pickItem(device.deliveries, number)?.(),
};

/** The specification: the records of one device that made all the edits itself, in their true order. */
function getExpectedRecords(edits) {
  const expected = { intervals: {}, playlists: {}, settings: {} };
  const songSessionIds = new Set();
  for (const edit of edits) {
    if (edit.type === 'saveWords') expected.intervals[edit.snapshots[0].wordId] ??= 0;
    if (edit.type === 'writeEntry') expected.intervals[edit.entry.wordId] = edit.entry.intervalDays;
    if (edit.type === 'deleteWord') delete expected.intervals[edit.wordId];
    if (edit.playlist) expected.playlists[edit.playlist.id] = edit.playlist;
    if (edit.type === 'deletePlaylist') delete expected.playlists[edit.playlistId];
    if (edit.type === 'updateSettings') Object.assign(expected.settings, edit.settings);
    if (edit.type === 'recordLookup' && songSessionIds.add(edit.songSessionId).size >= 3) {
      expected.intervals[edit.reference.wordId] = 0;
    }
  }
  return {
    ...expected,
    lookupCount: songSessionIds.size >= 3 ? songSessionIds.size : 0,
    pendingEditCount: 0,
  };
}

function getActualRecords({ entriesByWordId, playlistsById, settings, pendingEditCount }) {
  const entries = [...entriesByWordId.values()];
  return {
    intervals: Object.fromEntries(entries.map((entry) => [entry.wordId, entry.intervalDays])),
    playlists: Object.fromEntries(
      [...playlistsById.values()].map(({ id, name, songIds }) => [id, { id, name, songIds }]),
    ),
    settings,
    lookupCount: entries.reduce((total, entry) => total + entry.lookupCount, 0),
    pendingEditCount,
  };
}

test('two devices converge on the newest edit of every record', async ({ api }) => {
  test.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);
  const { items: songs } = await (await api.get('/songs', { params: { query: 'Tonelark' } })).json();
  const editBuilders = createEditBuilders(await listWordsToSave(api), songs.slice(0, 3));
  const stepArbitrary = fc.record({
    name: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom('save', 'review', 'deleteWord') },
      { weight: 3, arbitrary: fc.constantFrom(...Object.keys(editBuilders)) },
      { weight: 4, arbitrary: fc.constantFrom(...Object.keys(networkSteps)) },
    ),
    deviceIndex: fc.nat(1),
    number: fc.nat(99),
  });
  const skewArbitrary = fc.constantFrom(0, 365 * DAY_MS, -365 * DAY_MS);

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 120, size: 'max' }),
      fc.tuple(skewArbitrary, skewArbitrary),
      async (steps, skews) => {
        const account = await createAccount();
        let trueTimeMs = Date.now() - DAY_MS;
        const devices = skews.map((clockSkewMs) =>
          Object.assign(new SyncDevice(account, () => trueTimeMs), { clockSkewMs }),
        );
        const edits = [];

        for (const { name, deviceIndex, number } of steps) {
          const device = devices[deviceIndex];
          trueTimeMs += 1000;
          await networkSteps[name]?.(device, number);
          await device.engine.edit((state) => {
            const newEdits = editBuilders[name]?.(state, number) ?? [];
            edits.push(...newEdits);
            return newEdits;
          });
        }
        const newDevice = new SyncDevice(account);
        await synchronizeAll(...devices, newDevice);

        for (const device of [...devices, newDevice]) {
          expect(getActualRecords(device.state)).toEqual(getExpectedRecords(edits));
          expect(device.events.filter((event) => event.type !== 'wordsAutoSaved')).toEqual([]);
        }
      },
    ),
    { seed: 20_260_301, numRuns: RUN_COUNT },
  );
});
