import { readDataRows } from '../lexicon/data-files.js';
import type { Lexicon } from '../lexicon/lexicon.js';

/** Maps the code point of a traditional or variant character to that of its simplified form. */
export type FoldingTable = Map<number, number>;

const ITERATION_MARK = getCodePoint('々');

function getCodePoint(text: string, offset = 0): number {
  return text.codePointAt(offset) ?? 0;
}

/** Leaves out characters that are also simplified headwords (著, 乾): only the surrounding word tells which is meant. */
export function createFoldingTable({ wordsBySimplified }: Lexicon): FoldingTable {
  const table: FoldingTable = new Map();
  const characterWords = [...wordsBySimplified.values()]
    .flat()
    .filter((word) => /^\p{sc=Han}$/u.test(word.simplified))
    .sort((left, right) => left.frequency - right.frequency);
  // A character with two simplified forms (妳: 你, 奶) ends up with the more frequent one.
  for (const { simplified, entries } of characterWords) {
    for (const { traditional } of entries) {
      if (!wordsBySimplified.has(traditional)) table.set(getCodePoint(traditional), getCodePoint(simplified));
    }
  }
  for (const [variant = '', simplified = ''] of readDataRows('annotation/variant-characters.txt')) {
    table.set(getCodePoint(variant), getCodePoint(simplified));
  }
  return table;
}

/** Text copied from PDF files often has Kangxi radicals and compatibility ideographs in place of characters. */
function normalizeCodePoint(codePoint: number): number {
  const isCommonIdeograph = codePoint >= 0x4e00 && codePoint <= 0x9fff;
  return isCommonIdeograph ? codePoint : getCodePoint(String.fromCodePoint(codePoint).normalize('NFKC'));
}

/** Returns the code point under which the dictionary files each character of a hanzi text. */
export function foldHanzi(text: string, table: FoldingTable): number[] {
  const folded: number[] = [];
  for (const character of text) {
    const codePoint = normalizeCodePoint(getCodePoint(character));
    folded.push(
      codePoint === ITERATION_MARK ? (folded.at(-1) ?? codePoint) : (table.get(codePoint) ?? codePoint),
    );
  }
  return folded;
}
