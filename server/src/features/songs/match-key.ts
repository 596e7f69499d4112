import { foldText } from '../../text/fold-text.js';
import { hashText } from '../../text/hash-text.js';
import type { Song } from './song-schemas.js';

export type SongNames = Pick<Song, 'title' | 'titleHanzi' | 'artist'>;

/** Equal for titles and artists that differ only in width, case, spacing, punctuation or script. */
export function createMatchKey({ title, artist }: { title: string; artist: string }): string {
  return hashText(`${foldText(title)}\n${foldText(artist)}`);
}

/** A request may name a song by either of its titles. */
export function listSongMatchKeys({ title, titleHanzi, artist }: SongNames): string[] {
  return [createMatchKey({ title, artist }), createMatchKey({ title: titleHanzi, artist })];
}
