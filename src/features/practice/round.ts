import type { TimeRange } from '@/features/playback/timeline';
import type { TextToken } from '@/lib/api/types';

import type { Question } from './questions';

/** A shorter streak is not shown. */
export const MIN_STREAK_LENGTH = 2;

export interface Round {
  questions: Question[];
  /** The learner's choice for each question answered so far. */
  choices: TextToken[];
  /** Equals questions.length once the round is over. */
  questionIndex: number;
}

export interface RoundScore {
  /** For each question answered so far, whether the choice was correct. */
  results: boolean[];
  correctCount: number;
  currentStreak: number;
  bestStreak: number;
  /** From 0 to 3. Three stars need every answer. */
  starCount: 0 | 1 | 2 | 3;
  missedQuestions: Question[];
}

/** Only the first choice for a question counts. */
export function recordChoice(round: Round, choice: TextToken): Round {
  return round.choices.length > round.questionIndex
    ? round
    : { ...round, choices: [...round.choices, choice] };
}

/** Has no effect until the current question is answered. */
export function advanceRound(round: Round): Round {
  return { ...round, questionIndex: round.choices.length };
}

/** The song goes on from the previous question when that was the line before, and otherwise from the lead-in. */
export function getPlaybackRange({ line, leadInLine }: Question, previousQuestion?: Question): TimeRange {
  const firstLine = leadInLine && leadInLine.id !== previousQuestion?.line.id ? leadInLine : line;
  return { startMs: firstLine.startMs, endMs: line.endMs };
}

function getStarCount(correctRatio: number): RoundScore['starCount'] {
  if (correctRatio === 1) return 3;
  if (correctRatio >= 0.7) return 2;
  return correctRatio >= 0.4 ? 1 : 0;
}

export function getScore({ questions, choices }: Round): RoundScore {
  const results = choices.map((choice, index) => choice.wordId === questions[index]?.word.id);
  const correctCount = results.filter(Boolean).length;
  let currentStreak = 0;
  let bestStreak = 0;
  for (const isCorrect of results) {
    currentStreak = isCorrect ? currentStreak + 1 : 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return {
    results,
    correctCount,
    currentStreak,
    bestStreak,
    starCount: getStarCount(correctCount / questions.length),
    missedQuestions: questions.filter((_, index) => results[index] === false),
  };
}
