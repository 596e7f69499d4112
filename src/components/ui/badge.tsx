import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const badgeVariants = {
  neutral: { background: '$surfaceInset', foreground: 'textMuted' },
  accent: { background: '$accentTint', foreground: 'accentText' },
  success: { background: '$successTint', foreground: 'successText' },
  info: { background: '$infoTint', foreground: 'infoText' },
  warning: { background: '$warningTint', foreground: 'warningText' },
  overlay: { background: '$scrim', foreground: 'onFill' },
} as const;

interface BadgeProps {
  label: string;
  /** `overlay` is for use on artwork. */
  variant?: keyof typeof badgeVariants;
  icon?: IconName;
}

/** Stretches in a column unless the parent sets `alignItems`. */
export function Badge({ label, variant = 'neutral', icon }: BadgeProps): ReactElement {
  const { background, foreground } = badgeVariants[variant];

  return (
    <XStack
      alignItems="center"
      gap="$xs"
      paddingHorizontal={9}
      paddingVertical={3}
      borderRadius="$pill"
      backgroundColor={background}
    >
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="footnote" weight="semibold" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </XStack>
  );
}
