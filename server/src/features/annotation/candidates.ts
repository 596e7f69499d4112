import { uniq } from 'es-toolkit';

import type { Lexicon, LexiconWord } from '../lexicon/lexicon.js';
import { hasOrdinaryDefinition } from '../lexicon/meanings.js';
import { formatPinyin, getTones, isSameSyllable } from '../lexicon/readings.js';
import { selectEntries } from '../lexicon/senses.js';
import { createWordId } from '../lexicon/word-id.js';
import type { LanguageData } from './language-data.js';
import { type ReadingRule, SPLIT_OUTCOME } from './reading-rules.js';
import { getWordTagMask } from './word-tags.js';
import type { TrieNode } from './word-trie.js';

/** Below this corpus frequency, little is known about which reading is usual. */
const RARE_WORD_FREQUENCY = 2000;
/** Above this corpus frequency, a word's usual reading far outnumbers the exceptions that rules describe. */
const BASIC_WORD_FREQUENCY = 15_000;

export interface Pronunciation {
  /** With tone numbers. */
  syllables: string[];
  pinyin: string;
  tones: number[];
  /** Whether a syllable could be 一 or 不, whose tones change in context. */
  mayHaveSandhi: boolean;
}

/** A dictionary word with all that annotation needs, computed once. */
export interface Candidate {
  simplified: string;
  reading: string;
  pronunciation: Pronunciation;
  wordId: string;
  estimatedLevel: number | null;
  /** The form of each ordinary sense, most common first. */
  senseForms: string[];
  /** Every traditional form, including variants. */
  traditionalForms: string[];
  /** Whether this reading is possible even when no rule supports it. */
  isPlausible: boolean;
  /** Whether another segmentation could give one of its characters another common reading. False for basic words. */
  hasPolyphone: boolean;
  hasSplitRule: boolean;
  tagMask: number;
  rules: ReadingRule[] | undefined;
}

export function createPronunciation(syllables: string[]): Pronunciation {
  const reading = syllables.join(' ');
  return {
    syllables,
    pinyin: formatPinyin(reading),
    tones: getTones(reading),
    mayHaveSandhi: /yi1|bu4/.test(reading),
  };
}

function isPlausibleReading(
  { isCommonReading, frequency, entries, reading }: LexiconWord,
  rules: ReadingRule[] = [],
): boolean {
  if (isCommonReading) return true;
  if (frequency < RARE_WORD_FREQUENCY) return entries.some(hasOrdinaryDefinition);
  return frequency < BASIC_WORD_FREQUENCY && rules.some((rule) => rule.outcome === reading);
}

function hasPolyphone({ wordsBySimplified }: Lexicon, { simplified, reading }: LexiconWord): boolean {
  const syllables = reading.split(' ');
  return [...simplified].some((character, index) =>
    wordsBySimplified
      .get(character)
      ?.some((word) => word.isCommonReading && !isSameSyllable(word.reading, syllables[index] ?? '')),
  );
}

function createCandidate(data: LanguageData, word: LexiconWord): Candidate {
  const { simplified, reading } = word;
  const rules = data.rulesByWord.get(simplified);
  return {
    simplified,
    reading,
    pronunciation: createPronunciation(reading.split(' ')),
    wordId: createWordId(simplified, reading),
    estimatedLevel: data.lexicon.hskLevels.estimateLevel(simplified, reading),
    senseForms: uniq(selectEntries(word).map((entry) => entry.traditional)),
    traditionalForms: word.entries.map((entry) => entry.traditional),
    isPlausible: isPlausibleReading(word, rules),
    hasPolyphone: word.frequency < BASIC_WORD_FREQUENCY && hasPolyphone(data.lexicon, word),
    tagMask: getWordTagMask(word, data.partsOfSpeechByWord.get(simplified)),
    hasSplitRule: rules?.some((rule) => rule.outcome === SPLIT_OUTCOME) ?? false,
    rules,
  };
}

/** Returns the words of a trie node that `text` can stand for, most likely first. */
export function listCandidates(data: LanguageData, node: TrieNode | undefined, text: string): Candidate[] {
  if (!node) return [];
  node.candidates ??= node.words.map((word) => createCandidate(data, word));
  if (node.candidates.length < 2) return node.candidates;

  // 著 can stand for 着 or 著, but 着 only for itself.
  return text === node.candidates[0]?.simplified
    ? node.candidates.filter((candidate) => candidate.simplified === text)
    : node.candidates;
}
