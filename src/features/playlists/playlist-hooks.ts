import { useShallow } from 'zustand/react/shallow';

import type { Playlist } from '@/features/sync/engine/sync-types';
import { useSyncStore } from '@/features/sync/sync-store';
import type { Song } from '@/lib/api/types';

/** Newest first. */
export function usePlaylists(): Playlist[] {
  const playlistsById = useSyncStore((state) => state.playlistsById);
  return [...playlistsById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

export function isPlayable(song: Song | null | undefined): song is Song {
  return song?.status === 'published';
}

export function usePlayableSongs({ songIds }: Playlist): Song[] {
  return useSyncStore(useShallow((state) => songIds.map((id) => state.songsById.get(id)).filter(isPlayable)));
}
