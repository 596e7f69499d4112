import { once, uniq } from 'es-toolkit';

import { createAnnotator } from '../src/features/annotation/annotator.js';
import { upsertWordRows } from '../src/features/dictionary/dictionary-import.js';
import { createWordRows } from '../src/features/dictionary/word-rows.js';
import { loadLexicon } from '../src/features/lexicon/lexicon.js';
import { parsePinyin } from '../src/features/lexicon/readings.js';
import { createWordId } from '../src/features/lexicon/word-id.js';

export const getTestLexicon = once(loadLexicon);

/** Tests share one annotator, because each new worker thread loads the dictionary again. */
export const testAnnotator = createAnnotator();

/** Accepts tone marks or tone numbers: `getWordId('还', 'huán')`. */
export function getWordId(hanzi, pinyin) {
  return createWordId(hanzi, parsePinyin(pinyin));
}

/**
 * Inserts every reading of the given simplified words and of their characters.
 * Returns the row of each word's most frequent reading, in the same order.
 */
export async function insertWords(database, hanziList) {
  const createRows = (hanzi) => createWordRows(hanzi, getTestLexicon());
  const rows = uniq(hanziList.flatMap((hanzi) => [hanzi, ...hanzi])).flatMap(createRows);
  if (rows.length > 0) await upsertWordRows(database, rows);
  return hanziList.map((hanzi) => createRows(hanzi)[0]);
}

/** Inserts the words that the given lines use, and returns the tokens of each line. */
export async function insertWordsOfLines(database, lines) {
  const tokensByLine = await testAnnotator.annotateLines(lines);
  await insertWords(
    database,
    tokensByLine.flat().map((token) => token.simplified),
  );
  return tokensByLine;
}
