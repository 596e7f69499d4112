import type { TimeRange } from '@/features/playback/timeline';

import type { DraftLine } from './draft-types';

export const NUDGE_STEP_MS = 100;

export type LineEdge = 'startMs' | 'endMs';

/** Resolves an open end to the next timed line's start, else to `durationMs`. Null for an untimed line. */
export function getLineRange(lines: DraftLine[], index: number, durationMs: number): TimeRange | null {
  const line = lines[index];
  if (!line || line.startMs === null) return null;
  const endMs = line.endMs ?? lines.slice(index + 1).find(({ startMs }) => startMs !== null)?.startMs;
  return { startMs: line.startMs, endMs: endMs ?? Math.max(durationMs, line.startMs) };
}

function shiftLine(line: DraftLine, offsetMs: number): DraftLine {
  if (line.startMs === null) return line;
  const shiftTime = (timeMs: number): number => Math.max(0, timeMs + offsetMs);
  return {
    ...line,
    startMs: shiftTime(line.startMs),
    endMs: line.endMs === null ? null : shiftTime(line.endMs),
    segments: line.segments?.map(({ text, startMs, endMs }) => ({
      text,
      startMs: shiftTime(startMs),
      endMs: endMs === null ? null : shiftTime(endMs),
    })),
  };
}

/** Limits a negative `offsetMs` so that the earliest line stops at 0 and no line changes its length. */
export function clampShiftOffset(lines: DraftLine[], offsetMs: number): number {
  return Math.max(offsetMs, 0 - Math.min(...lines.map(({ startMs }) => startMs ?? Infinity)));
}

export function shiftAllLines(lines: DraftLine[], offsetMs: number): DraftLine[] {
  const clampedOffsetMs = clampShiftOffset(lines, offsetMs);
  return lines.map((line) => shiftLine(line, clampedOffsetMs));
}

/** Moves one edge, keeping the line at least one step long. Where two lines touch, both edges move. */
export function nudgeLineEdge(
  lines: DraftLine[],
  index: number,
  edge: LineEdge,
  offsetMs: number,
  durationMs: number,
): DraftLine[] {
  const range = getLineRange(lines, index, durationMs);
  if (!range) return lines;
  const timeMs = Math.max(0, range[edge] + offsetMs);
  const nudgedRange = { ...range, [edge]: timeMs };
  const lengthMs = nudgedRange.endMs - nudgedRange.startMs;
  if (lengthMs < NUDGE_STEP_MS && lengthMs < range.endMs - range.startMs) return lines;

  const isStart = edge === 'startMs';
  const neighborIndex = isStart ? index - 1 : index + 1;
  const neighborEdge = isStart ? 'endMs' : 'startMs';
  // An end that moves earlier opens a gap instead.
  const movesNeighbor = (isStart || offsetMs > 0) && lines[neighborIndex]?.[neighborEdge] === range[edge];
  return lines.map((line, lineIndex) => {
    if (lineIndex === index) return { ...line, [edge]: timeMs };
    return movesNeighbor && lineIndex === neighborIndex ? { ...line, [neighborEdge]: timeMs } : line;
  });
}

/** Starts a line at `positionMs` with an open end, and ends the previous line there at the latest. */
export function markLineStart(lines: DraftLine[], index: number, positionMs: number): DraftLine[] {
  const startMs = Math.round(positionMs);
  return lines.map((line, lineIndex) => {
    if (lineIndex === index) {
      return { ...shiftLine(line, startMs - (line.startMs ?? startMs)), startMs, endMs: null };
    }
    return lineIndex === index - 1 && (line.endMs ?? 0) > startMs ? { ...line, endMs: null } : line;
  });
}

/** Ignores a position that is not after the line's start. */
export function markLineEnd(lines: DraftLine[], index: number, positionMs: number): DraftLine[] {
  const endMs = Math.round(positionMs);
  return lines.map((line, lineIndex) =>
    lineIndex === index && endMs > (line.startMs ?? Infinity) ? { ...line, endMs } : line,
  );
}

/** Formats milliseconds as m:ss.cc. */
export function formatTimestamp(timeMs: number): string {
  const centisecondCount = Math.round(timeMs / 10);
  const seconds = ((centisecondCount % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${Math.floor(centisecondCount / 6000)}:${seconds}`;
}
