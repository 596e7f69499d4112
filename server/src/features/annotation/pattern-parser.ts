import { createTagMask, isTag } from './word-tags.js';

// docs/pinyin.md describes the pattern syntax.

export type WordClasses = Map<string, string[]>;
type Side = 'before' | 'after';

export interface WordMatcher {
  /** "complete" for a listed word or phrase, "partial" for the part of a phrase that is nearest to the target. */
  texts: Map<string, 'complete' | 'partial'> | null;
  firstCharacters: string;
  lastCharacters: string;
  tagMask: number;
  matchesAnyWord: boolean;
  matchesBoundary: boolean;
}

export interface PatternElement {
  type: 'required' | 'optional' | 'negated' | 'gap';
  matcher: WordMatcher;
}

/** Both sides are ordered outward from the target word. */
export type Pattern = Record<Side, PatternElement[]>;

function expandClasses(members: string[], classes: WordClasses): string[] {
  return members.flatMap((member) => {
    if (!member.startsWith('@')) return [member];
    const classMembers = classes.get(member);
    if (!classMembers) throw new Error(`Word class ${member} is not defined in word-classes.txt`);
    return expandClasses(classMembers, classes);
  });
}

function addText(matcher: WordMatcher, text: string, side: Side): void {
  const texts = (matcher.texts ??= new Map<string, 'complete' | 'partial'>());
  texts.set(text, 'complete');
  for (let length = 1; length < text.length; length++) {
    const part = side === 'after' ? text.slice(0, length) : text.slice(-length);
    if (!texts.has(part)) texts.set(part, 'partial');
  }
}

function parseMatcher(source: string, side: Side, classes: WordClasses): WordMatcher {
  const matcher: WordMatcher = {
    texts: null,
    firstCharacters: '',
    lastCharacters: '',
    tagMask: 0,
    matchesAnyWord: false,
    matchesBoundary: false,
  };
  for (const member of expandClasses(source.split('|'), classes)) {
    if (member === '.') matcher.matchesAnyWord = true;
    else if (member === '^' || member === '$') matcher.matchesBoundary = true;
    else if (member.startsWith(':') && isTag(member.slice(1)))
      matcher.tagMask |= createTagMask([member.slice(1)]);
    else if (/^\p{sc=Han}\*$/u.test(member)) matcher.firstCharacters += member.charAt(0);
    else if (/^\*\p{sc=Han}$/u.test(member)) matcher.lastCharacters += member.charAt(1);
    else if (/^\p{sc=Han}+$/u.test(member)) addText(matcher, member, side);
    else throw new Error(`Pattern element "${source}" has the invalid member "${member}"`);
  }
  return matcher;
}

function parseElement(source: string, side: Side, classes: WordClasses): PatternElement {
  if (source === '...') return { type: 'gap', matcher: parseMatcher('.', side, classes) };
  if (source.startsWith('!'))
    return { type: 'negated', matcher: parseMatcher(source.slice(1), side, classes) };
  if (source.endsWith('?'))
    return { type: 'optional', matcher: parseMatcher(source.slice(0, -1), side, classes) };
  return { type: 'required', matcher: parseMatcher(source, side, classes) };
}

export function parsePattern(sources: string[], classes: WordClasses): Pattern {
  const targetIndex = sources.indexOf('_');
  if (targetIndex === -1) throw new Error(`Pattern "${sources.join(' ')}" has no target "_"`);
  return {
    before: sources
      .slice(0, targetIndex)
      .reverse()
      .map((source) => parseElement(source, 'before', classes)),
    after: sources.slice(targetIndex + 1).map((source) => parseElement(source, 'after', classes)),
  };
}
