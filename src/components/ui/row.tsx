import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { ScalePressable } from './scale-pressable';
import { Text } from './text';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with a cover. */
  leading?: ReactNode;
  /** The current value, shown at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row; pass null for neither. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A row of a CardGroup. With `onPress`, the whole row is one button. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing,
  isDestructive = false,
  isDisabled = false,
}: RowProps): ReactElement {
  const content = (
    <XStack alignItems="center" gap="$md" minHeight={56} paddingHorizontal="$lg" paddingVertical={10}>
      {leading ?? (icon && <RowIcon name={icon} />)}
      <YStack flex={1} gap={1}>
        <Text weight="semibold" color={isDestructive ? 'accentText' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </YStack>
      {value !== undefined && (
        <YStack maxWidth="45%">
          <Text color="textMuted" align="right">
            {value}
          </Text>
        </YStack>
      )}
      {trailing}
      {trailing === undefined && onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </XStack>
  );

  if (!onPress) return content;

  return (
    <ScalePressable disabled={isDisabled} onPress={onPress} pressedScale={0.99}>
      {content}
    </ScalePressable>
  );
}

function RowIcon({ name }: { name: IconName }): ReactElement {
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      width={32}
      height={32}
      borderRadius={10}
      backgroundColor="$accentTint"
    >
      <Icon name={name} size={18} color="accentText" />
    </YStack>
  );
}
