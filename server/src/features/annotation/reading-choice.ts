import { pinyin } from 'pinyin-pro';

import { isSameSyllable, NEUTRAL_TONE, parsePinyin } from '../lexicon/readings.js';
import { type Candidate, createPronunciation, listCandidates } from './candidates.js';
import { foldHanzi } from './character-folding.js';
import type { LanguageData } from './language-data.js';
import { SPLIT_OUTCOME } from './reading-rules.js';
import type { OutcomeScores, ReadSegment, Segment } from './segment.js';
import { removeSandhi } from './tone-sandhi.js';
import { findNode } from './word-trie.js';

/** The most frequent reading wins unless the rules give another outcome at least 2 points more. */
const DEFAULT_READING_SCORE = 1.5;
/** A traditional form tells the reading (髮 fà, 隻 zhī), but not for certain: lyrics are often converted by software. */
const OTHER_FORM_PENALTY = 8;
/** A reading that leads by less is marked for the editor to check. */
const CONFIDENT_MARGIN = 12;
const UNKNOWN_SYLLABLE = `?${NEUTRAL_TONE}`;
const NO_PRONUNCIATION = createPronunciation([]);

function getRuleScore(candidate: Candidate, { candidates }: Segment, scores: OutcomeScores): number {
  return (scores.get(candidate.reading) ?? 0) + (candidate === candidates[0] ? DEFAULT_READING_SCORE : 0);
}

function getScore(candidate: Candidate, segment: Segment, scores: OutcomeScores): number {
  const hasOtherForm =
    segment.text !== segment.simplified && !candidate.traditionalForms.includes(segment.text);
  return getRuleScore(candidate, segment, scores) - (hasOtherForm ? OTHER_FORM_PENALTY : 0);
}

/** Reads text that is no dictionary word: a rare character, or a span that an editor merged. */
function readByCharacter(data: LanguageData, segment: Segment, scores: OutcomeScores): ReadSegment {
  const characters = [...segment.simplified].map((text) => ({
    text,
    candidates: listCandidates(data, findNode(data.trie, foldHanzi(text, data.foldingTable)), text),
  }));
  const syllables = characters.map(
    ({ text, candidates }) => candidates[0]?.reading ?? parsePinyin(pinyin(text)) ?? UNKNOWN_SYLLABLE,
  );
  const isLowConfidence = characters.some(({ candidates }) => candidates.length !== 1);
  return { segment, scores, word: null, pronunciation: createPronunciation(syllables), isLowConfidence };
}

function readCorrection(segment: Segment, scores: OutcomeScores, reading: string): ReadSegment {
  const syllables = reading.split(' ');
  const dictionarySyllables = removeSandhi(segment.simplified, syllables);
  // Singers give a neutral syllable its full tone, and references disagree on many: tài yang or tài yáng.
  const differsOnlyInNeutralTones = ({ pronunciation }: Candidate): boolean =>
    pronunciation.syllables.every((syllable, index) =>
      isSameSyllable(syllable, dictionarySyllables[index] ?? ''),
    );
  const word =
    segment.candidates.find((candidate) =>
      [reading, dictionarySyllables.join(' ')].includes(candidate.reading),
    ) ??
    segment.candidates.find(differsOnlyInNeutralTones) ??
    null;
  return { segment, scores, word, pronunciation: createPronunciation(syllables), isLowConfidence: false };
}

function readByScores(segment: Segment, scores: OutcomeScores, defaultWord: Candidate): ReadSegment {
  let word = defaultWord;
  let bestScore = getScore(defaultWord, segment, scores);
  let rivalScore = scores.get(SPLIT_OUTCOME) ?? -Infinity;
  for (const candidate of segment.candidates) {
    if (candidate === defaultWord) continue;
    const score = getScore(candidate, segment, scores);
    const isContender = candidate.isPlausible || scores.has(candidate.reading) || score > bestScore;
    if (!isContender) continue;
    rivalScore = Math.max(rivalScore, Math.min(score, bestScore));
    if (score > bestScore) [word, bestScore] = [candidate, score];
  }
  const hasConflictingEvidence = rivalScore > DEFAULT_READING_SCORE;
  const mayBeFalseWord = word.hasPolyphone && (segment.hasAmbiguousBoundary || word.hasSplitRule);
  const isLowConfidence =
    bestScore - rivalScore < CONFIDENT_MARGIN || hasConflictingEvidence || mayBeFalseWord;
  return { segment, scores, word, pronunciation: word.pronunciation, isLowConfidence };
}

/** Whether the rules favour splitting the word over every reading of it. */
export function shouldSplit({ segment, scores }: ReadSegment): boolean {
  const splitScore = scores.get(SPLIT_OUTCOME);
  if (splitScore === undefined || segment.correction) return false;
  return segment.candidates.every((candidate) => splitScore > getRuleScore(candidate, segment, scores));
}

export function chooseReading(data: LanguageData, segment: Segment, scores: OutcomeScores): ReadSegment {
  if (segment.kind !== 'hanzi')
    return { segment, scores, word: null, pronunciation: NO_PRONUNCIATION, isLowConfidence: false };
  const correctedReading = segment.correction?.pinyin && parsePinyin(segment.correction.pinyin);
  if (correctedReading) return readCorrection(segment, scores, correctedReading);
  const defaultWord = segment.candidates[0];
  return defaultWord ? readByScores(segment, scores, defaultWord) : readByCharacter(data, segment, scores);
}
