import type { Song } from '@/lib/api/types';

import type { EntrySnapshot, Mutation, Playlist, SyncedRecords, VocabEntry } from './sync-types';

const INITIAL_EASE = 2.5;

function getPredictedValue<Value>(
  stored: ReadonlyMap<string, Value>,
  changes: ReadonlyMap<string, Value | undefined>,
  id: string,
): Value | undefined {
  return changes.has(id) ? changes.get(id) : stored.get(id);
}

function createEntry(snapshot: EntrySnapshot, createdAt: string): VocabEntry {
  return {
    ...snapshot,
    origin: 'manual',
    lookupCount: 0,
    dueAt: createdAt,
    intervalDays: 0,
    ease: INITIAL_EASE,
    firstReviewedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Predicts the records once the server has applied `mutations`. The server's answer later replaces the prediction. */
function applyMutations(records: SyncedRecords, mutations: Mutation[]): SyncedRecords {
  const entryChanges = new Map<string, VocabEntry | undefined>();
  const playlistChanges = new Map<string, Playlist | undefined>();
  const songChanges = new Map<string, Song | null>();
  let { settings } = records;

  for (const { edit, editedAtMs } of mutations) {
    const updatedAt = new Date(editedAtMs).toISOString();
    switch (edit.type) {
      case 'saveWords':
        for (const snapshot of edit.snapshots) {
          if (getPredictedValue(records.entriesByWordId, entryChanges, snapshot.wordId)) continue;
          entryChanges.set(snapshot.wordId, createEntry(snapshot, updatedAt));
        }
        break;
      case 'writeEntry':
        entryChanges.set(edit.entry.wordId, { ...edit.entry, updatedAt });
        break;
      case 'deleteWord':
        entryChanges.set(edit.wordId, undefined);
        break;
      case 'createPlaylist':
      case 'updatePlaylist': {
        const createdAt =
          getPredictedValue(records.playlistsById, playlistChanges, edit.playlist.id)?.createdAt ?? updatedAt;
        playlistChanges.set(edit.playlist.id, { ...edit.playlist, createdAt, updatedAt });
        for (const song of edit.addedSongs) songChanges.set(song.id, song);
        break;
      }
      case 'deletePlaylist':
        playlistChanges.set(edit.playlistId, undefined);
        break;
      case 'updateSettings':
        settings = { ...settings, ...edit.settings };
        break;
      case 'recordLookup':
        break;
    }
  }
  return {
    entriesByWordId: records.entriesByWordId.withChanges(entryChanges),
    playlistsById: records.playlistsById.withChanges(playlistChanges),
    songsById: records.songsById.withChanges(songChanges),
    settings,
  };
}

export interface Prediction {
  records: SyncedRecords;
  mutations: Mutation[];
  predictedRecords: SyncedRecords;
}

/** When the queue has only grown since `previous`, applies just the new mutations, so other records keep their identity. */
export function predictRecords(
  records: SyncedRecords,
  mutations: Mutation[],
  previous: Prediction | null,
): Prediction {
  const fieldNames = Object.keys(records) as (keyof SyncedRecords)[];
  const isReusable =
    previous !== null &&
    fieldNames.every((name) => records[name] === previous.records[name]) &&
    previous.mutations.every((mutation, index) => mutation === mutations[index]);
  const predictedRecords = isReusable
    ? applyMutations(previous.predictedRecords, mutations.slice(previous.mutations.length))
    : applyMutations(records, mutations);
  return { records, mutations, predictedRecords };
}
