import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { limits } from '@/lib/api/limits.generated';
import { uploadFile } from '@/lib/api/upload-file';
import { useServices } from '@/lib/services';

import type { DraftSession } from '../draft/draft-session';
import { pickArtworkFile, pickAudioFile } from '../file-pickers';

const optionsByKind = {
  audio: { pickFile: pickAudioFile, maxBytes: limits.audioBytes },
  artwork: { pickFile: pickArtworkFile, maxBytes: limits.artworkBytes },
};

export type MediaKind = keyof typeof optionsByKind;

export interface MediaUpload {
  /** From 0 to 1, or null while nothing is being sent. */
  progress: number | null;
  error: unknown;
  chooseFile: () => void;
  cancelUpload: () => void;
}

/** An upload goes on when its tab or screen closes, so a failure is also shown as a toast. */
export function useMediaUpload(session: DraftSession, kind: MediaKind): MediaUpload {
  const { createUploadBody } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const { pickFile, maxBytes } = optionsByKind[kind];

  const { mutate, error } = useMutation({
    async mutationFn() {
      const file = await pickFile();
      if (!file) return;
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const path = `/editor/songs/${session.draftId}/${kind}`;
      setProgress(0);
      await uploadFile({
        path,
        file,
        maxBytes,
        signal,
        createBody: createUploadBody,
        onProgress: setProgress,
      }).catch((uploadError: unknown) => {
        if (!signal.aborted) throw uploadError;
      });
      // The upload's own response can be older than that of a save which ran beside it.
      await session.refreshDraft();
    },
    onError: showErrorToast,
    onSettled: () => setProgress(null),
  });

  return {
    progress,
    error,
    chooseFile: () => mutate(),
    cancelUpload: () => abortControllerRef.current?.abort(),
  };
}
