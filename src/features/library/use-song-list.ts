import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useUserId } from '@/features/account/session-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useIsOnline } from '@/hooks/use-is-online';
import { isConnectionError } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import type { Song } from '@/lib/api/types';

import { filterSongs, isFilterActive, type SongFilter } from './song-filter';
import { readCachedSongs, writeCachedSongs } from './song-list-cache';

export interface SongList {
  /** Null until there is a result to show, from the server or the cache. */
  songs: Song[] | null;
  error: Error | null;
  isOffline: boolean;
  isLoadingNextPage: boolean;
  nextPageError: Error | null;
  loadNextPage: () => void;
  reload: () => Promise<unknown>;
}

/** The catalogue's pages for a filter. Cached songs stand in until the server answers, and when it cannot. */
export function useSongList(filter: SongFilter): SongList {
  const isOnline = useIsOnline();
  const userId = useUserId();
  const hskLevel = useSettingsStore((settings) => settings.hskLevel) ?? undefined;
  const parameters = { query: filter.query, genre: filter.genre ?? undefined, sort: filter.sort, hskLevel };

  const listQuery = useInfiniteQuery({
    // knownPercent counts the account's learned words.
    queryKey: ['song-list', userId, parameters],
    queryFn: ({ pageParam: cursor }) =>
      callApi((api) => api.GET('/songs', { params: { query: { ...parameters, cursor } } })),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: selectSongs,
  });
  const { data: songs, isPlaceholderData, isFetchNextPageError } = listQuery;
  const error = isFetchNextPageError ? null : listQuery.error;

  const knownPercentScope = `${userId}/${hskLevel}`;
  const isFullCatalogue = !isFilterActive(filter) && !isPlaceholderData;
  useEffect(() => {
    if (songs && isFullCatalogue) void writeCachedSongs(songs, knownPercentScope);
  }, [songs, isFullCatalogue, knownPercentScope]);

  const { data: cachedSongs = [] } = useQuery({
    queryKey: ['cached-song-list', knownPercentScope],
    queryFn: () => readCachedSongs(knownPercentScope),
    enabled: songs === undefined,
    staleTime: 0,
  });

  return {
    songs: songs ?? (cachedSongs.length > 0 ? filterSongs(cachedSongs, filter) : null),
    error,
    isOffline: !isOnline || isConnectionError(error),
    isLoadingNextPage: listQuery.isFetchingNextPage,
    nextPageError: isFetchNextPageError ? listQuery.error : null,
    loadNextPage: () => {
      if (listQuery.hasNextPage && !listQuery.isFetching) void listQuery.fetchNextPage();
    },
    reload: listQuery.refetch,
  };
}

function selectSongs({ pages }: { pages: { items: Song[] }[] }): Song[] {
  return pages.flatMap((page) => page.items);
}
