import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface SignInHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function SignInHeading({ icon, title, message }: SignInHeadingProps): ReactElement {
  return (
    <YStack gap="$sm" paddingHorizontal="$xs">
      <YStack
        alignItems="center"
        justifyContent="center"
        width={56}
        height={56}
        marginBottom="$sm"
        borderRadius="$md"
        backgroundColor="$accentFill"
      >
        <Icon name={icon} size={28} color="onFill" />
      </YStack>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </YStack>
  );
}
