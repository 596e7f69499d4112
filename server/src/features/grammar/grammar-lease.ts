import { addSeconds } from 'date-fns';
import { and, eq, lte, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/database.js';
import { grammarLeases } from '../../db/schema/tutor.js';
import type { GrammarRequestBody } from './grammar-schemas.js';

/** Longer than the AI deadline, so that a lease expires only when its holder has crashed. */
const LEASE_SECONDS = 20;
const RELEASED_EXPIRY = new Date(0);

type Lease = typeof grammarLeases.$inferSelect;

function matchLease({ lineId, language }: GrammarRequestBody): SQL | undefined {
  return and(eq(grammarLeases.lineId, lineId), eq(grammarLeases.language, language));
}

/**
 * Returns null while another request, on any instance, holds the lease. A row lock would serve too, but would keep a
 * pooled connection for the whole AI call.
 */
export async function acquireLease(
  database: Database,
  request: GrammarRequestBody,
  now: Date,
): Promise<Lease | null> {
  await database
    .insert(grammarLeases)
    .values({ ...request, expiresAt: RELEASED_EXPIRY })
    .onDuplicateKeyUpdate({ set: { lineId: request.lineId } });

  const expiresAt = addSeconds(now, LEASE_SECONDS);
  const [{ affectedRows }] = await database
    .update(grammarLeases)
    .set({ expiresAt })
    .where(and(matchLease(request), lte(grammarLeases.expiresAt, now)));
  return affectedRows === 1 ? { ...request, expiresAt } : null;
}

/** Keeps the row, because deleting it can deadlock concurrent inserts. */
export async function releaseLease(database: Database, lease: Lease): Promise<void> {
  await database
    .update(grammarLeases)
    .set({ expiresAt: RELEASED_EXPIRY })
    .where(and(matchLease(lease), eq(grammarLeases.expiresAt, lease.expiresAt)));
}
