import { limits } from '@/lib/api/limits.generated';
import type { Song } from '@/lib/api/types';

import { LimitError } from './limit-error';
import type { Edit, PlaylistContent, SyncedRecords } from './sync-types';

export type PlaylistChange =
  | { type: 'rename'; name: string }
  /** A song that is already in the playlist stays where it is. */
  | { type: 'addSong'; song: Song }
  | { type: 'removeSong'; songId: string }
  /** Moves a song, or puts back a removed one. That needs `song`, because a sync discards songs that are in no playlist. */
  | { type: 'insertSong'; songId: string; index: number; song?: Song | null };

function applyChange(playlist: PlaylistContent, change: PlaylistChange): PlaylistContent {
  const { id, name, songIds } = playlist;
  switch (change.type) {
    case 'rename':
      return { id, name: change.name, songIds };
    case 'addSong':
      return { id, name, songIds: [...new Set([...songIds, change.song.id])] };
    case 'removeSong':
      return { id, name, songIds: songIds.filter((songId) => songId !== change.songId) };
    case 'insertSong': {
      const reorderedIds = songIds.filter((songId) => songId !== change.songId);
      reorderedIds.splice(change.index, 0, change.songId);
      return { id, name, songIds: reorderedIds };
    }
  }
}

export function createNewPlaylistEdits(
  { playlistsById }: SyncedRecords,
  { id, name, songs }: { id: string; name: string; songs: Song[] },
): Edit[] {
  if (playlistsById.size >= limits.playlists) throw new LimitError('playlists', playlistsById.size + 1);
  const playlist = { id, name, songIds: songs.map((song) => song.id) };
  return [{ type: 'createPlaylist', playlist, addedSongs: songs }];
}

/** The edit carries the whole playlist, because the newest version of a record wins as a whole. */
export function createPlaylistChangeEdits(
  { playlistsById }: SyncedRecords,
  playlistId: string,
  change: PlaylistChange,
): Edit[] {
  const current = playlistsById.get(playlistId);
  if (!current) return [];
  const playlist = applyChange(current, change);
  if (playlist.songIds.length > limits.songsPerPlaylist) {
    throw new LimitError('songsPerPlaylist', playlist.songIds.length);
  }
  const addedSongs = 'song' in change && change.song ? [change.song] : [];
  return [{ type: 'updatePlaylist', playlist, addedSongs }];
}
