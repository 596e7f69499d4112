import type { ReactElement } from 'react';

import { SyncPlaceholder, type SyncPlaceholderProps } from '@/features/sync/sync-placeholder';
import { useTranslation } from '@/hooks/use-translation';

/** What shows in place of the playlists while the device has none to show. */
export function PlaylistsPlaceholder(props: Pick<SyncPlaceholderProps, 'status' | 'skeleton'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SyncPlaceholder
      {...props}
      icon="list"
      signedOutTitle={t('playlists.signedOut.title')}
      signedOutMessage={t('playlists.signedOut.message')}
    />
  );
}
