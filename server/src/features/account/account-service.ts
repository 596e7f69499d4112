import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database.js';
import { type UserRow, users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import type { User, UserChange } from './account-schemas.js';
import { toUser } from './user-records.js';

export interface AccountService {
  updateUser(user: UserRow, change: UserChange): Promise<User>;
  deleteUser(userId: string): Promise<void>;
}

interface AccountServiceOptions extends Pick<Dependencies, 'database'> {
  /** Passes on the records that other users share, before their owner is deleted. */
  releaseSharedRecords: (transaction: Transaction, userId: string) => Promise<void>;
}

export function createAccountService({
  database,
  releaseSharedRecords,
}: AccountServiceOptions): AccountService {
  return {
    async updateUser(user, change) {
      await database.update(users).set(change).where(eq(users.id, user.id));
      return toUser({ ...user, ...change });
    },

    async deleteUser(userId) {
      await database.transaction(async (transaction) => {
        await releaseSharedRecords(transaction, userId);
        // Foreign keys delete the user's other records and detach their purchases.
        await transaction.delete(users).where(eq(users.id, userId));
      });
    },
  };
}
