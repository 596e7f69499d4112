import type { Page } from '../../http/common-schemas.js';
import { foldText } from '../../text/fold-text.js';
import { compareNewestFirst, type CatalogueEntry } from './catalogue-index.js';
import type { KnownPercentGetter } from './known-percent.js';
import type { SongListQuery } from './song-schemas.js';

const PAGE_SIZE = 30;

/** Results are ordered by ascending rank, then newest first. */
interface Match {
  rank: number;
  entry: CatalogueEntry;
}

/** Yields title and artist matches before lyric matches, lazily, so that a full page ends the scan. */
function* findMatches(entries: CatalogueEntry[], { query, genre }: SongListQuery): Generator<Match> {
  const foldedQuery = foldText(query ?? '');
  const terms = (query ?? '').split(/\s+/).map(foldText);
  const lyricCandidates: CatalogueEntry[] = [];

  for (const entry of entries) {
    if (genre && entry.song.genre !== genre) continue;
    // Matching by term finds "title artist" in either order.
    if (terms.every((term) => entry.headingSearchText.includes(term))) yield { rank: 0, entry };
    else lyricCandidates.push(entry);
  }
  for (const entry of lyricCandidates) {
    if (entry.lyricsSearchText.includes(foldedQuery)) yield { rank: 1, entry };
  }
}

function sortByKnownPercent(matches: Iterable<Match>, getKnownPercent: KnownPercentGetter): Match[] {
  return Array.from(matches, ({ entry }) => ({ rank: -getKnownPercent(entry), entry })).sort(
    (left, right) => left.rank - right.rank || compareNewestFirst(left.entry, right.entry),
  );
}

/** The cursor is the last result's sort key, so a song published between two pages repeats or hides nothing. */
function takePage(matches: Iterable<Match>, cursor: string | undefined): Page<CatalogueEntry> {
  const [rank = -Infinity, publishedAtMs = 0, version = 0] = cursor ? cursor.split('_').map(Number) : [];
  const items: CatalogueEntry[] = [];
  let lastCursor: string | null = null;

  for (const match of matches) {
    if ((match.rank - rank || compareNewestFirst(match.entry, { publishedAtMs, version })) <= 0) continue;
    if (items.length === PAGE_SIZE) return { items, nextCursor: lastCursor };
    items.push(match.entry);
    lastCursor = `${match.rank}_${match.entry.publishedAtMs}_${match.entry.version}`;
  }
  return { items, nextCursor: null };
}

/** `entries` must be ordered newest first. */
export function searchSongs(
  entries: CatalogueEntry[],
  listQuery: SongListQuery,
  getKnownPercent: KnownPercentGetter | null,
): Page<CatalogueEntry> {
  const matches = findMatches(entries, listQuery);
  const orderedMatches =
    listQuery.sort === 'known' && getKnownPercent ? sortByKnownPercent(matches, getKnownPercent) : matches;
  return takePage(orderedMatches, listQuery.cursor);
}
