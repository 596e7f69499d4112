import { decodeHTMLStrict } from 'entities';
import { parseText, parseVTTTimestamp } from 'media-captions';
import { LyricFileError, quoteExcerpt } from './lyric-file-error.js';
import { assertRowCount } from './lyric-limits.js';
import { extractMarks, splitLines, type TimedRow } from './timed-text.js';

const TIMING_SEPARATOR = '-->';
// Also matches a mistyped arrow, so that the cue is refused instead of being merged into another.
const TIMING_ROW_PATTERN = /-->|^\d+:\d+:\d+[,.]\d+\s/;
const METADATA_BLOCK_PATTERN = /^(?:WEBVTT|NOTE|STYLE|REGION)(?:\s|$)/;
const RUBY_TEXT_PATTERN = /<(r[tp])\b[^<>]*>[^<]*(?:<\/\1>)?/gi;
const LINE_BREAK_PATTERN = /<br\s*\/?>|\\N/;
const MARKUP_PATTERN = /<\/?[a-z][^<>]*>|\{\\[^{}]*\}/gi;
const WORD_TAG_PATTERN = /<(\d\w?:[\w:.,]{2,12})>/;

interface SourceRow {
  text: string;
  fileLine: number;
}

function isTimingRow({ text }: SourceRow): boolean {
  return TIMING_ROW_PATTERN.test(text);
}

/** Splits at blank lines, and before a timing row (with its cue number) that lacks a blank line. */
function splitBlocks(text: string): SourceRow[][] {
  let block: SourceRow[] = [];
  const blocks = [block];
  splitLines(text).forEach((line, index) => {
    const row = { text: line.trim(), fileLine: index + 1 };
    const isCueStart = isTimingRow(row) && block.length > 0 && (block.length > 1 || !isCueId(block[0]));
    if (row.text === '' || isCueStart) {
      const hasCueNumber = isCueStart && /^\d+$/.test(block.at(-1)?.text ?? '');
      block = hasCueNumber ? block.splice(-1) : [];
      blocks.push(block);
    }
    if (row.text !== '') block.push(row);
  });
  return blocks.filter((rows) => rows.length > 0);
}

function isCueId(row: SourceRow | undefined): boolean {
  return row !== undefined && !isTimingRow(row);
}

function createTimeError(time: string, fileLine: number): LyricFileError {
  const message = `${quoteExcerpt(time)} is not a valid time. Use hh:mm:ss.mmm --> hh:mm:ss.mmm, with the end after the start.`;
  return new LyricFileError('invalid_timestamp', message, fileLine);
}

function parseWordTime(time: string, fileLine: number): number {
  const seconds = parseVTTTimestamp(time.replace(',', '.'));
  if (seconds === null) throw createTimeError(time, fileLine);
  return Math.round(seconds * 1000);
}

// media-captions skips a malformed cue without always reporting it, so each one is parsed alone.
async function parseCueTimes({ text, fileLine }: SourceRow): Promise<{ startMs: number; endMs: number }> {
  const timing = text.replace(TIMING_SEPARATOR, ` ${TIMING_SEPARATOR} `);
  const [cue] = (await parseText(timing, { type: 'srt', errors: false })).cues;
  if (!cue) throw createTimeError(text, fileLine);
  return { startMs: Math.round(cue.startTime * 1000), endMs: Math.round(cue.endTime * 1000) };
}

async function parseBlock(block: SourceRow[]): Promise<TimedRow[]> {
  const timingIndex = block.findIndex(isTimingRow);
  const timingRow = block[timingIndex];
  if (!timingRow) {
    const [firstRow] = block;
    if (!firstRow || METADATA_BLOCK_PATTERN.test(firstRow.text)) return [];
    const message = `${quoteExcerpt(firstRow.text)} is outside a timed cue. Add a time row above it, or delete it.`;
    throw new LyricFileError('untimed_line', message, firstRow.fileLine);
  }
  const times = await parseCueTimes(timingRow);
  return block.slice(timingIndex + 1).flatMap(({ text, fileLine }) =>
    text
      .replace(RUBY_TEXT_PATTERN, '')
      .split(LINE_BREAK_PATTERN)
      .map((source) => source.replace(MARKUP_PATTERN, ''))
      .map((source) =>
        extractMarks(source, WORD_TAG_PATTERN, (time) => parseWordTime(time, fileLine), decodeHTMLStrict),
      )
      .map((timedText) => ({ ...timedText, ...times, fileLine })),
  );
}

/** Parses SRT and WebVTT, which differ only in their header blocks and decimal separator. */
export async function parseSubtitles(text: string): Promise<TimedRow[]> {
  const rows: TimedRow[][] = [];
  const blocks = splitBlocks(text);
  assertRowCount(blocks.flat().length);
  for (const block of blocks) rows.push(await parseBlock(block));
  return rows.flat();
}
