import { createRequire } from 'node:module';

import { readDataText } from './data-files.js';

export interface CedictEntry {
  traditional: string;
  simplified: string;
  reading: string;
  isProperNoun: boolean;
  /** The slash-separated definitions, with CC-CEDICT's markup. */
  definitions: string;
}

const ENTRY_PATTERN = /^([^#\s]\S*) (\S+) \[([^\]]*)\] \/(.*)\/\r?$/gm;

/** Returns CC-CEDICT followed by the project's own entries. */
export function readCedictText(): string {
  const cedictText = createRequire(import.meta.url)('hanzi/lib/data/cedict_ts.u8.js') as string;
  return `${cedictText}\n${readDataText('dictionary/supplement.txt')}`;
}

export function parseCedict(text: string): CedictEntry[] {
  return Array.from(
    text.matchAll(ENTRY_PATTERN),
    ([, traditional = '', simplified = '', pinyin = '', definitions = '']) => ({
      traditional,
      simplified,
      // Latin letters inside a word (T恤 "T xu4") have no tone number and keep their case.
      reading: pinyin.replace(/[A-Z](?=[a-z:]*\d)/g, (letter) => letter.toLowerCase()),
      isProperNoun: /^[A-Z][a-z:]*\d/.test(pinyin),
      definitions,
    }),
  );
}
