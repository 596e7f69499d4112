import type { ContextWord } from './rule-context.js';

// docs/pinyin.md describes the pattern syntax.

const MAX_GAP_WORDS = 6;

type Direction = 1 | -1;
export type WordClasses = Map<string, string[]>;

interface WordMatcher {
  /** Whole words, or phrases of several words. */
  texts: Set<string>;
  maxTextLength: number;
  firstCharacters: Set<string>;
  lastCharacters: Set<string>;
  tags: Set<string>;
  matchesAnyWord: boolean;
  matchesBoundary: boolean;
}

type PatternElement = { type: 'gap' } | { type: 'required' | 'optional' | 'negated'; matcher: WordMatcher };

/** Both sides are ordered outward from the target word. */
export interface Pattern {
  before: PatternElement[];
  after: PatternElement[];
}

function expandClasses(members: string[], classes: WordClasses): string[] {
  return members.flatMap((member) => {
    if (!member.startsWith('@')) return [member];
    const classMembers = classes.get(member);
    if (!classMembers) throw new Error(`Word class ${member} is not defined in word-classes.txt`);
    return expandClasses(classMembers, classes);
  });
}

function parseMatcher(source: string, classes: WordClasses): WordMatcher {
  const members = expandClasses(source.split('|'), classes);
  const extract = (pattern: RegExp): Set<string> =>
    new Set(members.flatMap((member) => pattern.exec(member)?.[1] ?? []));
  const texts = extract(/^(\p{sc=Han}+)$/u);
  const invalidMember = members.find(
    (member) => !/^(?:\p{sc=Han}+|\*\p{sc=Han}|\p{sc=Han}\*|:\w+|[.^$])$/u.test(member),
  );
  if (invalidMember !== undefined)
    throw new Error(`Pattern element "${source}" has the invalid member "${invalidMember}"`);
  return {
    texts,
    maxTextLength: Math.max(0, ...[...texts].map((text) => text.length)),
    firstCharacters: extract(/^(.)\*$/),
    lastCharacters: extract(/^\*(.)$/),
    tags: extract(/^:(.+)$/),
    matchesAnyWord: members.includes('.'),
    matchesBoundary: members.includes('^') || members.includes('$'),
  };
}

function parseElement(source: string, classes: WordClasses): PatternElement {
  if (source === '...') return { type: 'gap' };
  if (source.startsWith('!')) return { type: 'negated', matcher: parseMatcher(source.slice(1), classes) };
  if (source.endsWith('?')) return { type: 'optional', matcher: parseMatcher(source.slice(0, -1), classes) };
  return { type: 'required', matcher: parseMatcher(source, classes) };
}

export function parsePattern(sources: string[], classes: WordClasses): Pattern {
  const targetIndex = sources.indexOf('_');
  if (targetIndex === -1) throw new Error(`Pattern "${sources.join(' ')}" has no target "_"`);
  const parseAll = (side: string[]): PatternElement[] => side.map((source) => parseElement(source, classes));
  return {
    before: parseAll(sources.slice(0, targetIndex)).reverse(),
    after: parseAll(sources.slice(targetIndex + 1)),
  };
}

/** Returns the number of context words that the matcher consumes from `position`, or 0 if it does not match. */
function countMatchedWords(
  matcher: WordMatcher,
  context: ContextWord[],
  position: number,
  direction: Direction,
): number {
  const word = context[position];
  if (!word?.text) return matcher.matchesBoundary ? 1 : 0;

  const isMatch =
    matcher.matchesAnyWord ||
    matcher.texts.has(word.text) ||
    matcher.firstCharacters.has(word.text.charAt(0)) ||
    matcher.lastCharacters.has(word.text.charAt(word.text.length - 1)) ||
    word.tags.some((tag) => matcher.tags.has(tag));
  if (isMatch) return 1;

  let phrase = word.text;
  for (let wordCount = 2; phrase.length < matcher.maxTextLength; wordCount++) {
    const text = context[position + direction * (wordCount - 1)]?.text;
    if (!text) break;
    phrase = direction === 1 ? phrase + text : text + phrase;
    if (matcher.texts.has(phrase)) return wordCount;
  }
  return 0;
}

function matchSide(
  elements: PatternElement[],
  context: ContextWord[],
  start: number,
  direction: Direction,
  elementIndex = 0,
): boolean {
  const element = elements[elementIndex];
  if (!element) return true;
  const matchRest = (wordCount: number): boolean =>
    matchSide(elements, context, start + direction * wordCount, direction, elementIndex + 1);

  if (element.type === 'gap') {
    for (let wordCount = 0; wordCount <= MAX_GAP_WORDS; wordCount++) {
      if (matchRest(wordCount)) return true;
      if (!context[start + direction * wordCount]?.text) break;
    }
    return false;
  }
  const wordCount = countMatchedWords(element.matcher, context, start, direction);
  if (element.type === 'negated') return wordCount === 0 && matchRest(1);
  return (wordCount > 0 && matchRest(wordCount)) || (element.type === 'optional' && matchRest(0));
}

export function matchesPattern(pattern: Pattern, context: ContextWord[], position: number): boolean {
  return (
    matchSide(pattern.after, context, position + 1, 1) && matchSide(pattern.before, context, position - 1, -1)
  );
}
