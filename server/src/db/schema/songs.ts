import { bigint, index, int, json, mysqlEnum, mysqlTable, primaryKey, tinyint } from 'drizzle-orm/mysql-core';

import type { ScriptVariants, TimedToken } from '../../features/songs/song-schemas.js';
import { freeText, identifier, instant, keyText } from '../columns.js';

/** Every song that was ever published. An unpublished one returns to the status `draft`. */
export const songs = mysqlTable(
  'songs',
  {
    id: identifier().primaryKey(),
    title: freeText().notNull(),
    titleHanzi: freeText().notNull(),
    artist: freeText().notNull(),
    titleScripts: json().$type<ScriptVariants>().notNull(),
    artistScripts: json().$type<ScriptVariants>().notNull(),
    genre: mysqlEnum(['ballad', 'chart', 'drama']).notNull(),
    audioUrl: keyText({ length: 128 }).notNull(),
    artworkUrl: keyText({ length: 128 }).notNull(),
    ambientColor: keyText({ length: 7 }).notNull(),
    durationMs: int().notNull(),
    hskMin: tinyint(),
    hskMax: tinyint(),
    credit: freeText(),
    status: mysqlEnum(['draft', 'published']).notNull(),
    publishedAt: instant().notNull(),
    /** The catalogue version of this song's last change. */
    version: bigint({ mode: 'number' }).notNull(),
    /** Folded titles, artist and their toneless pinyin, one per line. */
    headingSearchText: freeText().notNull(),
    /** Folded lyrics, one line per distinct lyric line. */
    lyricsSearchText: freeText().notNull(),
    /** The estimated level of each distinct word, by word id. */
    wordLevels: json().$type<[wordId: string, estimatedLevel: number | null][]>().notNull(),
  },
  (table) => [index('songs_status').on(table.status, table.version)],
);

export type SongRow = typeof songs.$inferSelect;

export const lyricLines = mysqlTable(
  'lyric_lines',
  {
    id: identifier().notNull().unique(),
    songId: identifier()
      .notNull()
      .references(() => songs.id),
    index: int().notNull(),
    startMs: int().notNull(),
    endMs: int().notNull(),
    hanzi: freeText().notNull(),
    translationEn: freeText().notNull(),
    translationEs: freeText(),
    tokens: json().$type<TimedToken[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.songId, table.index] })],
);

export type LyricLineRow = typeof lyricLines.$inferSelect;

/** The first line in which each published song uses each word. */
export const songWords = mysqlTable(
  'song_words',
  {
    wordId: identifier().notNull(),
    songId: identifier().notNull(),
    lineId: identifier().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.songId, table.wordId] }),
    index('song_words_word').on(table.wordId, table.songId, table.lineId),
  ],
);

/** One row, whose version grows with every change to published songs or dictionary content. */
export const catalogueState = mysqlTable('catalogue_state', {
  id: tinyint().primaryKey(),
  version: bigint({ mode: 'number' }).notNull(),
});
