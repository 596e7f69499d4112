import fc from 'fast-check';

import { countSungTokens, findLineIndex, findNextBoundaryMs, type TimedLine } from './timeline';

const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 200 };

const linesArbitrary = fc
  .array(fc.record({ gapMs: fc.nat(500), durationMs: fc.integer({ min: 2, max: 900 }) }))
  .map((spans): TimedLine[] => {
    let endMs = 0;
    return spans.map(({ gapMs, durationMs }) => {
      const startMs = endMs + gapMs;
      endMs = startMs + durationMs;
      return { startMs, endMs, tokens: [{ startMs }, {}, { startMs: endMs - 1 }] };
    });
  });

function getHighlight(lines: TimedLine[], positionMs: number): [number, number] {
  const lineIndex = findLineIndex(lines, positionMs);
  return [lineIndex, countSungTokens(lines[lineIndex], positionMs)];
}

describe('findLineIndex', () => {
  const lines = [
    { startMs: 1000, endMs: 2000 },
    { startMs: 3000, endMs: 4000 },
  ];

  it.each([
    ['no line before the first', 999, -1],
    ['a line at its startMs', 3000, 1],
    ['the previous line in a gap', 2500, 0],
    ['the last line after the lyrics end', 9000, 1],
  ])('returns %s', (_title, positionMs, expectedIndex) => {
    expect(findLineIndex(lines, positionMs)).toBe(expectedIndex);
  });

  it('agrees with a linear search', () => {
    fc.assert(
      fc.property(linesArbitrary, fc.nat(8000), (timedLines, positionMs) => {
        expect(findLineIndex(timedLines, positionMs)).toBe(
          timedLines.findLastIndex((line) => line.startMs <= positionMs),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('countSungTokens', () => {
  it('returns 0 for a line without word times', () => {
    expect(countSungTokens({ startMs: 0, endMs: 900, tokens: [{}, {}] }, 500)).toBe(0);
  });

  it('includes an untimed token between two sung ones', () => {
    const tokens = [{ startMs: 0 }, {}, { startMs: 400 }, { startMs: 800 }];
    expect(countSungTokens({ startMs: 0, endMs: 900, tokens }, 500)).toBe(3);
  });
});

describe('findNextBoundaryMs', () => {
  it('returns the first position with a different highlight', () => {
    fc.assert(
      fc.property(linesArbitrary, fc.nat(8000), (lines, positionMs) => {
        const boundaryMs = findNextBoundaryMs(lines, positionMs);
        fc.pre(boundaryMs < Infinity);
        expect(getHighlight(lines, boundaryMs - 1)).toEqual(getHighlight(lines, positionMs));
        expect(getHighlight(lines, boundaryMs)).not.toEqual(getHighlight(lines, positionMs));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
