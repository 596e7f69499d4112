import type { CatalogueEntry, CatalogueIndex } from './catalogue-index.js';

export type KnownPercentGetter = (entry: CatalogueEntry) => number;

/** A word is known when its estimated level is at most `hskLevel`, or the learner has learned it by review. */
export function createKnownPercentGetter(
  index: CatalogueIndex,
  hskLevel: number,
  learnedWordIds: string[],
): KnownPercentGetter {
  const knownFlags = new Uint8Array(index.wordLevels.length);
  index.wordLevels.forEach((level, wordIndex) => {
    if (level !== null && level <= hskLevel) knownFlags[wordIndex] = 1;
  });
  for (const wordId of learnedWordIds) {
    const wordIndex = index.wordIndexById.get(wordId);
    if (wordIndex !== undefined) knownFlags[wordIndex] = 1;
  }

  return ({ wordIndexes }) => {
    let knownCount = 0;
    for (const wordIndex of wordIndexes) knownCount += knownFlags[wordIndex]!;
    // Rounding down keeps 100% for songs with no unknown word.
    return wordIndexes.length === 0 ? 100 : Math.floor((100 * knownCount) / wordIndexes.length);
  };
}
