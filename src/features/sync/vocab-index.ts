import { updateSortedArray } from '@/lib/sorted-array';

import { LayeredMap } from './engine/layered-map';
import type { ReviewSchedule, SyncState, VocabEntry } from './engine/sync-types';

/** The vocabulary in the orders that the list and Review read it in, so that neither sorts or scans it. */
export interface VocabIndex {
  entriesByWordId: LayeredMap<VocabEntry>;
  newestEntries: readonly VocabEntry[];
  /** Never graded, oldest first. */
  newEntries: readonly VocabEntry[];
  /** All other entries, by ascending dueAt. */
  scheduledEntries: readonly VocabEntry[];
  /** Entries that have a firstReviewedAt, in its ascending order. */
  introducedEntries: readonly VocabEntry[];
  entryCountBySongId: ReadonlyMap<string, number>;
}

type EntryComparator = (first: VocabEntry, second: VocabEntry) => number;

export const EMPTY_VOCAB_INDEX: VocabIndex = {
  entriesByWordId: new LayeredMap(),
  newestEntries: [],
  newEntries: [],
  scheduledEntries: [],
  introducedEntries: [],
  entryCountBySongId: new Map(),
};

export function isNewEntry({ firstReviewedAt, intervalDays }: ReviewSchedule): boolean {
  return firstReviewedAt === null && intervalDays === 0;
}

function compareText(first: string, second: string): number {
  return first < second ? -1 : Number(first > second);
}

/** Timestamps are all in the format of toISOString, so they sort as text. */
function createComparator(field: 'createdAt' | 'dueAt' | 'firstReviewedAt', direction = 1): EntryComparator {
  return (first, second) =>
    direction * compareText(first[field] ?? '', second[field] ?? '') ||
    compareText(first.wordId, second.wordId);
}

function addSongCounts(countBySongId: Map<string, number>, entries: VocabEntry[], increment: number): void {
  for (const { sourceSongId } of entries) {
    if (sourceSongId === null) continue;
    const count = (countBySongId.get(sourceSongId) ?? 0) + increment;
    if (count === 0) countBySongId.delete(sourceSongId);
    else countBySongId.set(sourceSongId, count);
  }
}

/** Visits only the entries that differ from those of `index`. */
export function updateVocabIndex(index: VocabIndex, entriesByWordId: LayeredMap<VocabEntry>): VocabIndex {
  if (entriesByWordId === index.entriesByWordId) return index;
  const changedWordIds = entriesByWordId.listChangedKeys(index.entriesByWordId);
  const removedEntries = changedWordIds.flatMap((wordId) => index.entriesByWordId.get(wordId) ?? []);
  const addedEntries = changedWordIds.flatMap((wordId) => entriesByWordId.get(wordId) ?? []);

  function updateOrder(
    entries: readonly VocabEntry[],
    compare: EntryComparator,
    isIncluded: (entry: VocabEntry) => boolean = () => true,
  ): readonly VocabEntry[] {
    const changes = {
      removedItems: removedEntries.filter(isIncluded),
      addedItems: addedEntries.filter(isIncluded),
    };
    return updateSortedArray(entries, changes, compare);
  }

  const entryCountBySongId = new Map(index.entryCountBySongId);
  addSongCounts(entryCountBySongId, addedEntries, 1);
  addSongCounts(entryCountBySongId, removedEntries, -1);

  return {
    entriesByWordId,
    newestEntries: updateOrder(index.newestEntries, createComparator('createdAt', -1)),
    newEntries: updateOrder(index.newEntries, createComparator('createdAt'), isNewEntry),
    scheduledEntries: updateOrder(
      index.scheduledEntries,
      createComparator('dueAt'),
      (entry) => !isNewEntry(entry),
    ),
    introducedEntries: updateOrder(
      index.introducedEntries,
      createComparator('firstReviewedAt'),
      (entry) => entry.firstReviewedAt !== null,
    ),
    entryCountBySongId,
  };
}

let latestIndex = EMPTY_VOCAB_INDEX;

/** A memoized selector for useSyncStore. The index is empty until the device has all records. */
export function selectVocabIndex({ status, entriesByWordId }: SyncState): VocabIndex {
  latestIndex = status === 'ready' ? updateVocabIndex(latestIndex, entriesByWordId) : EMPTY_VOCAB_INDEX;
  return latestIndex;
}
