import { createDraftLine } from '@test/draft-fixtures';

import type { DraftLine } from './draft-types';
import {
  formatTimestamp,
  getLineRange,
  markLineEnd,
  markLineStart,
  nudgeLineEdge,
  shiftAllLines,
} from './timing-edits';

const DURATION_MS = 60_000;

function createLines(...times: [number | null, number | null][]) {
  return times.map(([startMs, endMs], index) => createDraftLine(`line-${index}`, { startMs, endMs }));
}

function listTimes(lines: DraftLine[]) {
  return lines.map(({ startMs, endMs }) => `${startMs}-${endMs}`);
}

it('ends an open line at the next timed line', () => {
  const lines = createLines([1000, null], [null, null], [5000, null]);
  expect(getLineRange(lines, 0, DURATION_MS)).toEqual({ startMs: 1000, endMs: 5000 });
});

it('stops a shift when the first line reaches 0', () => {
  const lines = shiftAllLines(createLines([300, 2000], [null, null], [4000, null]), -1000);
  expect(listTimes(lines)).toEqual(['0-1700', 'null-null', '3700-null']);
});

it('shifts word times with their line', () => {
  const line = createDraftLine('a', {
    startMs: 1000,
    segments: [{ text: '我还', startMs: 1000, endMs: 1500 }],
  });
  expect(shiftAllLines([line], 100)[0]?.segments).toEqual([{ text: '我还', startMs: 1100, endMs: 1600 }]);
});

it('moves both edges where two lines touch', () => {
  const lines = nudgeLineEdge(createLines([0, 2000], [2000, 4000]), 1, 'startMs', -100, DURATION_MS);
  expect(listTimes(lines)).toEqual(['0-1900', '1900-4000']);
});

it('opens a gap when an open end moves earlier', () => {
  const lines = nudgeLineEdge(createLines([0, null], [2000, 4000]), 0, 'endMs', -100, DURATION_MS);
  expect(listTimes(lines)).toEqual(['0-1900', '2000-4000']);
});

it('refuses a nudge that would leave a line no length', () => {
  const lines = createLines([1000, 1100]);
  expect(nudgeLineEdge(lines, 0, 'startMs', 100, DURATION_MS)).toBe(lines);
});

it('lets a nudge repair a line that ends before it starts', () => {
  expect(listTimes(nudgeLineEdge(createLines([1000, 500]), 0, 'endMs', 100, DURATION_MS))).toEqual([
    '1000-600',
  ]);
});

it('reopens the previous end when a tap falls before it', () => {
  expect(listTimes(markLineStart(createLines([0, 3000], [3000, 5000]), 1, 2500.4))).toEqual([
    '0-null',
    '2500-null',
  ]);
});

it('ignores an end that is marked before the start', () => {
  expect(listTimes(markLineEnd(createLines([3000, null]), 0, 2000))).toEqual(['3000-null']);
});

it.each([
  [24_100, '0:24.10'],
  [59_996, '1:00.00'],
  [605_050, '10:05.05'],
])('formats %i ms as %s', (timeMs, expectedText) => {
  expect(formatTimestamp(timeMs)).toBe(expectedText);
});
