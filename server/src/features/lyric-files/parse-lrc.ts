import { createNoTimesError, LyricFileError, quoteExcerpt } from './lyric-file-error.js';
import type { OmittedRow } from './lyric-file-schemas.js';
import { assertRowCount, assertTextLength } from './lyric-limits.js';
import { isCredit, isSectionLabel } from './row-classification.js';
import { extractMarks, splitLines, type TimedRow, trimTimedText } from './timed-text.js';

const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?:[.:](\d{1,3}))?$/;
// Wider than TIME_PATTERN, so that a mistyped time is refused instead of becoming lyric text.
const TIME_TAG = String.raw`\s?(?:-?\w?\d\w{0,3}[:：.;][\w:：.,;]{1,12}|\w{1,3}[:：]\d\w?[.:]\w{1,3})\s?`;
const LEADING_TIME_TAG_PATTERN = new RegExp(String.raw`^\[(${TIME_TAG})\]\s*`);
const WORD_TAG_PATTERN = /[[<](\d\w{0,2}:\w{1,3}(?:[.:,]\w{1,4})?)[\]>]/;
const ID_TAG_PATTERN = /^\[\s?([a-z_#][\w-]{0,19})\s?[:：]((?:[^[\]]|\[[^[\]]*\])*)\]\s*/i;
const BROKEN_TIME_TAG_PATTERN = /^[[［【(]?\s?\w{0,3}\d[:：]\d\S{0,8}|^\[\d\S{0,10}/;
const COMMENT_PATTERN = /^(?:#|\/\/|\{".*\}$)/;
const STANDARD_ID_TAG_KEYS = new Set(['ti', 'ar', 'al', 'au', 'by', 're', 've', 'length', 'offset']);
/** Room for a word tag on each side of every character of the longest line. */
const MAX_ROW_LENGTH = 8000;

interface LrcDocument {
  idTags: Map<string, { value: string; fileLine: number }>;
  rows: TimedRow[];
  untimedRows: { text: string; fileLine: number }[];
}

function createTimeError(tag: string, fileLine: number): LyricFileError {
  return new LyricFileError(
    'invalid_timestamp',
    `${quoteExcerpt(tag)} is not a time. Use [mm:ss.xx].`,
    fileLine,
  );
}

function parseTime(time: string, fileLine: number): number {
  const match = TIME_PATTERN.exec(time.trim());
  if (!match) throw createTimeError(`[${time}]`, fileLine);
  const [, minutes, seconds, fraction = ''] = match;
  return Number(minutes) * 60_000 + Number(seconds) * 1000 + Number(fraction.padEnd(3, '0'));
}

/** Creates one row per start time. Word times belong to the first, and move with each repetition. */
function createRows(source: string, startTimes: number[], fileLine: number): TimedRow[] {
  const { text, marks } = trimTimedText(
    extractMarks(source, WORD_TAG_PATTERN, (time) => parseTime(time, fileLine)),
  );
  const firstMarkMs = marks[0]?.timeMs ?? 0;
  const sortedTimes = [...new Set(startTimes)].sort((left, right) => left - right);
  const referenceMs = sortedTimes.findLast((startMs) => startMs <= firstMarkMs) ?? sortedTimes[0] ?? 0;
  const closingMark = marks.find(({ offset }) => offset === text.length);
  return sortedTimes.map((startMs) => {
    const shiftMs = startMs - referenceMs;
    return {
      fileLine,
      text,
      marks: marks.map(({ offset, timeMs }) => ({ offset, timeMs: timeMs + shiftMs })),
      startMs,
      endMs: closingMark ? closingMark.timeMs + shiftMs : null,
    };
  });
}

function readLine(document: LrcDocument, line: string, fileLine: number): void {
  const startTimes: number[] = [];
  let remainder = line.trim();
  assertTextLength(remainder, MAX_ROW_LENGTH, fileLine);
  for (;;) {
    const timeTag = LEADING_TIME_TAG_PATTERN.exec(remainder);
    const idTag = ID_TAG_PATTERN.exec(remainder);
    const [tag = '', key = '', value = ''] = idTag ?? [];
    // [ver:1.2] has the shape of a mistyped time tag, so a key that is not standard needs a row with no lyric.
    const isAmbiguous = startTimes.length > 0 || (timeTag !== null && tag !== remainder);
    if (idTag && (STANDARD_ID_TAG_KEYS.has(key.toLowerCase()) || !isAmbiguous)) {
      document.idTags.set(key.toLowerCase(), { value: value.trim(), fileLine });
      remainder = remainder.slice(tag.length);
    } else if (timeTag) {
      startTimes.push(parseTime(timeTag[1] ?? '', fileLine));
      remainder = remainder.slice(timeTag[0].length);
    } else break;
  }
  const brokenTag = BROKEN_TIME_TAG_PATTERN.exec(remainder)?.[0];
  if (startTimes.length === 0 && brokenTag) throw createTimeError(brokenTag, fileLine);
  assertRowCount(document.rows.length + document.untimedRows.length + startTimes.length);
  if (startTimes.length > 0) document.rows.push(...createRows(remainder, startTimes, fileLine));
  else if (remainder !== '') document.untimedRows.push({ text: remainder, fileLine });
}

function getOffsetMs({ idTags }: LrcDocument): number {
  const offsetTag = idTags.get('offset');
  if (!offsetTag) return 0;
  const value = offsetTag.value.replace(/\s/g, '');
  if (/^(?:[+-]?\d{1,7})?$/.test(value)) return Number(value);
  const message = `offset ${quoteExcerpt(value)} is not a whole number of milliseconds.`;
  throw new LyricFileError('invalid_timestamp', message, offsetTag.fileLine);
}

function findTitleRow({ idTags, rows }: LrcDocument): TimedRow | undefined {
  const [title, artist] = [idTags.get('ti')?.value, idTags.get('ar')?.value];
  const firstRow = rows.find(({ text }) => text !== '' && !isCredit(text));
  return title && artist && firstRow?.text === `${title} - ${artist}` ? firstRow : undefined;
}

function omitUntimedRow({ text, fileLine }: { text: string; fileLine: number }): OmittedRow {
  if (isCredit(text)) return { line: fileLine, text, reason: 'credit' };
  if (isSectionLabel(text) || COMMENT_PATTERN.test(text)) return { line: fileLine, text, reason: 'comment' };
  const message = `${quoteExcerpt(text)} has no time. Add [mm:ss.xx] before it, or delete it.`;
  throw new LyricFileError('untimed_line', message, fileLine);
}

export function removeIdTags(line: string): string {
  return line.replace(ID_TAG_PATTERN, '');
}

export function parseLrc(text: string): { rows: TimedRow[]; omittedRows: OmittedRow[]; offsetMs: number } {
  const document: LrcDocument = { idTags: new Map(), rows: [], untimedRows: [] };
  splitLines(text).forEach((line, index) => {
    readLine(document, line, index + 1);
  });
  if (document.untimedRows.length > 0 && document.rows.every((row) => row.text === '')) {
    throw createNoTimesError();
  }

  const omittedRows = document.untimedRows.map(omitUntimedRow);
  const titleRow = findTitleRow(document);
  if (titleRow) omittedRows.push({ line: titleRow.fileLine, text: titleRow.text, reason: 'title' });
  return {
    rows: document.rows.filter((row) => row !== titleRow),
    omittedRows,
    offsetMs: getOffsetMs(document),
  };
}
