import type { Song } from '@/lib/api/types';
import { readCachedValue, writeCachedValue } from '@/lib/offline-cache';

const CACHE_KEY = 'song-list';
const MAX_CACHED_SONG_COUNT = 300;

export async function readCachedSongs(): Promise<Song[]> {
  return (await readCachedValue<Song[]>(CACHE_KEY)) ?? [];
}

/** Stores the unfiltered catalogue's loaded pages. The list is replaced, so unpublished songs disappear. */
export function writeCachedSongs(songs: Song[]): Promise<void> {
  return writeCachedValue(CACHE_KEY, songs.slice(0, MAX_CACHED_SONG_COUNT));
}
