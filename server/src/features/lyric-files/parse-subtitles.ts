import { decodeHTMLStrict } from 'entities';
import { parseVTTTimestamp } from 'media-captions';

import { LyricFileError, quoteExcerpt } from './lyric-file-error.js';
import { assertRowCount } from './lyric-limits.js';
import { extractMarks, splitLines, type TimedRow } from './timed-text.js';

const CUE_TIMES_PATTERN = /^(\S+?)\s*-->\s*(\S+)/;
const CUE_NUMBER_PATTERN = /^\d+$/;
// Also matches a mistyped arrow, so that the cue is refused instead of being merged into another.
const TIMING_ROW_PATTERN = /-->|^\d+:\d+:\d+[,.]\d+\s/;
const METADATA_BLOCK_PATTERN = /^(?:WEBVTT|NOTE|STYLE|REGION)(?:\s|$)/;
// The closing tag of ruby text is optional before </ruby>.
const RUBY_TEXT_PATTERN = /<(r[tp])\b[^<>]*>.*?(?:<\/\1>|(?=<\/ruby>)|$)/gi;
const LINE_BREAK_PATTERN = /<br\s*\/?>|\\N/;
const MARKUP_PATTERN = /<\/?[a-z][^<>]*>|\{\\[^{}]*\}/gi;
const WORD_TAG_PATTERN = /<(\d\w?:[\w:.,]{2,12})>/;

type SubtitleFormat = 'srt' | 'vtt';

interface SourceRow {
  text: string;
  fileLine: number;
}

function isTimingRow({ text }: SourceRow): boolean {
  return TIMING_ROW_PATTERN.test(text);
}

/** Any text names a WebVTT cue. In SRT only a number does, so other text before a timing row is a lyric. */
function isCueId(row: SourceRow, format: SubtitleFormat): boolean {
  return format === 'vtt' ? !isTimingRow(row) : CUE_NUMBER_PATTERN.test(row.text);
}

/** Splits at blank lines, and before a timing row (with its cue number) that lacks a blank line. */
function splitBlocks(text: string, format: SubtitleFormat): SourceRow[][] {
  let block: SourceRow[] = [];
  const blocks = [block];
  splitLines(text).forEach((line, index) => {
    const row = { text: line.trim(), fileLine: index + 1 };
    const previousRow = block.at(-1);
    // YouTube and some converters put a row of white space between a cue's times and its text.
    if (row.text === '' && line !== '' && previousRow && isTimingRow(previousRow)) return;

    const isCueStart = isTimingRow(row) && previousRow && (block.length > 1 || !isCueId(previousRow, format));
    if (row.text === '' || isCueStart) {
      block = isCueStart && CUE_NUMBER_PATTERN.test(previousRow.text) ? block.splice(-1) : [];
      blocks.push(block);
    }
    if (row.text !== '') block.push(row);
  });
  return blocks.filter((rows) => rows.length > 0);
}

function createTimeError(text: string, fileLine: number): LyricFileError {
  const message = `${quoteExcerpt(text)} is not a valid time. Use hh:mm:ss.mmm --> hh:mm:ss.mmm.`;
  return new LyricFileError('invalid_timestamp', message, fileLine);
}

function parseTime(time: string, fileLine: number): number {
  const seconds = parseVTTTimestamp(time.replace(',', '.'));
  if (seconds === null) throw createTimeError(time, fileLine);
  return Math.round(seconds * 1000);
}

// The library's file parser skips a malformed cue without always reporting it, so only its time parser is used.
function parseCueTimes({ text, fileLine }: SourceRow): { startMs: number; endMs: number } {
  const [, start, end] = CUE_TIMES_PATTERN.exec(text) ?? [];
  if (!start || !end) throw createTimeError(text, fileLine);
  return { startMs: parseTime(start, fileLine), endMs: parseTime(end, fileLine) };
}

function parseBlock(block: SourceRow[]): TimedRow[] {
  const timingIndex = block.findIndex(isTimingRow);
  const timingRow = block[timingIndex];
  if (!timingRow) {
    const [firstRow] = block;
    if (!firstRow || METADATA_BLOCK_PATTERN.test(firstRow.text)) return [];
    const message = `${quoteExcerpt(firstRow.text)} is outside a timed cue. Add a time row above it, or delete it.`;
    throw new LyricFileError('untimed_line', message, firstRow.fileLine);
  }
  const times = parseCueTimes(timingRow);
  return block.slice(timingIndex + 1).flatMap(({ text, fileLine }) =>
    text
      .replace(RUBY_TEXT_PATTERN, '')
      .split(LINE_BREAK_PATTERN)
      .map((source) => source.replace(MARKUP_PATTERN, ''))
      .map((source) =>
        extractMarks(source, WORD_TAG_PATTERN, (time) => parseTime(time, fileLine), decodeHTMLStrict),
      )
      .map((timedText) => ({ ...timedText, ...times, fileLine })),
  );
}

/** Parses SRT and WebVTT, which differ only in their header blocks and decimal separator. */
export function parseSubtitles(text: string, format: SubtitleFormat): TimedRow[] {
  const blocks = splitBlocks(text, format);
  assertRowCount(blocks.flat().length);
  return blocks.flatMap(parseBlock);
}
