import { subSeconds } from 'date-fns';
import { and, eq, isNull, lte, not, type SQL } from 'drizzle-orm';

import type { Database, Queryable } from '../../db/database.js';
import { type TutorExchangeRow, tutorExchanges, tutorQuotaDays } from '../../db/schema/tutor.js';
import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { lockUser } from '../account/user-records.js';
import { getQuotaDay, type QuotaDay } from './quota-day.js';

/** A question still unanswered after this long was lost in a crash, and is no longer charged. */
const RESERVATION_TIMEOUT_SECONDS = 30;

type NewExchange = Pick<TutorExchangeRow, 'userId' | 'messageId' | 'lineId' | 'question' | 'createdAt'>;

function matchExpiredReservations(now: Date): SQL {
  return and(
    isNull(tutorExchanges.answer),
    lte(tutorExchanges.createdAt, subSeconds(now, RESERVATION_TIMEOUT_SECONDS)),
  )!;
}

export function matchExchange(userId: string, messageId: string): SQL {
  return and(eq(tutorExchanges.userId, userId), eq(tutorExchanges.messageId, messageId))!;
}

/** The used count is the number of the day's exchanges, so deleting a failed one refunds the day that was charged. */
export async function readQuota(
  database: Queryable,
  userId: string,
  timeZone: string | undefined,
  now: Date,
): Promise<{ day: QuotaDay; remainingCount: number }> {
  const [latestDay] = await database.select().from(tutorQuotaDays).where(eq(tutorQuotaDays.userId, userId));
  const day = getQuotaDay(latestDay, timeZone, now);
  const usedCount = await database.$count(
    tutorExchanges,
    and(
      eq(tutorExchanges.userId, userId),
      eq(tutorExchanges.quotaDate, day.date),
      not(matchExpiredReservations(now)),
    ),
  );
  return { day, remainingCount: Math.max(0, limits.tutorQuestionsPerDay - usedCount) };
}

/** Charges one question. Returns false, and charges nothing, when `messageId` is already reserved or answered. */
export function reserveQuestion(
  database: Database,
  exchange: NewExchange,
  timeZone: string | undefined,
): Promise<boolean> {
  const { userId, messageId, createdAt: now } = exchange;
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .delete(tutorExchanges)
      .where(and(eq(tutorExchanges.userId, userId), matchExpiredReservations(now)));
    if ((await transaction.$count(tutorExchanges, matchExchange(userId, messageId))) > 0) return false;

    const { day, remainingCount } = await readQuota(transaction, userId, timeZone, now);
    if (remainingCount === 0) {
      throw new ApiError(
        'tutor_limit_reached',
        `All ${limits.tutorQuestionsPerDay} questions of ${day.date} are used`,
        {
          remainingCount,
          resetsAt: day.resetsAt.toISOString(),
        },
      );
    }
    await transaction
      .insert(tutorQuotaDays)
      .values({ userId, ...day })
      .onDuplicateKeyUpdate({ set: day });
    await transaction.insert(tutorExchanges).values({ ...exchange, quotaDate: day.date });
    return true;
  });
}
