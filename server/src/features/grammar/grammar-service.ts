import { setTimeout as delay } from 'node:timers/promises';

import { and, eq, type SQL } from 'drizzle-orm';

import { createRateLimiter } from '../../db/rate-limiter.js';
import { grammarBreakdowns } from '../../db/schema/tutor.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { type AiClient, requireAiClient } from '../../integrations/ai/ai-client.js';
import { hashText } from '../../text/hash-text.js';
import { textTokenSchema } from '../annotation/token-schemas.js';
import { joinPinyin } from '../annotation/token-text.js';
import { toLineContext } from '../songs/line-context.js';
import type { LineInSong, SongService } from '../songs/song-service.js';
import { alignParts } from './align-parts.js';
import { acquireLease, releaseLease } from './grammar-lease.js';
import type { GrammarBreakdown, GrammarRequestBody } from './grammar-schemas.js';

const MISS_LIMIT = { name: 'grammar-misses', maxCount: 60, windowSeconds: 3600 };
const POLL_INTERVAL_MS = 250;
/** Covers the AI deadline of the request that holds the lease. */
const MAX_POLL_COUNT = 50;

export interface GrammarService {
  getBreakdown(user: UserRow, request: GrammarRequestBody): Promise<GrammarBreakdown>;
  findCachedBreakdown(request: GrammarRequestBody): Promise<GrammarBreakdown | null>;
  discardBreakdown(request: GrammarRequestBody): Promise<void>;
}

interface GrammarServiceOptions extends Pick<
  Dependencies,
  'database' | 'aiClient' | 'annotator' | 'getCurrentTime'
> {
  songService: SongService;
}

function matchBreakdown({ lineId, language }: GrammarRequestBody): SQL | undefined {
  return and(eq(grammarBreakdowns.lineId, lineId), eq(grammarBreakdowns.language, language));
}

function hashSource(aiClient: AiClient, { line }: LineInSong): string {
  const source = [aiClient.cacheScope, line.tokens.map(({ text, pinyin, wordId }) => [text, pinyin, wordId])];
  return hashText(JSON.stringify(source));
}

export function createGrammarService({
  database,
  aiClient,
  annotator,
  getCurrentTime,
  songService,
}: GrammarServiceOptions): GrammarService {
  const missLimiter = createRateLimiter(database, MISS_LIMIT);

  async function generateBreakdown(
    client: AiClient,
    lineInSong: LineInSong,
    { lineId, language }: GrammarRequestBody,
  ): Promise<GrammarBreakdown> {
    const draft = await client.explainGrammar({ line: toLineContext(lineInSong, language), language });
    const parts = alignParts(draft.parts, lineInSong.line.tokens);
    const annotatedExamples = await annotator.annotateLines(draft.reuse.map(({ hanzi }) => hanzi));
    const reuse = draft.reuse.map((example, index) => {
      const tokens = textTokenSchema.array().parse(annotatedExamples[index]);
      return { ...example, pinyin: joinPinyin(tokens), tokens };
    });
    return { lineId, language, pattern: draft.pattern, summary: draft.summary, parts, reuse };
  }

  async function findRow(
    request: GrammarRequestBody,
  ): Promise<typeof grammarBreakdowns.$inferSelect | undefined> {
    const [row] = await database.select().from(grammarBreakdowns).where(matchBreakdown(request));
    return row;
  }

  async function findCurrentBreakdown(
    request: GrammarRequestBody,
    sourceHash: string,
  ): Promise<GrammarBreakdown | null> {
    const row = await findRow(request);
    return row?.sourceHash === sourceHash ? row.breakdown : null;
  }

  /** Of concurrent misses, the one that holds the lease calls `generate`, and the others poll for its result. */
  async function generateOnce(
    request: GrammarRequestBody,
    sourceHash: string,
    generate: () => Promise<GrammarBreakdown>,
  ): Promise<GrammarBreakdown> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
      const lease = await acquireLease(database, request, getCurrentTime());
      try {
        // Read after acquiring, because the previous holder may just have stored the breakdown.
        const storedBreakdown = await findCurrentBreakdown(request, sourceHash);
        if (storedBreakdown) return storedBreakdown;
        if (lease) return await saveBreakdown(await generate(), sourceHash);
      } finally {
        if (lease) await releaseLease(database, lease);
      }
      await delay(POLL_INTERVAL_MS);
    }
    throw new ApiError(
      'ai_failed',
      `The concurrent request for line "${request.lineId}" stored no breakdown`,
    );
  }

  async function saveBreakdown(breakdown: GrammarBreakdown, sourceHash: string): Promise<GrammarBreakdown> {
    const { lineId, language } = breakdown;
    await database
      .insert(grammarBreakdowns)
      .values({ lineId, language, sourceHash, breakdown })
      .onDuplicateKeyUpdate({ set: { sourceHash, breakdown } });
    return breakdown;
  }

  return {
    async getBreakdown(user, request) {
      const client = requireAiClient(aiClient);
      const lineInSong = await songService.getLineInSong(request.lineId);
      const sourceHash = hashSource(client, lineInSong);
      const storedBreakdown = await findCurrentBreakdown(request, sourceHash);
      if (storedBreakdown) return storedBreakdown;

      await missLimiter.consumeUse(user.id);
      return generateOnce(request, sourceHash, () => generateBreakdown(client, lineInSong, request));
    },

    async findCachedBreakdown(request) {
      return (await findRow(request))?.breakdown ?? null;
    },

    async discardBreakdown(request) {
      await database.delete(grammarBreakdowns).where(matchBreakdown(request));
    },
  };
}
