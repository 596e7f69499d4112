import { YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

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
import { changePlaylist, createPlaylist } from '@/features/sync/playlist-actions';
import { useSyncStore } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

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
  const { t } = useTranslation();
  const status = useSyncStore((state) => state.status);
  const playlists = usePlaylists();
  const [isCreating, setIsCreating] = useState(false);
  const showsForm = status === 'ready' && (isCreating || playlists.length === 0);

  function confirmCreation(name: string): void {
    onClose();
    showToast({ message: t('playlists.add.added', { name }) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(showsForm ? 'playlists.create' : 'playlists.add.title')}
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
      {status === 'ready' && !showsForm && (
        <>
          <CardGroup>
            <Row
              title={t('playlists.create')}
              leading={<NewPlaylistTile />}
              onPress={() => setIsCreating(true)}
            />
            {playlists.map((playlist) => (
              <PlaylistOption key={playlist.id} playlist={playlist} song={song} />
            ))}
          </CardGroup>
          <Button label={t('common.done')} onPress={onClose} />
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
  const { t } = useTranslation();
  const songs = usePlayableSongs(playlist);
  const hasSong = playlist.songIds.includes(song.id);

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
        subtitle={t('playlists.songCount', { count: playlist.songIds.length })}
        leading={<PlaylistCover songs={songs} size={COVER_SIZE} borderRadius={radii.sm} />}
        trailing={<SelectionMark isSelected={hasSong} />}
      />
    </ScalePressable>
  );
}
