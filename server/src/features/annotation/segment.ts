import type { LexiconWord } from '../dictionary/lexicon.js';
import type { TokenCorrection } from './annotation-request.js';

/** A span of a line that becomes one token. Offsets count code points. */
export interface Segment {
  start: number;
  end: number;
  text: string;
  kind: 'hanzi' | 'alphanumeric' | 'separator';
  /** The simplified form of the most likely word, or the folded text. */
  simplified: string;
  /** The dictionary words that the text can stand for, most likely first. */
  words: LexiconWord[];
  correction?: TokenCorrection;
}

/** A segment with its reading, before tone sandhi. */
export interface ReadSegment extends Segment {
  word: LexiconWord | null;
  syllables: string[];
  isLowConfidence: boolean;
}
