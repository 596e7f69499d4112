import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { EmptyState } from '@/components/ui/states';
import { SyncBanner } from '@/features/sync/sync-banner';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';

import { PlaylistBackdrop } from './playlist-backdrop';
import { PlaylistMenu } from './playlist-menu';
import { PlaylistSongList } from './playlist-song-list';
import { PlaylistsPlaceholder } from './playlists-placeholder';

export function PlaylistScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const status = useSyncStore((state) => state.status);
  const playlist = useSyncStore((state) => state.playlistsById.get(id));

  useEffect(() => {
    if (status !== 'ready') return;
    void syncEngine.refreshSongs(useSyncStore.getState().playlistsById.get(id)?.songIds ?? []);
  }, [id, status]);

  return (
    <Screen backdrop={playlist && <PlaylistBackdrop playlist={playlist} />}>
      <ScreenHeader
        title={t('playlists.title')}
        trailing={playlist && <PlaylistMenu playlist={playlist} />}
      />
      <SyncBanner />
      {playlist ? (
        <PlaylistSongList playlist={playlist} />
      ) : (
        <ScreenScrollView>
          {status === 'ready' ? (
            <EmptyState
              icon="list"
              title={t('playlists.missing.title')}
              message={t('playlists.missing.message')}
              action={{ label: t('playlists.missing.action'), onPress: () => router.dismissTo('/playlists') }}
            />
          ) : (
            <PlaylistsPlaceholder status={status} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
