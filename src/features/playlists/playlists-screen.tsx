import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import { getLimitMessage } from '@/features/sync/limit-message';
import { createPlaylist } from '@/features/sync/playlist-actions';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

import { PlaylistGrid, PlaylistGridSkeleton } from './playlist-grid';
import { usePlaylists } from './playlist-hooks';
import { PlaylistNameForm } from './playlist-name-form';
import { PlaylistsPlaceholder } from './playlists-placeholder';

export function PlaylistsScreen(): ReactElement {
  const { t, language } = useTranslation();
  const status = useSyncStore((state) => state.status);
  const playlists = usePlaylists();
  const [isCreating, setIsCreating] = useState(false);
  const hasPlaylists = status === 'ready' && playlists.length > 0;
  const createAction = { label: t('playlists.create'), icon: 'add', onPress: openCreationForm } as const;

  function openCreationForm(): void {
    if (playlists.length < limits.playlists) setIsCreating(true);
    else showToast({ message: getLimitMessage('playlists', language), type: 'error' });
  }

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title={t('common.tabs.playlists')}
        trailing={hasPlaylists && <IconButton {...createAction} variant="primary" iconSize={26} />}
      />
      <SyncBanner />
      {hasPlaylists ? (
        <PlaylistGrid playlists={playlists} />
      ) : (
        <ScreenScrollView>
          {status === 'ready' ? (
            <EmptyState
              icon="list"
              title={t('playlists.empty.title')}
              message={t('playlists.empty.message')}
              action={createAction}
            />
          ) : (
            <PlaylistsPlaceholder status={status} skeleton={<PlaylistGridSkeleton />} />
          )}
        </ScreenScrollView>
      )}
      <Sheet isOpen={isCreating} onClose={() => setIsCreating(false)} title={t('playlists.create')}>
        <PlaylistNameForm
          submitLabel={t('playlists.createAction')}
          saveName={createPlaylist}
          onSaved={() => setIsCreating(false)}
        />
      </Sheet>
    </Screen>
  );
}
