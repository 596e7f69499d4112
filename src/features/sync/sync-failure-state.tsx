import type { ReactElement } from 'react';

import { EmptyState, OfflineState } from '@/components/ui/states';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';

import { retrySync } from './sync-store';

/** For the status `failed`: the device has no copy of the account's records and could not download one. */
export function SyncFailureState(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState onRetry={retrySync} />;

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={t('common.offlineMessage')}
      action={{ label: t('common.retry'), onPress: retrySync }}
    />
  );
}
