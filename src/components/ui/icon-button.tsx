import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { type ButtonVariant, buttonVariants } from './button-variants';
import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Diameter in points. */
  size?: number;
  /** Defaults to half of `size`. */
  iconSize?: number;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_SIZE,
  iconSize,
  color,
  isDisabled = false,
  testID,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = buttonVariants[variant];

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      hasHaptics={variant === 'primary'}
      onPress={onPress}
      pressedScale={0.92}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
      ]}
      testID={testID}
    >
      <Icon name={icon} size={iconSize ?? size / 2} color={color ?? foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
