import type { TokenCorrection } from './annotation-request.js';
import type { Candidate, Pronunciation } from './candidates.js';

/** A span of a line that becomes one token. */
export interface Segment {
  /** Offset in the line, in code points. */
  start: number;
  text: string;
  kind: 'hanzi' | 'alphanumeric' | 'separator';
  /** The simplified form of the most likely word, or else the folded text. */
  simplified: string;
  candidates: Candidate[];
  tagMask: number;
  /** Returns the extra cost of the best segmentation that reads one of these characters differently. Null if none can. */
  getRivalCost: (() => number) | null;
  correction: TokenCorrection | null;
}

/** The sum of the weights of a segment's matching rules, by outcome. */
export type OutcomeScores = ReadonlyMap<string, number>;

/** How likely a reading is to be wrong. Weak doubt is worth an editor's glance, but the reading is usually right. */
export type Doubt = 'none' | 'weak' | 'strong';

export interface ReadSegment {
  segment: Segment;
  scores: OutcomeScores;
  word: Candidate | null;
  /** Before tone sandhi. */
  pronunciation: Pronunciation;
  doubt: Doubt;
}
