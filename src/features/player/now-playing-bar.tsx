import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurSurface } from '@/components/ui/blur-surface';
import { CoverImage } from '@/components/ui/cover-image';
import { DOCK_BAR_STYLE } from '@/components/ui/dock';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { usePositionStore } from '@/features/playback/position-store';
import { closeSong, playNextSong } from '@/features/playback/song-actions';
import { selectNextSong, useSongStore } from '@/features/playback/song-store';
import { useOpenSongLines } from '@/features/playback/use-open-song-lines';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import type { LyricLine, Song } from '@/lib/api/types';
import { joinTokenText } from '@/lib/token-text';

import { PlayButton } from './play-button';
import { useAudioFailure } from './use-audio-failure';

export function NowPlayingBar(): ReactElement | null {
  const { t } = useTranslation();
  const song = useSongStore((state) => state.song);
  const hasNextSong = useSongStore((state) => selectNextSong(state) !== undefined);
  const script = useSettingsStore((settings) => settings.script);
  const { lines, isUnpublished } = useOpenSongLines();

  if (!song || isUnpublished) return null;

  return (
    <BlurSurface testID="now-playing-bar" borderRadius={radii.xl} style={styles.bar}>
      <ScalePressable
        aria-label={t('player.open', { title: song.title })}
        pressedScale={0.99}
        onPress={() => router.navigate('/player')}
        style={styles.summary}
      >
        <CoverImage url={song.artworkUrl} size={42} borderRadius={radii.pill} />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {song.titleScripts[script]}
          </Text>
          <CurrentLine song={song} lines={lines} />
        </View>
      </ScalePressable>
      <PlayButton variant="tinted" />
      {hasNextSong ? (
        <IconButton
          icon="play-skip-forward"
          iconSize={20}
          label={t('player.nextSong')}
          variant="plain"
          onPress={playNextSong}
        />
      ) : (
        <IconButton icon="close" label={t('player.stop')} variant="plain" onPress={closeSong} />
      )}
    </BlurSurface>
  );
}

function CurrentLine({ song, lines }: { song: Song; lines?: readonly LyricLine[] }): ReactElement {
  const { t } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  // A covered bar does not follow the song, which would add its render to each line change of the player.
  const isFocused = useIsFocused();
  const lineIndex = usePositionStore((position) => (isFocused ? position.lineIndex : -1));
  const failure = useAudioFailure();
  const line = lines?.[lineIndex];
  const lineText = line && joinTokenText(line.tokens, script);

  return (
    <Text variant="footnote" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {failure ? t(`player.${failure}`) : (lineText ?? song.artistScripts[script])}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...DOCK_BAR_STYLE,
    flexDirection: 'row',
    alignItems: 'center',
    height: 58,
    paddingRight: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingHorizontal: spacing.sm,
  },
  texts: { flex: 1 },
});
