import { skipToken, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { LyricLine, Song } from '@/lib/api/types';
import { fetchWithOfflineCache } from '@/lib/offline-query';
import { queryClient } from '@/lib/query-client';

function createSongQuery(id: string): UseQueryOptions<Song> {
  return {
    queryKey: ['song', id],
    queryFn: ({ queryKey }) =>
      fetchWithOfflineCache(queryKey, () =>
        callApi((api) => api.GET('/songs/{id}', { params: { path: { id } } })),
      ),
  };
}

export function useSong(id: string): UseQueryResult<Song> {
  return useQuery(createSongQuery(id));
}

export function fetchLatestSong(id: string): Promise<Song> {
  return queryClient.fetchQuery({ ...createSongQuery(id), staleTime: 0 });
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
