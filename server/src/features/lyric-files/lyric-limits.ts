import { limits } from '../../limits.js';
import { isWithinLength } from '../../text/text-length.js';
import { LyricFileError, quoteExcerpt } from './lyric-file-error.js';

/** One line may take several rows: a cue number, times, the lyric, pinyin, a translation and a blank. */
const MAX_ROW_COUNT = limits.linesPerSong * 8;

function createLineCountError(): LyricFileError {
  return new LyricFileError('too_many_lines', `The file has more than ${limits.linesPerSong} lyric lines.`);
}

/** Refuses a file that is far past the line limit before the work of parsing it. */
export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw createLineCountError();
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > limits.linesPerSong) throw createLineCountError();
}

export function assertTextLength(text: string, maxLength: number, fileLine: number | undefined): void {
  if (isWithinLength(text, maxLength)) return;
  throw new LyricFileError(
    'line_too_long',
    `${quoteExcerpt(text)} is longer than ${maxLength} characters.`,
    fileLine,
  );
}
