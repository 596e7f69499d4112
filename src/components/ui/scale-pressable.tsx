import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_DURATION_MS = 110;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

interface ScalePressableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress?: () => void;
  /** Full-width rows pass a value at or near 1, so that they mostly dim. */
  pressedScale?: number;
  hasHaptics?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that shrinks and dims while pressed. */
export function ScalePressable({
  onPress,
  onPressIn,
  onPressOut,
  pressedScale = 0.97,
  hasHaptics = false,
  disabled,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={[style, feedbackStyle]}
      onPress={() => {
        if (hasHaptics) void selectionAsync();
        onPress?.();
      }}
      onPressIn={(event) => {
        pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withTiming(0, { duration: PRESS_DURATION_MS }));
        onPressOut?.(event);
      }}
    />
  );
}
