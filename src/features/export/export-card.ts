import { getLineTranslation, getWordMeanings } from '@/features/dictionary/localized-content';
import { createEntryToken } from '@/features/dictionary/word-selection';
import type { Settings } from '@/features/settings/settings-store';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { joinSyllables } from '@/lib/pinyin';
import { joinTokenText } from '@/lib/token-text';

export type ExportSettings = Pick<Settings, 'script' | 'uiLanguage' | 'showToneColors'>;

/** An entry's texts in the learner's script and language, each on one line. */
interface ExportCard {
  hanzi: string;
  meanings: string;
  source: { hanzi: string; pinyin: string; translation: string; songTitle: string } | null;
}

/** Tabs and line breaks are the formats' delimiters, and Pleco reads private-use characters as markup. */
export function flattenText(text: string): string {
  return text.replace(/[\s\x00-\x1F\x7F-\x9F\uE000-\uF8FF]+/g, ' ').trim();
}

export function createExportCard(entry: VocabEntry, { script, uiLanguage }: ExportSettings): ExportCard {
  const { word, sourceLine, sourceSong } = entry;
  return {
    hanzi: flattenText(createEntryToken(entry)[script]),
    meanings: flattenText(getWordMeanings(word, uiLanguage).join('; ')),
    source: sourceLine && {
      hanzi: flattenText(joinTokenText(sourceLine.tokens, script)),
      pinyin: flattenText(sourceLine.tokens.map((token) => joinSyllables(token.pinyin)).join(' ')),
      translation: flattenText(getLineTranslation(sourceLine, uiLanguage)),
      songTitle: flattenText(sourceSong?.titleScripts[script] ?? ''),
    },
  };
}
