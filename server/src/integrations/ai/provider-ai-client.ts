import OpenAI, { APIError } from 'openai';
import type { ChatCompletion, ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import type { z } from 'zod';

import { ApiError } from '../../http/api-error.js';
import { type AiClient, grammarDraftSchema, translationDraftSchema, wordDraftSchema } from './ai-client.js';
import {
  createGrammarPrompt,
  createQuestionPrompt,
  createTranslationPrompt,
  createWordPrompt,
} from './prompts.js';

/** Inside the app's 15 s timeout, so that the app receives the error. */
const DEADLINE_MS = 12_000;
const MAX_COMPLETION_TOKENS = 3000;

interface ProviderOptions {
  baseUrl: string;
  model: string;
  apiKey?: string;
  deadlineMs?: number;
}

/** `reason` never quotes the provider, whose error text can echo the API key or the learner's question. */
function createAiError(reason: string): ApiError {
  return new ApiError('ai_failed', `The AI provider ${reason}`);
}

function getAnswerText(completion: Partial<ChatCompletion> | null): string {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter')
    throw createAiError('refused to answer');
  if (choice?.finish_reason === 'length') throw createAiError('returned a truncated answer');

  const content = choice?.message?.content;
  // Self-hosted reasoning models put their reasoning in front of the answer.
  const text = typeof content === 'string' ? content.replace(/^\s*<think>.*?<\/think>/s, '').trim() : '';
  if (!text) throw createAiError('returned an empty answer');
  return text.toWellFormed();
}

/** Models often wrap the object in a code fence or a sentence. */
function parseJsonAnswer<Schema extends z.ZodType>(text: string, schema: Schema): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1)));
  } catch {
    throw createAiError('returned JSON that is malformed or does not match the requested shape');
  }
}

function requireItemCount<Item>(items: Item[], expectedCount: number): Item[] {
  if (items.length !== expectedCount)
    throw createAiError(`returned ${items.length} items, expected ${expectedCount}`);
  return items;
}

/** Speaks the OpenAI-compatible chat completions protocol. */
export function createProviderAiClient({
  baseUrl,
  model,
  apiKey,
  deadlineMs = DEADLINE_MS,
}: ProviderOptions): AiClient {
  // Explicit values stop the library from sending OPENAI_* environment variables to another provider.
  const openai = new OpenAI({
    baseURL: baseUrl,
    apiKey: apiKey ?? 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });

  async function requestText(messages: ChatCompletionMessageParam[]): Promise<string> {
    // The library's own timeout ends with the response headers; the signal covers the body too.
    const signal = AbortSignal.timeout(deadlineMs);
    const completion = await openai.chat.completions
      .create({ model, messages, max_completion_tokens: MAX_COMPLETION_TOKENS }, { signal })
      .catch((error: unknown) => {
        if (signal.aborted) throw createAiError(`did not answer within ${deadlineMs} ms`);
        if (error instanceof APIError && error.status)
          throw createAiError(`answered with status ${error.status}`);
        throw createAiError('is unreachable or sent an unreadable response');
      });
    return getAnswerText(completion);
  }

  return {
    cacheScope: `provider:${model}`,

    async explainGrammar(request) {
      return parseJsonAnswer(await requestText(createGrammarPrompt(request)), grammarDraftSchema);
    },

    answerQuestion(request) {
      return requestText(createQuestionPrompt(request));
    },

    async draftTranslations(request) {
      const { translations } = parseJsonAnswer(
        await requestText(createTranslationPrompt(request)),
        translationDraftSchema,
      );
      return requireItemCount(translations, request.lines.length);
    },

    async draftWords(words) {
      const draft = parseJsonAnswer(await requestText(createWordPrompt(words)), wordDraftSchema);
      return requireItemCount(draft.words, words.length);
    },
  };
}
