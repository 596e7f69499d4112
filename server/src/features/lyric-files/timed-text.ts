import type { LyricSegment } from './lyric-file-schemas.js';

/** A word time: the text from `offset` (in UTF-16 code units) on is sung at `timeMs`. */
export interface TimeMark {
  offset: number;
  timeMs: number;
}

export interface TimedText {
  text: string;
  marks: TimeMark[];
}

/** One row of text with its times, as every format's parser returns it. */
export interface TimedRow extends TimedText {
  fileLine: number;
  startMs: number;
  /** Null: until the next later row. */
  endMs: number | null;
  /** Set when the format itself declares the row a translation. */
  isTranslation?: boolean;
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r]/);
}

/** Removes the tags that `tagPattern` matches, as its only capturing group, and records their times. */
export function extractMarks(
  source: string,
  tagPattern: RegExp,
  parseTag: (tag: string) => number,
  decodeText: (text: string) => string = (text) => text,
): TimedText {
  const result: TimedText = { text: '', marks: [] };
  source.split(tagPattern).forEach((part, index) => {
    const isTag = index % 2 === 1;
    if (isTag) result.marks.push({ offset: result.text.length, timeMs: parseTag(part) });
    // Enhanced LRC has a space on each side of a tag, which together separate two words once.
    else result.text += decodeText(result.text.endsWith(' ') ? part.trimStart() : part);
  });
  return result;
}

/** Removes `prefixLength` leading code units and the outer white space, keeping the marks aligned. */
export function trimTimedText(source: TimedText, prefixLength = 0): TimedText {
  const remainder = source.text.slice(prefixLength).trimStart();
  const removedLength = source.text.length - remainder.length;
  const text = remainder.trimEnd();
  const marks = source.marks.map(({ offset, timeMs }) => ({
    offset: Math.min(Math.max(offset - removedLength, 0), text.length),
    timeMs,
  }));
  return { text, marks };
}

export function joinTimedTexts(sources: TimedText[]): TimedText {
  const result: TimedText = { text: '', marks: [] };
  for (const { text, marks } of sources) {
    if (result.text !== '') result.text += ' ';
    for (const { offset, timeMs } of marks)
      result.marks.push({ offset: offset + result.text.length, timeMs });
    result.text += text;
  }
  return result;
}

/** Returns undefined when no mark precedes any text, which means that the line has no word times. */
export function createSegments(
  { text, marks }: TimedText,
  startMs: number,
  endMs: number | null,
): LyricSegment[] | undefined {
  if (!marks.some(({ offset }) => offset > 0 && offset < text.length)) return undefined;
  const boundaries = [{ offset: 0, timeMs: startMs }, ...marks];
  return boundaries
    .map(({ offset, timeMs }, index) => {
      const next = boundaries[index + 1];
      return { text: text.slice(offset, next?.offset), startMs: timeMs, endMs: next?.timeMs ?? endMs };
    })
    .filter((segment) => segment.text !== '');
}
