import type { ReactElement } from 'react';

import { EmptyState, LoadingState } from '@/components/ui/states';
import { promptSignIn } from '@/features/account/sign-in-prompt';
import type { SyncState } from '@/features/sync/engine/sync-types';
import { SyncFailureState } from '@/features/sync/sync-failure-state';
import { useTranslation } from '@/hooks/use-translation';

interface PlaylistsPlaceholderProps {
  status: Exclude<SyncState['status'], 'ready'>;
  skeleton?: ReactElement;
}

/** What shows in place of the playlists while the device has none to show. */
export function PlaylistsPlaceholder({ status, skeleton }: PlaylistsPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (status === 'loading') return skeleton ?? <LoadingState />;
  if (status === 'failed') return <SyncFailureState />;

  return (
    <EmptyState
      icon="list"
      title={t('playlists.signedOut.title')}
      message={t('playlists.signedOut.message')}
      action={{ label: t('signIn.title'), onPress: () => void promptSignIn() }}
    />
  );
}
