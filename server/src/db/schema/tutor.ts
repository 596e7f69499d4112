import { bigint, index, json, mysqlEnum, mysqlTable, primaryKey, uniqueIndex } from 'drizzle-orm/mysql-core';

import type { GrammarBreakdown } from '../../features/grammar/grammar-schemas.js';
import { freeText, identifier, instant, keyText } from '../columns.js';
import { users } from './users.js';

export const grammarBreakdowns = mysqlTable(
  'grammar_breakdowns',
  {
    lineId: identifier().notNull(),
    language: mysqlEnum(['en', 'es']).notNull(),
    /** Hash of the AI client and the line's tokens; a row with another hash is stale. */
    sourceHash: identifier().notNull(),
    breakdown: json().$type<GrammarBreakdown>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.language] })],
);

/** Until `expiresAt`, one request is generating this breakdown, and the others wait for it. */
export const grammarLeases = mysqlTable(
  'grammar_leases',
  {
    lineId: identifier().notNull(),
    language: mysqlEnum(['en', 'es']).notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.lineId, table.language] })],
);

/** A question with its answer. While `answer` is null, the row reserves one question of the quota. */
export const tutorExchanges = mysqlTable(
  'tutor_exchanges',
  {
    sequence: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    userId: identifier()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    messageId: identifier().notNull(),
    lineId: identifier().notNull(),
    question: freeText().notNull(),
    answer: freeText(),
    quotaDate: keyText({ length: 10 }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('tutor_exchanges_message').on(table.userId, table.messageId),
    index('tutor_exchanges_line').on(table.userId, table.lineId),
    index('tutor_exchanges_quota_date').on(table.userId, table.quotaDate),
  ],
);

export type TutorExchangeRow = typeof tutorExchanges.$inferSelect;

/** The day of each user's latest question. */
export const tutorQuotaDays = mysqlTable('tutor_quota_days', {
  userId: identifier()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  date: keyText({ length: 10 }).notNull(),
  timeZone: keyText({ length: 64 }).notNull(),
  resetsAt: instant().notNull(),
});
