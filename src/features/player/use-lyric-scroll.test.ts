import { getRestTop } from './use-lyric-scroll';

it('rests a row 42% down the free space of the list', () => {
  expect(getRestTop(600, 100)).toBeCloseTo(210);
});

it('keeps the beginning of a row that is taller than the list in view', () => {
  expect(getRestTop(300, 700)).toBeGreaterThan(0);
});
