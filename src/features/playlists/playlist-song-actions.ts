import { AccessibilityInfo } from 'react-native';

import type { SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/components/ui/toast';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { changePlaylist } from '@/features/sync/playlist-actions';
import { useSyncStore } from '@/features/sync/sync-store';
import { translate } from '@/lib/i18n';

export async function moveSong(playlist: Playlist, songId: string, index: number): Promise<void> {
  if (!(await changePlaylist(playlist.id, { type: 'insertSong', songId, index }))) return;
  AccessibilityInfo.announceForAccessibility(
    translate('playlists.song.moved', { position: index + 1, count: playlist.songIds.length }),
  );
}

async function removeSong({ id, name, songIds }: Playlist, songId: string): Promise<void> {
  const song = useSyncStore.getState().songsById.get(songId);
  const index = songIds.indexOf(songId);
  if (!(await changePlaylist(id, { type: 'removeSong', songId }))) return;
  showToast({
    message: translate('playlists.song.removed', { name }),
    action: {
      label: translate('common.undo'),
      onPress: () => void changePlaylist(id, { type: 'insertSong', songId, index, song }),
    },
  });
}

export function listSongActions(playlist: Playlist, songId: string): SheetAction[] {
  const index = playlist.songIds.indexOf(songId);
  const actions: SheetAction[] = [];
  if (index > 0) {
    const onPress = (): void => void moveSong(playlist, songId, index - 1);
    actions.push({ label: translate('playlists.song.moveUp'), icon: 'arrow-up', onPress });
  }
  if (index < playlist.songIds.length - 1) {
    const onPress = (): void => void moveSong(playlist, songId, index + 1);
    actions.push({ label: translate('playlists.song.moveDown'), icon: 'arrow-down', onPress });
  }
  actions.push({
    label: translate('playlists.song.remove'),
    icon: 'remove-circle',
    isDestructive: true,
    onPress: () => void removeSong(playlist, songId),
  });
  return actions;
}
