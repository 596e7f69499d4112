import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { usePositionStore } from '@/features/playback/position-store';
import type { TimeRange } from '@/features/playback/timeline';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { formatDuration } from '@/lib/format-duration';

import type { DraftSession } from '../draft/draft-session';
import { useWaveform } from './use-draft-audio';
import { sampleWaveform } from './waveform-bars';

const BAR_PITCH = 5;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 40;
const SCREEN_READER_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformProps {
  session: DraftSession;
  visibleRange: TimeRange;
  highlightedRange: TimeRange | null;
}

/** A touch seeks to where the finger lifts. */
export function Waveform({ session, visibleRange, highlightedRange }: WaveformProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const positionMs = usePositionStore((state) => state.positionMs);
  const { startMs, endMs } = visibleRange;
  const lengthMs = endMs - startMs;
  const progress = (positionMs - startMs) / lengthMs;
  const colors = useColors();

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    playback.seekTo(startMs + (nativeEvent.locationX / width) * lengthMs);
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={startMs}
      aria-valuemax={endMs}
      aria-valuenow={Math.min(Math.max(positionMs, startMs), endMs)}
      aria-valuetext={formatDuration(positionMs)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        playback.seekTo(positionMs + (direction * lengthMs) / SCREEN_READER_STEP_COUNT);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={seekToTouch}
      style={styles.track}
    >
      <Bars
        session={session}
        barCount={Math.floor(width / BAR_PITCH)}
        visibleRange={visibleRange}
        highlightedRange={highlightedRange}
      />
      {progress >= 0 && progress <= 1 && (
        <View style={[styles.playhead, { left: progress * width - 1, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

/** Separate from the playhead, which redraws ten times a second. */
function Bars({
  session,
  barCount,
  visibleRange,
  highlightedRange,
}: WaveformProps & { barCount: number }): ReactElement {
  const colors = useColors();
  const amplitudes = sampleWaveform(useWaveform(session), visibleRange, barCount);
  const barLengthMs = (visibleRange.endMs - visibleRange.startMs) / barCount;

  return (
    <View style={styles.bars}>
      {amplitudes.map((amplitude, index) => {
        const timeMs = visibleRange.startMs + (index + 0.5) * barLengthMs;
        const isHighlighted =
          highlightedRange !== null && timeMs >= highlightedRange.startMs && timeMs < highlightedRange.endMs;
        const height = Math.max(MIN_BAR_HEIGHT, amplitude * MAX_BAR_HEIGHT);
        const colorStyle = isHighlighted
          ? { backgroundColor: colors.accentText }
          : { backgroundColor: colors.textMuted, opacity: 0.4 };
        return <View key={index} style={[styles.bar, colorStyle, { height }]} />;
      })}
    </View>
  );
}

// The children take no touches, because locationX is relative to the view that is touched.
const styles = StyleSheet.create({
  track: { flex: 1, height: MIN_TOUCH_SIZE },
  bars: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    pointerEvents: 'none',
  },
  bar: { width: 2.5, borderRadius: 2 },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1, pointerEvents: 'none' },
});
