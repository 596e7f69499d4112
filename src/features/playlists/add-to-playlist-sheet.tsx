import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { radii } from '@/constants/layout';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { getLimitMessage } from '@/features/sync/limit-message';
import { changePlaylist, createPlaylist } from '@/features/sync/playlist-actions';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';
import type { Song } from '@/lib/api/types';

import { formatSongCount } from './format-playlist';
import { PlaylistCover } from './playlist-cover';
import { usePlayableSongs, usePlaylists } from './playlist-hooks';
import { PlaylistNameForm } from './playlist-name-form';
import { PlaylistsPlaceholder } from './playlists-placeholder';

const COVER_SIZE = 44;

interface AddToPlaylistSheetProps {
  song: Song;
  onClose: () => void;
}

/** Open while mounted. */
export function AddToPlaylistSheet({ song, onClose }: AddToPlaylistSheetProps): ReactElement {
  const { t, language } = useTranslation();
  const status = useSyncStore((state) => state.status);
  const playlists = usePlaylists();
  const [isCreating, setIsCreating] = useState(false);
  const showsForm = status === 'ready' && (isCreating || playlists.length === 0);
  const showsList = status === 'ready' && !showsForm;
  const canCreate = playlists.length < limits.playlists;

  function confirmCreation(name: string): void {
    onClose();
    showToast({ message: t('playlists.add.added', { name }) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(showsForm ? 'playlists.create' : 'playlists.add.title')}
      trailing={
        showsList && <Button label={t('common.done')} variant="tinted" size="small" onPress={onClose} />
      }
      maxHeightRatio={0.75}
    >
      {status !== 'ready' && <PlaylistsPlaceholder status={status} />}
      {showsForm && (
        <PlaylistNameForm
          submitLabel={t('playlists.createAction')}
          saveName={(name) => createPlaylist(name, [song])}
          onSaved={confirmCreation}
        />
      )}
      {showsList && (
        <>
          {!canCreate && (
            <Banner
              icon="alert-circle-outline"
              variant="warning"
              message={getLimitMessage('playlists', language)}
            />
          )}
          <CardGroup>
            {canCreate && (
              <Row
                title={t('playlists.create')}
                leading={<NewPlaylistTile />}
                onPress={() => setIsCreating(true)}
              />
            )}
            {playlists.map((playlist) => (
              <PlaylistOption key={playlist.id} playlist={playlist} song={song} />
            ))}
          </CardGroup>
        </>
      )}
    </Sheet>
  );
}

function NewPlaylistTile(): ReactElement {
  return (
    <YStack
      alignItems="center"
      justifyContent="center"
      width={COVER_SIZE}
      height={COVER_SIZE}
      borderRadius="$sm"
      backgroundColor="$accentTint"
    >
      <Icon name="add" size={24} color="accentText" />
    </YStack>
  );
}

function PlaylistOption({ playlist, song }: { playlist: Playlist; song: Song }): ReactElement {
  const { t, language } = useTranslation();
  const songs = usePlayableSongs(playlist);
  const hasSong = playlist.songIds.includes(song.id);
  const songCount = formatSongCount(playlist.songIds.length, language);
  const isFull = playlist.songIds.length >= limits.songsPerPlaylist;

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={hasSong}
      hasHaptics
      pressedScale={0.99}
      onPress={() =>
        void changePlaylist(
          playlist.id,
          hasSong ? { type: 'removeSong', songId: song.id } : { type: 'addSong', song },
        )
      }
    >
      <Row
        title={playlist.name}
        subtitle={isFull ? `${songCount} · ${t('playlists.add.full')}` : songCount}
        leading={<PlaylistCover songs={songs} size={COVER_SIZE} borderRadius={radii.sm} />}
        trailing={<SelectionMark isSelected={hasSong} />}
      />
    </ScalePressable>
  );
}
