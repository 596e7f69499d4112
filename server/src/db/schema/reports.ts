import { bigint, index, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';

import { freeText, identifier, instant } from '../columns.js';
import { songs } from './songs.js';
import { users } from './users.js';

/** Open reports. Resolving one deletes it. */
export const reports = mysqlTable(
  'reports',
  {
    sequence: bigint({ mode: 'number' }).autoincrement().primaryKey(),
    id: identifier().notNull().unique(),
    userId: identifier()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: mysqlEnum(['pinyin', 'translation', 'timing', 'grammar', 'tutor_answer']).notNull(),
    language: mysqlEnum(['en', 'es']).notNull(),
    songId: identifier()
      .notNull()
      .references(() => songs.id),
    lineId: identifier().notNull(),
    lineHanzi: freeText().notNull(),
    /** The reported word, breakdown or answer as it was at the time. */
    subject: freeText(),
    note: freeText().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('reports_user').on(table.userId)],
);
