import { and, type AnyColumn, desc, eq, or, type SQL, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';

import { containsText } from '../../db/conditions.js';
import type { Database } from '../../db/database.js';
import { catalogueTracks, songRequests } from '../../db/schema/requests.js';
import { foldText } from '../../text/fold-text.js';
import type { CatalogueEntry } from '../songs/catalogue-index.js';
import { createMatchKey, listSongMatchKeys } from '../songs/match-key.js';
import { countVoters, isOpenRequest } from './request-records.js';
import type { MatchQuery, RequestMatch } from './request-schemas.js';

const MAX_SONG_MATCHES = 3;
const MAX_MATCHES = 6;

type FoldedQuery = Required<MatchQuery>;
type SearchColumns = Record<'titleSearchText' | 'artistSearchText', AnyColumn>;

/**
 * With a title, the artist only ranks, because learners often know an artist by another name. A title alone also
 * matches artists, because the form is prefilled from a search for either.
 */
function createFilter(
  { titleSearchText, artistSearchText }: SearchColumns,
  { title, artist }: FoldedQuery,
): SQL | undefined {
  if (!title) return containsText(artistSearchText, artist);
  if (!artist) return or(containsText(titleSearchText, title), containsText(artistSearchText, title));
  return containsText(titleSearchText, title);
}

function createRanking(
  { titleSearchText, artistSearchText }: SearchColumns,
  { title, artist }: FoldedQuery,
): SQL[] {
  return [
    desc(containsText(artistSearchText, artist)),
    desc(containsText(titleSearchText, title)),
    sql`CHAR_LENGTH(${titleSearchText})`,
  ];
}

function findSongMatches(entries: CatalogueEntry[], { title, artist }: FoldedQuery): RequestMatch[] {
  const candidates = entries.filter(({ headingSearchText }) => headingSearchText.includes(title || artist));
  return sortBy(candidates, [({ headingSearchText }) => (headingSearchText.includes(artist) ? 0 : 1)])
    .slice(0, MAX_SONG_MATCHES)
    .map(({ song }) => ({
      title: song.titleHanzi,
      artist: song.artist,
      song,
      voterCount: 0,
      catalogueTrackId: null,
    }));
}

function findRequestMatches(database: Database, query: FoldedQuery): Promise<RequestMatch[]> {
  const { title, artist, catalogueTrackId } = songRequests;
  return database
    .select({ title, artist, catalogueTrackId, voterCount: countVoters(database) })
    .from(songRequests)
    .where(and(isOpenRequest, createFilter(songRequests, query)))
    .orderBy(...createRanking(songRequests, query))
    .limit(MAX_MATCHES);
}

function findTrackMatches(database: Database, query: FoldedQuery): Promise<RequestMatch[]> {
  const { title, artist, id } = catalogueTracks;
  return database
    .select({ title, artist, catalogueTrackId: id, voterCount: countVoters(database) })
    .from(catalogueTracks)
    .leftJoin(songRequests, eq(songRequests.openMatchKey, id))
    .where(createFilter(catalogueTracks, query))
    .orderBy(...createRanking(catalogueTracks, query))
    .limit(MAX_MATCHES);
}

/** Lists published songs, then open requests, then imported tracks, each song once. */
export async function findMatches(
  database: Database,
  entries: CatalogueEntry[],
  { title = '', artist = '' }: MatchQuery,
): Promise<RequestMatch[]> {
  const query = { title: foldText(title), artist: foldText(artist) };
  if (!query.title && !query.artist) return [];

  const songMatches = findSongMatches(entries, query);
  const publishedKeys = new Set(songMatches.flatMap(({ song }) => listSongMatchKeys(song!)));
  const otherMatches = (
    await Promise.all([findRequestMatches(database, query), findTrackMatches(database, query)])
  ).flat();
  return [
    ...songMatches,
    ...uniqBy(otherMatches, createMatchKey).filter((match) => !publishedKeys.has(createMatchKey(match))),
  ].slice(0, MAX_MATCHES);
}
