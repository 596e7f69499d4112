import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

interface CorpusStatistic {
  frequency: number;
  /** A tag of the ICTCLAS set: "n", "v", "a", "nr" and so on. */
  partOfSpeech: string;
}

/** Reads jieba's dictionary, keeping only the words for which `isIncluded` returns true. */
export function loadCorpusStatistics(isIncluded: (word: string) => boolean): Map<string, CorpusStatistic> {
  const path = createRequire(import.meta.url).resolve('@node-rs/jieba/dict.txt');
  const statistics = new Map<string, CorpusStatistic>();
  for (const [, word = '', frequency, partOfSpeech = ''] of readFileSync(path, 'utf8').matchAll(
    /^(\S+) (\d+) (\w+)/gm,
  )) {
    if (isIncluded(word)) statistics.set(word, { frequency: Number(frequency), partOfSpeech });
  }
  return statistics;
}
