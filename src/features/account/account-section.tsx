import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useTranslation } from '@/hooks/use-translation';

import { Avatar } from './avatar';
import { useSessionStore } from './session-store';
import { promptSignIn } from './sign-in-prompt';

/** The Settings entry to the Account screen, or to sign-in. */
export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const user = useSessionStore((session) => session.user);

  return (
    <CardGroup title={t('account.title')}>
      <Row
        leading={<Avatar name={user?.displayName} size={48} />}
        title={user?.displayName ?? t('signIn.title')}
        subtitle={user?.email ?? t('account.signInHint')}
        onPress={() => (user ? router.navigate('/account') : void promptSignIn())}
      />
    </CardGroup>
  );
}
