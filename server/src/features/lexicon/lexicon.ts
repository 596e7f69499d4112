import { sortBy } from 'es-toolkit';

import { type CedictEntry, parseCedict, readCedictText } from './cedict.js';
import { loadCorpusStatistics } from './corpus-statistics.js';
import { parseReadingField, readDataRows } from './data-files.js';
import { type HskLevels, loadHskLevels } from './hsk-levels.js';
import { hasOrdinaryDefinition } from './meanings.js';

/** An unlisted reading is common if it has at least this fraction of the first reading's frequency. */
const COMMON_READING_RATIO = 0.1;

/** One simplified form with one reading. */
export interface LexiconWord {
  simplified: string;
  reading: string;
  entries: CedictEntry[];
  /** Whether this reading is likely when the word stands alone. */
  isCommonReading: boolean;
  /** Corpus statistics belong to the simplified form, so all of its readings share them. */
  frequency: number;
  partOfSpeech: string;
}

export interface Lexicon {
  /** The readings of each simplified form, most frequent first. */
  wordsBySimplified: Map<string, LexiconWord[]>;
  hskLevels: HskLevels;
}

function groupEntries(entries: CedictEntry[]): Map<string, LexiconWord[]> {
  const wordsBySimplified = new Map<string, LexiconWord[]>();
  for (const entry of entries) {
    const { simplified, reading } = entry;
    const words = wordsBySimplified.get(simplified) ?? [];
    const word = words.find((candidate) => candidate.reading === reading);
    if (word) {
      word.entries.push(entry);
    } else {
      const newWord = {
        simplified,
        reading,
        entries: [entry],
        isCommonReading: true,
        frequency: 0,
        partOfSpeech: '',
      };
      wordsBySimplified.set(simplified, words.concat(newWord));
    }
  }
  return wordsBySimplified;
}

/** Sums, for each "character + syllable" of a polyphone, the frequencies of the compounds that use it. */
function countSyllableFrequencies(wordsBySimplified: Map<string, LexiconWord[]>): Map<string, number> {
  const frequencies = new Map<string, number>();
  for (const [simplified, [word]] of wordsBySimplified) {
    if (!word || simplified.length === 1) continue;
    const syllables = word.reading.split(' ');
    [...simplified].forEach((character, index) => {
      if (wordsBySimplified.get(character)?.length === 1) return;
      const key = `${character}${syllables[index]}`;
      frequencies.set(key, (frequencies.get(key) ?? 0) + word.frequency + 1);
    });
  }
  return frequencies;
}

function rankReadings(
  words: LexiconWord[],
  listedReadings: string[] | undefined,
  syllableFrequencies: Map<string, number>,
): LexiconWord[] {
  const getWeight = (word: LexiconWord): number => {
    const isOrdinary = word.entries.some((entry) => !entry.isProperNoun && hasOrdinaryDefinition(entry));
    return (
      ((syllableFrequencies.get(word.simplified + word.reading) ?? 0) + 1) *
      (isOrdinary ? 1 : COMMON_READING_RATIO)
    );
  };
  const getListedRank = (word: LexiconWord): number =>
    listedReadings?.includes(word.reading) ? listedReadings.indexOf(word.reading) : words.length;
  const highestWeight = Math.max(...words.map(getWeight));
  for (const word of words) {
    word.isCommonReading =
      listedReadings?.includes(word.reading) ?? getWeight(word) >= highestWeight * COMMON_READING_RATIO;
  }
  return sortBy(words, [getListedRank, (word) => -getWeight(word)]);
}

/** Builds the in-memory dictionary. This blocks for over a second, so request handlers must not call it. */
export function loadLexicon(): Lexicon {
  const wordsBySimplified = groupEntries(parseCedict(readCedictText()));
  for (const [simplified, statistic] of loadCorpusStatistics((word) => wordsBySimplified.has(word))) {
    for (const word of wordsBySimplified.get(simplified) ?? []) Object.assign(word, statistic);
  }

  const syllableFrequencies = countSyllableFrequencies(wordsBySimplified);
  const readingOrder = new Map(
    readDataRows('dictionary/reading-order.txt').map(([word, ...readings]) => [
      word,
      readings.map(parseReadingField),
    ]),
  );
  for (const [simplified, words] of wordsBySimplified) {
    if (words.length > 1) {
      wordsBySimplified.set(
        simplified,
        rankReadings(words, readingOrder.get(simplified), syllableFrequencies),
      );
    }
  }
  return { wordsBySimplified, hskLevels: loadHskLevels() };
}
