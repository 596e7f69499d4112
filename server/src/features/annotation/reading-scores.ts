import type { Candidate } from './candidates.js';
import type { OutcomeScores, Segment } from './segment.js';

/** The most frequent reading wins unless the rules give another outcome at least 2 points more. */
const DEFAULT_READING_SCORE = 1.5;
/** A traditional form tells the reading (髮 fà, 隻 zhī), but not for certain: lyrics are often converted by software. */
const OTHER_FORM_PENALTY = 8;

export function getRuleScore(candidate: Candidate, { candidates }: Segment, scores: OutcomeScores): number {
  return (scores.get(candidate.reading) ?? 0) + (candidate === candidates[0] ? DEFAULT_READING_SCORE : 0);
}

export function getScore(candidate: Candidate, segment: Segment, scores: OutcomeScores): number {
  const hasOtherForm =
    segment.text !== segment.simplified && !candidate.traditionalForms.includes(segment.text);
  return getRuleScore(candidate, segment, scores) - (hasOtherForm ? OTHER_FORM_PENALTY : 0);
}
