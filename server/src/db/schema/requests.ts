import { bigint, index, mysqlEnum, mysqlTable, tinyint, uniqueIndex } from 'drizzle-orm/mysql-core';

import { freeText, identifier, instant } from '../columns.js';
import { users } from './users.js';

/** Titles and artists that the request form offers. `import:tracks` fills it. */
export const catalogueTracks = mysqlTable('catalogue_tracks', {
  /** The match key of the title and artist. */
  id: identifier().primaryKey(),
  title: freeText().notNull(),
  artist: freeText().notNull(),
  /** The folded text and its toneless pinyin, one per line. */
  titleSearchText: freeText().notNull(),
  artistSearchText: freeText().notNull(),
});

export const songRequests = mysqlTable(
  'song_requests',
  {
    id: identifier().primaryKey(),
    userId: identifier()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: freeText().notNull(),
    artist: freeText().notNull(),
    titleSearchText: freeText().notNull(),
    artistSearchText: freeText().notNull(),
    /** The match key while the request is pending or accepted, and null afterwards. */
    openMatchKey: identifier().unique(),
    catalogueTrackId: identifier(),
    status: mysqlEnum(['pending', 'accepted', 'rejected', 'published']).notNull(),
    rejectReason: freeText(),
    /** The draft's id once accepted; the published song keeps it. */
    songId: identifier(),
    createdAt: instant().notNull(),
  },
  (table) => [index('song_requests_song').on(table.songId)],
);

export type SongRequestRow = typeof songRequests.$inferSelect;

/** One row per voter, the requester included. A note belongs to its voter, so it is deleted with their account. */
export const requestVotes = mysqlTable(
  'request_votes',
  {
    sequence: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    requestId: identifier()
      .notNull()
      .references(() => songRequests.id, { onDelete: 'cascade' }),
    userId: identifier()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    note: freeText().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [uniqueIndex('request_votes_voter').on(table.requestId, table.userId)],
);

/** One row, which every transaction that changes requests or votes locks first. */
export const requestWriteLock = mysqlTable('request_write_lock', { id: tinyint().primaryKey() });
