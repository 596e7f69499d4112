import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';

import type { DraftSession } from '../draft/draft-session';
import { invalidateCatalogue } from '../editor-cache';
import { type AiProgress, type AiTask, draftTranslations, draftWords } from './ai-drafting';

export interface AiDrafting {
  isRunning: boolean;
  progress: AiProgress | null;
  startDrafting: (tasks: AiTask[]) => void;
  stopDrafting: () => void;
}

/** Runs while the editor works on, and stops when the screen closes. Finished batches stay saved. */
export function useAiDrafting(session: DraftSession): AiDrafting {
  const [progress, setProgress] = useState<AiProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { mutate, isPending } = useMutation({
    async mutationFn(tasks: AiTask[]) {
      abortControllerRef.current = new AbortController();
      const run = { session, signal: abortControllerRef.current.signal, onProgress: setProgress };
      await session.saveChanges();
      for (const task of tasks) {
        await (task === 'words' ? draftWords(run) : draftTranslations(run, task));
      }
    },
    onError: showErrorToast,
    onSettled() {
      setProgress(null);
      invalidateCatalogue();
    },
  });

  return {
    isRunning: isPending,
    progress,
    startDrafting: (tasks) => mutate(tasks),
    stopDrafting: () => abortControllerRef.current?.abort(),
  };
}
