import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Song } from '@/lib/api/types';
import { createPersistStorage } from '@/lib/storage';

const MAX_RECENT_SONG_COUNT = 10;

const useRecentSongsStore = create<{ songs: Song[] }>()(
  persist(() => ({ songs: [] as Song[] }), {
    name: 'recent-songs',
    storage: createPersistStorage((error) => console.warn('Storing the recent songs failed', error)),
  }),
);

/** The songs last played on this device, newest first. */
export function useRecentSongs(): Song[] {
  return useRecentSongsStore((state) => state.songs);
}

export function addRecentSong(song: Song): void {
  useRecentSongsStore.setState(({ songs }) => {
    // knownPercent changes with the learner's level and vocabulary, so a stored value would be stale.
    const recentSong = { ...song, knownPercent: undefined };
    const otherSongs = songs.filter(({ id }) => id !== song.id);
    return { songs: [recentSong, ...otherSongs].slice(0, MAX_RECENT_SONG_COUNT) };
  });
}

export function removeRecentSong(songId: string): void {
  useRecentSongsStore.setState(({ songs }) => ({ songs: songs.filter(({ id }) => id !== songId) }));
}

export function clearRecentSongs(): void {
  useRecentSongsStore.setState({ songs: [] });
}
