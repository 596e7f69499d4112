import { createHash, randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { sessions, users, type UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';

export interface SessionService {
  createSession(userId: string): Promise<string>;
  findUserByToken(token: string): Promise<UserRow | null>;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createSessionService({
  database,
  getCurrentTime,
}: Pick<Dependencies, 'database' | 'getCurrentTime'>): SessionService {
  return {
    async createSession(userId) {
      const token = randomBytes(32).toString('base64url');
      await database
        .insert(sessions)
        .values({ tokenHash: hashToken(token), userId, lastUsedAt: getCurrentTime() });
      return token;
    },

    async findUserByToken(token) {
      const [row] = await database
        .select({ user: users })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(eq(sessions.tokenHash, hashToken(token)));
      return row?.user ?? null;
    },
  };
}
