import { and, asc, between, eq } from 'drizzle-orm';

import { lyricLines } from '../../db/schema/songs.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { type CachedJson, createJsonCache } from '../../http/cached-json.js';
import type { Page } from '../../http/common-schemas.js';
import type { Catalogue } from './catalogue.js';
import { createKnownRankingCache } from './known-percent.js';
import { toLyricLine } from './song-rows.js';
import type { LyricLine, Song, SongLines, SongListQuery } from './song-schemas.js';
import { searchSongs } from './song-search.js';

const LINES_CACHE_BYTES = 16 * 1024 * 1024;
const NO_WORD_IDS: string[] = [];

export interface LineInSong {
  song: Song;
  line: LyricLine;
  previousLine: LyricLine | null;
  nextLine: LyricLine | null;
}

export interface SongService {
  listSongs(user: UserRow | null, listQuery: SongListQuery): Promise<Page<Song>>;
  getSong(songId: string): Promise<Song>;
  getLines(songId: string): Promise<CachedJson<SongLines>>;
  /** Throws `not_found` unless the line belongs to a published song. */
  getLineInSong(lineId: string): Promise<LineInSong>;
}

interface SongServiceOptions extends Pick<Dependencies, 'database'> {
  catalogue: Catalogue;
  listLearnedWordIds: (user: UserRow) => Promise<string[]>;
}

export function createSongService({
  database,
  catalogue,
  listLearnedWordIds,
}: SongServiceOptions): SongService {
  const linesCache = createJsonCache<SongLines>(LINES_CACHE_BYTES);
  const getKnownRanking = createKnownRankingCache();

  return {
    async listSongs(user, listQuery) {
      const { hskLevel, ids } = listQuery;
      const learnedWordIds = user && hskLevel ? await listLearnedWordIds(user) : NO_WORD_IDS;
      const index = await catalogue.getIndex();
      const ranking = hskLevel
        ? getKnownRanking(index, { id: user?.id ?? null, hskLevel, learnedWordIds })
        : null;
      const { items, nextCursor } = ids
        ? { items: ids.split(',').flatMap((id) => index.findEntry(id) ?? []), nextCursor: null }
        : searchSongs(index, listQuery, ranking);
      return {
        items: items.map((entry) => ({ ...entry.song, knownPercent: ranking?.getKnownPercent(entry) })),
        nextCursor,
      };
    },

    async getSong(songId) {
      return (await catalogue.getEntry(songId)).song;
    },

    async getLines(songId) {
      const { version } = await catalogue.getEntry(songId);
      return linesCache.getOrLoad(`${songId}:${version}`, async () => {
        const rows = await database
          .select()
          .from(lyricLines)
          .where(eq(lyricLines.songId, songId))
          .orderBy(asc(lyricLines.index));
        return { lines: rows.map(toLyricLine) };
      });
    },

    async getLineInSong(lineId) {
      const [row] = await database.select().from(lyricLines).where(eq(lyricLines.id, lineId));
      if (!row) throw new ApiError('not_found', `No lyric line has id "${lineId}"`);

      const { song } = await catalogue.getEntry(row.songId);
      const nearbyRows = await database
        .select()
        .from(lyricLines)
        .where(
          and(eq(lyricLines.songId, row.songId), between(lyricLines.index, row.index - 1, row.index + 1)),
        );
      const nearbyLines = nearbyRows.map(toLyricLine);
      return {
        song,
        line: toLyricLine(row),
        previousLine: nearbyLines.find(({ index }) => index < row.index) ?? null,
        nextLine: nearbyLines.find(({ index }) => index > row.index) ?? null,
      };
    },
  };
}
