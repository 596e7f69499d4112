import fc from 'fast-check';

import { createVocabEntry } from '@test/sync-fixture';

import { LayeredMap } from './engine/layered-map';
import { EMPTY_VOCAB_INDEX, updateVocabIndex } from './vocab-index';

const timestamp = fc.nat(20).map((dayIndex) => new Date(Date.UTC(2026, 0, dayIndex)).toISOString());
const entryFields = fc.record({
  createdAt: timestamp,
  dueAt: timestamp,
  firstReviewedAt: fc.option(timestamp, { freq: 2 }),
  sourceSongId: fc.constantFrom(null, 'song-1', 'song-2'),
});
const change = fc
  .tuple(fc.nat(150).map(String), fc.option(entryFields, { nil: undefined }))
  .map(([wordId, fields]) => [wordId, fields && createVocabEntry({ wordId, ...fields })] as const);

it('equals an index built from scratch after any sequence of changes', () => {
  fc.assert(
    fc.property(fc.array(fc.array(change, { maxLength: 130, size: 'max' }), { maxLength: 5 }), (batches) => {
      const { entriesByWordId, ...actual } = batches.reduce(
        (index, batch) => updateVocabIndex(index, index.entriesByWordId.withChanges(new Map(batch))),
        EMPTY_VOCAB_INDEX,
      );

      expect(updateVocabIndex(EMPTY_VOCAB_INDEX, entriesByWordId)).toEqual({ entriesByWordId, ...actual });
    }),
    { seed: 1, numRuns: 25 },
  );
});

it('reads only a few of 20,000 entries after one changes', () => {
  const readWordIds = new Set<string>();
  const entries = Array.from({ length: 20_000 }, (_value, index) => {
    const entry = new Proxy(createVocabEntry({ wordId: String(index) }), {
      get(target, name) {
        readWordIds.add(target.wordId);
        return Reflect.get(target, name);
      },
    });
    return [String(index), entry] as const;
  });
  const index = updateVocabIndex(EMPTY_VOCAB_INDEX, new LayeredMap(new Map(entries)));
  const changes = new Map([['7', createVocabEntry({ wordId: '7', intervalDays: 1 })]]);
  readWordIds.clear();

  const { scheduledEntries } = updateVocabIndex(index, index.entriesByWordId.withChanges(changes));

  expect(readWordIds.size).toBeLessThan(100);
  expect(scheduledEntries).toEqual([changes.get('7')]);
});
