import { mysqlEnum, mysqlTable } from 'drizzle-orm/mysql-core';

import { identifier, instant, keyText } from '../columns.js';
import { users } from './users.js';

export const PROVIDER_REF_LENGTH = 512;

/** In the only order in which a purchase's status may change. */
export const purchaseStatuses = ['pending', 'completed', 'refunded'] as const;

export const purchases = mysqlTable('purchases', {
  providerRef: keyText({ length: PROVIDER_REF_LENGTH }).primaryKey(),
  /** Null from the account's deletion until another account claims the purchase, or if it was refunded unclaimed. */
  userId: identifier().references(() => users.id, { onDelete: 'set null' }),
  productId: mysqlEnum(['remove_ads']).notNull(),
  status: mysqlEnum(purchaseStatuses).notNull(),
  createdAt: instant().notNull(),
});

export type PurchaseRow = typeof purchases.$inferSelect;
