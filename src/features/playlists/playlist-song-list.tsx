import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';

import { ActionSheet } from '@/components/ui/action-sheet';
import { EmptyState } from '@/components/ui/states';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/layout';
import { playSong } from '@/features/playback/song-actions';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useTranslation } from '@/hooks/use-translation';

import { usePlayableSongs } from './playlist-hooks';
import { listSongActions, moveSong } from './playlist-song-actions';
import { PlaylistSongRow } from './playlist-song-row';
import { PlaylistSummary } from './playlist-summary';

/** Confines the drag gesture to the handles, so that it competes with neither scrolling nor the iOS back swipe. */
const HANDLE_COLUMN = { right: 0, width: MIN_TOUCH_SIZE + spacing.lg };

export function PlaylistSongList({ playlist }: { playlist: Playlist }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const playableSongs = usePlayableSongs(playlist);
  const [selectedSong, setSelectedSong] = useState<{ id: string; title: string } | null>(null);
  // Holds the dropped row in place while the new order is being stored.
  const [droppedOrder, setDroppedOrder] = useState<string[] | null>(null);
  const songIds = droppedOrder ?? playlist.songIds;

  async function storeDroppedOrder({ data, from, to }: DragEndParams<string>): Promise<void> {
    const songId = data[to];
    if (from === to || songId === undefined) return;
    setDroppedOrder(data);
    await moveSong(playlist, songId, to);
    setDroppedOrder(null);
  }

  return (
    <>
      <DraggableFlatList
        data={songIds}
        keyExtractor={(songId) => songId}
        renderItem={({ item: songId, drag, isActive }) => (
          <PlaylistSongRow
            songId={songId}
            index={songIds.indexOf(songId)}
            songCount={songIds.length}
            isDragged={isActive}
            onPlay={(song) => playSong(song, playableSongs)}
            onOpenOptions={(title) => setSelectedSong({ id: songId, title })}
            onDragStart={drag}
            onMove={(index) => void moveSong(playlist, songId, index)}
          />
        )}
        activationDistance={1}
        dragHitSlop={HANDLE_COLUMN}
        onPlaceholderIndexChange={() => void selectionAsync()}
        onDragEnd={(drop) => void storeDroppedOrder(drop)}
        ListHeaderComponent={<PlaylistSummary playlist={playlist} />}
        ListEmptyComponent={
          <EmptyState
            icon="musical-notes"
            title={t('playlists.noSongs.title')}
            message={t('playlists.noSongs.message')}
            action={{ label: t('playlists.noSongs.action'), onPress: () => router.dismissTo('/') }}
          />
        }
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
      {selectedSong && (
        <ActionSheet
          isOpen
          onClose={() => setSelectedSong(null)}
          title={selectedSong.title}
          actions={listSongActions(playlist, selectedSong.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
