import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'accentText' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      <Animated.View style={[styles.track, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
});
