import fc from 'fast-check';

import { formatInterval } from './format-time';
import { applyGrade, type Grade, GRADES } from './schedule';

const NOW = new Date('2026-03-01T12:00:00.000Z');
const DAY_MS = 86_400_000;
const newSchedule = { dueAt: NOW.toISOString(), intervalDays: 0, ease: 2.5, firstReviewedAt: null };
const reachableSchedule = fc
  .array(fc.constantFrom(...GRADES), { maxLength: 60, size: 'max' })
  .map((grades) =>
    grades.reduce<Parameters<typeof applyGrade>[0]>(
      (schedule, grade) => applyGrade(schedule, grade, NOW),
      newSchedule,
    ),
  );

it.each<[Grade, number, number, number, number]>([
  ['again', 10, 2.5, 0.007, 2.3],
  ['again', 10, 1.4, 0.007, 1.3],
  ['good', 0, 2.5, 1, 2.5],
  ['good', 0.007, 2.3, 1, 2.3],
  ['good', 10, 2.5, 25, 2.5],
  ['good', 30_000, 2.5, 36_500, 2.5],
  ['easy', 0, 2.5, 1.3, 2.65],
  ['easy', 10, 2.5, 32.5, 2.65],
])(
  '%s turns interval %d and ease %d into %d and %d',
  (grade, intervalDays, ease, expectedDays, expectedEase) => {
    expect(applyGrade({ ...newSchedule, intervalDays, ease }, grade, NOW)).toMatchObject({
      intervalDays: expectedDays,
      ease: expectedEase,
    });
  },
);

it('keeps the time of the first review', () => {
  const firstSchedule = applyGrade(newSchedule, 'again', NOW);

  expect(applyGrade(firstSchedule, 'good', new Date('2026-04-01')).firstReviewedAt).toBe(NOW.toISOString());
});

it('stays within the bounds that the server accepts', () => {
  fc.assert(
    fc.property(reachableSchedule, ({ ease, intervalDays }) => ease >= 1.3 && intervalDays <= 36_500),
    { seed: 1 },
  );
});

it('makes a card due exactly one interval after the grade', () => {
  fc.assert(
    fc.property(reachableSchedule, fc.constantFrom(...GRADES), (schedule, grade) => {
      const { dueAt, intervalDays } = applyGrade(schedule, grade, NOW);

      expect(Date.parse(dueAt) - NOW.getTime()).toBe(Math.round(intervalDays * DAY_MS));
    }),
    { seed: 1 },
  );
});

it('never gives a better grade a shorter interval', () => {
  fc.assert(
    fc.property(reachableSchedule, (schedule) => {
      const intervals = GRADES.map((grade) => applyGrade(schedule, grade, NOW).intervalDays);

      expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
    }),
    { seed: 1 },
  );
});

it.each([
  [0.007, 'en', '10 min'],
  [1, 'en', '1 day'],
  [1.3, 'es', '1,3 días'],
  [15.6, 'en', '16 days'],
  [45, 'en', '1.5 months'],
  [36_500, 'es', '100 años'],
] as const)('shows %d days in %s as "%s"', (intervalDays, language, expected) => {
  expect(formatInterval(intervalDays, language)).toBe(expected);
});
