import { callApi } from '@/lib/api/client';
import type { Language } from '@/lib/i18n';

import type { DraftSession } from '../draft/draft-session';
import { countUntranslatedTexts } from '../draft/line-edits';
import { countIncompleteWords, fetchDraftWords } from '../words/draft-words';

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

export async function draftWords({ session, signal, onProgress }: AiRun): Promise<void> {
  const params = { path: { id: session.draftId } };
  const totalCount = countIncompleteWords(await fetchDraftWords(session));
  let remainingCount = totalCount;
  let cursor: string | undefined;
  while (remainingCount > 0 && !signal.aborted) {
    onProgress({ task: 'words', completedCount: Math.max(0, totalCount - remainingCount), totalCount });
    const body: { cursor?: string } = { cursor };
    const batch = await callApi((api) => api.POST('/editor/songs/{id}/ai/words', { params, body }));
    cursor = batch.nextCursor ?? undefined;
    remainingCount = batch.remainingCount;
  }
}
