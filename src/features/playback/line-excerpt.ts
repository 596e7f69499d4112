import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/toast';
import type { LyricLine } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { playback } from './playback';
import { usePlaybackStore } from './playback-store';
import { type AudioSong, createAudioSource } from './song-actions';

export type ExcerptLine = Pick<LyricLine, 'id' | 'startMs' | 'endMs'>;

/** Plays one line of any song, then restores the previous song and its position. */
export async function playLineExcerpt(song: AudioSong, { id, startMs, endMs }: ExcerptLine): Promise<void> {
  const result = await playback.playExcerpt({ id, startMs, endMs, source: createAudioSource(song) });
  if (result === 'failed') showAudioFailure();
}

export function showAudioFailure(): void {
  const messageKey = onlineManager.isOnline() ? 'player.audioUnavailable' : 'player.audioOffline';
  showToast({ message: translate(messageKey), type: 'error' });
}

/** Whether this line is playing as an excerpt. It stops when the calling component unmounts. */
export function useIsExcerptActive(lineId: string): boolean {
  useEffect(
    () => () => {
      if (usePlaybackStore.getState().excerptId === lineId) playback.stopExcerpt();
    },
    [lineId],
  );
  return usePlaybackStore((state) => state.excerptId === lineId);
}
