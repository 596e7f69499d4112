import { mysqlTable, tinyint } from 'drizzle-orm/mysql-core';

import { identifier, instant } from '../columns.js';

/** The latest code sent to each address. Both hashes are keyed with AUTH_SECRET. */
export const signInCodes = mysqlTable('sign_in_codes', {
  emailHash: identifier().primaryKey(),
  codeHash: identifier().notNull(),
  failedAttemptCount: tinyint().notNull(),
  expiresAt: instant().notNull(),
});
