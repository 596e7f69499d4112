import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CoverImage } from '@/components/ui/cover-image';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useRecentSongs } from '@/features/playback/recent-songs-store';
import { playSong } from '@/features/playback/song-actions';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

export function RecentSongs(): ReactElement | null {
  const { t } = useTranslation();
  const songs = useRecentSongs();
  if (songs.length === 0) return null;

  return (
    <YStack gap={10} paddingTop="$xs">
      <Text role="heading" variant="section">
        {t('library.continueListening')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.rowContent}
      >
        {songs.map((song) => (
          <RecentSongTile key={song.id} song={song} />
        ))}
      </ScrollView>
    </YStack>
  );
}

function RecentSongTile({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi } = useSongNames(song);

  return (
    <ScalePressable
      aria-label={`${t('library.continueListening')}: ${titleHanzi}`}
      onPress={() => playSong(song)}
    >
      <XStack
        alignItems="center"
        gap={10}
        minWidth={200}
        maxWidth={280}
        padding="$sm"
        paddingRight="$md"
        borderRadius="$lg"
        backgroundColor="$surface"
      >
        <CoverImage url={song.artworkUrl} size={48} />
        <YStack flexShrink={1}>
          <Text numberOfLines={1}>{titleHanzi}</Text>
          <Text variant="footnote" color="textMuted" numberOfLines={1}>
            {song.title}
          </Text>
        </YStack>
      </XStack>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
