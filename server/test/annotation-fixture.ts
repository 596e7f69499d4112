import { once } from 'es-toolkit';

import { annotateLines } from '../src/features/annotation/annotate-lines.js';
import { loadLanguageData } from '../src/features/annotation/language-data.js';
import { getTestLexicon } from './dictionary-fixture.js';

export const getTestLanguageData = once(() => loadLanguageData(getTestLexicon()));

/** Annotates one line in this thread. */
export function annotate(line, corrections = [], addedWords = []) {
  return annotateLines(getTestLanguageData(), { lines: [line], corrections: [corrections], addedWords })[0];
}

export function joinTokens(tokens, field, separator) {
  return tokens.map((token) => token[field]).join(separator);
}

/** `index` counts code points. */
export function getPinyinAt(line, index) {
  return annotate(line).flatMap(({ text, pinyin }) =>
    [...text].map((_character, offset) => pinyin.split(' ')[offset]),
  )[index];
}
