import { pinyin } from 'pinyin-pro';

import { isSameSyllable, NEUTRAL_TONE, parsePinyin } from '../lexicon/readings.js';
import { type Candidate, getPronunciation, listCandidates } from './candidates.js';
import { foldHanzi } from './character-folding.js';
import type { LanguageData } from './language-data.js';
import { getDoubt } from './reading-doubt.js';
import { SPLIT_OUTCOME } from './reading-rules.js';
import { getRuleScore, getScore } from './reading-scores.js';
import type { OutcomeScores, ReadSegment, Segment } from './segment.js';
import { removeSandhi } from './tone-sandhi.js';
import { findNode } from './word-trie.js';

const UNKNOWN_SYLLABLE = `?${NEUTRAL_TONE}`;
const NO_PRONUNCIATION = getPronunciation('');

/** Reads text that is no dictionary word: a rare character, or a span that an editor merged. */
function readByCharacter(data: LanguageData, segment: Segment, scores: OutcomeScores): ReadSegment {
  const characters = [...segment.simplified].map((text) => ({
    text,
    candidates: listCandidates(data, findNode(data.trie, foldHanzi(text, data.foldingTable)), text),
  }));
  const syllables = characters.map(
    ({ text, candidates }) => candidates[0]?.reading ?? parsePinyin(pinyin(text)) ?? UNKNOWN_SYLLABLE,
  );
  const doubt = characters.some(({ candidates }) => candidates.length !== 1) ? 'strong' : 'none';
  return { segment, scores, word: null, pronunciation: getPronunciation(syllables.join(' ')), doubt };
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
  return { segment, scores, word, pronunciation: getPronunciation(reading), doubt: 'none' };
}

function readByScores(segment: Segment, scores: OutcomeScores, defaultWord: Candidate): ReadSegment {
  let word = defaultWord;
  for (const candidate of segment.candidates) {
    if (candidate !== word && getScore(candidate, segment, scores) > getScore(word, segment, scores))
      word = candidate;
  }
  const doubt = getDoubt(word, segment, scores);
  return { segment, scores, word, pronunciation: word.pronunciation, doubt };
}

/** Whether the rules favour splitting the word over every reading of it. */
export function shouldSplit({ segment, scores }: ReadSegment): boolean {
  const splitScore = scores.get(SPLIT_OUTCOME);
  if (splitScore === undefined || segment.correction) return false;
  return segment.candidates.every((candidate) => splitScore > getRuleScore(candidate, segment, scores));
}

export function chooseReading(data: LanguageData, segment: Segment, scores: OutcomeScores): ReadSegment {
  if (segment.kind !== 'hanzi')
    return { segment, scores, word: null, pronunciation: NO_PRONUNCIATION, doubt: 'none' };
  const correctedReading = segment.correction?.pinyin && parsePinyin(segment.correction.pinyin);
  if (correctedReading) return readCorrection(segment, scores, correctedReading);
  const defaultWord = segment.candidates[0];
  return defaultWord ? readByScores(segment, scores, defaultWord) : readByCharacter(data, segment, scores);
}
