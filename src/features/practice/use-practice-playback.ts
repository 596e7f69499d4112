import { useEffect, useEffectEvent } from 'react';

import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { startSong } from '@/features/playback/song-actions';
import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { useKeepAwakeWhilePlaying } from '@/features/playback/use-keep-awake-while-playing';
import type { Song } from '@/lib/api/types';

/** Pauses the player on song and returns a function that restores its position, mode, speed and play state. */
function acquirePlayer(song: Song): () => void {
  // A deep link can arrive while another song, or none, is open.
  if (selectPublishedSongId(useSongStore.getState()) !== song.id) {
    startSong(song);
    playback.pause();
  }
  const { isPlaying, lineMode, rate } = usePlaybackStore.getState();
  const positionMs = playback.readPositionMs();
  playback.pause();
  // In this mode, Play on the lock screen cannot run on into the next song of the queue.
  playback.setLineMode('pause');

  return () => {
    playback.setLineMode(lineMode);
    playback.setRate(rate);
    if (useSongStore.getState().song?.id !== song.id) return;
    playback.seekTo(positionMs);
    if (isPlaying) playback.play();
    else playback.pause();
  };
}

/** Holds the app's player for as long as the calling screen is mounted. */
export function usePracticePlayback(song: Song): void {
  const acquireForSong = useEffectEvent(() => acquirePlayer(song));
  useEffect(() => acquireForSong(), [song.id]);
  useKeepAwakeWhilePlaying();
}
