import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

interface PanelButtonProps {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
}

/** A secondary control of the player's panel, with an icon, a caption or both. */
export function PanelButton({
  label,
  onPress,
  icon,
  isOn,
  isDisabled,
  children,
}: PanelButtonProps): ReactElement {
  const colors = useColors();
  const color = isOn ? 'accentText' : 'textMuted';

  return (
    <ScalePressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={[styles.button, isOn && { backgroundColor: colors.accentTint }]}
    >
      {icon && <Icon name={icon} size={children ? 17 : 22} color={color} />}
      {children !== undefined && (
        <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {children}
        </Text>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
  },
});
