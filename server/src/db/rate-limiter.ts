import { getTableName } from 'drizzle-orm';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/api-error.js';
import type { Database } from './database.js';
import { rateLimits } from './schema/rate-limits.js';

interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

interface RateLimiter {
  /** Counts one use of `key`, or throws `rate_limited` with `details.retryAfterSeconds` and counts nothing. */
  consumeUse(key: string): Promise<void>;
  refundUse(key: string): Promise<void>;
  resetUses(key: string): Promise<void>;
}

/** A fixed-window limit that all server instances share. Keys are stored as given, so hash personal data first. */
export function createRateLimiter(
  database: Database,
  { name, maxCount, windowSeconds }: RateLimit,
): RateLimiter {
  const { pool } = database.$client;
  const limiter = new RateLimiterMySQL({
    storeClient: pool,
    storeType: 'pool',
    dbName: (pool.config as { connectionConfig: { database: string } }).connectionConfig.database,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });

  return {
    async consumeUse(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        await limiter.reward(key);
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ApiError(
          'rate_limited',
          `Limit "${name}" allows ${maxCount} per ${windowSeconds} s; retry in ${retryAfterSeconds} s`,
          { retryAfterSeconds },
        );
      }
    },

    async refundUse(key) {
      await limiter.reward(key);
    },

    async resetUses(key) {
      await limiter.delete(key);
    },
  };
}
