import { memoize } from 'es-toolkit';
import { Converter } from 'opencc-js/t2cn';

// The package's type declarations do not resolve under NodeNext.
const convertToSimplified = Converter({ from: 'tw', to: 'cn' }) as (text: string) => string;

// Converting by character, not by phrase, keeps a substring of a text a substring of its folded form.
const foldCharacter = memoize((character: string) =>
  character === '妳' ? '你' : convertToSimplified(character),
);

/**
 * Returns a key for search and duplicate matching that ignores width, case, accents, spacing, punctuation and script.
 * A text of punctuation alone keeps it.
 */
export function foldText(text: string): string {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{C}\p{Z}]/gu, '')
    .replace(/\p{Script=Han}/gu, (character) => foldCharacter(character));
  return folded.replace(/[\p{P}~]/gu, '') || folded;
}
