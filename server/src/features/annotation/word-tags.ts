import type { LexiconWord } from '../lexicon/lexicon.js';

/**
 * The tags that rules can test, each stored as one bit. Single letters and "vn" are ICTCLAS parts of speech.
 * The suffix 1 or 2 restricts a part of speech to words of one syllable or of several.
 */
const TAGS = 'n n1 n2 v v1 v2 vn a a1 a2 d d2 r p c m q t f s z i l name latin digits doubled idiom'.split(
  ' ',
);
export const IDIOM_LENGTH = 4;
const VERB_DEFINITION = /^(?:\([^)]*\) )*to /;

export function isTag(name: string): boolean {
  return TAGS.includes(name);
}

/** Ignores the names that are not in TAGS. */
export function createTagMask(names: string[]): number {
  return names.filter(isTag).reduce((mask, name) => mask | (1 << TAGS.indexOf(name)), 0);
}

function inferPartsOfSpeech({ partOfSpeech, entries }: LexiconWord): string[] {
  const commonEntries = entries.filter((entry) => !entry.isProperNoun);
  if (commonEntries.length === 0) return ['name', 'n'];
  // The corpus has one tag per word, and tags many verbs as nouns or names.
  const isVerb = commonEntries.some((entry) => VERB_DEFINITION.test(entry.definitions));
  return [partOfSpeech, partOfSpeech.charAt(0), ...(isVerb ? ['v'] : [])];
}

export function getWordTagMask(
  word: LexiconWord,
  partsOfSpeech: string[] = inferPartsOfSpeech(word),
): number {
  const characters = [...word.simplified];
  const tags = partsOfSpeech.flatMap((tag) => [tag, `${tag}${Math.min(characters.length, 2)}`]);
  if (characters.length >= IDIOM_LENGTH) tags.push('idiom');
  if (characters.at(-1) === characters.at(-2)) tags.push('doubled');
  return createTagMask(tags);
}
