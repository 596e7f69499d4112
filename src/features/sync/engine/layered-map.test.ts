import fc from 'fast-check';

import { LayeredMap } from './layered-map';

const changeBatches = fc.array(
  fc.array(fc.tuple(fc.nat(900).map(String), fc.option(fc.nat(3), { nil: undefined })), {
    maxLength: 400,
    size: 'max',
  }),
  { maxLength: 6 },
);

function applyBatch(map: Map<string, number>, batch: [string, number | undefined][]) {
  const entries = [...new Map([...map, ...batch])].filter(([, value]) => value !== undefined);
  return new Map(entries as [string, number][]);
}

it('holds what a Map holds after the same changes, across merges into a new base', () => {
  fc.assert(
    fc.property(changeBatches, (batches) => {
      const expected = batches.reduce(applyBatch, new Map());
      const actual = batches.reduce(
        (map, batch) => map.withChanges(new Map(batch)),
        new LayeredMap<number>(),
      );

      expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
      expect(actual.size).toBe(expected.size);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('lists exactly the keys that differ between two versions', () => {
  const allKeys = Array.from({ length: 901 }, (_value, index) => String(index));
  fc.assert(
    fc.property(changeBatches, (batches) => {
      let previous = new LayeredMap<number>();
      for (const batch of batches) {
        const next = previous.withChanges(new Map(batch));
        const expectedKeys = allKeys.filter((key) => previous.get(key) !== next.get(key));

        expect(next.listChangedKeys(previous).sort()).toEqual(expectedKeys.sort());
        previous = next;
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('leaves the previous version unchanged', () => {
  const previous = new LayeredMap(new Map([['a', 1]]));

  previous.withChanges(new Map([['a', undefined]]));

  expect([...previous]).toEqual([['a', 1]]);
});
