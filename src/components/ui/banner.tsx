import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { LiveText } from './live-text';

const bannerVariants = {
  neutral: { background: '$surfaceInset', foreground: 'text' },
  warning: { background: '$warningTint', foreground: 'warningText' },
  error: { background: '$accentTint', foreground: 'accentText' },
} as const;

interface BannerProps {
  icon: IconName;
  message: string;
  variant?: keyof typeof bannerVariants;
  action?: { label: string; onPress: () => void };
}

/** An inline notice above content that is still usable, such as cached songs while offline. */
export function Banner({ icon, message, variant = 'neutral', action }: BannerProps): ReactElement {
  const { background, foreground } = bannerVariants[variant];

  return (
    <XStack
      alignItems="center"
      gap={10}
      minHeight={MIN_TOUCH_SIZE}
      paddingHorizontal={14}
      borderRadius="$md"
      backgroundColor={background}
    >
      <Icon name={icon} size={18} color={foreground} />
      <YStack flex={1} paddingVertical={10}>
        <LiveText
          role="alert"
          variant="caption"
          weight="semibold"
          color={foreground}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {message}
        </LiveText>
      </YStack>
      {action && <Button {...action} variant="link" size="small" />}
    </XStack>
  );
}

/** The inline counterpart of ErrorState. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      icon="alert-circle-outline"
      variant="error"
      message={getErrorMessage(error, t)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
