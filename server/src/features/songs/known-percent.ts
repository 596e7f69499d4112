import { once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { CatalogueEntry, CatalogueIndex } from './catalogue-index.js';

const MAX_CACHED_RANKINGS = 100;

export interface Learner {
  id: string | null;
  hskLevel: number;
  learnedWordIds: string[];
}

export interface KnownRanking {
  getKnownPercent(entry: CatalogueEntry): number;
  /** Newest first among songs with an equal percentage. */
  listMostKnownFirst(): CatalogueEntry[];
}

/** A word is known when its estimated level is at most `hskLevel`, or the learner has learned it by review. */
function createKnownRanking(index: CatalogueIndex, { hskLevel, learnedWordIds }: Learner): KnownRanking {
  const knownFlags = Uint8Array.from(index.wordLevels, (level) =>
    Number(level !== null && level <= hskLevel),
  );
  for (const wordId of learnedWordIds) {
    const wordIndex = index.wordIndexById.get(wordId);
    if (wordIndex !== undefined) knownFlags[wordIndex] = 1;
  }

  function getKnownPercent({ wordIndexes }: CatalogueEntry): number {
    let knownCount = 0;
    for (const wordIndex of wordIndexes) knownCount += knownFlags[wordIndex] ?? 0;
    // Rounding down keeps 100% for songs with no unknown word.
    return wordIndexes.length === 0 ? 100 : Math.floor((100 * knownCount) / wordIndexes.length);
  }

  const listMostKnownFirst = once(() =>
    index
      .listNewestFirst()
      .map((entry) => ({ entry, knownPercent: getKnownPercent(entry) }))
      .sort((left, right) => right.knownPercent - left.knownPercent)
      .map(({ entry }) => entry),
  );
  return { getKnownPercent, listMostKnownFirst };
}

/** Reuses a ranking until the catalogue changes or `learnedWordIds` is a different array. */
export function createKnownRankingCache(): (index: CatalogueIndex, learner: Learner) => KnownRanking {
  const cache = new LRUCache<string, { learnedWordIds: string[]; ranking: KnownRanking }>({
    max: MAX_CACHED_RANKINGS,
  });
  return (index, learner) => {
    const key = `${index.version}:${learner.hskLevel}:${learner.id}`;
    const cached = cache.get(key);
    if (cached?.learnedWordIds === learner.learnedWordIds) return cached.ranking;

    const ranking = createKnownRanking(index, learner);
    cache.set(key, { learnedWordIds: learner.learnedWordIds, ranking });
    return ranking;
  };
}
