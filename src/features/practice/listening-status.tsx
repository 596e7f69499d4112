import { XStack } from '@tamagui/stacks';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';

/** Unequal, so that the bars drift out of phase. */
const BAR_DURATIONS_MS = [430, 310, 520, 370];
const MIN_BAR_SCALE = 0.3;

/** Tells the learner whether to listen or to answer. It is no live region, which would speak over the song. */
export function ListeningStatus(): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const isBuffering = usePlaybackStore((state) => state.status === 'buffering');
  const playingKey = isBuffering ? 'player.buffering' : 'practice.listening';

  return (
    <XStack alignItems="center" justifyContent="center" gap={10}>
      {isPlaying && (
        <XStack gap={3}>
          {BAR_DURATIONS_MS.map((durationMs) => (
            <EqualizerBar key={durationMs} durationMs={durationMs} />
          ))}
        </XStack>
      )}
      <Text variant="headline" align="center" maxFontSizeMultiplier={1.4} style={styles.label}>
        {t(isPlaying ? playingKey : 'practice.prompt')}
      </Text>
    </XStack>
  );
}

function EqualizerBar({ durationMs }: { durationMs: number }): ReactElement {
  const colors = useColors();
  const scale = useSharedValue(MIN_BAR_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
  }, [scale, durationMs]);

  return <Animated.View style={[styles.bar, { backgroundColor: colors.accentText }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  bar: { width: 4, height: 22, borderRadius: radii.pill },
});
