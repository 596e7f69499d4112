import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';

import { type TutorExchangeRow, tutorExchanges } from '../../db/schema/tutor.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import type { Page } from '../../http/common-schemas.js';
import { loadPage } from '../../http/load-page.js';
import { type AiClient, type QuestionRequest, requireAiClient } from '../../integrations/ai/ai-client.js';
import { toLineContext } from '../songs/line-context.js';
import type { SongService } from '../songs/song-service.js';
import { matchExchange, readQuota, reserveQuestion } from './tutor-quota.js';
import type {
  TutorAnswer,
  TutorMessage,
  TutorMessageQuery,
  TutorQuestion,
  TutorQuota,
} from './tutor-schemas.js';

/** Five exchanges are the last 10 messages. */
const CONTEXT_EXCHANGE_COUNT = 5;
const PAGE_EXCHANGE_COUNT = 25;
const POLL_INTERVAL_MS = 250;
/** Covers the AI deadline of the request that holds the reservation. */
const MAX_POLL_COUNT = 50;

export interface TutorService {
  answerQuestion(user: UserRow, question: TutorQuestion): Promise<TutorAnswer>;
  getQuota(user: UserRow, timeZone: string | undefined): Promise<TutorQuota>;
  listMessages(user: UserRow, query: TutorMessageQuery): Promise<Page<TutorMessage>>;
  findExchange(user: UserRow, messageId: string): Promise<TutorExchangeRow | undefined>;
}

interface TutorServiceOptions extends Pick<Dependencies, 'database' | 'aiClient' | 'getCurrentTime'> {
  songService: SongService;
}

function toMessagesNewestFirst({
  userId,
  messageId,
  lineId,
  question,
  answer,
  createdAt,
}: TutorExchangeRow): TutorMessage[] {
  const sharedFields = { userId, messageId, lineId, createdAt: createdAt.toISOString() };
  return [
    { ...sharedFields, id: `${messageId}:assistant`, role: 'assistant', text: answer ?? '' },
    { ...sharedFields, id: `${messageId}:user`, role: 'user', text: question },
  ];
}

export function createTutorService({
  database,
  aiClient,
  getCurrentTime,
  songService,
}: TutorServiceOptions): TutorService {
  function listAnsweredExchanges(
    user: UserRow,
    { lineId, cursor }: TutorMessageQuery,
    limit: number,
  ): Promise<TutorExchangeRow[]> {
    const isBeforeCursor = cursor ? lt(tutorExchanges.sequence, Number(cursor)) : undefined;
    return database
      .select()
      .from(tutorExchanges)
      .where(
        and(
          eq(tutorExchanges.userId, user.id),
          eq(tutorExchanges.lineId, lineId),
          isNotNull(tutorExchanges.answer),
          isBeforeCursor,
        ),
      )
      .orderBy(desc(tutorExchanges.sequence))
      .limit(limit);
  }

  async function findExchange(user: UserRow, messageId: string): Promise<TutorExchangeRow | undefined> {
    const [exchange] = await database.select().from(tutorExchanges).where(matchExchange(user.id, messageId));
    return exchange;
  }

  async function getQuota(user: UserRow, timeZone: string | undefined): Promise<TutorQuota> {
    const { day, remainingCount } = await readQuota(database, user.id, timeZone, getCurrentTime());
    return { remainingCount, resetsAt: day.resetsAt.toISOString() };
  }

  async function requestAnswer(
    client: AiClient,
    user: UserRow,
    messageId: string,
    request: QuestionRequest,
  ): Promise<string> {
    try {
      const answer = await client.answerQuestion(request);
      await database.update(tutorExchanges).set({ answer }).where(matchExchange(user.id, messageId));
      return answer;
    } catch (error) {
      await database.delete(tutorExchanges).where(matchExchange(user.id, messageId));
      throw error;
    }
  }

  /** The first request with this `messageId` may still be running, on any instance. */
  async function waitForAnswer(user: UserRow, messageId: string): Promise<string> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      const exchange = await findExchange(user, messageId);
      if (!exchange) break;
      if (exchange.answer !== null) return exchange.answer;
      await delay(POLL_INTERVAL_MS);
    }
    throw new ApiError('ai_failed', `The first request with messageId "${messageId}" got no answer`);
  }

  return {
    getQuota,
    findExchange,

    async answerQuestion(
      user,
      { lineId, text: question, timeZone, messageId = randomUUID(), language = user.uiLanguage, script },
    ) {
      const client = requireAiClient(aiClient);
      const line = toLineContext(await songService.getLineInSong(lineId), language);
      const recentExchanges = await listAnsweredExchanges(user, { lineId }, CONTEXT_EXCHANGE_COUNT);
      const history = recentExchanges.flatMap(toMessagesNewestFirst).reverse();

      const exchange = { userId: user.id, messageId, lineId, question, createdAt: getCurrentTime() };
      const answer = (await reserveQuestion(database, exchange, timeZone))
        ? await requestAnswer(client, user, messageId, { line, language, script, history, question })
        : await waitForAnswer(user, messageId);
      return { answer, messageId, ...(await getQuota(user, timeZone)) };
    },

    async listMessages(user, query) {
      const { items, nextCursor } = await loadPage(
        PAGE_EXCHANGE_COUNT,
        (limit) => listAnsweredExchanges(user, query, limit),
        ({ sequence }) => sequence,
      );
      return { items: items.flatMap(toMessagesNewestFirst), nextCursor };
    },
  };
}
