import { type ReactElement, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';

const PULSE_DURATION_MS = 800;

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'alignSelf'>;

/** A pulsing block in the shape of content that is loading. Place it inside a LoadingState. */
export function Skeleton({ borderRadius = 6, ...dimensions }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={[dimensions, { borderRadius, backgroundColor: colors.skeleton }, pulseStyle]} />
  );
}
