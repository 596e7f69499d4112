import { and, eq, type SQL } from 'drizzle-orm';

import { createRateLimiter } from '../../db/rate-limiter.js';
import { grammarBreakdowns } from '../../db/schema/tutor.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Dependencies } from '../../dependencies.js';
import { type AiClient, requireAiClient } from '../../integrations/ai/ai-client.js';
import { hashText } from '../../text/hash-text.js';
import { textTokenSchema } from '../annotation/token-schemas.js';
import { joinPinyin } from '../annotation/token-text.js';
import { toLineContext } from '../songs/line-context.js';
import type { LineInSong, SongService } from '../songs/song-service.js';
import { alignParts } from './align-parts.js';
import type { GrammarBreakdown, GrammarRequestBody } from './grammar-schemas.js';

const MISS_LIMIT = { name: 'grammar-misses', maxCount: 60, windowSeconds: 3600 };

export interface GrammarService {
  getBreakdown(user: UserRow, request: GrammarRequestBody): Promise<GrammarBreakdown>;
  findCachedBreakdown(request: GrammarRequestBody): Promise<GrammarBreakdown | null>;
  discardBreakdown(request: GrammarRequestBody): Promise<void>;
}

interface GrammarServiceOptions extends Pick<Dependencies, 'database' | 'aiClient' | 'annotator'> {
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
  songService,
}: GrammarServiceOptions): GrammarService {
  const missLimiter = createRateLimiter(database, MISS_LIMIT);
  const pendingBreakdowns = new Map<string, Promise<GrammarBreakdown>>();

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

  async function loadBreakdown(
    client: AiClient,
    lineInSong: LineInSong,
    request: GrammarRequestBody,
  ): Promise<GrammarBreakdown> {
    const sourceHash = hashSource(client, lineInSong);
    // Another request may have stored the breakdown while this one's miss was being counted.
    const row = await findRow(request);
    if (row?.sourceHash === sourceHash) return row.breakdown;

    const values = { sourceHash, breakdown: await generateBreakdown(client, lineInSong, request) };
    await database
      .insert(grammarBreakdowns)
      .values({ ...request, ...values })
      .onDuplicateKeyUpdate({ set: values });
    return values.breakdown;
  }

  return {
    async getBreakdown(user, request) {
      const client = requireAiClient(aiClient);
      const lineInSong = await songService.getLineInSong(request.lineId);
      const sourceHash = hashSource(client, lineInSong);
      const row = await findRow(request);
      if (row?.sourceHash === sourceHash) return row.breakdown;

      // The miss is counted outside the shared promise, so that one user's limit never fails another's request.
      await missLimiter.consumeUse(user.id);
      const key = `${request.lineId}:${request.language}:${sourceHash}`;
      const breakdown =
        pendingBreakdowns.get(key) ??
        loadBreakdown(client, lineInSong, request).finally(() => pendingBreakdowns.delete(key));
      pendingBreakdowns.set(key, breakdown);
      return breakdown;
    },

    async findCachedBreakdown(request) {
      return (await findRow(request))?.breakdown ?? null;
    },

    async discardBreakdown(request) {
      await database.delete(grammarBreakdowns).where(matchBreakdown(request));
    },
  };
}
