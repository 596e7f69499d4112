import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';

import { useSyncStore } from './sync-store';

/** Goes below a screen's header. While offline, it says that edits are kept and how many are waiting. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useSyncStore((state) => state.status === 'ready');
  const count = useSyncStore((state) => state.pendingEditCount);
  if (isOnline || !isReady) return null;

  return (
    <YStack paddingHorizontal="$lg" paddingBottom="$sm">
      <Banner
        icon="cloud-offline-outline"
        message={count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline')}
      />
    </YStack>
  );
}
