import type { Candidate } from './candidates.js';
import { SETTLED_OUTCOME, SPLIT_OUTCOME } from './reading-rules.js';
import { getScore } from './reading-scores.js';
import { CLOSE_RIVAL_COST } from './rival-readings.js';
import type { Doubt, OutcomeScores, Segment } from './segment.js';

/** A reading that leads by this much is usually right, though several rules can match for the same wrong reason. */
const WIDE_LEAD = 12;

/** Returns how likely it is that `word`, the candidate with the highest score, is the wrong reading. */
export function getDoubt(word: Candidate, segment: Segment, scores: OutcomeScores): Doubt {
  const rivals = segment.candidates.filter((candidate) => candidate !== word);
  const hasConflictingRule =
    (scores.get(SPLIT_OUTCOME) ?? -1) >= 0 ||
    rivals.some((rival) => scores.has(rival.reading) && getScore(rival, segment, scores) >= 0);
  if (hasConflictingRule) return 'strong';
  if (scores.has(SETTLED_OUTCOME)) return 'none';

  const leads = rivals
    .filter((rival) => rival.isPlausible)
    .map((rival) => getScore(word, segment, scores) - getScore(rival, segment, scores));
  if (leads.some((lead) => lead < WIDE_LEAD) || word.isSplittable || segment.rivalCost < CLOSE_RIVAL_COST)
    return 'strong';
  return leads.length > 0 || word.isUnreliableEntry || segment.rivalCost < Infinity ? 'weak' : 'none';
}
