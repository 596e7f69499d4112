import Slider from '@react-native-community/slider';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { usePositionStore } from '@/features/playback/position-store';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import { formatDuration } from '@/lib/format-duration';

/** One step moves the thumb by about a point; finer steps only cost renders. */
const DISPLAY_STEP_MS = 500;

export function Scrubber({ durationMs }: { durationMs: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const playedMs = usePositionStore(({ positionMs }) => positionMs - (positionMs % DISPLAY_STEP_MS));
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  // Deferred, so that a line change at the same instant does not wait for the slider.
  const positionMs = useDeferredValue(Math.min(draggedMs ?? playedMs, durationMs));
  // From whole seconds, so that both captions change together.
  const remainingMs = durationMs - (positionMs - (positionMs % 1000));
  const positionText = t('player.positionValue', {
    position: formatDuration(positionMs),
    duration: formatDuration(durationMs),
  });

  return (
    <View>
      <Slider
        // The native slider reads the accessibility* props and ignores the aria-* ones.
        accessibilityLabel={t('player.position')}
        accessibilityValue={{ text: positionText }}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={positionMs}
        aria-valuetext={positionText}
        value={positionMs}
        maximumValue={durationMs}
        tapToSeek
        onSlidingStart={setDraggedMs}
        onValueChange={(valueMs) => {
          // A screen reader changes the value without sliding.
          if (draggedMs === null) playback.seekTo(valueMs);
          else setDraggedMs(valueMs);
        }}
        onSlidingComplete={(valueMs) => {
          playback.seekTo(valueMs);
          setDraggedMs(null);
        }}
        minimumTrackTintColor={colors.accentText}
        maximumTrackTintColor={colors.separator}
        thumbTintColor={colors.accentText}
        style={styles.slider}
      />
      <View style={styles.captions}>
        <Caption text={formatDuration(positionMs)} />
        <StatusCaption />
        <Caption text={`−${formatDuration(remainingMs)}`} />
      </View>
    </View>
  );
}

function StatusCaption(): ReactElement {
  const { t } = useTranslation();
  const isBuffering = usePlaybackStore((state) => state.status === 'buffering' && state.isPlaying);
  const lineMode = usePlaybackStore((state) => state.lineMode);

  if (isBuffering) return <Caption text={t('player.buffering')} />;
  return <Caption text={lineMode === 'continuous' ? '' : t(`player.lineModeStatus.${lineMode}`)} />;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="footnote"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  captions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  caption: { fontVariant: ['tabular-nums'] },
});
