import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { Skeleton } from '@/components/ui/skeleton';
import { radii, spacing } from '@/constants/layout';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { syncEngine } from '@/features/sync/sync-store';
import { useBottomInset } from '@/hooks/use-bottom-inset';

import { PlaylistCard } from './playlist-card';

const CELL_PADDING = 6;
const WIDE_WINDOW_WIDTH = 600;

function useColumnCount(): number {
  return useWindowDimensions().width < WIDE_WINDOW_WIDTH ? 2 : 4;
}

export function PlaylistGrid({ playlists }: { playlists: Playlist[] }): ReactElement {
  const columnCount = useColumnCount();
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPlaylists(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.synchronize();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      data={playlists}
      numColumns={columnCount}
      keyExtractor={(playlist) => playlist.id}
      renderItem={({ item }) => (
        <YStack paddingHorizontal={CELL_PADDING} paddingBottom="$lg">
          <PlaylistCard playlist={item} />
        </YStack>
      )}
      // A new playlist is inserted first and should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={() => void refreshPlaylists()}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CELL_PADDING,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    />
  );
}

export function PlaylistGridSkeleton(): ReactElement {
  const columnCount = useColumnCount();

  return (
    <XStack flexWrap="wrap" marginHorizontal={-CELL_PADDING}>
      {[0, 1, 2, 3].map((index) => (
        <YStack
          key={index}
          gap="$sm"
          width={`${100 / columnCount}%`}
          paddingHorizontal={CELL_PADDING}
          paddingBottom="$xl"
        >
          <Skeleton width="100%" aspectRatio={1} borderRadius={radii.lg} />
          <Skeleton width="70%" height={14} />
          <Skeleton width="40%" height={12} />
        </YStack>
      ))}
    </XStack>
  );
}
