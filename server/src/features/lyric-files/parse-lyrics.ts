import { hasExcessCombiningMarks } from '../../text/normalize-text.js';
import { type AssembledLines, assembleLines } from './assemble-lines.js';
import { LyricFileError } from './lyric-file-error.js';
import type { ImportedLine, ImportedLyrics, LyricFormat, LyricWarning } from './lyric-file-schemas.js';
import { assertLineCount } from './lyric-limits.js';
import { parseLrc } from './parse-lrc.js';
import { parsePlainText } from './parse-plain-text.js';
import { parseSubtitles } from './parse-subtitles.js';
import { parseTtml } from './parse-ttml.js';

type TimedFormat = Exclude<LyricFormat, 'text'>;

function detectFormat(text: string): TimedFormat {
  const content = text.trimStart();
  if (content.startsWith('WEBVTT')) return 'vtt';
  if (/^<(?:\?xml|!|(?:\w+:)?tt[\s>])/.test(content)) return 'ttml';
  return /^[ \t]{0,8}\d[\w:.,]{3,14}[ \t]{0,8}-->/m.test(content) ? 'srt' : 'lrc';
}

function parseTimedText(text: string, format: TimedFormat): AssembledLines {
  if (format === 'ttml') return assembleLines(parseTtml(text));
  if (format !== 'lrc') return assembleLines(parseSubtitles(text, format));
  const { rows, omittedRows, offsetMs } = parseLrc(text);
  const assembled = assembleLines(rows, offsetMs);
  return { lines: assembled.lines, omittedRows: [...omittedRows, ...assembled.omittedRows] };
}

function assertIsText(text: string): void {
  if (!text.includes('\0') && !text.includes('\ufffd') && !hasExcessCombiningMarks(text)) return;
  const message = 'The file is not text in UTF-8, UTF-16, GBK or Big5. Save it as UTF-8.';
  throw new LyricFileError('invalid_lyric_file', message);
}

function findWarnings(lines: ImportedLine[]): LyricWarning[] {
  const warnings: LyricWarning[] = [];
  lines.forEach(({ startMs, endMs }, index) => {
    if (startMs === null) return;
    const lineNumber = index + 1;
    if (startMs < (lines[index - 1]?.endMs ?? 0)) {
      const message = `Line ${lineNumber} starts before line ${index} ends. Fix the times before publishing.`;
      warnings.push({ code: 'overlap', lines: [index, lineNumber], message });
    }
    if (endMs !== null && endMs <= startMs) {
      const message = `Line ${lineNumber} does not end after it starts. Fix the times before publishing.`;
      warnings.push({ code: 'invalid_duration', lines: [lineNumber], message });
    }
  });
  return warnings;
}

function createResult(format: LyricFormat, { lines, omittedRows }: AssembledLines): ImportedLyrics {
  if (lines.length === 0) throw new LyricFileError('no_lyrics', 'The file has no lyric lines.');
  assertLineCount(lines.length);
  const sortedRows = omittedRows.toSorted((left, right) => left.line - right.line);
  return { format, lines, warnings: findWarnings(lines), omittedRows: sortedRows };
}

/** Parses LRC, SRT, WebVTT or TTML, told apart by content. Throws `LyricFileError` for untimed text. */
export function parseTimedLyrics(text: string): ImportedLyrics {
  assertIsText(text);
  const format = detectFormat(text);
  return createResult(format, parseTimedText(text.normalize(), format));
}

/** Like `parseTimedLyrics`, but text with no times gives untimed lines. */
export function parseLyrics(text: string): ImportedLyrics {
  try {
    return parseTimedLyrics(text);
  } catch (error) {
    const isPlainText =
      error instanceof LyricFileError && error.code === 'no_timed_lines' && detectFormat(text) === 'lrc';
    if (!isPlainText) throw error;
    return createResult('text', parsePlainText(text.normalize()));
  }
}
