import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for a chip that opens a menu. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accentText' : 'textMuted';

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hasHaptics
      onPress={onPress}
      style={styles.target}
    >
      <XStack
        alignItems="center"
        gap="$xs"
        minHeight={36}
        paddingHorizontal={14}
        paddingVertical="$xs"
        borderRadius="$xl"
        borderWidth={1}
        borderColor={isSelected ? '$accentText' : '$separator'}
        backgroundColor={isSelected ? '$accentTint' : '$surface'}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </XStack>
    </ScalePressable>
  );
}

/** Scrolls chips horizontally, extending over the parent's 16-point padding to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1, paddingVertical: spacing.xs },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
