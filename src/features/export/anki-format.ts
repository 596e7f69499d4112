import { colorsByScheme } from '@/constants/colors';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { joinSyllables } from '@/lib/pinyin';

import { createExportCard, type ExportSettings } from './export-card';

// https://docs.ankiweb.net/importing/text-files.html
// No #columns header: Anki would map fields by name, and leave the back empty where it is called "Reverso".
// Without a GUID Anki identifies a note by its front, and would merge 还 hái with 还 huán.
const HEADER_LINES = [
  '#separator:Tab',
  '#html:true',
  '#notetype:Basic',
  '#deck:Tonelark',
  '#tags column:3',
  '#guid column:4',
];

const { tone1, tone2, tone3, tone4, tone5 } = colorsByScheme.light;
const TONE_COLORS = [tone1, tone2, tone3, tone4, tone5];
const LANGUAGE_TAGS = { simplified: 'zh-Hans', traditional: 'zh-Hant' };

/** Besides HTML, a quote would start a quoted field and a bracket a tag such as [sound:…] or [latex]. */
function escapeText(text: string): string {
  return text.replace(/[&<>"[]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPinyin({ pinyin, tones }: VocabEntry['word'], showToneColors: boolean): string {
  if (!showToneColors) return escapeText(joinSyllables(pinyin));
  return pinyin
    .split(' ')
    .map((syllable, index) => {
      const color = TONE_COLORS[(tones[index] ?? 5) - 1];
      return `<span style='color:${color}'>${escapeText(syllable)}</span>`;
    })
    .join(' ');
}

function formatNote(entry: VocabEntry, settings: ExportSettings): string {
  const { hanzi, meanings, source } = createExportCard(entry, settings);
  const formatChinese = (text: string): string =>
    `<span lang='${LANGUAGE_TAGS[settings.script]}'>${escapeText(text)}</span>`;

  const backLines = [`<b>${formatPinyin(entry.word, settings.showToneColors)}</b>`, escapeText(meanings)];
  if (source) {
    backLines.push(
      '',
      formatChinese(source.hanzi),
      escapeText(source.pinyin),
      `<i>${escapeText(source.translation)}</i>`,
      `<small>${formatChinese(source.songTitle)}</small>`,
    );
  }
  const tags = entry.word.hskLevel === null ? 'Tonelark' : `Tonelark HSK${entry.word.hskLevel}`;
  return [formatChinese(hanzi), backLines.join('<br>'), tags, `tonelark-${entry.wordId}`].join('\t');
}

export function formatAnkiFile(entries: readonly VocabEntry[], settings: ExportSettings): string {
  return [...HEADER_LINES, ...entries.map((entry) => formatNote(entry, settings)), ''].join('\n');
}
