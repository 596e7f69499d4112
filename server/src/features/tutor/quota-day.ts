import { tz, TZDate } from '@date-fns/tz';
import { addDays, format, parseISO, startOfDay } from 'date-fns';

export interface QuotaDay {
  /** YYYY-MM-DD in `timeZone`. */
  date: string;
  timeZone: string;
  resetsAt: Date;
}

/**
 * Returns the day that a question asked at `now` counts toward. Changing `requestedTimeZone` gains no questions:
 * it applies only after `latestDay` resets, and the date never goes back.
 */
export function getQuotaDay(
  latestDay: QuotaDay | undefined,
  requestedTimeZone: string | undefined,
  now: Date,
): QuotaDay {
  if (latestDay && now < latestDay.resetsAt) return latestDay;

  const timeZone = requestedTimeZone ?? latestDay?.timeZone ?? 'UTC';
  const localDate = format(new TZDate(now, timeZone), 'yyyy-MM-dd');
  const date = latestDay && latestDay.date > localDate ? latestDay.date : localDate;
  const nextMidnight = startOfDay(addDays(parseISO(`${date}T12:00`, { in: tz(timeZone) }), 1));
  return { date, timeZone, resetsAt: new Date(nextMidnight.getTime()) };
}
