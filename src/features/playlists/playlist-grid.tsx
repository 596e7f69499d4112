import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { spacing } from '@/constants/layout';
import { CARD_MARGIN, useColumnCount } from '@/features/library/cover-grid';
import { SongGridSkeleton } from '@/features/library/song-grid-skeleton';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { syncEngine } from '@/features/sync/sync-store';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { PlaylistTile } from './playlist-tile';

export function PlaylistGrid({ playlists }: { playlists: Playlist[] }): ReactElement {
  const columnCount = useColumnCount();
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(() => syncEngine.synchronize());
  const listRef = useRef<FlashListRef<Playlist>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={playlists}
      numColumns={columnCount}
      keyExtractor={(playlist) => playlist.id}
      renderItem={({ item }) => (
        <YStack paddingHorizontal={CARD_MARGIN} paddingBottom="$lg">
          <PlaylistTile playlist={item} />
        </YStack>
      )}
      // A new playlist is inserted first and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CARD_MARGIN,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}

export function PlaylistGridSkeleton(): ReactElement {
  return (
    <YStack marginHorizontal={-CARD_MARGIN}>
      <SongGridSkeleton rowCount={2} />
    </YStack>
  );
}
