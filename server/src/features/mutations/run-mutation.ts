import { subDays } from 'date-fns';
import { and, eq, lt } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database.js';
import { appliedMutations, syncStates } from '../../db/schema/sync.js';
import type { Dependencies } from '../../dependencies.js';
import { lockUser } from '../account/user-records.js';

const MUTATION_RETENTION_DAYS = 180;
const MAX_PRUNED_MUTATIONS = 100;

export type SyncDependencies = Pick<Dependencies, 'database' | 'getCurrentTime'>;

export interface MutationContext {
  transaction: Transaction;
  userId: string;
  now: Date;
  /** A mutation that saves or deletes words updates this. */
  savedWordCount: number;
  /** Returns the feed position for one changed row. */
  allocateSequence(): number;
}

export async function readSyncState(
  queryable: Queryable,
  userId: string,
): Promise<typeof syncStates.$inferSelect> {
  const [state] = await queryable.select().from(syncStates).where(eq(syncStates.userId, userId));
  return state ?? { userId, lastSequence: 0, savedWordCount: 0 };
}

/** Returns false when `mutationId` was applied before. */
async function recordMutationId(
  { transaction, userId, now }: MutationContext,
  mutationId: string,
): Promise<boolean> {
  const [{ affectedRows }] = await transaction
    .insert(appliedMutations)
    .ignore()
    .values({ userId, mutationId, appliedAt: now });
  await transaction
    .delete(appliedMutations)
    .where(
      and(
        eq(appliedMutations.userId, userId),
        lt(appliedMutations.appliedAt, subDays(now, MUTATION_RETENTION_DAYS)),
      ),
    )
    .limit(MAX_PRUNED_MUTATIONS);
  return affectedRows > 0;
}

/**
 * Runs `applyMutation` in a transaction that holds the user's lock, unless `mutationId` was applied before. The lock
 * makes sequences commit in ascending order on every instance, so the change feed cannot skip one.
 */
export function runMutation(
  { database, getCurrentTime }: SyncDependencies,
  { userId, mutationId }: { userId: string; mutationId?: string },
  applyMutation: (context: MutationContext) => Promise<void>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const state = await readSyncState(transaction, userId);
    const now = getCurrentTime();
    let { lastSequence } = state;
    const context: MutationContext = {
      transaction,
      userId,
      now,
      savedWordCount: state.savedWordCount,
      // Sequences follow the clock, so a database restored from a backup reuses none that a device has seen.
      allocateSequence: () => (lastSequence = Math.max(lastSequence + 1, now.getTime() * 1000)),
    };
    if (mutationId !== undefined && !(await recordMutationId(context, mutationId))) return;

    await applyMutation(context);
    if (lastSequence === state.lastSequence) return;
    const fields = { lastSequence, savedWordCount: context.savedWordCount };
    await transaction
      .insert(syncStates)
      .values({ userId, ...fields })
      .onDuplicateKeyUpdate({ set: fields });
  });
}
