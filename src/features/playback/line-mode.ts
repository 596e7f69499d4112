import { findLineIndex, type TimeRange } from './timeline';

/** What playback does at the end of a line: go on, repeat the line, or pause for shadowing. */
export type LineMode = 'continuous' | 'loop' | 'pause';

/** Returns the line at whose end lineMode next acts, or null when playback runs to the song's end. */
export function selectLineRange(
  lines: readonly TimeRange[],
  positionMs: number,
  lineMode: LineMode,
): TimeRange | null {
  switch (lineMode) {
    case 'continuous':
      return null;
    case 'loop':
      return lines[Math.max(0, findLineIndex(lines, positionMs))] ?? null;
    case 'pause':
      return lines.find((line) => line.endMs > positionMs) ?? null;
  }
}
