import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTranslation } from '@/hooks/use-translation';

import { retrySync, useSyncStore } from './sync-store';

/** Goes below a screen's header. While the device is offline or a sync has failed, it counts the unsent edits. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReady = useSyncStore((state) => state.status === 'ready');
  const count = useSyncStore((state) => state.pendingEditCount);
  const hasFailedEdits = useSyncStore((state) => state.hasFailed && state.pendingEditCount > 0);
  if (!isReady || (isOnline && !hasFailedEdits)) return null;

  return (
    <YStack paddingHorizontal="$lg" paddingBottom="$sm">
      {isOnline ? (
        <Banner
          icon="sync"
          message={t('sync.unsent', { count })}
          action={{ label: t('common.retry'), onPress: retrySync }}
        />
      ) : (
        <Banner
          icon="cloud-offline-outline"
          message={count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline')}
        />
      )}
    </YStack>
  );
}
