import type { Pattern, PatternElement, WordMatcher } from './pattern-parser.js';
import type { Segment } from './segment.js';

const MAX_GAP_WORDS = 6;

type Direction = 1 | -1;

/** Returns undefined at a phrase boundary: punctuation, a space, or either end of the line. */
function getWord(context: Segment[], position: number): Segment | undefined {
  const segment = position >= 0 && position < context.length ? context[position] : undefined;
  return segment?.kind === 'separator' ? undefined : segment;
}

/** Returns the number of words that the matcher consumes from `position`, or 0 if it does not match. */
function countMatchedWords(
  matcher: WordMatcher,
  context: Segment[],
  position: number,
  direction: Direction,
): number {
  const word = getWord(context, position);
  if (!word) return matcher.matchesBoundary ? 1 : 0;

  let text = word.simplified;
  const isMatch =
    matcher.matchesAnyWord ||
    (matcher.tagMask & word.tagMask) !== 0 ||
    (matcher.firstCharacters !== '' && matcher.firstCharacters.includes(text.charAt(0))) ||
    (matcher.lastCharacters !== '' && matcher.lastCharacters.includes(text.slice(-1)));
  if (isMatch) return 1;

  for (let wordCount = 1; ; wordCount++) {
    const textMatch = matcher.texts?.get(text);
    if (textMatch === 'complete') return wordCount;
    const nextWord = textMatch && getWord(context, position + direction * wordCount);
    if (!nextWord) return 0;
    text = direction === 1 ? text + nextWord.simplified : nextWord.simplified + text;
  }
}

function matchesSide(
  elements: PatternElement[],
  elementIndex: number,
  context: Segment[],
  position: number,
  direction: Direction,
): boolean {
  const element = elements[elementIndex];
  if (!element) return true;
  const nextIndex = elementIndex + 1;

  if (element.type === 'gap') {
    for (let gapEnd = position; Math.abs(gapEnd - position) <= MAX_GAP_WORDS; gapEnd += direction) {
      if (matchesSide(elements, nextIndex, context, gapEnd, direction)) return true;
      if (!getWord(context, gapEnd)) break;
    }
    return false;
  }
  const wordCount = countMatchedWords(element.matcher, context, position, direction);
  if (element.type === 'negated') {
    return wordCount === 0 && matchesSide(elements, nextIndex, context, position + direction, direction);
  }
  if (wordCount > 0 && matchesSide(elements, nextIndex, context, position + direction * wordCount, direction))
    return true;
  return element.type === 'optional' && matchesSide(elements, nextIndex, context, position, direction);
}

export function matchesPattern({ before, after }: Pattern, context: Segment[], position: number): boolean {
  return matchesSide(after, 0, context, position + 1, 1) && matchesSide(before, 0, context, position - 1, -1);
}
