import type { Song } from '@/lib/api/types';

import type { EntrySnapshot, Mutation, Playlist, SyncedRecords, VocabEntry } from './sync-types';

const INITIAL_EASE = 2.5;

/** Copies `source` on the first write, so that a collection that no mutation touches keeps its identity. */
class CopyOnWriteMap<Value> {
  private copy: Map<string, Value> | undefined;

  constructor(private readonly source: ReadonlyMap<string, Value>) {}

  get current(): ReadonlyMap<string, Value> {
    return this.copy ?? this.source;
  }

  get writable(): Map<string, Value> {
    this.copy ??= new Map(this.source);
    return this.copy;
  }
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
export function applyMutations(records: SyncedRecords, mutations: Mutation[]): SyncedRecords {
  const entries = new CopyOnWriteMap<VocabEntry>(records.entriesByWordId);
  const playlists = new CopyOnWriteMap<Playlist>(records.playlistsById);
  const songs = new CopyOnWriteMap<Song | null>(records.songsById);
  let { settings } = records;

  for (const { edit, editedAtMs } of mutations) {
    const updatedAt = new Date(editedAtMs).toISOString();
    switch (edit.type) {
      case 'saveWords':
        for (const snapshot of edit.snapshots) {
          if (entries.current.has(snapshot.wordId)) continue;
          entries.writable.set(snapshot.wordId, createEntry(snapshot, updatedAt));
        }
        break;
      case 'writeEntry':
        entries.writable.set(edit.entry.wordId, { ...edit.entry, updatedAt });
        break;
      case 'deleteWord':
        entries.writable.delete(edit.wordId);
        break;
      case 'createPlaylist':
      case 'updatePlaylist': {
        const createdAt = playlists.current.get(edit.playlist.id)?.createdAt ?? updatedAt;
        playlists.writable.set(edit.playlist.id, { ...edit.playlist, createdAt, updatedAt });
        for (const song of edit.addedSongs) songs.writable.set(song.id, song);
        break;
      }
      case 'deletePlaylist':
        playlists.writable.delete(edit.playlistId);
        break;
      case 'updateSettings':
        settings = { ...settings, ...edit.settings };
        break;
      case 'recordLookup':
        break;
    }
  }
  return {
    entriesByWordId: entries.current,
    playlistsById: playlists.current,
    songsById: songs.current,
    settings,
  };
}
