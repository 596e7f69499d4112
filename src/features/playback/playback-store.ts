import { create } from 'zustand';

import type { AudioState } from './audio-engine';
import type { LineMode } from './line-mode';

interface PlaybackState extends AudioState {
  rate: number;
  lineMode: LineMode;
  /** A replay or the pause mode has stopped playback, and the line stays highlighted. */
  isPausedAtLineEnd: boolean;
  hasEnded: boolean;
  /** The line of another screen that has the audio at the moment. */
  excerptId: string | null;
}

/** Written only by the playback controller. */
export const usePlaybackStore = create<PlaybackState>(() => ({
  isPlaying: false,
  status: 'ready',
  rate: 1,
  lineMode: 'continuous',
  isPausedAtLineEnd: false,
  hasEnded: false,
  excerptId: null,
}));

/** Resolves when the audio is ready or has failed, or after timeoutMs. */
export function waitForBuffering(timeoutMs: number): Promise<void> {
  if (usePlaybackStore.getState().status !== 'buffering') return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = usePlaybackStore.subscribe(({ status }) => {
      if (status !== 'buffering') finishWaiting();
    });

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
