import { uniq } from 'es-toolkit';

import { foldText } from './fold-text.js';

/** Returns the distinct folded texts, one per line, so that no folded query matches across two of them. */
export function createSearchText(texts: string[]): string {
  return uniq(texts.map(foldText)).join('\n');
}

/** Keyboards type ü as `v` or `u`, so both spellings are searchable. */
export function listPinyinSpellings(pinyin: string): string[] {
  return [pinyin, pinyin.replace(/[üǖǘǚǜ]/g, 'v')];
}
