import type { Translate } from './i18n';

/** `hskLevel` is null for a word outside the HSK list. */
export function formatHskLevel(hskLevel: number | null, t: Translate): string {
  return hskLevel === null ? t('common.notInHsk') : t('common.hskLevel', { level: hskLevel });
}
