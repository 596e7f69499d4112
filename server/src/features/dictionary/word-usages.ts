import { and, eq, inArray, ne } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import { type ExampleRow, examples, exampleWords, words } from '../../db/schema/dictionary.js';
import { lyricLines, songWords } from '../../db/schema/songs.js';
import { joinPinyin } from '../annotation/token-text.js';
import type { CatalogueIndex } from '../songs/catalogue-index.js';
import { toLyricLine } from '../songs/song-rows.js';
import type { Example, SongLine } from './word-schemas.js';

// Both queries use a lateral join: it reads only the first index entries of each word, however common the word is.
const EXAMPLES_PER_WORD = 3;
/** Without an excluded song, the second line serves a client that is already in the first line's song. */
const SONG_LINES_PER_WORD = 2;

export function toExample({ id, hanzi, en, es, tokens, source, credit }: ExampleRow): Example {
  return { id, hanzi, pinyin: joinPinyin(tokens), en, es, tokens, source, credit };
}

/** Returns the best visible examples, by word id. */
export async function loadExamples(
  database: Database,
  wordIds: string[],
): Promise<Record<string, Example[]>> {
  const bestLinks = database
    .select({ exampleId: exampleWords.exampleId, sortOrder: exampleWords.sortOrder })
    .from(exampleWords)
    .innerJoin(examples, eq(examples.id, exampleWords.exampleId))
    .where(and(eq(exampleWords.wordId, words.id), eq(examples.isHidden, false)))
    .orderBy(exampleWords.wordId, exampleWords.sortOrder, exampleWords.exampleId)
    .limit(EXAMPLES_PER_WORD)
    .as('best_links');
  const rows = await database
    .select({ wordId: words.id, example: examples })
    .from(words)
    .crossJoinLateral(bestLinks)
    .innerJoin(examples, eq(examples.id, bestLinks.exampleId))
    .where(inArray(words.id, wordIds))
    .orderBy(bestLinks.sortOrder, bestLinks.exampleId);
  return mapValues(
    groupBy(rows, (row) => row.wordId),
    (wordRows) => wordRows.map((row) => toExample(row.example)),
  );
}

/** Returns lines of published songs other than `excludedSongId` that use each word, by word id. */
export async function loadSongLines(
  database: Database,
  catalogueIndex: CatalogueIndex,
  wordIds: string[],
  excludedSongId?: string,
): Promise<Record<string, SongLine[]>> {
  const firstUses = database
    .select({ lineId: songWords.lineId })
    .from(songWords)
    .where(
      and(eq(songWords.wordId, words.id), excludedSongId ? ne(songWords.songId, excludedSongId) : undefined),
    )
    .orderBy(songWords.wordId, songWords.songId)
    .limit(excludedSongId ? 1 : SONG_LINES_PER_WORD)
    .as('first_uses');
  const rows = await database
    .select({ wordId: words.id, line: lyricLines })
    .from(words)
    .crossJoinLateral(firstUses)
    .innerJoin(lyricLines, eq(lyricLines.id, firstUses.lineId))
    .where(inArray(words.id, wordIds));
  return mapValues(
    groupBy(rows, (row) => row.wordId),
    (wordRows) =>
      wordRows.flatMap(({ line }) => {
        const song = catalogueIndex.findEntry(line.songId)?.song;
        return song ? [{ song, line: toLyricLine(line) }] : [];
      }),
  );
}
