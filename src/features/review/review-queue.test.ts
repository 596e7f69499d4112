import fc from 'fast-check';

import { LayeredMap } from '@/features/sync/engine/layered-map';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { EMPTY_VOCAB_INDEX, updateVocabIndex } from '@/features/sync/vocab-index';
import { createVocabEntry } from '@test/sync-fixture';

import { getReviewQueue } from './review-queue';
import { applyGrade, GRADES } from './schedule';

const NOW = new Date(2026, 2, 1, 12);
const getTimestamp = (hourOffset: number) => new Date(NOW.getTime() + hourOffset * 3_600_000).toISOString();

function createIndex(entries: Partial<VocabEntry>[]) {
  const pairs = entries.map((fields, index) => {
    const entry = createVocabEntry({ wordId: String(index), ...fields });
    return [entry.wordId, entry] as const;
  });
  return updateVocabIndex(EMPTY_VOCAB_INDEX, new LayeredMap(new Map(pairs)));
}

function createSchedule(dueHourOffset: number, firstReviewHourOffset = -100) {
  return {
    intervalDays: 1,
    dueAt: getTimestamp(dueHourOffset),
    firstReviewedAt: getTimestamp(firstReviewHourOffset),
  };
}

it('puts the most overdue card before new ones', () => {
  const index = createIndex([{}, createSchedule(-1), { ...createSchedule(-5), wordId: 'overdue' }]);

  expect(getReviewQueue(index, NOW, 20)).toMatchObject({ dueCount: 3, nextEntry: { wordId: 'overdue' } });
});

it('counts the cards first graded since local midnight against the limit', () => {
  const index = createIndex([{}, {}, {}, createSchedule(9, -12), createSchedule(9, -12.01)]);

  expect(getReviewQueue(index, NOW, 3)).toMatchObject({ dueCount: 2, deferredNewCount: 1 });
});

it('never limits cards that are already scheduled', () => {
  const index = createIndex([createSchedule(-1, -2), createSchedule(-1, -2)]);

  expect(getReviewQueue(index, NOW, 1).dueCount).toBe(2);
});

it('reports the earliest future card as the next due time', () => {
  const index = createIndex([createSchedule(30), createSchedule(3)]);

  expect(getReviewQueue(index, NOW, 20).nextDueAt).toEqual(new Date(getTimestamp(3)));
});

it('reports midnight as the next due time when new cards are deferred', () => {
  const index = createIndex([{}, createSchedule(30, -1)]);

  expect(getReviewQueue(index, NOW, 1).nextDueAt).toEqual(new Date(2026, 2, 2));
});

it('yields exactly dueCount cards, whatever the grades', () => {
  const hourOffset = fc.integer({ min: -48, max: 48 });
  const schedule = fc.tuple(hourOffset, fc.nat(48)).map(([due, age]) => createSchedule(due, -age));
  const entries = fc.array(fc.oneof(fc.constant({}), schedule), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(entries, fc.nat(12), fc.constantFrom(...GRADES), (fields, limit, grade) => {
      let index = createIndex(fields);
      let queue = getReviewQueue(index, NOW, limit);
      const expectedCount = queue.dueCount;
      let gradedCount = 0;

      for (; queue.nextEntry; gradedCount += 1) {
        const entry = { ...queue.nextEntry, ...applyGrade(queue.nextEntry, grade, NOW) };
        index = updateVocabIndex(index, index.entriesByWordId.withChanges(new Map([[entry.wordId, entry]])));
        queue = getReviewQueue(index, NOW, limit);
      }

      expect(gradedCount).toBe(expectedCount);
    }),
    { seed: 1 },
  );
});
