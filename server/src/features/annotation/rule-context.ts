import { uniq } from 'es-toolkit';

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

const IDIOM_LENGTH = 4;
const VERB_DEFINITION = /^(?:\([^)]*\) )*to /;

function getWordTags({ partOfSpeech, entries }: LexiconWord): string[] {
  const tags = [partOfSpeech, partOfSpeech.charAt(0)];
  const commonEntries = entries.filter((entry) => !entry.isProperNoun);
  if (commonEntries.length === 0) return ['name', 'n'];
  // The corpus has one tag per word, and tags many verbs as nouns or names.
  return commonEntries.some((entry) => VERB_DEFINITION.test(entry.definitions)) ? [...tags, 'v'] : tags;
}

const tagCache = new WeakMap<LexiconWord, string[]>();

/** Each part of speech also appears with the suffix 1 or 2, for words of one syllable and of several. */
function getDictionaryTags(index: HeadwordIndex, word: LexiconWord): string[] {
  const cachedTags = tagCache.get(word);
  if (cachedTags) return cachedTags;

  const characters = [...word.simplified];
  const partsOfSpeech = index.partsOfSpeech.get(word.simplified) ?? getWordTags(word);
  const tags = uniq(partsOfSpeech).flatMap((tag) => [tag, `${tag}${Math.min(characters.length, 2)}`]);
  if (characters.length >= IDIOM_LENGTH) tags.push('idiom');
  if (characters.at(-1) === characters.at(-2)) tags.push('doubled');
  tagCache.set(word, tags);
  return tags;
}

function getTags(
  index: HeadwordIndex,
  { kind, text, simplified, words: [word] }: Segment,
  previous?: Segment,
): string[] {
  if (kind === 'alphanumeric') return /^\p{N}/u.test(text) ? ['m', 'digits'] : ['n', 'latin'];
  const tags = word ? getDictionaryTags(index, word) : [];
  return previous?.simplified.endsWith(simplified) ? [...tags, 'doubled'] : tags;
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
    .map((segment, position, phrase) => ({
      segment,
      text: segment.kind === 'separator' ? '' : segment.simplified,
      tags: getTags(index, segment, phrase[position - 1]),
    }));
}
