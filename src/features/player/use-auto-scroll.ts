import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { usePlaybackStore } from '@/features/playback/playback-store';
import { usePositionStore } from '@/features/playback/position-store';

const RESUME_DELAY_MS = 3500;

interface TouchHandlers {
  handleTouchStart: () => void;
  handleTouchEnd: () => void;
}

/** Calls scrollToLine as the highlight moves, except during a touch or a sheet and for 3.5 s after. */
export function useAutoScroll(
  scrollToLine: (lineIndex: number) => void,
  isSheetOpen: boolean,
): TouchHandlers {
  const [isTouching, setIsTouching] = useState(false);
  const isSuspendedRef = useRef(false);

  const followHighlight = useEffectEvent(() => {
    if (!isSuspendedRef.current) scrollToLine(usePositionStore.getState().lineIndex);
  });

  useEffect(() => {
    if (isTouching || isSheetOpen) {
      isSuspendedRef.current = true;
      return;
    }
    if (!isSuspendedRef.current) return;

    const timer = setTimeout(() => {
      isSuspendedRef.current = false;
      // A paused song is being read, so the list stays where the learner left it.
      if (usePlaybackStore.getState().isPlaying) followHighlight();
    }, RESUME_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTouching, isSheetOpen]);

  useEffect(() => {
    let frameId = 0;
    const unsubscribeFromPosition = usePositionStore.subscribe((position, previousPosition) => {
      if (position.lineIndex === previousPosition.lineIndex) return;
      // Scrolling lays out new rows, which must not delay the highlight.
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(() => followHighlight());
    });
    const unsubscribeFromPlayback = usePlaybackStore.subscribe((state, previousState) => {
      if (state.isPlaying && !previousState.isPlaying) followHighlight();
    });
    return () => {
      cancelAnimationFrame(frameId);
      unsubscribeFromPosition();
      unsubscribeFromPlayback();
    };
  }, []);

  return { handleTouchStart: () => setIsTouching(true), handleTouchEnd: () => setIsTouching(false) };
}
