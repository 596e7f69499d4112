import { sumBy } from 'es-toolkit';

import type { ExampleRow } from '../../db/schema/dictionary.js';
import type { DraftToken } from '../annotation/token-schemas.js';

const UNLISTED_WORD_LEVEL = 7;

// The penalties are in syllables: a harder word costs as much as a sentence that is 6 syllables longer.
const PENALTY_PER_LEVEL = 6;
const LOW_CONFIDENCE_PENALTY = 12;
/** English is the fallback language, so every learner can use an example that has it. */
const MISSING_ENGLISH_PENALTY = 100_000;
const SOURCE_PENALTIES: Record<ExampleRow['source'], number> = { project: 0, tatoeba: 10_000, ai: 20_000 };

export interface AnnotatedExample extends Pick<ExampleRow, 'hanzi' | 'en' | 'es' | 'source' | 'credit'> {
  tokens: DraftToken[];
}

/** Returns the sort order of `example` for each word that it illustrates. Short, easy sentences come first. */
export function getSortOrders({ tokens, source, en }: AnnotatedExample): Map<string, number> {
  const wordTokens = tokens.filter((token) => token.wordId !== null);
  const sentencePenalty =
    SOURCE_PENALTIES[source] +
    (en === null ? MISSING_ENGLISH_PENALTY : 0) +
    sumBy(wordTokens, (token) => token.tones.length + (token.isLowConfidence ? LOW_CONFIDENCE_PENALTY : 0));

  const sortOrders = new Map<string, number>();
  for (const { wordId, isLowConfidence } of wordTokens) {
    // Nobody reviews imported sentences, so an uncertain reading could illustrate the wrong word.
    if (wordId === null || (isLowConfidence && source === 'tatoeba')) continue;
    const contextLevels = wordTokens
      .filter((token) => token.wordId !== wordId)
      .map((token) => token.estimatedLevel ?? UNLISTED_WORD_LEVEL);
    sortOrders.set(wordId, sentencePenalty + PENALTY_PER_LEVEL * Math.max(0, ...contextLevels));
  }
  return sortOrders;
}
