import { z } from 'zod';

import { ApiError } from '../../http/api-error.js';
import type { Language } from '../../http/common-schemas.js';

const textSchema = z.string().trim().min(1).max(1000);

export const grammarDraftSchema = z.object({
  pattern: textSchema,
  summary: textSchema,
  parts: z.array(z.object({ segment: textSchema, role: textSchema, gloss: textSchema })).min(1),
  reuse: z.array(z.object({ hanzi: textSchema.max(200), translation: textSchema })).length(2),
});

export const translationDraftSchema = z.object({ translations: z.array(textSchema) });

export const wordDraftSchema = z.object({
  words: z.array(
    z.object({
      meaningsEs: z.array(textSchema).min(1).max(5),
      example: z.object({ hanzi: textSchema.max(200), en: textSchema, es: textSchema }),
    }),
  ),
});

export type GrammarDraft = z.infer<typeof grammarDraftSchema>;
export type WordDraft = z.infer<typeof wordDraftSchema>['words'][number];

export interface LineContext {
  songTitle: string;
  hanzi: string;
  pinyin: string;
  translation: string;
  /** The line's tokens, which concatenate to `hanzi`. */
  words: string[];
  previousLine: string | null;
  nextLine: string | null;
}

export interface GrammarRequest {
  line: LineContext;
  language: Language;
}

export interface QuestionRequest extends GrammarRequest {
  /** Oldest first. */
  history: { role: 'user' | 'assistant'; text: string }[];
  question: string;
  /** The answer uses the line's script when this is absent. */
  script?: 'simplified' | 'traditional';
}

export interface TranslationRequest {
  songTitle: string;
  lines: string[];
  language: Language;
}

export interface WordToDraft {
  hanzi: string;
  pinyin: string;
  meaningsEn: string[];
}

/** Every method rejects with an `ai_failed` ApiError when the provider fails or its answer is unusable. */
export interface AiClient {
  /** Part of the key of cached answers, so that one client's answers are never served as another's. */
  readonly cacheScope: string;
  explainGrammar(request: GrammarRequest): Promise<GrammarDraft>;
  answerQuestion(request: QuestionRequest): Promise<string>;
  /** Returns one translation per line, in order. */
  draftTranslations(request: TranslationRequest): Promise<string[]>;
  /** Returns one draft per word, in order. */
  draftWords(words: WordToDraft[]): Promise<WordDraft[]>;
}

export function requireAiClient(aiClient: AiClient | null): AiClient {
  if (!aiClient) throw new ApiError('ai_unavailable', 'No AI provider is configured: AI_BASE_URL is not set');
  return aiClient;
}
