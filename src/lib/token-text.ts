import type { TextToken } from './api/types';

export type Script = 'simplified' | 'traditional';

export function joinTokenText<Field extends Script | 'text'>(
  tokens: readonly Pick<TextToken, Field>[],
  field: Field,
): string {
  return tokens.map((token) => token[field]).join('');
}

/** Converts the words of `tokens` that free text quotes. Other hanzi stay, because conversion depends on the word. */
export function convertQuotedWords(text: string, tokens: readonly TextToken[], script: Script): string {
  const convertedByText = new Map(
    tokens.filter((token) => token.pinyin !== '').map((token) => [token.text, token[script]]),
  );
  const longestTextsFirst = [...convertedByText.keys()].sort((first, second) => second.length - first.length);
  return text.replace(
    new RegExp(longestTextsFirst.join('|'), 'g'),
    (word) => convertedByText.get(word) ?? word,
  );
}
