import { isSameSyllable } from '../lexicon/readings.js';
import { type Candidate, listNodeCandidates } from './candidates.js';
import type { LanguageData } from './language-data.js';
import { listLikelyWords, type WordLattice } from './word-lattice.js';

/** Below this extra cost, a rival word is so likely that its other common readings count too. */
export const CLOSE_RIVAL_COST = 4;

/** Compares the characters that the words share. `offset` is the start of `rival` relative to that of `word`. */
function hasDifferentSyllable(word: Candidate, rival: Candidate, offset: number): boolean {
  const { syllables } = word.pronunciation;
  return rival.pronunciation.syllables.some((rivalSyllable, index) => {
    const isShared = offset + index >= 0 && offset + index < syllables.length;
    return isShared && !isSameSyllable(syllables[offset + index] ?? '', rivalSyllable);
  });
}

/**
 * Returns the lowest extra cost of the likely words that overlap `word`, which begins at `start`, and read one of its
 * characters differently. Returns Infinity if there is none.
 */
export function getRivalCost(
  data: LanguageData,
  word: Candidate,
  start: number,
  lattice: WordLattice,
): number {
  const end = start + word.pronunciation.syllables.length;
  let lowestCost = Infinity;
  for (const rival of listLikelyWords(lattice)) {
    if (rival.start >= end) break;
    const isSameSpan = rival.start === start && rival.end === end;
    if (isSameSpan || rival.end <= start) continue;
    const readsDifferently = listNodeCandidates(data, rival.node).some(
      (candidate, rank) =>
        (rank === 0 || (candidate.isCommonReading && rival.extraCost < CLOSE_RIVAL_COST)) &&
        hasDifferentSyllable(word, candidate, rival.start - start),
    );
    if (readsDifferently) lowestCost = Math.min(lowestCost, rival.extraCost);
  }
  return lowestCost;
}
