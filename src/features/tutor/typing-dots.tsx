import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { usePulse } from '@/hooks/use-pulse';

const PULSE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

export function TypingDots(): ReactElement {
  return (
    <XStack gap={5} paddingVertical={7}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </XStack>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const colors = useColors();
  const opacity = usePulse({ from: 1, to: 0.3, durationMs: PULSE_DURATION_MS, delayMs });
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[styles.dot, { backgroundColor: colors.textMuted }, pulseStyle]} />;
}

const styles = StyleSheet.create({ dot: { width: 7, height: 7, borderRadius: radii.pill } });
