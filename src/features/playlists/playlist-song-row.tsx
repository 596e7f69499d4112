import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { CoverImage } from '@/components/ui/cover-image';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { useSongStore } from '@/features/playback/song-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { useColors } from '@/hooks/use-colors';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { isPlayable } from './playlist-hooks';

interface PlaylistSongRowProps {
  songId: string;
  index: number;
  songCount: number;
  isDragged: boolean;
  onPlay: (song: Song) => void;
  onOpenOptions: (title: string) => void;
  onDragStart: () => void;
  onMove: (index: number) => void;
}

export function PlaylistSongRow({
  songId,
  index,
  songCount,
  isDragged,
  onPlay,
  onOpenOptions,
  onDragStart,
  onMove,
}: PlaylistSongRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const script = useSettingsStore((settings) => settings.script);
  const song = useSyncStore((state) => state.songsById.get(songId));
  const isCurrent = useSongStore((state) => state.song?.id === songId);
  const playableSong = isPlayable(song) ? song : undefined;
  const title = song?.titleScripts[script] ?? t('playlists.song.unknown');
  const subtitles = playableSong
    ? [playableSong.title, playableSong.artistScripts[script]]
    : [t(song === undefined ? 'playlists.song.notLoaded' : 'playlists.song.unavailable')];
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('playlists.song.moveUp') }] : []),
    ...(index < songCount - 1 ? [{ name: 'moveDown', label: t('playlists.song.moveDown') }] : []),
  ];

  return (
    <XStack
      alignItems="center"
      marginBottom="$sm"
      borderRadius={radii.lg}
      backgroundColor="$surface"
      testID={isDragged ? 'dragged-song' : undefined}
      boxShadow={isDragged ? `0 8px 28px ${colors.shadow}` : undefined}
    >
      <ScalePressable
        aria-label={[title, ...subtitles].join(', ')}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        onPress={() => (playableSong ? onPlay(playableSong) : onOpenOptions(title))}
        pressedScale={0.99}
        style={styles.song}
      >
        <CoverImage url={playableSong?.artworkUrl} size={58} />
        <YStack flex={1}>
          <XStack alignItems="center" gap={6}>
            {isCurrent && <Icon name="volume-medium" size={16} color="accentText" />}
            <Text
              variant="headline"
              color={isCurrent ? 'accentText' : playableSong ? 'text' : 'textMuted'}
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Text>
          </XStack>
          {subtitles.map((subtitle, lineIndex) => (
            <Text
              key={lineIndex}
              variant={lineIndex === 0 ? 'caption' : 'footnote'}
              color="textMuted"
              numberOfLines={2}
            >
              {subtitle}
            </Text>
          ))}
        </YStack>
      </ScalePressable>
      <IconButton
        icon="ellipsis-horizontal"
        iconSize={20}
        variant="plain"
        label={t('playlists.song.options', { title })}
        onPress={() => onOpenOptions(title)}
      />
      {/* Screen readers reorder through the row's actions or the options sheet. */}
      <Pressable aria-hidden tabIndex={-1} onPressIn={onDragStart} style={styles.handle} testID="drag-handle">
        <Icon name="reorder-two" size={24} color="textMuted" />
      </Pressable>
    </XStack>
  );
}

const styles = StyleSheet.create({
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  title: { flexShrink: 1 },
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_SIZE },
});
