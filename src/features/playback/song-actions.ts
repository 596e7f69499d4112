import { router } from 'expo-router';

import { useSettingsStore } from '@/features/settings/settings-store';
import { resolveMediaUrl } from '@/lib/api/client';
import type { LyricLine, Song } from '@/lib/api/types';

import type { AudioSource } from './audio-engine';
import { playback } from './playback';
import { waitForBuffering } from './playback-store';
import { addRecentSong } from './recent-songs-store';
import { fetchLatestSong } from './song-queries';
import { selectNextSong, selectPublishedSongId, startSongSession, useSongStore } from './song-store';

/** About the length of a press animation, so the wait does not show. */
const MAX_SCREEN_DELAY_MS = 150;

let isOpeningScreen = false;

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

/** The song that is already open goes on where it is. */
function startAudio(song: Song): void {
  const { song: openSong, previewLines } = useSongStore.getState();
  if (openSong?.id === song.id && openSong.audioUrl === song.audioUrl && !previewLines) {
    playback.play();
  } else {
    playback.open(createAudioSource(song), true);
    startSongSession();
  }
}

function showSong(song: Song, queue: readonly Song[]): void {
  useSongStore.setState({ song, queue, previewLines: null });
  addRecentSong(song);
  void refreshOpenSong(song);
}

/**
 * A stored copy of a song, as among the recent songs, can name audio that an editor has replaced.
 * The request also caches the song for the screens that open it offline by its id.
 */
async function refreshOpenSong({ id, audioUrl }: Song): Promise<void> {
  // The lines' request fails for the same causes, and the player reports that one.
  const latestSong = await fetchLatestSong(id).catch(() => null);
  const state = useSongStore.getState();
  if (!latestSong || selectPublishedSongId(state) !== id) return;
  if (latestSong.audioUrl === audioUrl) addRecentSong(latestSong);
  else startSong(latestSong, state.queue);
}

/** Plays a song without opening the player screen. */
export function startSong(song: Song, queue: readonly Song[] = []): void {
  startAudio(song);
  showSong(song, queue);
}

/** Plays a song and opens the player screen. `queue` includes the song; playback goes on through it. */
export function playSong(song: Song, queue: readonly Song[] = []): void {
  if (isOpeningScreen) return;
  isOpeningScreen = true;
  startAudio(song);
  // Starting the audio needs the JavaScript thread, which rendering the screen would occupy.
  void waitForBuffering(MAX_SCREEN_DELAY_MS).then(() => {
    isOpeningScreen = false;
    showSong(song, queue);
    router.navigate('/player');
  });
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
