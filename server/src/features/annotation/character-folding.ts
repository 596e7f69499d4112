import { readDataRows } from '../dictionary/data-files.js';
import type { Lexicon } from '../dictionary/lexicon.js';

/**
 * Maps each traditional or variant character to its simplified form. A character that is also a simplified
 * headword (著, 乾) is left out, because only the surrounding word tells which of the two it is.
 */
export function createFoldingTable({ wordsBySimplified }: Lexicon): Map<string, string> {
  const table = new Map<string, string>();
  const characterWords = [...wordsBySimplified.values()]
    .flatMap((words) => (words[0]?.reading.includes(' ') ? [] : words))
    .sort((left, right) => left.frequency - right.frequency);
  // A character with two simplified forms (妳: 你, 奶) ends up with the more frequent one.
  for (const { simplified, entries } of characterWords) {
    for (const { traditional } of entries) {
      if (!wordsBySimplified.has(traditional)) table.set(traditional, simplified);
    }
  }
  for (const [variant = '', simplified = ''] of readDataRows('annotation/variant-characters.txt')) {
    table.set(variant, simplified);
  }
  return table;
}

/** Returns one lookup character for each input character. */
export function foldCharacters(characters: string[], table: Map<string, string>): string[] {
  const folded: string[] = [];
  for (const character of characters) {
    // Compatibility ideographs and Kangxi radicals, which PDF text often has, lie outside the main block.
    const standard = character >= '\u4e00' && character <= '\u9fff' ? character : character.normalize('NFKC');
    const isIterationMark = character === '々' && folded.length > 0;
    folded.push(isIterationMark ? (folded.at(-1) ?? '') : (table.get(standard) ?? standard));
  }
  return folded;
}
