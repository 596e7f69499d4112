import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/layout';
import { playSong } from '@/features/playback/song-actions';
import type { Playlist } from '@/features/sync/engine/sync-types';
import { useTranslation } from '@/hooks/use-translation';

import { formatPlayingTime, formatSongCount } from './format-playlist';
import { PlaylistCover } from './playlist-cover';
import { usePlayableSongs } from './playlist-hooks';

export function PlaylistSummary({ playlist }: { playlist: Playlist }): ReactElement {
  const { t, language } = useTranslation();
  const songs = usePlayableSongs(playlist);
  const [firstSong] = songs;
  const songCount = formatSongCount(playlist.songIds.length, language);
  const durationMs = songs.reduce((total, song) => total + song.durationMs, 0);

  return (
    <YStack gap="$lg" paddingTop="$sm" paddingBottom="$lg">
      <XStack alignItems="center" gap="$lg">
        <PlaylistCover songs={songs} size={120} borderRadius={radii.lg} />
        <YStack flex={1} gap="$xs">
          <Text role="heading" variant="section" weight="extrabold">
            {playlist.name}
          </Text>
          <Text color="textMuted">
            {firstSong ? `${songCount} · ${formatPlayingTime(durationMs, language)}` : songCount}
          </Text>
        </YStack>
      </XStack>
      {firstSong && (
        <Button label={t('playlists.play')} icon="play" onPress={() => playSong(firstSong, songs)} />
      )}
    </YStack>
  );
}
