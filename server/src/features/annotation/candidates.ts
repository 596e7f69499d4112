import { memoize, uniq } from 'es-toolkit';
import { pinyin } from 'pinyin-pro';

import type { Lexicon, LexiconWord } from '../lexicon/lexicon.js';
import { hasOrdinaryDefinition } from '../lexicon/meanings.js';
import { formatPinyin, getTones, isSameSyllable, NEUTRAL_TONE, parsePinyin } from '../lexicon/readings.js';
import { selectEntries } from '../lexicon/senses.js';
import { createWordId } from '../lexicon/word-id.js';
import type { LanguageData } from './language-data.js';
import { type ReadingRule, SPLIT_OUTCOME } from './reading-rules.js';
import { getWordTagMask, IDIOM_LENGTH } from './word-tags.js';
import type { TrieNode } from './word-trie.js';

/** Below this corpus frequency, little is known about which reading is usual. */
const RARE_WORD_FREQUENCY = 2000;
/** Below this corpus frequency, a match is often a chance meeting of two shorter words. */
const OBSCURE_WORD_FREQUENCY = 100;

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
  isCommonReading: boolean;
  /** Whether this reading is possible even when no rule supports it. */
  isPlausible: boolean;
  /** Whether the dictionary has several readings for one of its characters. */
  hasPolyphone: boolean;
  /** Whether rules describe contexts where its characters are separate words, which could change a reading. */
  isSplittable: boolean;
  /** Whether references disagree on its reading, or it is so rare that a match may be chance. */
  isUnreliableEntry: boolean;
  tagMask: number;
  rules: ReadingRule[] | undefined;
}

/** Memoized, because tone sandhi asks for the same few readings in line after line. */
export const getPronunciation = memoize((reading: string): Pronunciation => ({
  syllables: reading === '' ? [] : reading.split(' '),
  pinyin: formatPinyin(reading),
  tones: getTones(reading),
  mayHaveSandhi: /yi1|bu4/.test(reading),
}));

function isPlausibleReading(
  { isCommonReading, frequency, entries, reading }: LexiconWord,
  rules: ReadingRule[] = [],
): boolean {
  if (isCommonReading || rules.some((rule) => rule.outcome === reading && rule.weight > 0)) return true;
  return frequency < RARE_WORD_FREQUENCY && entries.some(hasOrdinaryDefinition);
}

function listCharacterWords({ wordsBySimplified }: Lexicon, character: string): LexiconWord[] {
  return wordsBySimplified.get(character) ?? [];
}

function hasOtherCommonReading(lexicon: Lexicon, { simplified, reading }: LexiconWord): boolean {
  const syllables = reading.split(' ');
  return [...simplified].some((character, index) =>
    listCharacterWords(lexicon, character).some(
      (word) => word.isCommonReading && !isSameSyllable(word.reading, syllables[index] ?? ''),
    ),
  );
}

/** Whether pinyin-pro's dictionary, which is independent of CC-CEDICT, reads a polyphone of a compound differently. */
function isDisputedReading(lexicon: Lexicon, { simplified, reading }: LexiconWord): boolean {
  const characters = [...simplified];
  if (characters.length === 1) return false;
  const otherSyllables = pinyin(simplified, { type: 'array', toneSandhi: false }).map(parsePinyin);
  return reading.split(' ').some((syllable, index) => {
    const character = characters[index] ?? '';
    const otherSyllable = otherSyllables[index] ?? syllable;
    const fullToneCount = listCharacterWords(lexicon, character).filter(
      (word) => !word.reading.endsWith(`${NEUTRAL_TONE}`),
    ).length;
    // A neutral tone in pinyin-pro alone is optional (看看), so the full tone is not wrong.
    return fullToneCount > 1 && otherSyllable !== syllable && !otherSyllable.endsWith(`${NEUTRAL_TONE}`);
  });
}

function createCandidate(data: LanguageData, word: LexiconWord): Candidate {
  const { simplified, reading } = word;
  const rules = data.rulesByWord.get(simplified);
  const hasSplitRule = rules?.some((rule) => rule.outcome === SPLIT_OUTCOME) ?? false;
  const isObscure = word.frequency < OBSCURE_WORD_FREQUENCY && [...simplified].length < IDIOM_LENGTH;
  return {
    simplified,
    reading,
    pronunciation: getPronunciation(reading),
    wordId: createWordId(simplified, reading),
    estimatedLevel: data.lexicon.hskLevels.estimateLevel(simplified, reading),
    senseForms: uniq(selectEntries(word).map((entry) => entry.traditional)),
    traditionalForms: word.entries.map((entry) => entry.traditional),
    isCommonReading: word.isCommonReading,
    isPlausible: isPlausibleReading(word, rules),
    hasPolyphone: [...simplified].some((character) => listCharacterWords(data.lexicon, character).length > 1),
    isSplittable: hasSplitRule && hasOtherCommonReading(data.lexicon, word),
    isUnreliableEntry:
      isDisputedReading(data.lexicon, word) || (isObscure && hasOtherCommonReading(data.lexicon, word)),
    tagMask: getWordTagMask(word, data.partsOfSpeechByWord.get(simplified)),
    rules,
  };
}

export function listNodeCandidates(data: LanguageData, node: TrieNode): Candidate[] {
  return (node.candidates ??= node.words.map((word) => createCandidate(data, word)));
}

/** Returns the words of a trie node that `text` can stand for, most likely first. */
export function listCandidates(data: LanguageData, node: TrieNode | undefined, text: string): Candidate[] {
  if (!node) return [];
  const candidates = listNodeCandidates(data, node);
  if (candidates.length < 2) return candidates;

  // 著 can stand for 着 or 著, but 着 only for itself.
  return text === candidates[0]?.simplified
    ? candidates.filter((candidate) => candidate.simplified === text)
    : candidates;
}
