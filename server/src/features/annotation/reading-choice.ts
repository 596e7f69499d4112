import { pinyin } from 'pinyin-pro';

import type { LexiconWord } from '../dictionary/lexicon.js';
import { NEUTRAL_TONE, isSameSyllable, parsePinyin } from '../dictionary/readings.js';
import { findHeadword, type HeadwordIndex } from './headword-index.js';
import { SPLIT_OUTCOME } from './reading-rules.js';
import type { ReadSegment, Segment } from './segment.js';
import { removeSandhi } from './tone-sandhi.js';

/** The most frequent reading wins unless the rules give another at least 2 points more. */
const DEFAULT_READING_SCORE = 1.5;
/** A reading that leads by less is marked for the editor to check. */
const CONFIDENT_MARGIN = 5;
const UNKNOWN_SYLLABLE = `?${NEUTRAL_TONE}`;

type Reading = Pick<ReadSegment, 'word' | 'syllables' | 'isLowConfidence'>;

/** Reads text that is no dictionary word: a rare character, or a span that an editor merged. */
function readByCharacter(index: HeadwordIndex, simplified: string): Reading {
  const candidatesByCharacter = [...simplified].map((character) => ({
    character,
    words: findHeadword(index, character)?.words ?? [],
  }));
  return {
    word: null,
    syllables: candidatesByCharacter.map(
      ({ character, words }) => words[0]?.reading ?? parsePinyin(pinyin(character)) ?? UNKNOWN_SYLLABLE,
    ),
    isLowConfidence: candidatesByCharacter.some(({ words }) => words.length !== 1),
  };
}

function readCorrection({ words, simplified }: Segment, reading: string): Reading {
  const syllables = reading.split(' ');
  const dictionarySyllables = removeSandhi(simplified, syllables);
  // Singers give a neutral syllable its full tone, and references disagree on many: tài yang or tài yáng.
  const differsOnlyInNeutralTones = (candidate: LexiconWord): boolean =>
    candidate.reading
      .split(' ')
      .every((syllable, index) => isSameSyllable(syllable, dictionarySyllables[index] ?? ''));
  const word =
    words.find((candidate) => [reading, dictionarySyllables.join(' ')].includes(candidate.reading)) ??
    words.find(differsOnlyInNeutralTones);
  return { word: word ?? null, syllables, isLowConfidence: false };
}

function readByScores(words: LexiconWord[], scores: Map<string, number>): Reading {
  const [best, runnerUp] = words
    .map((word, rank) => ({
      word,
      rank,
      score: (scores.get(word.reading) ?? 0) + (rank === 0 ? DEFAULT_READING_SCORE : 0),
    }))
    .filter(({ word, rank }) => rank === 0 || word.isCommonReading || scores.has(word.reading))
    .sort((left, right) => right.score - left.score);
  const rivalScore = Math.max(runnerUp?.score ?? -Infinity, scores.get(SPLIT_OUTCOME) ?? -Infinity);
  return {
    word: best?.word ?? null,
    syllables: best?.word.reading.split(' ') ?? [],
    isLowConfidence: (best?.score ?? 0) - rivalScore < CONFIDENT_MARGIN,
  };
}

/** Whether the rules favour splitting the word over every reading of it. */
export function shouldSplit(segment: Segment, scores: Map<string, number>): boolean {
  const splitScore = scores.get(SPLIT_OUTCOME);
  if (splitScore === undefined || segment.correction) return false;
  return segment.words.every(
    (word, rank) => splitScore > (scores.get(word.reading) ?? 0) + (rank === 0 ? DEFAULT_READING_SCORE : 0),
  );
}

export function chooseReading(index: HeadwordIndex, segment: Segment, scores: Map<string, number>): Reading {
  if (segment.kind !== 'hanzi') return { word: null, syllables: [], isLowConfidence: false };
  const correctedReading = segment.correction?.pinyin && parsePinyin(segment.correction.pinyin);
  if (correctedReading) return readCorrection(segment, correctedReading);
  return segment.words.length > 0
    ? readByScores(segment.words, scores)
    : readByCharacter(index, segment.simplified);
}
