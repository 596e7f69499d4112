import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CoverImage } from '@/components/ui/cover-image';
import type { Song } from '@/lib/api/types';

/** The songs that fill the four tiles, by the number of songs. Repeated covers sit diagonally. */
const TILE_INDEXES_BY_SONG_COUNT: Partial<Record<number, number[]>> = {
  2: [0, 1, 1, 0],
  3: [0, 1, 2, 0],
  4: [0, 1, 2, 3],
};

interface PlaylistCoverProps {
  songs: Song[];
  /** Side length in points; the default fills the parent's width. */
  size?: number;
  borderRadius: number;
}

/** A mosaic of the first songs' artwork. */
export function PlaylistCover({ songs, size, borderRadius }: PlaylistCoverProps): ReactElement {
  const tileIndexes = TILE_INDEXES_BY_SONG_COUNT[Math.min(songs.length, 4)];
  if (!tileIndexes) return <CoverImage url={songs[0]?.artworkUrl} size={size} borderRadius={borderRadius} />;

  return (
    <XStack
      flexWrap="wrap"
      width={size ?? '100%'}
      aspectRatio={1}
      borderRadius={borderRadius}
      overflow="hidden"
    >
      {tileIndexes.map((songIndex, tileIndex) => (
        <YStack key={tileIndex} width="50%">
          <CoverImage url={songs[songIndex]?.artworkUrl} size={size && size / 2} borderRadius={0} />
        </YStack>
      ))}
    </XStack>
  );
}
