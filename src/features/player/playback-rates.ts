import type { Language } from '@/lib/i18n';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25];

/** Steps down, because learners mostly slow a song, and wraps from the lowest rate to the highest. */
export function getNextRate(rate: number): number {
  return PLAYBACK_RATES.at(PLAYBACK_RATES.indexOf(rate) - 1) ?? 1;
}

export function formatRate(rate: number, language: Language): string {
  return `${rate.toLocaleString(language)}×`;
}
