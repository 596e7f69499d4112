import {
  boolean,
  index,
  int,
  json,
  mysqlEnum,
  mysqlTable,
  primaryKey,
  tinyint,
} from 'drizzle-orm/mysql-core';

import type { TextToken } from '../../features/annotation/token-schemas.js';
import type { WordSense } from '../../features/lexicon/senses.js';
import { freeText, identifier, keyText } from '../columns.js';

/** One row per simplified form and reading. Rows are never deleted, because tokens and vocabulary refer to them. */
export const words = mysqlTable(
  'words',
  {
    id: identifier().primaryKey(),
    hanzi: keyText({ length: 64 }).notNull(),
    /** The traditional form of the first sense. */
    traditional: keyText({ length: 64 }).notNull(),
    pinyin: keyText({ length: 400 }).notNull(),
    tones: json().$type<number[]>().notNull(),
    senses: json().$type<WordSense[]>().notNull(),
    meaningsEn: json().$type<string[]>().notNull(),
    meaningsEs: json().$type<string[]>().notNull(),
    /** Imports leave the meanings that an editor wrote unchanged. */
    isEnglishEdited: boolean().notNull().default(false),
    isSpanishEdited: boolean().notNull().default(false),
    /** True from when AI writes a Spanish meaning or an example until an editor approves the word. */
    isAiDrafted: boolean().notNull().default(false),
    hskLevel: tinyint(),
    estimatedLevel: tinyint(),
    /** 0 for the most frequent reading of `hanzi`. */
    readingRank: tinyint().notNull(),
    isDefaultReading: boolean().notNull(),
    source: mysqlEnum(['cedict', 'editor']).notNull(),
  },
  (table) => [index('words_hanzi').on(table.hanzi), index('words_source').on(table.source)],
);

export type WordRow = typeof words.$inferSelect;
export type NewWordRow = typeof words.$inferInsert;

export const examples = mysqlTable('examples', {
  id: identifier().primaryKey(),
  hanzi: freeText().notNull(),
  en: freeText(),
  es: freeText(),
  tokens: json().$type<TextToken[]>().notNull(),
  source: mysqlEnum(['project', 'tatoeba', 'ai']).notNull(),
  credit: freeText(),
  isHidden: boolean().notNull().default(false),
});

export type ExampleRow = typeof examples.$inferSelect;

/** Links an example to each word that it uses as a token. */
export const exampleWords = mysqlTable(
  'example_words',
  {
    wordId: identifier().notNull(),
    exampleId: identifier().notNull(),
    /** A word's examples are shown in ascending order. It is stored here so that the index yields the best three. */
    sortOrder: int().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.exampleId, table.wordId] }),
    index('example_words_order').on(table.wordId, table.sortOrder, table.exampleId),
  ],
);

/** The content hash of each data set at its last complete import. */
export const dataImports = mysqlTable('data_imports', {
  name: identifier().primaryKey(),
  contentHash: identifier().notNull(),
});
