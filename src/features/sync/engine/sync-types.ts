import type { Schemas, Song } from '@/lib/api/types';

import type { LayeredMap } from './layered-map';

export type SyncedSettings = Schemas['SyncedSettings'];
export type ChangePage = Schemas['ChangePage'];
export type RejectionCode = Schemas['ErrorCode'];
export type VocabEntry = Omit<Schemas['VocabEntry'], 'id' | 'userId'>;
export type Playlist = Omit<Schemas['Playlist'], 'userId'>;

export type ReviewSchedule = Pick<VocabEntry, 'dueAt' | 'intervalDays' | 'ease' | 'firstReviewedAt'>;
export type WordReference = Pick<VocabEntry, 'wordId' | 'sourceSongId' | 'sourceLineId'>;
export type EntrySnapshot = WordReference & Pick<VocabEntry, 'word' | 'sourceSong' | 'sourceLine'>;
export type PlaylistContent = Pick<Playlist, 'id' | 'name' | 'songIds'>;

export type Edit =
  | { type: 'saveWords'; snapshots: EntrySnapshot[] }
  | { type: 'writeEntry'; entry: VocabEntry }
  | { type: 'deleteWord'; wordId: string }
  | { type: 'recordLookup'; reference: WordReference; songSessionId: string }
  | { type: 'createPlaylist' | 'updatePlaylist'; playlist: PlaylistContent; addedSongs: Song[] }
  | { type: 'deletePlaylist'; playlistId: string }
  | { type: 'updateSettings'; settings: SyncedSettings };

export interface Mutation {
  id: string;
  edit: Edit;
  editedAtMs: number;
  /** False when the device had not yet measured its offset from the server's clock. */
  isClockCorrected: boolean;
}

export interface SyncedRecords {
  entriesByWordId: LayeredMap<VocabEntry>;
  playlistsById: LayeredMap<Playlist>;
  /** The songs of all playlists. One that was withdrawn has the status `draft`, or is null if it was never seen. */
  songsById: LayeredMap<Song | null>;
  settings: SyncedSettings;
}

/** The server's records with the unsent edits applied. */
export interface SyncState extends SyncedRecords {
  /** `loading` lasts until the device has a complete copy, from its storage or from the server. */
  status: 'signedOut' | 'loading' | 'failed' | 'ready';
  pendingEditCount: number;
  /** The last attempt to load or synchronize failed. It stays true during the next attempt. */
  hasFailed: boolean;
}

export type SyncEvent =
  | { type: 'wordsAutoSaved'; entries: VocabEntry[] }
  | { type: 'editRejected'; edit: Edit; code: RejectionCode }
  | { type: 'editUnreadable' };

/** The part of AsyncStorage that the engine uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The server, as one account. A method throws when the request should be repeated later. */
export interface SyncApi {
  /** Resolves to null when the mutation is settled, or to the reason why the server refuses it for good. */
  sendMutation(mutationId: string, edit: Edit, updatedAt: string): Promise<RejectionCode | null>;
  fetchChanges(cursor: string | null): Promise<ChangePage>;
  fetchPublishedSongs(songIds: string[]): Promise<Song[]>;
}
