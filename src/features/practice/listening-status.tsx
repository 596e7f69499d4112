import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { useColors } from '@/hooks/use-colors';
import { usePulse } from '@/hooks/use-pulse';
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
  const scale = usePulse({ from: MIN_BAR_SCALE, to: 1, durationMs });
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  return <Animated.View style={[styles.bar, { backgroundColor: colors.accentText }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  bar: { width: 4, height: 22, borderRadius: radii.pill },
});
