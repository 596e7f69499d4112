import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { radii, SPRING_CONFIG } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { IconName } from './icon';
import { Row } from './row';
import { ScalePressable } from './scale-pressable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ScalePressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      hasHaptics
      onPress={() => onChange(!value)}
      pressedScale={1}
    >
      <Row {...rowProps} trailing={<SwitchTrack isOn={value} />} />
    </ScalePressable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));

  return (
    <YStack
      width={THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING}
      padding={TRACK_PADDING}
      borderRadius="$pill"
      backgroundColor={isOn ? '$accentFill' : '$separator'}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.onFill, boxShadow: `0 1px 3px ${colors.shadow}` },
          thumbStyle,
        ]}
      />
    </YStack>
  );
}

const styles = StyleSheet.create({
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
