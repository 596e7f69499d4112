import { readDataRows } from '../dictionary/data-files.js';
import type { Lexicon, LexiconWord } from '../dictionary/lexicon.js';
import { parsePinyin } from '../dictionary/readings.js';
import type { AddedWord } from './annotation-request.js';
import { createFoldingTable, foldCharacters } from './character-folding.js';
import { isHanziText } from './hanzi.js';

/** The number of words in the corpus behind jieba's frequencies. */
const CORPUS_SIZE = 60_000_000;
const MINIMUM_FREQUENCY = 3;
/** The corpus is mostly news and fiction, which under-represents everyday words. */
const MINIMUM_HSK_FREQUENCY = 1000;
const ADDED_WORD_FREQUENCY = 100_000;

/** The dictionary words that one spelling can stand for. */
export interface Headword {
  /** Most likely first. */
  words: LexiconWord[];
  /** The negative log probability of the spelling. */
  cost: number;
}

export interface HeadwordIndex {
  foldingTable: Map<string, string>;
  /** Keyed by folded spelling. */
  headwords: Map<string, Headword>;
  /** Headwords that take precedence for one request. */
  addedHeadwords: Map<string, Headword>;
  maxAddedLength: number;
  /** The length of the longest headword that starts with each pair of characters. */
  maxLengthByPrefix: Map<string, number>;
  /** Tags that replace the corpus's, by simplified form. */
  partsOfSpeech: Map<string, string[]>;
}

export function getCost(frequency: number): number {
  return Math.log(CORPUS_SIZE / Math.max(frequency, MINIMUM_FREQUENCY));
}

export function findHeadword(index: HeadwordIndex, spelling: string): Headword | undefined {
  return index.addedHeadwords.get(spelling) ?? index.headwords.get(spelling);
}

/** Reads rows of "value word word…" as the values of each word. */
function readValuesByWord(relativePath: string): Map<string, string[]> {
  const valuesByWord = new Map<string, string[]>();
  for (const [value = '', ...words] of readDataRows(relativePath)) {
    for (const word of words) valuesByWord.set(word, [...(valuesByWord.get(word) ?? []), value]);
  }
  return valuesByWord;
}

function listSpellings(word: LexiconWord, foldingTable: Map<string, string>): Set<string> {
  const forms = new Set([word.simplified, ...word.entries.map((entry) => entry.traditional)]);
  return new Set([...forms].map((form) => foldCharacters([...form], foldingTable).join('')));
}

export function createHeadwordIndex(lexicon: Lexicon): HeadwordIndex {
  const foldingTable = createFoldingTable(lexicon);
  const frequencyOverrides = readValuesByWord('annotation/word-frequencies.txt');
  const headwords = new Map<string, Headword>();
  const maxLengthByPrefix = new Map<string, number>();

  function getFrequency({ simplified, reading, frequency }: LexiconWord): number {
    const [override] = frequencyOverrides.get(simplified) ?? [];
    if (override) return Number(override);
    return lexicon.hskLevels.getLevel(simplified, reading)
      ? Math.max(frequency, MINIMUM_HSK_FREQUENCY)
      : frequency;
  }

  function addWord(spelling: string, word: LexiconWord, frequency: number): void {
    const headword = headwords.get(spelling);
    const cost = getCost(frequency);
    if (!headword) {
      headwords.set(spelling, { words: [word], cost });
    } else if (cost < headword.cost && headword.words[0]?.simplified !== word.simplified) {
      // 著 stands for the frequent 着 before the rare 著.
      headwords.set(spelling, { words: [word, ...headword.words], cost });
    } else {
      headword.words.push(word);
    }
    const characters = [...spelling];
    const prefix = characters.slice(0, 2).join('');
    maxLengthByPrefix.set(prefix, Math.max(characters.length, maxLengthByPrefix.get(prefix) ?? 0));
  }

  for (const [simplified, words] of lexicon.wordsBySimplified) {
    if (!isHanziText(simplified)) continue;
    for (const word of words) {
      const frequency = getFrequency(word);
      // "xx5" is CC-CEDICT's placeholder for a character without a Mandarin reading.
      const hasReading =
        !word.reading.includes('xx') && word.reading.split(' ').length === [...simplified].length;
      const isExcluded = frequency === 0 && frequencyOverrides.has(simplified);
      if (!hasReading || isExcluded) continue;
      for (const spelling of listSpellings(word, foldingTable)) addWord(spelling, word, frequency);
    }
  }
  const partsOfSpeech = readValuesByWord('annotation/parts-of-speech.txt');
  return {
    foldingTable,
    headwords,
    addedHeadwords: new Map(),
    maxAddedLength: 0,
    maxLengthByPrefix,
    partsOfSpeech,
  };
}

function toLexiconWord({ hanzi, traditional, pinyin }: AddedWord): LexiconWord {
  const reading = parsePinyin(pinyin) ?? '';
  const entry = { simplified: hanzi, traditional, reading, isProperNoun: false, definitions: '' };
  return {
    simplified: hanzi,
    reading,
    entries: [entry],
    isCommonReading: false,
    frequency: ADDED_WORD_FREQUENCY,
    partOfSpeech: 'n',
  };
}

/** Returns an index that also knows `addedWords`. An added reading of a known word ranks last. */
export function addWords(index: HeadwordIndex, addedWords: AddedWord[]): HeadwordIndex {
  const extendedIndex = { ...index, addedHeadwords: new Map<string, Headword>() };
  for (const word of addedWords.map(toLexiconWord)) {
    extendedIndex.maxAddedLength = Math.max(extendedIndex.maxAddedLength, word.simplified.length);
    for (const spelling of listSpellings(word, index.foldingTable)) {
      const { words = [], cost = getCost(ADDED_WORD_FREQUENCY) } =
        findHeadword(extendedIndex, spelling) ?? {};
      extendedIndex.addedHeadwords.set(spelling, { words: [...words, word], cost });
    }
  }
  return extendedIndex;
}
