import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';

import { useSyncStore } from './sync-store';

/** While offline, says that edits are kept and how many are waiting. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useSyncStore((state) => state.pendingEditCount);
  if (isOnline) return null;

  return (
    <Banner
      icon="cloud-offline-outline"
      message={count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline')}
    />
  );
}
