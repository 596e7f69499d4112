import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas, Word } from '@/lib/api/types';
import { queryClient } from '@/lib/query-client';

import type { DraftSession } from '../draft/draft-session';
import { useDraftLines } from '../draft/use-draft-session';

type DraftWord = Schemas['DraftWord'];

// Under "word", so that it reloads with the dictionary's other queries.
function getQueryKey({ draftId }: DraftSession): string[] {
  return ['word', 'draft', draftId];
}

export async function fetchDraftWords(session: DraftSession): Promise<DraftWord[]> {
  await session.saveChanges();
  const params = { path: { id: session.draftId } };
  return (await callApi((api) => api.GET('/editor/songs/{id}/words', { params }))).words;
}

export function useDraftWords(session: DraftSession): UseQueryResult<DraftWord[]> {
  return useQuery({
    queryKey: getQueryKey(session),
    queryFn: () => fetchDraftWords(session),
    gcTime: 0,
    staleTime: 0,
  });
}

export function invalidateDraftWords(session: DraftSession): void {
  void queryClient.invalidateQueries({ queryKey: getQueryKey(session) });
}

/** Counts the words that lack a Spanish meaning or an example. */
export function countIncompleteWords(words: DraftWord[]): number {
  return words.filter(({ missing }) => missing.length > 0).length;
}

/** The words of the current lines whose AI-drafted meaning or example awaits approval. */
export function useAiDraftedWords(session: DraftSession): Word[] {
  const lines = useDraftLines(session);
  const { data: words = [] } = useDraftWords(session);
  const usedWordIds = new Set(lines.flatMap(({ tokens }) => tokens.map(({ wordId }) => wordId)));
  return words
    .filter(({ word, isAiDrafted }) => isAiDrafted && usedWordIds.has(word.id))
    .map(({ word }) => word);
}

export async function approveWord(session: DraftSession, id: string): Promise<void> {
  await callApi((api) => api.POST('/editor/words/{id}/approve', { params: { path: { id } } }));
  const queryKey = getQueryKey(session);
  // A reload that started before the approval would bring the word back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<DraftWord[]>(queryKey, (words) =>
    words?.map((item) => (item.word.id === id ? { ...item, isAiDrafted: false } : item)),
  );
}
