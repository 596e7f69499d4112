import { callApi } from '@/lib/api/client';
import type { Word } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';

import type { DraftSession } from '../draft/draft-session';
import { countUntranslatedTexts } from '../draft/line-edits';

export const AI_TASKS = ['en', 'es', 'words'] as const;

export type AiTask = (typeof AI_TASKS)[number];

export interface AiProgress {
  task: AiTask;
  completedCount: number;
  totalCount: number;
}

interface AiRun {
  session: DraftSession;
  /** Stops the run after the current batch. */
  signal: AbortSignal;
  onProgress: (progress: AiProgress) => void;
}

/** The song's words that lack a Spanish meaning or an example. */
export async function fetchIncompleteWords(session: DraftSession): Promise<Word[]> {
  const { words } = await session.runAfterSave(() =>
    callApi((api) => api.GET('/editor/songs/{id}/words', { params: { path: { id: session.draftId } } })),
  );
  return words.filter(({ missing }) => missing.length > 0).map(({ word }) => word);
}

export async function draftTranslations(
  { session, signal, onProgress }: AiRun,
  language: Language,
): Promise<void> {
  const params = { path: { id: session.draftId } };
  const totalCount = countUntranslatedTexts(session.store.getState().content.lines, language);
  let remainingCount = totalCount;
  while (remainingCount > 0 && !signal.aborted) {
    onProgress({ task: language, completedCount: totalCount - remainingCount, totalCount });
    const batch = await session.runServerEdit(
      (revision) =>
        callApi((api) =>
          api.POST('/editor/songs/{id}/ai/translations', { params, body: { revision, language } }),
        ),
      'ai-translations',
    );
    // A batch that the model left blank would be sent again without end.
    if (batch.remainingCount >= remainingCount) return;
    remainingCount = batch.remainingCount;
  }
}

/** Calls `onDrafted` with the words that the batches so far have covered. */
export async function draftWords(
  { session, signal, onProgress }: AiRun,
  onDrafted: (words: Word[]) => void,
): Promise<void> {
  const params = { path: { id: session.draftId } };
  const words = await fetchIncompleteWords(session);
  let completedCount = 0;
  let cursor: string | null | undefined;
  while (cursor !== null && words.length > 0 && !signal.aborted) {
    onProgress({ task: 'words', completedCount, totalCount: words.length });
    const body: { cursor?: string } = { cursor };
    const batch = await callApi((api) => api.POST('/editor/songs/{id}/ai/words', { params, body }));
    cursor = batch.nextCursor;
    completedCount = Math.max(0, words.length - batch.remainingCount);
    onDrafted(words.slice(0, completedCount));
  }
}
