import type { TextToken } from './token-schemas.js';

export function joinTokenText(
  tokens: TextToken[],
  field: 'text' | 'simplified' | 'traditional' = 'text',
): string {
  return tokens.map((token) => token[field]).join('');
}

/** Returns the syllables of the hanzi tokens, separated by spaces. */
export function joinPinyin(tokens: TextToken[]): string {
  return tokens.flatMap((token) => token.pinyin || []).join(' ');
}
