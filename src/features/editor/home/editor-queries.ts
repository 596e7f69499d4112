import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';

import { showErrorToast } from '@/components/ui/toast';

import { EDITOR_LIST_KEY, invalidateEditorLists } from '../editor-cache';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type ListQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function useEditorList<Item>(
  key: string[],
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): ListQuery<Item> {
  return useInfiniteQuery({
    queryKey: [EDITOR_LIST_KEY, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: 0,
  });
}

/** Reloads the lists after a failure too, since its usual cause is another editor's change. */
export function useListAction(runAction: () => Promise<unknown>): UseMutationResult<unknown, unknown, void> {
  return useMutation({ mutationFn: runAction, onError: showErrorToast, onSettled: invalidateEditorLists });
}

export function openSongEditor(id: string, target?: { lineId: string; tab: 'lyrics' | 'timing' }): void {
  router.navigate({ pathname: '/editor/song/[id]', params: { id, ...target } });
}
