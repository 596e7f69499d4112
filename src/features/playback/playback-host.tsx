import { VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '@/features/settings/settings-store';
import { queryClient } from '@/lib/query-client';

import { playback, videoPlayer } from './playback';
import { usePlaybackStore } from './playback-store';
import { removeRecentSong } from './recent-songs-store';
import { playNextSong } from './song-actions';
import { useSongStore } from './song-store';
import { useOpenSongLines } from './use-open-song-lines';

/** Mounted once, at the root: holds the hidden view and hands lyrics and settings to the controller. */
export function PlaybackHost(): ReactElement {
  const song = useSongStore((state) => state.song);
  const lyricDelayMs = useSettingsStore((settings) => settings.lyricDelayMs);
  const isPlaying = usePlaybackStore((state) => state.isPlaying);
  const { lines, isUnpublished } = useOpenSongLines();

  useEffect(() => {
    if (song) playback.setLines(lines ?? []);
  }, [song, lines]);

  useEffect(() => playback.setLyricDelay(lyricDelayMs), [lyricDelayMs]);

  // The audio can be in the device's cache, and the lock screen or a stale card can start it again.
  useEffect(() => {
    if (isUnpublished && isPlaying) playback.pause();
  }, [isUnpublished, isPlaying]);

  useEffect(() => {
    if (!song || !isUnpublished) return;
    void queryClient.invalidateQueries({ queryKey: ['song-list'] });
    removeRecentSong(song.id);
    playNextSong();
  }, [song, isUnpublished]);

  useEffect(
    () =>
      usePlaybackStore.subscribe((state, previousState) => {
        if (state.hasEnded && !previousState.hasEnded) playNextSong();
      }),
    [],
  );

  return (
    <View aria-hidden style={styles.hidden}>
      <VideoView
        player={videoPlayer}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        style={styles.hidden}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
