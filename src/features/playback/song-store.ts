import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { LyricLine, Song } from '@/lib/api/types';

interface SongState {
  song: Song | null;
  /** The songs that play in order, including `song`; empty for a single song. */
  queue: readonly Song[];
  /** The lines of an unpublished song, which the API does not serve. */
  previewLines: readonly LyricLine[] | null;
  /** A word counts as looked up once per song session. */
  songSessionId: string;
}

export const useSongStore = create<SongState>(() => ({
  song: null,
  queue: [],
  previewLines: null,
  songSessionId: '',
}));

export function selectNextSong({ song, queue }: SongState): Song | undefined {
  const songIndex = queue.findIndex((queuedSong) => queuedSong.id === song?.id);
  return songIndex === -1 ? undefined : queue[songIndex + 1];
}

export function startSongSession(): void {
  useSongStore.setState({ songSessionId: randomUUID() });
}

export function selectPublishedSongId({ song, previewLines }: SongState): string | null {
  return song && !previewLines ? song.id : null;
}
