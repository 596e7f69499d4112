export type LyricFileErrorCode =
  | 'invalid_timestamp'
  | 'untimed_line'
  | 'no_timed_lines'
  | 'no_lyrics'
  | 'invalid_lyric_file'
  | 'too_many_lines'
  | 'line_too_long';

const EXCERPT_LENGTH = 40;

/** Refuses a whole file. `line` is the 1-based line in the file. */
export class LyricFileError extends Error {
  constructor(
    readonly code: LyricFileErrorCode,
    message: string,
    readonly line?: number,
  ) {
    super(line === undefined ? message : `Line ${line}: ${message}`);
  }
}

export function quoteExcerpt(text: string): string {
  return `"${text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}"`;
}

export function createNoTimesError(): LyricFileError {
  const message = 'This file has words but no times. Paste it as plain lyrics and time each line.';
  return new LyricFileError('no_timed_lines', message);
}
