import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { type ButtonVariant, buttonVariants } from './button-variants';
import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = buttonVariants[variant];
  const backgroundStyle = background ? { backgroundColor: colors[background] } : styles.unfilled;

  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      disabled={isDisabled}
      hasHaptics={variant === 'primary'}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], backgroundStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={size === 'small' ? 17 : 20} color={foreground} />}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  unfilled: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
