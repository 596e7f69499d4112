import type { Song } from '@/lib/api/types';
import { readCachedValue, writeCachedValue } from '@/lib/offline-cache';

const CACHE_KEY = 'song-list';
const MAX_CACHED_SONG_COUNT = 300;

interface CachedSong extends Song {
  /** Names the account and the HSK level that `knownPercent` was computed for. */
  knownPercentScope?: string;
}

/** Omits a `knownPercent` that was stored under another scope. */
export async function readCachedSongs(expectedScope: string): Promise<Song[]> {
  const cachedSongs = (await readCachedValue<CachedSong[]>(CACHE_KEY)) ?? [];
  return cachedSongs.map(({ knownPercentScope, ...song }) =>
    knownPercentScope === expectedScope ? song : { ...song, knownPercent: undefined },
  );
}

/** Stores the unfiltered catalogue's loaded pages. The list is replaced, so unpublished songs disappear. */
export function writeCachedSongs(songs: Song[], knownPercentScope: string): Promise<void> {
  const cachedSongs = songs.slice(0, MAX_CACHED_SONG_COUNT).map((song) => ({ ...song, knownPercentScope }));
  return writeCachedValue(CACHE_KEY, cachedSongs);
}
