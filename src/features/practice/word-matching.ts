import type { TextToken } from '@/lib/api/types';
import { joinTokenText } from '@/lib/token-text';

/** Returns the indexes of the tokens that spell any part of an occurrence of text, such as 天空 for 天. */
export function findSpellingIndexes(tokens: readonly TextToken[], text: string): number[] {
  const lineText = getSimplifiedText(tokens);
  const tokenIndexByOffset = tokens.flatMap((token, index) =>
    Array<number>(token.simplified.length).fill(index),
  );
  const indexes = tokenIndexByOffset.flatMap((_, offset) =>
    lineText.startsWith(text, offset) ? tokenIndexByOffset.slice(offset, offset + text.length) : [],
  );
  return [...new Set(indexes)];
}

/** The simplified form, so that lines compare equal whichever script the editor supplied. */
export function getSimplifiedText(tokens: readonly TextToken[]): string {
  return joinTokenText(tokens, 'simplified');
}

/** Substitutes replacement for every token that spells one of texts. No reading or word id remains. */
export function maskTokens<Replacement>(
  tokens: readonly TextToken[],
  texts: readonly string[],
  replacement: Replacement,
): (TextToken | Replacement)[] {
  const maskedIndexes = texts.flatMap((text) => findSpellingIndexes(tokens, text));
  return tokens.map((token, index) => (maskedIndexes.includes(index) ? replacement : token));
}
