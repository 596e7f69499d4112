import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters, as the server's length limits do. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}
