import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getQuotaDay } from './quota-day.js';

const HOUR_MS = 3_600_000;

describe('getQuotaDay', () => {
  it('uses the local date and resets at local midnight', () => {
    const day = getQuotaDay(undefined, 'Asia/Shanghai', new Date('2027-01-10T17:00Z'));

    expect(day).toMatchObject({ date: '2027-01-11', resetsAt: new Date('2027-01-11T16:00Z') });
  });

  it.each([
    ['a 23-hour day', 'America/New_York', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['a 25-hour day', 'America/New_York', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    ['a day whose midnight is skipped', 'America/Santiago', '2026-09-05T12:00Z', '2026-09-06T04:00Z'],
  ])('resets at the end of %s', (_name, timeZone, now, expectedReset) => {
    expect(getQuotaDay(undefined, timeZone, new Date(now)).resetsAt).toEqual(new Date(expectedReset));
  });

  it('ignores a new time zone until the current day resets', () => {
    const now = new Date('2027-01-10T20:00Z');
    const latestDay = getQuotaDay(undefined, 'UTC', now);

    expect(getQuotaDay(latestDay, 'Pacific/Kiritimati', now)).toEqual(latestDay);
  });

  it('never goes back a date or resets in the past, whatever the time zones', () => {
    const timeZone = fc.constantFrom(
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'UTC',
      'America/Santiago',
      'Asia/Kolkata',
    );
    const steps = fc.array(fc.tuple(timeZone, fc.integer({ min: 0, max: 30 * HOUR_MS })), { maxLength: 20 });

    fc.assert(
      fc.property(steps, (questions) => {
        let now = new Date('2026-09-01T00:00Z');
        let latestDay = getQuotaDay(undefined, 'UTC', now);
        for (const [requestedTimeZone, delayMs] of questions) {
          now = new Date(now.getTime() + delayMs);
          const day = getQuotaDay(latestDay, requestedTimeZone, now);
          expect(day.date >= latestDay.date).toBe(true);
          expect(day.resetsAt > now).toBe(true);
          latestDay = day;
        }
      }),
      { seed: 20 },
    );
  });
});
