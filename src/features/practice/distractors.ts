import type { LyricLine, TextToken, Word } from '@/lib/api/types';

import { getHomophoneKey, getSoundDistance } from './pronunciation';
import { type Random, sortByKey } from './random';

const DISTRACTOR_COUNT = 3;
const NEUTRAL_TONE = 5;
const UNLISTED_LEVEL = 7;
/** The weights are in units of sound distance. The length outweighs the rest, because it is easy to hear. */
const LENGTH_WEIGHT = 100;
const LEVEL_WEIGHT = 0.2;
const RANDOM_WEIGHT = 0.6;

/** Particles are excluded: singers often read 的 as dī and 了 as liǎo, which their pinyin does not show. */
export function isPracticeWord({ wordId, tones }: TextToken): boolean {
  return wordId !== null && tones.some((tone) => tone !== NEUTRAL_TONE);
}

/** The song's words and the graded words of their example sentences, which are available offline too. */
export function createDistractorPool(lines: readonly LyricLine[], words: readonly Word[]): TextToken[] {
  const exampleTokens = words
    .flatMap((word) => word.examples.flatMap((example) => example.tokens))
    .filter((token) => token.estimatedLevel !== null);
  const tokens = [...exampleTokens, ...lines.flatMap((line) => line.tokens)].filter(isPracticeWord);
  return [...new Map(tokens.map((token) => [token.wordId, token])).values()];
}

function isIndistinguishable(first: TextToken, second: TextToken): boolean {
  return (
    first.simplified === second.simplified ||
    first.traditional === second.traditional ||
    getHomophoneKey(first.pinyin) === getHomophoneKey(second.pinyin)
  );
}

function getDistance(answer: TextToken, token: TextToken): number {
  const levelDifference =
    (answer.estimatedLevel ?? UNLISTED_LEVEL) - (token.estimatedLevel ?? UNLISTED_LEVEL);
  return (
    getSoundDistance(answer.pinyin, token.pinyin) +
    LENGTH_WEIGHT * Math.abs(answer.tones.length - token.tones.length) +
    LEVEL_WEIGHT * Math.abs(levelDifference)
  );
}

/**
 * Selects the words of pool that are nearest to answer, or returns null when too few qualify.
 * No distractor sounds or looks like another one or like any of sungTokens, which include answer.
 */
export function selectDistractors(
  answer: TextToken,
  sungTokens: readonly TextToken[],
  pool: readonly TextToken[],
  random: Random,
): TextToken[] | null {
  const distractors: TextToken[] = [];
  for (const token of sortByKey(pool, (entry) => getDistance(answer, entry) + RANDOM_WEIGHT * random())) {
    if ([...sungTokens, ...distractors].some((other) => isIndistinguishable(token, other))) continue;
    distractors.push(token);
    if (distractors.length === DISTRACTOR_COUNT) return distractors;
  }
  return null;
}
