import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '@/constants/layout';
import { usePositionStore } from '@/features/playback/position-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import type { LyricLine } from '@/lib/api/types';

import { useAutoScroll } from './use-auto-scroll';

/** The current line rests this far down the list. */
const REST_POSITION = 0.42;
/** The list fades out over this height at both edges. */
export const FADE_HEIGHT = 56;
/** Gives the list time to measure its rows again. */
const RELAYOUT_DELAY_MS = 150;

interface LyricScrollOptions {
  viewportHeight: number;
  uncoveredHeight: number;
  selectedLineIndex: number | null;
  isSheetOpen: boolean;
}

interface LyricScroll extends ReturnType<typeof useAutoScroll> {
  listRef: RefObject<FlashListRef<LyricLine> | null>;
  handleLoad: () => void;
}

/** The current row's distance from the top of the list. A row too tall for the list shows its beginning. */
export function getRestTop(viewportHeight: number, rowHeight: number): number {
  return Math.max(FADE_HEIGHT / 2, (viewportHeight - rowHeight) * REST_POSITION);
}

/** Keeps the relevant line in view: the tapped one above the Word Sheet, otherwise the current one. */
export function useLyricScroll({
  viewportHeight,
  uncoveredHeight,
  selectedLineIndex,
  isSheetOpen,
}: LyricScrollOptions): LyricScroll {
  const listRef = useRef<FlashListRef<LyricLine>>(null);
  const isAnimated = !useReducedMotion();
  const rowHeightKey = useSettingsStore((settings) =>
    [
      settings.lyricSize,
      settings.showPinyin,
      settings.hideKnownPinyin,
      settings.hskLevel,
      settings.showTranslation,
    ].join(),
  );

  function scrollToLine(lineIndex: number, animated: boolean): void {
    const list = listRef.current;
    const index = Math.max(0, lineIndex);
    const layout = list?.getLayout(index);
    if (!list || !layout) return;

    const rowTop = isSheetOpen
      ? Math.max(0, uncoveredHeight - layout.height - spacing.md)
      : getRestTop(viewportHeight, layout.height);
    const offset = list.getFirstItemOffset() + layout.y - rowTop;
    // scrollToIndex renders the list several times to measure unseen rows, which a nearby row does not need.
    if (Math.abs(offset - list.getAbsoluteLastScrollOffset()) < viewportHeight) {
      list.scrollToOffset({ offset, animated });
    } else {
      void list.scrollToIndex({ index, viewOffset: -rowTop, animated });
    }
  }

  function restoreAnchor(): void {
    const lineIndex = selectedLineIndex ?? usePositionStore.getState().lineIndex;
    if (lineIndex >= 0 || isSheetOpen) scrollToLine(lineIndex, false);
  }

  const handleSelection = useEffectEvent((lineIndex: number) => scrollToLine(lineIndex, isAnimated));
  const handleRelayout = useEffectEvent(restoreAnchor);

  useEffect(() => {
    if (selectedLineIndex !== null) handleSelection(selectedLineIndex);
  }, [selectedLineIndex]);

  // A rotation or a display option changes every row's height, which moves the line out of view.
  useEffect(() => {
    const timer = setTimeout(() => handleRelayout(), RELAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [viewportHeight, rowHeightKey]);

  const touchHandlers = useAutoScroll((lineIndex) => scrollToLine(lineIndex, isAnimated), isSheetOpen);
  return { listRef, handleLoad: restoreAnchor, ...touchHandlers };
}
