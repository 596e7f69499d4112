import { addSeconds } from 'date-fns';
import { eq, lte } from 'drizzle-orm';

import type { Database } from '../../db/database.js';
import { signInCodes } from '../../db/schema/sign-in-codes.js';
import { ApiError } from '../../http/api-error.js';

export const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_ATTEMPTS = 5;

interface HashedCode {
  emailHash: string;
  codeHash: string;
}

/** Replaces the address's previous code. */
export async function saveCode(database: Database, code: HashedCode, now: Date): Promise<void> {
  const row = { ...code, failedAttemptCount: 0, expiresAt: addSeconds(now, CODE_LIFETIME_SECONDS) };
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database.insert(signInCodes).values(row).onDuplicateKeyUpdate({ set: row });
}

function createAttemptError(remainingAttemptCount: number): ApiError {
  return remainingAttemptCount > 0
    ? new ApiError('code_invalid', 'The code is incorrect', { remainingAttemptCount })
    : new ApiError('code_attempts_exceeded', `The code was entered incorrectly ${MAX_ATTEMPTS} times`);
}

/** Deletes the stored code if it matches. Otherwise counts the attempt and throws the reason. */
export async function redeemCode(database: Database, code: HashedCode, now: Date): Promise<void> {
  const matchesEmail = eq(signInCodes.emailHash, code.emailHash);

  // The error is returned, because throwing it would roll back the attempt count.
  const error = await database.transaction(async (transaction) => {
    const [row] = await transaction.select().from(signInCodes).where(matchesEmail).for('update');
    if (!row || row.expiresAt <= now) {
      return new ApiError('code_expired', 'The code has expired, was already used or was never requested');
    }
    if (row.failedAttemptCount >= MAX_ATTEMPTS) return createAttemptError(0);

    if (row.codeHash !== code.codeHash) {
      const failedAttemptCount = row.failedAttemptCount + 1;
      await transaction.update(signInCodes).set({ failedAttemptCount }).where(matchesEmail);
      return createAttemptError(MAX_ATTEMPTS - failedAttemptCount);
    }
    await transaction.delete(signInCodes).where(matchesEmail);
    return null;
  });
  if (error) throw error;
}
