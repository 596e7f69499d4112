import { randomUUID } from 'expo-crypto';

import type { Song } from '@/lib/api/types';

import {
  createNewPlaylistEdits,
  createPlaylistChangeEdits,
  type PlaylistChange,
} from './engine/playlist-edits';
import { runEdit } from './run-edit';

export function createPlaylist(name: string, songs: Song[] = []): Promise<boolean> {
  return runEdit((state) => createNewPlaylistEdits(state, { id: randomUUID(), name, songs }));
}

export function changePlaylist(playlistId: string, change: PlaylistChange): Promise<boolean> {
  return runEdit((state) => createPlaylistChangeEdits(state, playlistId, change));
}

export function deletePlaylist(playlistId: string): Promise<boolean> {
  return runEdit(() => [{ type: 'deletePlaylist', playlistId }]);
}
