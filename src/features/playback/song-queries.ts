import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { LyricLine, Song } from '@/lib/api/types';
import { fetchWithOfflineCache } from '@/lib/offline-cache';

export function useSong(id: string): UseQueryResult<Song> {
  return useQuery({
    queryKey: ['song', id],
    queryFn: () =>
      fetchWithOfflineCache(`song:${id}`, () =>
        callApi((api) => api.GET('/songs/{id}', { params: { path: { id } } })),
      ),
  });
}

function fetchSongLines(id: string): Promise<LyricLine[]> {
  return fetchWithOfflineCache(`song-lines:${id}`, async () => {
    const { lines } = await callApi((api) => api.GET('/songs/{id}/lines', { params: { path: { id } } }));
    return lines;
  });
}

/** Sends no request while songId is null. */
export function useSongLines(songId: string | null): UseQueryResult<LyricLine[]> {
  return useQuery({
    queryKey: ['song-lines', songId],
    queryFn: songId === null ? skipToken : () => fetchSongLines(songId),
  });
}
