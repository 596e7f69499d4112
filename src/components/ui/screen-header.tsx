import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useState } from 'react';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useTranslation } from '@/hooks/use-translation';
import { navigateBack } from '@/lib/navigate-back';

import { IconButton } from './icon-button';
import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  /** `large` for a tab, `back` for a pushed screen, `close` for a modal. */
  variant?: 'large' | 'back' | 'close';
  /** Replaces the default navigation of the back or close button. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  onBack = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const [trailingWidth, setTrailingWidth] = useState(MIN_TOUCH_SIZE);

  if (variant === 'large') {
    return (
      <XStack
        alignItems="center"
        gap="$md"
        minHeight={isShortWindow ? 56 : 68}
        paddingHorizontal="$lg"
        paddingTop={isShortWindow ? '$xs' : '$lg'}
        paddingBottom="$sm"
      >
        <YStack flex={1}>
          <Text role="heading" variant={isShortWindow ? 'section' : 'title'}>
            {title}
          </Text>
        </YStack>
        {trailing}
      </XStack>
    );
  }

  // The side columns grow from equal widths, which centers the title.
  return (
    <XStack alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingVertical="$sm">
      <XStack flexGrow={1} flexShrink={0} flexBasis={trailingWidth}>
        <IconButton
          icon={variant === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${variant}`)}
          onPress={onBack}
        />
      </XStack>
      <YStack flexShrink={1}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </YStack>
      <XStack flexGrow={1} flexShrink={0} justifyContent="flex-end">
        <XStack
          minWidth={MIN_TOUCH_SIZE}
          alignItems="center"
          justifyContent="flex-end"
          gap="$sm"
          onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </XStack>
      </XStack>
    </XStack>
  );
}
