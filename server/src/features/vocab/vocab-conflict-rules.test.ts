import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyDelete, applySave, applySchedule } from './vocab-conflict-rules.js';

const content = { wordId: 'word', origin: 'manual', lookupCount: 0 };

function applyEdit(entry, { type, timeMs }) {
  const editTime = new Date(timeMs);
  if (type === 'save') return applySave(entry, content, editTime);
  if (type === 'delete') return applyDelete(entry, editTime);
  return applySchedule(entry, { intervalDays: timeMs }, editTime);
}

function getOutcome(edits) {
  const { isDeleted, intervalDays, updatedAt } = edits.reduce(
    applyEdit,
    applySave(undefined, content, new Date(0)),
  );
  return { isDeleted, intervalDays, updatedAt };
}

it('reaches the same entry in whatever order the edits arrive', () => {
  const editsArbitrary = fc.uniqueArray(
    fc.record({
      type: fc.constantFrom('save', 'review', 'delete'),
      timeMs: fc.integer({ min: 1, max: 100 }),
    }),
    { selector: (edit) => edit.timeMs },
  );

  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      expect(getOutcome(edits)).toEqual(
        getOutcome(edits.toSorted((first, second) => first.timeMs - second.timeMs)),
      );
    }),
    { seed: 3, numRuns: 1000 },
  );
});
