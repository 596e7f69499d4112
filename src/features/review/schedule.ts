import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import type { ReviewSchedule } from '@/features/sync/engine/sync-types';

export const GRADES = ['again', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

const AGAIN_INTERVAL_DAYS = 0.007;
const MIN_PASSING_INTERVAL_DAYS = 1;
const MAX_INTERVAL_DAYS = 36_500;
const EASY_BONUS = 1.3;
const MIN_EASE = 1.3;
const EASE_CHANGE_BY_GRADE: Record<Grade, number> = { again: -0.2, good: 0, easy: 0.15 };

export function getNextIntervalDays({ intervalDays, ease }: ReviewSchedule, grade: Grade): number {
  if (grade === 'again') return AGAIN_INTERVAL_DAYS;
  const goodIntervalDays = Math.max(MIN_PASSING_INTERVAL_DAYS, intervalDays * ease);
  return Math.min(MAX_INTERVAL_DAYS, grade === 'easy' ? goodIntervalDays * EASY_BONUS : goodIntervalDays);
}

export function applyGrade(schedule: ReviewSchedule, grade: Grade, now: Date): ReviewSchedule {
  const intervalDays = getNextIntervalDays(schedule, grade);
  // Rounding keeps floating-point error from accumulating over many grades.
  const ease = Math.round((schedule.ease + EASE_CHANGE_BY_GRADE[grade]) * 100) / 100;
  return {
    intervalDays,
    ease: Math.max(MIN_EASE, ease),
    // addDays would drop the fraction of a day.
    dueAt: addMilliseconds(now, Math.round(intervalDays * millisecondsInDay)).toISOString(),
    firstReviewedAt: schedule.firstReviewedAt ?? now.toISOString(),
  };
}
