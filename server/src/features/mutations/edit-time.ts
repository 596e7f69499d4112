import { max, min } from 'date-fns';

/**
 * Returns the time that an edit competes with. A missing or future `requestedAt` counts as the newest edit, even when
 * the instance that wrote `recordUpdatedAt` has a clock slightly ahead of `now`.
 */
export function resolveEditTime(requestedAt: string | undefined, now: Date, recordUpdatedAt?: Date): Date {
  const upperBound = max([now, recordUpdatedAt ?? now]);
  return requestedAt === undefined ? upperBound : min([requestedAt, upperBound]);
}

/** On a tie the edit that arrives later wins, which keeps the order of one device's clamped edits. */
export function isNewestEdit(editTime: Date, recordUpdatedAt: Date | null | undefined): boolean {
  return !recordUpdatedAt || editTime >= recordUpdatedAt;
}
