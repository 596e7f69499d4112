import { decodeText, TextEncodingError } from '../../text/decode-text.js';
import { LyricFileError, type LyricFileErrorCode } from './lyric-file-error.js';
import type { ImportedLyrics } from './lyric-file-schemas.js';
import { parseLyrics, parseTimedLyrics } from './parse-lyrics.js';

export interface LyricTask {
  /** The bytes of a file, or pasted text. */
  source: Uint8Array | string;
  isUntimedAllowed: boolean;
}

/** A refusal is returned, because an error loses its fields when it crosses threads. */
export type LyricTaskResult =
  { lyrics: ImportedLyrics } | { refusal: { code: LyricFileErrorCode; message: string; line?: number } };

export default function runLyricTask({ source, isUntimedAllowed }: LyricTask): LyricTaskResult {
  try {
    const text = typeof source === 'string' ? source : decodeText(source);
    return { lyrics: isUntimedAllowed ? parseLyrics(text) : parseTimedLyrics(text) };
  } catch (error) {
    if (error instanceof TextEncodingError)
      return { refusal: { code: 'invalid_lyric_file', message: error.message } };
    if (!(error instanceof LyricFileError)) throw error;
    return { refusal: { code: error.code, message: error.message, line: error.line } };
  }
}
