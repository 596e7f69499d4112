import { boolean, int, mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';

import { freeText, identifier, instant, keyText } from '../columns.js';

export const users = mysqlTable('users', {
  id: identifier().primaryKey(),
  email: keyText({ length: 254 }).notNull().unique(),
  displayName: freeText().notNull(),
  role: mysqlEnum(['learner', 'editor']).notNull().default('learner'),
  uiLanguage: mysqlEnum(['en', 'es']).notNull().default('en'),
  theme: mysqlEnum(['system', 'light', 'dark']).notNull().default('system'),
  showPinyin: boolean().notNull().default(true),
  adsRemoved: boolean().notNull().default(false),
  /** Part of every sync cursor. Changing it makes the user's devices download their records again. */
  syncGeneration: int({ unsigned: true }).notNull().default(0),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

export const sessions = mysqlTable('sessions', {
  tokenHash: identifier().primaryKey(),
  userId: identifier()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastUsedAt: instant().notNull(),
});
