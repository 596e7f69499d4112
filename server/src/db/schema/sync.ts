import {
  bigint,
  boolean,
  double,
  index,
  int,
  json,
  mysqlEnum,
  mysqlTable,
  primaryKey,
} from 'drizzle-orm/mysql-core';

import type { SourceLine, SourceSong, VocabWord } from '../../features/vocab/vocab-schemas.js';
import { freeText, identifier, instant } from '../columns.js';
import { users } from './users.js';

const ownerColumns = {
  userId: identifier()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

const syncedColumns = {
  ...ownerColumns,
  /** The position of the row's last change in its user's change feed. */
  sequence: bigint({ mode: 'number' }).notNull(),
  updatedAt: instant().notNull(),
};

/** One row per user who has made a change. */
export const syncStates = mysqlTable(
  'sync_states',
  {
    ...ownerColumns,
    lastSequence: bigint({ mode: 'number' }).notNull(),
    /** Maintained by every write, so that the limit check does not count rows. */
    savedWordCount: int().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const appliedMutations = mysqlTable(
  'applied_mutations',
  { ...ownerColumns, mutationId: identifier().notNull(), appliedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.mutationId] }),
    index('applied_mutations_age').on(table.userId, table.appliedAt),
  ],
);

export const vocabEntries = mysqlTable(
  'vocab_entries',
  {
    ...syncedColumns,
    wordId: identifier().notNull(),
    word: json().$type<VocabWord>().notNull(),
    sourceSongId: identifier(),
    sourceLineId: identifier(),
    sourceSong: json().$type<SourceSong>(),
    sourceLine: json().$type<SourceLine>(),
    origin: mysqlEnum(['manual', 'auto']).notNull(),
    lookupCount: int().notNull(),
    dueAt: instant().notNull(),
    intervalDays: double().notNull(),
    ease: double().notNull(),
    firstReviewedAt: instant(),
    /** The time of the newest review or delete. A save does not compete for the schedule. */
    scheduleUpdatedAt: instant(),
    createdAt: instant().notNull(),
    isDeleted: boolean().notNull(),
    /** Lookups up to this time do not count, even after the word is saved again. */
    lastDeletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.wordId] }),
    index('vocab_entries_feed').on(table.userId, table.sequence),
    index('vocab_entries_interval').on(table.userId, table.intervalDays),
  ],
);

export const lookups = mysqlTable(
  'lookups',
  {
    ...ownerColumns,
    wordId: identifier().notNull(),
    songSessionId: identifier().notNull(),
    lookedUpAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.wordId, table.songSessionId] })],
);

export const playlists = mysqlTable(
  'playlists',
  {
    ...syncedColumns,
    id: identifier().notNull(),
    name: freeText().notNull(),
    songIds: json().$type<string[]>().notNull(),
    createdAt: instant().notNull(),
    isDeleted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('playlists_feed').on(table.userId, table.sequence),
  ],
);

/** One row per setting, so that two devices can each change a different one. */
export const userSettings = mysqlTable(
  'user_settings',
  { ...syncedColumns, name: identifier().notNull(), encodedValue: freeText().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.name] })],
);

export type VocabEntryRow = typeof vocabEntries.$inferSelect;
export type PlaylistRow = typeof playlists.$inferSelect;
export type UserSettingRow = typeof userSettings.$inferSelect;
