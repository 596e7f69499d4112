import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/ui/app-icon';
import { Text } from '@/components/ui/text';

interface SignInHeadingProps {
  title: string;
  message: string;
  /** Shown on a line of its own after `message`, so that a typing mistake stands out. */
  email?: string;
}

export function SignInHeading({ title, message, email }: SignInHeadingProps): ReactElement {
  return (
    <YStack gap="$lg" paddingHorizontal="$xs">
      <AppIcon size={56} />
      <YStack gap="$sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <YStack>
          <Text color="textMuted">{message}</Text>
          {email !== undefined && <Text weight="semibold">{email}</Text>}
        </YStack>
      </YStack>
    </YStack>
  );
}
