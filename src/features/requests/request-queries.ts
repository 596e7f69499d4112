import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';

import { runSignedIn } from '@/features/account/run-signed-in';
import { useUserId } from '@/features/account/session-store';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { queryClient } from '@/lib/query-client';

const MATCH_DEBOUNCE_MS = 250;
const QUERY_KEY = 'song-requests';

export type SongRequest = Schemas['SongRequest'];
export type RequestMatch = Schemas['RequestMatch'];
export type RequestResult = Schemas['SongRequestResult'];
export type RequestValues = Record<'title' | 'artist' | 'note', string>;

interface RequestPage {
  items: SongRequest[];
  openCount: number;
}

export function useOwnRequests(): UseInfiniteQueryResult<InfiniteData<RequestPage>> {
  const userId = useUserId();

  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'own', userId],
    enabled: userId !== undefined,
    staleTime: 0,
    initialPageParam: '',
    queryFn: ({ pageParam: cursor }) =>
      callApi((api) => api.GET('/requests', { params: { query: { cursor } } })),
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Matches are optional, so a failed lookup yields none. */
export function useRequestMatches(title: string, artist: string): RequestMatch[] {
  const query = {
    title: useDebouncedValue(title.trim(), MATCH_DEBOUNCE_MS),
    artist: useDebouncedValue(artist.trim(), MATCH_DEBOUNCE_MS),
  };
  const { data } = useQuery({
    queryKey: [QUERY_KEY, 'matches', query],
    enabled: query.title !== '' || query.artist !== '',
    placeholderData: keepPreviousData,
    queryFn: () => callApi((api) => api.GET('/request-matches', { params: { query } })),
  });
  return title.trim() === '' && artist.trim() === '' ? [] : (data?.items ?? []);
}

async function changeRequests<Result>(sendChange: () => Promise<Result>): Promise<Result | undefined> {
  const result = await runSignedIn(sendChange);
  // Cancels a first load that began at sign-in, which invalidation alone would leave running with stale data.
  await queryClient.cancelQueries({ queryKey: [QUERY_KEY] });
  void queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  return result;
}

export function submitRequest(body: RequestValues): Promise<RequestResult | undefined> {
  return changeRequests(() => callApi((api) => api.POST('/requests', { body })));
}

export async function withdrawRequest(id: string): Promise<void> {
  await changeRequests(() => callApi((api) => api.DELETE('/requests/{id}', { params: { path: { id } } })));
}
