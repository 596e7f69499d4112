import type { SongContent } from '@/features/song-words/song-content-loader';
import { listOccurrences, type SongWord } from '@/features/song-words/song-words';
import type { LyricLine, TextToken } from '@/lib/api/types';

import { createDistractorPool, isPracticeWord, selectDistractors } from './distractors';
import { createRandom, sortByKey } from './random';
import { findSpellingIndexes, getSimplifiedText } from './word-matching';

export const MAX_QUESTION_COUNT = 10;
/** A previous line that starts earlier than this, as before an instrumental break, is skipped. */
const MAX_LEAD_IN_MS = 10_000;

/** From the most to the least preferred. */
const WORD_STATUSES = ['due', 'saved', 'new', 'known'] as const;

export type WordStatus = (typeof WORD_STATUSES)[number];

/** `token` is the answer, and is one of `options`. */
export interface Question extends SongWord {
  options: TextToken[];
  leadInLine: LyricLine | null;
}

function findLeadInLine(lines: readonly LyricLine[], line: LyricLine): LyricLine | null {
  const previousLine = lines[lines.indexOf(line) - 1];
  return previousLine && line.startMs - previousLine.startMs <= MAX_LEAD_IN_MS ? previousLine : null;
}

/** False when the word is also part of another word of its line, which a blank would have to hide too. */
function canBeBlanked({ token, line }: SongWord): boolean {
  return findSpellingIndexes(line.tokens, token.simplified).every(
    (index) => line.tokens[index]?.wordId === token.wordId,
  );
}

/** Also true for two words of one line, for a repeated line and for a repeated word. */
function revealsEitherAnswer(first: SongWord, second: SongWord): boolean {
  return (
    getSimplifiedText(first.line.tokens).includes(second.token.simplified) ||
    getSimplifiedText(second.line.tokens).includes(first.token.simplified)
  );
}

/** Returns a round's questions in song order; none if the song has no suitable word. Equal arguments give equal results. */
export function generateQuestions(
  { song, lines, words }: SongContent,
  getWordStatus: (token: TextToken) => WordStatus,
  seed: number,
): Question[] {
  const random = createRandom(seed);
  const pool = createDistractorPool(lines, words);
  // The lock screen and the media notification show the title while a question plays.
  const occurrences = listOccurrences(lines, words).filter(
    ({ token }) => isPracticeWord(token) && !song.titleScripts.simplified.includes(token.simplified),
  );
  const candidates = sortByKey(
    occurrences,
    ({ token }) => WORD_STATUSES.indexOf(getWordStatus(token)) + random(),
  );

  const questions: Question[] = [];
  for (const candidate of candidates) {
    if (questions.length === MAX_QUESTION_COUNT) break;
    if (questions.some((question) => revealsEitherAnswer(question, candidate))) continue;
    if (!canBeBlanked(candidate)) continue;

    const { token, line } = candidate;
    const leadInLine = findLeadInLine(lines, line);
    const distractors = selectDistractors(
      token,
      [...line.tokens, ...(leadInLine?.tokens ?? [])],
      pool,
      random,
    );
    if (!distractors) continue;
    questions.push({ ...candidate, leadInLine, options: sortByKey([token, ...distractors], random) });
  }
  return sortByKey(questions, ({ line }) => line.index);
}
