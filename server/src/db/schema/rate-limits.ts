import { bigint, int, mysqlTable } from 'drizzle-orm/mysql-core';

import { keyText } from '../columns.js';

/** rate-limiter-flexible reads and writes this table, and depends on these column names and their order. */
export const rateLimits = mysqlTable('rate_limits', {
  key: keyText({ length: 255 }).primaryKey(),
  points: int().notNull().default(0),
  expire: bigint({ mode: 'number', unsigned: true }),
});
