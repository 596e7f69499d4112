import { daysInYear, minutesInDay, monthsInYear } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import { type Language, translateByLanguage } from '@/lib/i18n';

const DAYS_IN_MONTH = daysInYear / monthsInYear;
const DATE_LOCALES = { en: enUS, es };

function convertToUnit(intervalDays: number): ['minutes' | 'days' | 'months' | 'years', number] {
  if (intervalDays < 1) return ['minutes', intervalDays * minutesInDay];
  if (intervalDays < DAYS_IN_MONTH) return ['days', intervalDays];
  if (intervalDays < daysInYear) return ['months', intervalDays / DAYS_IN_MONTH];
  return ['years', intervalDays / daysInYear];
}

/** Values under 10 keep one decimal, or Good and Easy would often read the same. */
export function formatInterval(intervalDays: number, language: Language): string {
  const [unit, exactCount] = convertToUnit(intervalDays);
  const count = Number(exactCount.toFixed(exactCount < 10 ? 1 : 0));
  return translateByLanguage[language](`review.intervals.${unit}`, {
    count,
    value: count.toLocaleString(language),
  });
}

export function formatNextReview(nextDueAt: Date, now: Date, language: Language): string {
  const distance = formatDistanceStrict(nextDueAt, now, { addSuffix: true, locale: DATE_LOCALES[language] });
  return translateByLanguage[language]('review.nextReview', { distance });
}
