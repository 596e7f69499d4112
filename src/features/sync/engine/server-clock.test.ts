import { getEditTime, measureClock, stampEdit } from './server-clock';
import type { Mutation } from './sync-types';

const clock = { offsetMs: 9000, serverTimeMs: 10_000 };

function createMutation(stamp: ReturnType<typeof stampEdit>): Mutation {
  return { id: 'mutation', edit: { type: 'deleteWord', wordId: 'word' }, ...stamp };
}

it('measures the offset at the midpoint of the request', () => {
  expect(measureClock(new Date(10_000).toISOString(), 900, 1100)).toEqual(clock);
});

it('orders two edits of the same millisecond', () => {
  const first = createMutation(stampEdit(clock, 2000, undefined));

  expect(stampEdit(clock, 2000, first).editedAtMs).toBe(first.editedAtMs + 1);
});

it('applies the offset once when the measurement was lost between two edits', () => {
  const first = createMutation(stampEdit(clock, 2000, undefined));

  const second = createMutation(stampEdit(null, 3000, first));

  expect(getEditTime(second, clock)).toBe(12_000);
});
