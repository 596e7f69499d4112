import { countLeadingItems } from '@/lib/sorted-array';

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface TimedLine extends TimeRange {
  tokens: readonly { startMs?: number | null }[];
}

/**
 * Returns the last line with startMs <= positionMs, so a gap keeps the previous line.
 * Returns -1 before the first line.
 */
export function findLineIndex(lines: readonly TimeRange[], positionMs: number): number {
  return countLeadingItems(lines, (line) => line.startMs <= positionMs) - 1;
}

/** Counts the tokens up to the last one that has started. A line without word times gives 0. */
export function countSungTokens(line: TimedLine | undefined, positionMs: number): number {
  const tokens = line?.tokens ?? [];
  return tokens.findLastIndex((token) => (token.startMs ?? Infinity) <= positionMs) + 1;
}

/** Returns the next position at which the highlight changes, or Infinity after the last one. */
export function findNextBoundaryMs(lines: readonly TimedLine[], positionMs: number): number {
  const lineIndex = findLineIndex(lines, positionMs);
  const tokenStarts = (lines[lineIndex]?.tokens ?? [])
    .map((token) => token.startMs ?? Infinity)
    .filter((startMs) => startMs > positionMs);
  return Math.min(lines[lineIndex + 1]?.startMs ?? Infinity, ...tokenStarts);
}
