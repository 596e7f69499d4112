import { clamp } from 'es-toolkit';

import type { LyricSegment } from '../lyric-files/lyric-file-schemas.js';
import type { TimedToken } from '../songs/song-schemas.js';
import type { TimedDraftLine } from './draft-validation.js';

/** A line may be nudged this far into its word times before they count as belonging to another timing. */
const MAX_DRIFT_MS = 1000;

interface Interval {
  startMs: number;
  endMs: number;
}

function areSegmentsUsable(segments: LyricSegment[], line: TimedDraftLine): boolean {
  return (
    segments.map(({ text }) => text).join('') === line.hanzi &&
    segments.every(
      ({ startMs }, index) =>
        startMs >= (segments[index - 1]?.startMs ?? line.startMs - MAX_DRIFT_MS) &&
        startMs <= line.endMs + MAX_DRIFT_MS,
    )
  );
}

/** Divides each segment's time evenly among its characters. */
function listCharacterIntervals(segments: LyricSegment[], line: TimedDraftLine): Interval[] {
  return segments.flatMap((segment, index) => {
    const characters = [...segment.text];
    const startMs = clamp(segment.startMs, line.startMs, line.endMs);
    const latestEndMs = clamp(segments[index + 1]?.startMs ?? line.endMs, startMs, line.endMs);
    const stepMs = (clamp(segment.endMs ?? latestEndMs, startMs, latestEndMs) - startMs) / characters.length;
    return characters.map((_, offset) => ({
      startMs: Math.round(startMs + offset * stepMs),
      endMs: Math.round(startMs + (offset + 1) * stepMs),
    }));
  });
}

/** Gives each token its word times. A line whose text or timing no longer fits its segments gets none. */
export function applyWordTimes(line: TimedDraftLine): TimedToken[] {
  if (!line.segments || !areSegmentsUsable(line.segments, line)) return line.tokens;
  const intervals = listCharacterIntervals(line.segments, line);
  return line.tokens.map((token) => {
    const tokenIntervals = intervals.splice(0, [...token.text].length);
    return { ...token, startMs: tokenIntervals[0]?.startMs, endMs: tokenIntervals.at(-1)?.endMs };
  });
}
