import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { LyricLine, Song } from '@/lib/api/types';
import { fetchWithOfflineCache, writeCachedQuery } from '@/lib/offline-query';

function fetchSong(id: string): Promise<Song> {
  return callApi((api) => api.GET('/songs/{id}', { params: { path: { id } } }));
}

export function useSong(id: string): UseQueryResult<Song> {
  return useQuery({
    queryKey: ['song', id],
    queryFn: ({ queryKey }) => fetchWithOfflineCache(queryKey, () => fetchSong(id)),
  });
}

/** Caches the server's answer, and never falls back to the cached one, which can be older than the caller's. */
export async function fetchLatestSong(id: string): Promise<Song> {
  const song = await fetchSong(id);
  writeCachedQuery(['song', id], song);
  return song;
}

async function fetchSongLines(id: string): Promise<LyricLine[]> {
  const { lines } = await callApi((api) => api.GET('/songs/{id}/lines', { params: { path: { id } } }));
  return lines;
}

/** Sends no request while songId is null. */
export function useSongLines(songId: string | null): UseQueryResult<LyricLine[]> {
  return useQuery({
    queryKey: ['song-lines', songId],
    queryFn:
      songId === null
        ? skipToken
        : ({ queryKey }) => fetchWithOfflineCache(queryKey, () => fetchSongLines(songId)),
  });
}
