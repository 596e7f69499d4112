import { readFile, stat } from 'node:fs/promises';

import { OperatorError } from '../../operator-error.js';
import { decodeText } from '../../text/decode-text.js';
import { hasHanzi } from '../../text/hanzi.js';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const EXPECTED_FORMAT =
  'Expected Tatoeba sentence pairs: 4 tab-separated columns without quoting (sentence id, Mandarin, translation id, translation), with ids as plain integers.';
const PAIR_ROW = /^(\d+)\t([^\t]+)\t(\d+)\t([^\t]+)$/;
/** Tatoeba never quotes cells, but a spreadsheet saves a cell with quotation marks as "He said ""no""." */
const SPREADSHEET_QUOTED_CELL = /^"(?:[^"]*""[^"]*"")+[^"]*"$/;

/** Frequent words that French, German, Italian and Portuguese do not share. */
const LANGUAGE_MARKERS = {
  en: /(?<!\p{L})(the|is|are|you|he|she|it|we|my|this|that|to|have|what|i)(?!\p{L})/iu,
  es: /[¿¡ñ]|(?<!\p{L})(el|él|ella|los|las|yo|muy|una|estoy|tengo|hay|qué)(?!\p{L})/iu,
};
const MIN_MARKED_SHARE = 0.3;

export type TranslationLanguage = keyof typeof LANGUAGE_MARKERS;

export interface TatoebaSentence {
  id: string;
  hanzi: string;
  /** In file order. */
  translations: string[];
}

export interface TatoebaFile {
  language: TranslationLanguage;
  sentences: TatoebaSentence[];
  invalidLineNumbers: number[];
}

/** The download does not name its languages, so the translations decide. */
function detectLanguage(translations: string[]): TranslationLanguage {
  const getShare = (language: TranslationLanguage): number =>
    translations.filter((text) => LANGUAGE_MARKERS[language].test(text)).length / translations.length;
  const language = getShare('es') > getShare('en') ? 'es' : 'en';
  if (getShare(language) < MIN_MARKED_SHARE) {
    throw new OperatorError(
      `The translations are not recognizable as English or Spanish. The first is "${translations[0]}".`,
    );
  }
  return language;
}

function unquoteCell(cell: string): string {
  return SPREADSHEET_QUOTED_CELL.test(cell) ? cell.slice(1, -1).replaceAll('""', '"') : cell;
}

/** Accepts either direction of the download, Mandarin first or second. Returns null for any other row. */
function parseRow(line: string): { id: string; hanzi: string; translation: string } | null {
  const cells = line.split('\t').map((cell) => unquoteCell(cell.trim()));
  const [, firstId = '', first = '', secondId = '', second = ''] = PAIR_ROW.exec(cells.join('\t')) ?? [];
  if (hasHanzi(first)) return { id: firstId, hanzi: first, translation: second };
  if (hasHanzi(second)) return { id: secondId, hanzi: second, translation: first };
  return null;
}

export function parseTatoebaPairs(text: string): TatoebaFile {
  const sentencesById = new Map<string, TatoebaSentence>();
  const invalidLineNumbers: number[] = [];
  const lines = text.normalize('NFC').split(/\r\n|\r|\n/);
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const row = parseRow(line.trim());
    if (!row) {
      invalidLineNumbers.push(index + 1);
      continue;
    }
    const sentence = sentencesById.get(row.id) ?? { id: row.id, hanzi: row.hanzi, translations: [] };
    sentence.translations.push(row.translation);
    sentencesById.set(row.id, sentence);
  }

  const sentences = [...sentencesById.values()];
  if (sentences.length === 0) throw new OperatorError(`The file has no valid row. ${EXPECTED_FORMAT}`);
  const language = detectLanguage(sentences.flatMap((sentence) => sentence.translations));
  return { language, sentences, invalidLineNumbers };
}

export async function readTatoebaFile(path: string): Promise<TatoebaFile> {
  const throwReadError = (error: Error): never => {
    throw new OperatorError(`Cannot read ${path}: ${error.message}`);
  };
  const { size } = await stat(path).catch(throwReadError);
  if (size > MAX_FILE_BYTES) {
    throw new OperatorError(`${path} has ${size} bytes; the limit is ${MAX_FILE_BYTES}. ${EXPECTED_FORMAT}`);
  }
  return parseTatoebaPairs(decodeText(await readFile(path).catch(throwReadError)));
}
