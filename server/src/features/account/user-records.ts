import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database.js';
import { type UserRow, users } from '../../db/schema/users.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { type User, userSchema } from './account-schemas.js';

type NewUser = Pick<typeof users.$inferInsert, 'email' | 'uiLanguage' | 'createdAt'>;

export function toUser(row: UserRow): User {
  return userSchema.parse({ ...row, createdAt: row.createdAt.toISOString() });
}

/** A new account's display name is the local part of its address. */
export async function findOrCreateUser(database: Database, newUser: NewUser): Promise<UserRow> {
  const { email } = newUser;
  const displayName = email.slice(0, Math.min(email.indexOf('@'), limits.displayNameLength));
  await database
    .insert(users)
    .values({ id: randomUUID(), displayName, ...newUser })
    .onDuplicateKeyUpdate({ set: { email } });
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user!;
}

/** Creates the account if it does not exist, so that a role can be granted before the first sign-in. */
export async function setUserRole(
  database: Database,
  email: string,
  role: UserRow['role'],
): Promise<{ isNewUser: boolean }> {
  const isNewUser = (await database.$count(users, eq(users.email, email))) === 0;
  const user = await findOrCreateUser(database, { email, createdAt: new Date() });
  await database.update(users).set({ role }).where(eq(users.id, user.id));
  return { isNewUser };
}

/** Serializes the transactions of one user, and fails if the account was deleted since the request was authorized. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  if (!user) throw new ApiError('unauthorized', `User ${userId} no longer exists`);
}
