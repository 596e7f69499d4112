import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';
import { usePulse } from '@/hooks/use-pulse';

const PULSE_DURATION_MS = 800;

type SkeletonProps = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius' | 'alignSelf'>;

/** A pulsing block in the shape of content that is loading. Place it inside a LoadingState. */
export function Skeleton({ borderRadius = 6, ...dimensions }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = usePulse({ from: 1, to: 0.45, durationMs: PULSE_DURATION_MS });
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View style={[dimensions, { borderRadius, backgroundColor: colors.skeleton }, pulseStyle]} />
  );
}
