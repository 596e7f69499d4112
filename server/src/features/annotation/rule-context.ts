import type { LexiconWord } from '../dictionary/lexicon.js';
import type { HeadwordIndex } from './headword-index.js';
import type { Segment } from './segment.js';

/** A segment as the rules see it. */
export interface ContextWord {
  segment: Segment;
  /** Empty for punctuation and spaces, which end a phrase. */
  text: string;
  tags: string[];
}

const VERB_DEFINITION = /^(?:\([^)]*\) )*to /;

function getWordTags({ partOfSpeech, entries }: LexiconWord): string[] {
  const tags = [partOfSpeech, partOfSpeech.charAt(0)];
  const commonEntries = entries.filter((entry) => !entry.isProperNoun);
  if (commonEntries.length === 0) return ['name', 'n'];
  // The corpus has one tag per word, and tags many verbs as nouns or names.
  return commonEntries.some((entry) => VERB_DEFINITION.test(entry.definitions)) ? [...tags, 'v'] : tags;
}

function getTags(index: HeadwordIndex, { kind, text, simplified, words: [word] }: Segment): string[] {
  if (kind === 'alphanumeric') return /^\p{N}/u.test(text) ? ['m', 'digits'] : ['n', 'latin'];
  return index.partsOfSpeech.get(simplified) ?? (word ? getWordTags(word) : []);
}

/** A space beside digits or Latin text ("3 只猫") is typography, and does not end the phrase. */
function isPadding(segments: Segment[], position: number): boolean {
  const hasAlphanumericNeighbor =
    segments[position - 1]?.kind === 'alphanumeric' || segments[position + 1]?.kind === 'alphanumeric';
  return hasAlphanumericNeighbor && segments[position]?.text === ' ';
}

export function createRuleContext(index: HeadwordIndex, segments: Segment[]): ContextWord[] {
  return segments
    .filter((_segment, position) => !isPadding(segments, position))
    .map((segment) => ({
      segment,
      text: segment.kind === 'separator' ? '' : segment.simplified,
      tags: getTags(index, segment),
    }));
}
