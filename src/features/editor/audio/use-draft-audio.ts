import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { playback } from '@/features/playback/playback';
import { closeSong } from '@/features/playback/song-actions';
import { callApi, resolveMediaUrl } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import type { DraftSession } from '../draft/draft-session';

/** Zero while the draft has no audio. */
export function useAudioDuration(session: DraftSession): number {
  return useStore(session.store, ({ draft }) => draft.durationMs ?? 0);
}

/** Gives the player the draft's audio whenever the editor is the visible screen. */
export function useDraftAudio(session: DraftSession): void {
  const audioUrl = useStore(session.store, ({ draft }) => draft.audioUrl);
  const durationMs = useAudioDuration(session);

  useFocusEffect(
    useCallback(() => {
      closeSong();
      if (audioUrl === null) return;
      const { titleHanzi, artist } = session.store.getState().draft;
      const metadata = { title: titleHanzi || translate('editor.songs.untitled'), artist };
      playback.setLineMode('continuous');
      playback.open({ uri: resolveMediaUrl(audioUrl), durationMs, metadata }, false);
    }, [session, audioUrl, durationMs]),
  );
  useEffect(() => closeSong, []);
}

/** Undefined while loading, and when the server has no FFmpeg. */
export function useWaveform(session: DraftSession): Schemas['Waveform'] | undefined {
  const audioUrl = useStore(session.store, ({ draft }) => draft.audioUrl);
  const id = session.draftId;
  return useQuery({
    queryKey: ['draft-waveform', id, audioUrl],
    queryFn: () => callApi((api) => api.GET('/editor/songs/{id}/waveform', { params: { path: { id } } })),
    enabled: audioUrl !== null,
    staleTime: Infinity,
  }).data;
}
