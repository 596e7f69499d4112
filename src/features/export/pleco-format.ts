import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { foldText } from '@/lib/fold-text';

import { createExportCard, type ExportSettings, flattenText } from './export-card';

// "Import / Export File Format" in https://iphone.pleco.com/manual/30200/flash.html
// The format has three tab-separated fields, no quoting and no line break inside a field.
const CATEGORY_LINE = '//Tonelark';

/** Pleco reads tone numbers more reliably than tone marks, and spells ü as v. */
function formatNumberedPinyin({ pinyin, tones }: VocabEntry['word']): string {
  return foldText(pinyin.normalize('NFD').replaceAll('u\u0308', 'v'))
    .split(' ')
    .map((syllable, index) => `${syllable}${tones[index] ?? 5}`)
    .join('');
}

/** A spreadsheet that opens the file would evaluate a field such as "-ly" or "=1+1". */
function neutralizeFormula(text: string): string {
  return /^["=+@-]/.test(text) ? `· ${text}` : text;
}

function formatCard(entry: VocabEntry, settings: ExportSettings): string {
  const { hanzi, traditional } = entry.word;
  const { meanings, source } = createExportCard(entry, settings);
  const headword = traditional === hanzi ? hanzi : `${hanzi}[${traditional}]`;
  const definition = source
    ? `${meanings} ♪ ${source.hanzi} ${source.pinyin} – ${source.translation} 《${source.songTitle}》`
    : meanings;
  return [flattenText(headword), formatNumberedPinyin(entry.word), neutralizeFormula(definition)].join('\t');
}

export function formatPlecoFile(entries: readonly VocabEntry[], settings: ExportSettings): string {
  return [CATEGORY_LINE, ...entries.map((entry) => formatCard(entry, settings)), ''].join('\n');
}
