import type { Candidate } from './candidates.js';
import { SETTLED_OUTCOME, SPLIT_OUTCOME } from './reading-rules.js';
import { getScore } from './reading-scores.js';
import { CLOSE_RIVAL_COST } from './rival-readings.js';
import type { Doubt, OutcomeScores, Segment } from './segment.js';

/** A reading that leads by this much is usually right, though several rules can match for the same wrong reason. */
const WIDE_LEAD = 12;

/** Returns how likely it is that `word`, the candidate with the highest score, is the wrong reading. */
export function getDoubt(word: Candidate, segment: Segment, scores: OutcomeScores): Doubt {
  if ((scores.get(SPLIT_OUTCOME) ?? -1) >= 0) return 'strong';

  let lead = Infinity;
  for (const rival of segment.candidates) {
    if (rival === word) continue;
    const rivalScore = getScore(rival, segment, scores);
    if (scores.has(rival.reading) && rivalScore >= 0) return 'strong';
    if (rival.isPlausible) lead = Math.min(lead, getScore(word, segment, scores) - rivalScore);
  }
  if (scores.has(SETTLED_OUTCOME)) return 'none';
  if (lead < WIDE_LEAD || word.isSplittable) return 'strong';

  const rivalCost = segment.getRivalCost?.() ?? Infinity;
  if (rivalCost < CLOSE_RIVAL_COST) return 'strong';
  return lead < Infinity || rivalCost < Infinity || word.isUnreliableEntry ? 'weak' : 'none';
}
