import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { useTranslation } from '@/hooks/use-translation';

import { formatSongCount } from './format-playlist';
import { PlaylistCover } from './playlist-cover';
import { usePlayableSongs } from './playlist-hooks';

export function PlaylistTile({ playlist }: { playlist: Playlist }): ReactElement {
  const { language } = useTranslation();
  const songs = usePlayableSongs(playlist);
  const songCount = formatSongCount(playlist.songIds.length, language);

  return (
    <ScalePressable
      aria-label={`${playlist.name}, ${songCount}`}
      onPress={() => router.navigate({ pathname: '/playlist/[id]', params: { id: playlist.id } })}
    >
      <PlaylistCover songs={songs} borderRadius={radii.lg} />
      <YStack gap={1} paddingTop="$sm">
        <Text weight="semibold" numberOfLines={3}>
          {playlist.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {songCount}
        </Text>
      </YStack>
    </ScalePressable>
  );
}
