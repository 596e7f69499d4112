import { act, renderHook } from '@testing-library/react-native';

import { usePlaybackStore } from '@/features/playback/playback-store';
import { usePositionStore } from '@/features/playback/position-store';

import { useAutoScroll } from './use-auto-scroll';

jest.useFakeTimers();

function renderAutoScroll({ isPlaying = true, isSheetOpen = false } = {}) {
  usePlaybackStore.setState({ isPlaying });
  const scrollToLine = jest.fn();
  const hook = renderHook((props) => useAutoScroll(scrollToLine, props.isSheetOpen), {
    initialProps: { isSheetOpen },
  });
  return { scrollToLine, ...hook };
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function highlightLine(lineIndex) {
  usePositionStore.setState({ lineIndex });
  advanceTime(50);
}

it('follows the highlight', () => {
  const { scrollToLine } = renderAutoScroll();
  highlightLine(3);
  expect(scrollToLine).toHaveBeenCalledWith(3);
});

it('waits during a touch and for 3.5 s after it', () => {
  const { scrollToLine, result } = renderAutoScroll();
  act(() => result.current.handleTouchStart());
  highlightLine(3);
  act(() => result.current.handleTouchEnd());
  advanceTime(3499);
  expect(scrollToLine).not.toHaveBeenCalled();
  advanceTime(1);
  expect(scrollToLine).toHaveBeenCalledWith(3);
});

it('waits while a sheet is open', () => {
  const { scrollToLine, rerender } = renderAutoScroll({ isSheetOpen: true });
  highlightLine(3);
  advanceTime(10_000);
  expect(scrollToLine).not.toHaveBeenCalled();
  rerender({ isSheetOpen: false });
  advanceTime(3500);
  expect(scrollToLine).toHaveBeenCalledWith(3);
});

it('leaves a paused song where the learner scrolled it', () => {
  const { scrollToLine, result } = renderAutoScroll({ isPlaying: false });
  act(() => result.current.handleTouchStart());
  act(() => result.current.handleTouchEnd());
  advanceTime(10_000);
  expect(scrollToLine).not.toHaveBeenCalled();
});
