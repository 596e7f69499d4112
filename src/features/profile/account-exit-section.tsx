import { type ReactElement, useState } from 'react';

import { CardGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import type { User } from '@/features/account/session-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import { useAccountExit } from './use-account-exit';

export function AccountExitSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const pendingEditCount = useSyncStore((state) => state.pendingEditCount);
  const { signOut, deleteAccount, isDeleting } = useAccountExit();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <CardGroup>
        <Row
          icon="log-out-outline"
          title={t('account.signOut')}
          trailing={null}
          onPress={() => (pendingEditCount > 0 ? setOpenSheet('signOut') : signOut())}
        />
      </CardGroup>
      <CardGroup footer={t('account.deleteHint')}>
        <Row
          icon="trash-outline"
          title={t('account.delete')}
          isDestructive
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </CardGroup>
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        title={t('account.unsentTitle')}
        message={t('account.unsentMessage', { count: pendingEditCount })}
        confirmLabel={t('account.signOutAnyway')}
        cancelLabel={t('account.staySignedIn')}
        onConfirm={signOut}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('account.deleteTitle')}
        message={t(user.adsRemoved ? 'account.deleteMessageWithPurchase' : 'account.deleteMessage')}
        confirmLabel={t('account.deleteConfirm')}
        isLoading={isDeleting}
        onConfirm={deleteAccount}
      />
    </>
  );
}
