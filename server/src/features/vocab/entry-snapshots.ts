import { and, eq, inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import type { Queryable } from '../../db/database.js';
import { words } from '../../db/schema/dictionary.js';
import { type LyricLineRow, lyricLines, songs } from '../../db/schema/songs.js';
import { ApiError } from '../../http/api-error.js';
import { textTokenSchema } from '../annotation/token-schemas.js';
import type { EntrySnapshot } from './vocab-conflict-rules.js';
import { type SourceLine, type SourceSong, vocabWordSchema, type WordReference } from './vocab-schemas.js';

async function findLines(queryable: Queryable, lineIds: string[]): Promise<Map<string, LyricLineRow>> {
  if (lineIds.length === 0) return new Map();
  const rows = await queryable.select().from(lyricLines).where(inArray(lyricLines.id, lineIds));
  return new Map(rows.map((row) => [row.id, row]));
}

async function findPublishedSongs(queryable: Queryable, songIds: string[]): Promise<Map<string, SourceSong>> {
  if (songIds.length === 0) return new Map();
  const rows = await queryable
    .select({
      id: songs.id,
      title: songs.title,
      titleScripts: songs.titleScripts,
      artworkUrl: songs.artworkUrl,
    })
    .from(songs)
    .where(and(inArray(songs.id, songIds), eq(songs.status, 'published')));
  return new Map(rows.map(({ id, ...song }) => [id, song]));
}

function createSourceLine({
  startMs,
  endMs,
  translationEn,
  translationEs,
  tokens,
}: LyricLineRow): SourceLine {
  // Parsing drops the word times, which a review card does not use.
  return { startMs, endMs, translationEn, translationEs, tokens: textTokenSchema.array().parse(tokens) };
}

/**
 * Copies each word and its source, in three queries. A source that is not published is left out and not refused,
 * because an offline save can arrive after its song was edited or withdrawn.
 */
export async function createEntrySnapshots(
  queryable: Queryable,
  references: WordReference[],
): Promise<EntrySnapshot[]> {
  const wordRows = await queryable
    .select()
    .from(words)
    .where(
      inArray(
        words.id,
        references.map((reference) => reference.wordId),
      ),
    );
  const linesById = await findLines(
    queryable,
    uniq(references.flatMap(({ sourceLineId }) => sourceLineId ?? [])),
  );
  const sources = references.map(({ wordId, sourceSongId, sourceLineId }) => {
    const line = sourceLineId ? linesById.get(sourceLineId) : undefined;
    return { wordId, line, songId: line?.songId ?? sourceSongId };
  });
  const songsById = await findPublishedSongs(queryable, uniq(sources.flatMap(({ songId }) => songId ?? [])));

  return sources.map(({ wordId, line, songId }) => {
    const wordRow = wordRows.find((row) => row.id === wordId);
    if (!wordRow) throw new ApiError('not_found', `No word has wordId "${wordId}"`);
    const song = songId ? songsById.get(songId) : undefined;
    const publishedLine = song && line;
    // The traditional form depends on the sense (后 or 後), which the line's token knows.
    const token = publishedLine?.tokens.find((lineToken) => lineToken.wordId === wordId);
    return {
      wordId,
      word: vocabWordSchema.parse({ ...wordRow, traditional: token?.traditional ?? wordRow.traditional }),
      sourceSongId: song && songId ? songId : null,
      sourceSong: song ?? null,
      sourceLineId: publishedLine?.id ?? null,
      sourceLine: publishedLine ? createSourceLine(publishedLine) : null,
    };
  });
}
