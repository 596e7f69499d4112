import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { ScalePressable } from './scale-pressable';
import { SlidingIndicator } from './sliding-indicator';
import { Text } from './text';

const TRACK_PADDING = 3;

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <YStack padding={TRACK_PADDING} borderRadius={radii.sm + TRACK_PADDING} backgroundColor="$surfaceInset">
      <XStack role="radiogroup" aria-label={label}>
        {selectedIndex >= 0 && (
          <SlidingIndicator
            selectedIndex={selectedIndex}
            itemCount={options.length}
            color={colors.surfaceRaised}
            borderRadius={radii.sm}
          />
        )}
        {options.map((option, index) => (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={index === selectedIndex}
            hasHaptics
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={index === selectedIndex ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </ScalePressable>
        ))}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the touch target over the track's padding.
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -TRACK_PADDING,
    padding: spacing.xs,
  },
});
