import type { LyricLine, Word } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';

/** Spanish content is optional, so each of these falls back to English. */
export function getLineTranslation(
  line: Pick<LyricLine, 'translationEn' | 'translationEs'>,
  language: Language,
): string {
  return (language === 'es' && line.translationEs) || line.translationEn;
}

export function getWordMeanings(word: Pick<Word, 'meaningsEn' | 'meaningsEs'>, language: Language): string[] {
  return language === 'es' && word.meaningsEs.length > 0 ? word.meaningsEs : word.meaningsEn;
}
