import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/layout';

interface SlidingIndicatorProps {
  selectedIndex: number;
  itemCount: number;
  color: string;
  borderRadius: number;
}

/** Highlights one of the equally wide items of its parent row, which must have no padding. */
export function SlidingIndicator({
  selectedIndex,
  itemCount,
  color,
  borderRadius,
}: SlidingIndicatorProps): ReactElement {
  const position = useDerivedValue(() => withSpring(selectedIndex, SPRING_CONFIG));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.get() * 100}%` }] }));

  return (
    <Animated.View
      style={[
        styles.indicator,
        { width: `${100 / itemCount}%`, backgroundColor: color, borderRadius },
        positionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
