import { max } from 'date-fns';

import type { VocabEntryRow } from '../../db/schema/sync.js';
import { isNewestEdit } from '../mutations/edit-time.js';

// An entry holds two last-writer-wins registers, so the result does not depend on the order in which edits arrive.
// Every edit writes `isDeleted`, at `updatedAt`. Reviews and deletes also write the schedule, at `scheduleUpdatedAt`.

const INITIAL_EASE = 2.5;

export type EntryState = Omit<VocabEntryRow, 'userId' | 'sequence'>;
export type Schedule = Pick<EntryState, 'dueAt' | 'intervalDays' | 'ease' | 'firstReviewedAt'>;
export type EntrySnapshot = Pick<
  EntryState,
  'wordId' | 'word' | 'sourceSongId' | 'sourceLineId' | 'sourceSong' | 'sourceLine'
>;

function createInitialSchedule(dueAt: Date): Schedule {
  return { dueAt, intervalDays: 0, ease: INITIAL_EASE, firstReviewedAt: null };
}

function writePresence(entry: EntryState, isDeleted: boolean, editTime: Date): EntryState {
  return isNewestEdit(editTime, entry.updatedAt) ? { ...entry, isDeleted, updatedAt: editTime } : entry;
}

function writeSchedule(entry: EntryState, schedule: Partial<Schedule>, editTime: Date): EntryState {
  if (!isNewestEdit(editTime, entry.scheduleUpdatedAt)) return entry;
  return { ...entry, ...schedule, scheduleUpdatedAt: editTime };
}

/** Saving a word that is already saved keeps its schedule, source and origin. */
export function applySave(
  entry: EntryState | undefined,
  content: EntrySnapshot & Pick<EntryState, 'origin' | 'lookupCount'>,
  editTime: Date,
): EntryState {
  if (entry && !(entry.isDeleted && isNewestEdit(editTime, entry.updatedAt))) {
    return writePresence(entry, false, editTime);
  }
  return {
    ...content,
    ...createInitialSchedule(editTime),
    scheduleUpdatedAt: entry?.scheduleUpdatedAt ?? null,
    lastDeletedAt: entry?.lastDeletedAt ?? null,
    isDeleted: false,
    createdAt: editTime,
    updatedAt: editTime,
  };
}

/** A schedule that is newer than a delete restores the entry, which is how a delete is undone. */
export function applySchedule(entry: EntryState, schedule: Partial<Schedule>, editTime: Date): EntryState {
  return writePresence(writeSchedule(entry, schedule, editTime), false, editTime);
}

export function applyDelete(entry: EntryState, editTime: Date): EntryState {
  const resetEntry = writeSchedule(entry, createInitialSchedule(editTime), editTime);
  const lastDeletedAt = max([editTime, entry.lastDeletedAt ?? editTime]);
  return { ...writePresence(resetEntry, true, editTime), lastDeletedAt };
}
