import { pinyin } from 'pinyin-pro';

import type { NewWordRow } from '../../db/schema/dictionary.js';
import type { Lexicon, LexiconWord } from '../lexicon/lexicon.js';
import { formatPinyin, getTones } from '../lexicon/readings.js';
import { getSenses, listWordMeanings } from '../lexicon/senses.js';
import { createWordId } from '../lexicon/word-id.js';

/**
 * Predicts what a speech engine says without context. For a single character, pinyin-pro must agree with our
 * ranking: 得 is mostly "de" in sentences, but "dé" when it is read alone.
 */
function isDefaultReading(word: LexiconWord, readings: LexiconWord[]): boolean {
  if (readings.length === 1) return true;
  if (word !== readings[0]) return false;
  return word.reading.includes(' ') || pinyin(word.simplified) === formatPinyin(word.reading);
}

/** Returns one row for each reading of a simplified form. */
export function createWordRows(simplified: string, lexicon: Lexicon): NewWordRow[] {
  const readings = lexicon.wordsBySimplified.get(simplified) ?? [];
  return readings.map((word, readingRank) => {
    const senses = getSenses(word, lexicon);
    return {
      id: createWordId(simplified, word.reading),
      hanzi: simplified,
      traditional: senses[0]?.traditional ?? simplified,
      pinyin: formatPinyin(word.reading),
      tones: getTones(word.reading),
      senses,
      meaningsEn: listWordMeanings(word, senses),
      meaningsEs: [],
      hskLevel: lexicon.hskLevels.getLevel(simplified, word.reading),
      estimatedLevel: lexicon.hskLevels.estimateLevel(simplified, word.reading),
      readingRank,
      isDefaultReading: isDefaultReading(word, readings),
      source: 'cedict',
    };
  });
}
