import type { SongRow } from '../../db/schema/songs.js';
import { toSong } from './song-rows.js';
import type { Song } from './song-schemas.js';

export interface CatalogueEntry {
  song: Song;
  version: number;
  publishedAtMs: number;
  headingSearchText: string;
  lyricsSearchText: string;
  /** Indexes into `CatalogueIndex.wordLevels`; integers keep 10,000 songs' word lists within a few megabytes. */
  wordIndexes: Uint32Array;
}

type NewestFirstKey = Pick<CatalogueEntry, 'publishedAtMs' | 'version'>;

export function compareNewestFirst(left: NewestFirstKey, right: NewestFirstKey): number {
  return right.publishedAtMs - left.publishedAtMs || right.version - left.version;
}

/** The published songs in memory, for listing and search. */
export class CatalogueIndex {
  /** The catalogue version that this index reflects. */
  version = 0;
  readonly wordIndexById = new Map<string, number>();
  readonly wordLevels: (number | null)[] = [];
  private readonly entryById = new Map<string, CatalogueEntry>();
  private sortedEntries: CatalogueEntry[] | null = null;

  findEntry(songId: string): CatalogueEntry | undefined {
    return this.entryById.get(songId);
  }

  listNewestFirst(): CatalogueEntry[] {
    this.sortedEntries ??= [...this.entryById.values()].sort(compareNewestFirst);
    return this.sortedEntries;
  }

  applyRow(row: SongRow): void {
    this.sortedEntries = null;
    if (row.status !== 'published') {
      this.entryById.delete(row.id);
      return;
    }
    this.entryById.set(row.id, {
      song: toSong(row),
      version: row.version,
      publishedAtMs: row.publishedAt.getTime(),
      headingSearchText: row.headingSearchText,
      lyricsSearchText: row.lyricsSearchText,
      wordIndexes: Uint32Array.from(row.wordLevels, ([wordId, level]) => this.registerWord(wordId, level)),
    });
  }

  retainSongs(songIds: Set<string>): void {
    for (const songId of this.entryById.keys()) {
      if (songIds.has(songId)) continue;
      this.entryById.delete(songId);
      this.sortedEntries = null;
    }
  }

  private registerWord(wordId: string, level: number | null): number {
    const wordIndex = this.wordIndexById.get(wordId) ?? this.wordIndexById.size;
    this.wordIndexById.set(wordId, wordIndex);
    this.wordLevels[wordIndex] = level;
    return wordIndex;
  }
}
