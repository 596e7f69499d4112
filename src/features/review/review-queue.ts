import { addDays } from 'date-fns/addDays';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { isNewEntry, type VocabIndex } from '@/features/sync/vocab-index';
import { countLeadingItems } from '@/lib/sorted-array';

export interface ReviewQueue {
  /** Scheduled cards that are due, plus the new cards within today's limit. */
  dueCount: number;
  nextEntry: VocabEntry | undefined;
  introducedTodayCount: number;
  /** New cards beyond today's limit. */
  deferredNewCount: number;
  /** When dueCount next rises by itself, or null if it never will. */
  nextDueAt: Date | null;
}

export function isEntryDue(entry: VocabEntry, now: Date): boolean {
  return isNewEntry(entry) || Date.parse(entry.dueAt) <= now.getTime();
}

/** Scheduled cards come first, the most overdue at the front; then new cards, in the order of saving. */
export function getReviewQueue(index: VocabIndex, now: Date, newCardLimit: number): ReviewQueue {
  const { scheduledEntries, introducedEntries, newEntries } = index;
  const dayStart = startOfDay(now);
  const dayStartText = dayStart.toISOString();

  const scheduledDueCount = countLeadingItems(scheduledEntries, (entry) => isEntryDue(entry, now));
  const introducedTodayCount =
    introducedEntries.length -
    countLeadingItems(introducedEntries, (entry) => (entry.firstReviewedAt ?? '') < dayStartText);
  const newDueCount = Math.min(newEntries.length, Math.max(0, newCardLimit - introducedTodayCount));
  const deferredNewCount = newEntries.length - newDueCount;

  const upcomingTimes: Date[] = [];
  const upcomingEntry = scheduledEntries[scheduledDueCount];
  if (upcomingEntry) upcomingTimes.push(new Date(upcomingEntry.dueAt));
  if (deferredNewCount > 0) upcomingTimes.push(addDays(dayStart, 1));

  const nextNewEntry = newDueCount > 0 ? newEntries[0] : undefined;
  return {
    dueCount: scheduledDueCount + newDueCount,
    nextEntry: scheduledDueCount > 0 ? scheduledEntries[0] : nextNewEntry,
    introducedTodayCount,
    deferredNewCount,
    nextDueAt: upcomingTimes.length > 0 ? min(upcomingTimes) : null,
  };
}
