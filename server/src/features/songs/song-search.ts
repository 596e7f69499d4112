import type { Page } from '../../http/common-schemas.js';
import { foldText } from '../../text/fold-text.js';
import { type CatalogueEntry, type CatalogueIndex, compareNewestFirst } from './catalogue-index.js';
import type { KnownRanking } from './known-percent.js';
import type { SongListQuery } from './song-schemas.js';

const PAGE_SIZE = 30;

/** Results are ordered by ascending rank, then newest first. */
interface Match {
  rank: number;
  entry: CatalogueEntry;
}

interface SongFilter {
  matchesHeading(entry: CatalogueEntry): boolean;
  matchesLyrics(entry: CatalogueEntry): boolean;
}

/** Splits at spaces and punctuation, as in "周杰伦 - 晴天". A query of punctuation alone is one term. */
function listTerms(query: string): string[] {
  return (query.match(/[^\s\p{P}~]+/gu) ?? [query]).map(foldText);
}

function createFilter({ query = '', genre }: SongListQuery): SongFilter {
  const foldedQuery = foldText(query);
  const terms = listTerms(query);
  const hasGenre = (entry: CatalogueEntry): boolean => !genre || entry.song.genre === genre;
  return {
    // Matching by term finds "title artist" in either order.
    matchesHeading: (entry) =>
      hasGenre(entry) && terms.every((term) => entry.headingSearchText.includes(term)),
    matchesLyrics: (entry) => hasGenre(entry) && entry.lyricsSearchText.includes(foldedQuery),
  };
}

// Both orders are generators, so that a full page ends the scan.
function* findHeadingMatchesFirst(entries: CatalogueEntry[], filter: SongFilter): Generator<Match> {
  for (const entry of entries) {
    if (filter.matchesHeading(entry)) yield { rank: 0, entry };
  }
  for (const entry of entries) {
    if (filter.matchesLyrics(entry) && !filter.matchesHeading(entry)) yield { rank: 1, entry };
  }
}

function* findMostKnownFirst(ranking: KnownRanking, filter: SongFilter): Generator<Match> {
  for (const entry of ranking.listMostKnownFirst()) {
    if (filter.matchesHeading(entry) || filter.matchesLyrics(entry))
      yield { rank: -ranking.getKnownPercent(entry), entry };
  }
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

export function searchSongs(
  index: CatalogueIndex,
  listQuery: SongListQuery,
  ranking: KnownRanking | null,
): Page<CatalogueEntry> {
  const filter = createFilter(listQuery);
  const matches =
    listQuery.sort === 'known' && ranking
      ? findMostKnownFirst(ranking, filter)
      : findHeadingMatchesFirst(index.listNewestFirst(), filter);
  return takePage(matches, listQuery.cursor);
}
