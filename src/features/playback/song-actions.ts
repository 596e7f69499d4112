import { router } from 'expo-router';

import { useSettingsStore } from '@/features/settings/settings-store';
import { resolveMediaUrl } from '@/lib/api/client';
import type { LyricLine, Song } from '@/lib/api/types';

import type { AudioSource } from './audio-engine';
import { playback } from './playback';
import { addRecentSong } from './recent-songs-store';
import { selectNextSong, startSongSession, useSongStore } from './song-store';

export type AudioSong = Pick<
  Song,
  'audioUrl' | 'artworkUrl' | 'durationMs' | 'titleScripts' | 'artistScripts'
>;

export function createAudioSource(song: AudioSong): AudioSource {
  const { script } = useSettingsStore.getState();
  return {
    uri: resolveMediaUrl(song.audioUrl),
    durationMs: song.durationMs,
    metadata: {
      title: song.titleScripts[script],
      artist: song.artistScripts[script],
      // A draft can have no artwork yet.
      artwork: song.artworkUrl === '' ? undefined : resolveMediaUrl(song.artworkUrl),
    },
  };
}

/** Plays a song without opening the player screen. The song that is already open goes on where it is. */
export function startSong(song: Song, queue: readonly Song[] = []): void {
  const { song: openSong, previewLines } = useSongStore.getState();
  if (openSong?.id === song.id && openSong.audioUrl === song.audioUrl && !previewLines) {
    playback.play();
  } else {
    playback.open(createAudioSource(song), true);
    startSongSession();
  }
  useSongStore.setState({ song, queue, previewLines: null });
  addRecentSong(song);
}

/** Plays a song and opens the player screen. `queue` includes the song; playback goes on through it. */
export function playSong(song: Song, queue: readonly Song[] = []): void {
  startSong(song, queue);
  router.navigate('/player');
}

export function playNextSong(): void {
  const state = useSongStore.getState();
  const nextSong = selectNextSong(state);
  if (nextSong) startSong(nextSong, state.queue);
}

/** Opens an unpublished song, paused. A further call for the same audio only replaces the lines. */
export function openPreview(song: Song, lines: readonly LyricLine[]): void {
  const { song: openSong, previewLines } = useSongStore.getState();
  if (!previewLines || openSong?.audioUrl !== song.audioUrl) {
    playback.open(createAudioSource(song), false);
  }
  useSongStore.setState({ song, queue: [], previewLines: lines });
}

export function closeSong(): void {
  playback.open(null, false);
  useSongStore.setState({ song: null, queue: [], previewLines: null });
}
