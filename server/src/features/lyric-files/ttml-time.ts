import type { Element } from '@xmldom/xmldom';

import { LyricFileError, quoteExcerpt } from './lyric-file-error.js';

const PARAMETER_NAMESPACE = 'http://www.w3.org/ns/ttml#parameter';
const DEFAULT_FRAME_RATE = 30;
const OFFSET_TIME_PATTERN = /^(\d+(?:\.\d+)?)(h|ms|m|s|f|t)?$/;
const CLOCK_TIME_PATTERN = /^(?:(\d+):)?(\d+):([0-5]?\d(?:\.\d+)?)(?::(\d+))?$/;

export interface Interval {
  startMs: number | null;
  endMs: number | null;
}

function getRate(element: Element, name: string): number {
  return Number(element.ownerDocument?.documentElement?.getAttributeNS(PARAMETER_NAMESPACE, name));
}

function parseTime(element: Element, attribute: string): number | null {
  const value = element.getAttribute(attribute)?.trim();
  if (value === undefined) return null;
  const frameMs = 1000 / (getRate(element, 'frameRate') || DEFAULT_FRAME_RATE);
  const tickMs = 1000 / (getRate(element, 'tickRate') || 1);

  const offsetTime = OFFSET_TIME_PATTERN.exec(value);
  const clockTime = CLOCK_TIME_PATTERN.exec(value);
  let timeMs = NaN;
  if (offsetTime) {
    const unitMs: Record<string, number> = { h: 3_600_000, m: 60_000, s: 1000, ms: 1, f: frameMs, t: tickMs };
    timeMs = Number(offsetTime[1]) * (unitMs[offsetTime[2] ?? 's'] ?? NaN);
  } else if (clockTime) {
    const [, hours = 0, minutes, seconds, frames = 0] = clockTime;
    timeMs =
      ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 + Number(frames) * frameMs;
  }
  if (Number.isSafeInteger(Math.round(timeMs))) return Math.round(timeMs);
  const message = `${attribute}=${quoteExcerpt(value)} is not a time. Use hh:mm:ss.mmm, or a number of s or ms.`;
  throw new LyricFileError('invalid_timestamp', message, element.lineNumber);
}

/** The element's own `begin`, `end` and `dur`, counted from `originMs`. */
export function parseInterval(element: Element, originMs: number): Interval {
  const [beginMs, endMs, durationMs] = ['begin', 'end', 'dur'].map((name) => parseTime(element, name));
  const startMs = typeof beginMs === 'number' ? originMs + beginMs : null;
  if (typeof endMs === 'number') return { startMs, endMs: originMs + endMs };
  return { startMs, endMs: typeof durationMs === 'number' ? (startMs ?? originMs) + durationMs : null };
}

/**
 * TTML counts a child's times from its parent's start, but karaoke files write absolute times at every
 * level. Children are absolute when all of them, read that way, begin within the parent.
 */
export function getChildOriginMs(children: Element[], { startMs, endMs }: Interval): number {
  if (startMs === null) return 0;
  const isAbsolute = children
    .map((child) => parseInterval(child, 0).startMs)
    .every((beginMs) => beginMs === null || (beginMs >= startMs - 1000 && beginMs <= (endMs ?? Infinity)));
  const startsAtZero = children.some((child) => parseInterval(child, 0).startMs === 0);
  return isAbsolute && !startsAtZero ? 0 : startMs;
}
