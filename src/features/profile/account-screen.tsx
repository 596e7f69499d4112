import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Avatar } from '@/features/account/avatar';
import { type User, useSessionStore } from '@/features/account/session-store';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import { useTranslation } from '@/hooks/use-translation';

import { AccountExitSection } from './account-exit-section';
import { DisplayNameForm } from './display-name-form';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useSessionStore((session) => session.user);

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} />
      <ScreenScrollView>
        {user ? (
          <>
            <AccountSummary user={user} />
            <DisplayNameForm displayName={user.displayName} />
            <AccountExitSection user={user} />
          </>
        ) : (
          <EmptyState
            icon="person-outline"
            title={t('signIn.emailTitle')}
            message={t('signIn.emailMessage')}
            action={{ label: t('signIn.title'), onPress: () => void promptSignIn() }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function AccountSummary({ user }: { user: User }): ReactElement {
  const { t, language } = useTranslation();
  const date = new Date(user.createdAt).toLocaleDateString(language, { month: 'long', year: 'numeric' });

  return (
    <YStack alignItems="center" gap="$md" paddingTop="$md">
      <Avatar name={user.displayName} size={84} />
      <YStack alignSelf="stretch" gap={2}>
        <Text variant="headline" align="center">
          {user.email}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('account.memberSince', { date })}
        </Text>
      </YStack>
      {user.role === 'editor' && <Badge label={t('account.editorRole')} variant="accent" icon="create" />}
    </YStack>
  );
}
