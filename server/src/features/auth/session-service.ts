import { randomBytes } from 'node:crypto';

import { subHours } from 'date-fns';
import { and, eq, gt, lte } from 'drizzle-orm';

import { sessions, type UserRow, users } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { hashText } from '../../text/hash-text.js';

const TOKEN_BYTES = 32;
const IDLE_TIMEOUT_HOURS = 180 * 24;
// Recording every use would add a write to every request.
const LAST_USE_PRECISION_HOURS = 24;

export interface SessionService {
  createSession(userId: string): Promise<string>;
  findUserByToken(token: string): Promise<UserRow | null>;
  deleteSession(token: string): Promise<void>;
}

export function createSessionService({
  database,
  getCurrentTime,
}: Pick<Dependencies, 'database' | 'getCurrentTime'>): SessionService {
  return {
    async createSession(userId) {
      const now = getCurrentTime();
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await database
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), lte(sessions.lastUsedAt, subHours(now, IDLE_TIMEOUT_HOURS))));
      await database.insert(sessions).values({ tokenHash: hashText(token), userId, lastUsedAt: now });
      return token;
    },

    async findUserByToken(token) {
      const now = getCurrentTime();
      const matchesToken = eq(sessions.tokenHash, hashText(token));
      const [row] = await database
        .select({ user: users, lastUsedAt: sessions.lastUsedAt })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(and(matchesToken, gt(sessions.lastUsedAt, subHours(now, IDLE_TIMEOUT_HOURS))));
      if (!row) return null;

      if (row.lastUsedAt < subHours(now, LAST_USE_PRECISION_HOURS)) {
        await database.update(sessions).set({ lastUsedAt: now }).where(matchesToken);
      }
      return row.user;
    },

    async deleteSession(token) {
      await database.delete(sessions).where(eq(sessions.tokenHash, hashText(token)));
    },
  };
}
