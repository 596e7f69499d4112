import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LyricFileError } from './lyric-file-error.js';
import { parseTimedLyrics } from './parse-lyrics.js';

const runParameters = { seed: 20_270_110, numRuns: 200 };

const wordArbitrary = fc.constantFrom('我们', '走', '月亮', '𠮷', '腳踏車', '[老地方]', '在302', '想你，');
const lineArbitrary = fc.record({
  startMs: fc.integer({ min: 0, max: 99 * 60_000 }),
  words: fc.array(wordArbitrary, { minLength: 2, maxLength: 6 }),
});
/** Lines with distinct start times, in random order. */
const linesArbitrary = fc.uniqueArray(lineArbitrary, { minLength: 1, selector: ({ startMs }) => startMs });

interface GeneratedLine {
  startMs: number;
  words: string[];
}

function formatTime(timeMs: number): string {
  const seconds = ((timeMs % 60_000) / 1000).toFixed(3).padStart(6, '0');
  return `${Math.floor(timeMs / 60_000)}:${seconds}`;
}

function formatRows(lines: GeneratedLine[]): string[] {
  return lines.map(({ startMs, words }) => `[${formatTime(startMs)}]${words.join('')}`);
}

function sortByStart(lines: GeneratedLine[]): GeneratedLine[] {
  return lines.toSorted((left, right) => left.startMs - right.startMs);
}

describe('LRC properties', () => {
  it('returns every line, sorted and ending at the next, for any row order and line ending', () => {
    const property = fc.property(linesArbitrary, fc.constantFrom('\n', '\r\n', '\r'), (lines, lineEnding) => {
      const expected = sortByStart(lines).map(({ startMs, words }, index, sorted) => ({
        startMs,
        endMs: sorted[index + 1]?.startMs ?? null,
        hanzi: words.join(''),
      }));

      expect(parseTimedLyrics(formatRows(lines).join(lineEnding)).lines).toEqual(expected);
    });
    fc.assert(property, runParameters);
  });

  it('subtracts the offset wherever it stands and never goes below 0', () => {
    const offsetArbitrary = fc.integer({ min: -600_000, max: 600_000 });
    const property = fc.property(linesArbitrary, offsetArbitrary, fc.nat(10), (lines, offsetMs, index) => {
      const text = formatRows(lines).toSpliced(index, 0, `[offset:${offsetMs}]`).join('\n');

      expect(parseTimedLyrics(text).lines.map(({ startMs }) => startMs)).toEqual(
        sortByStart(lines).map(({ startMs }) => Math.max(startMs - offsetMs, 0)),
      );
    });
    fc.assert(property, runParameters);
  });

  it('reads several leading tags as the same row written once per tag', () => {
    const property = fc.property(linesArbitrary, (lines) => {
      const tags = lines.map(({ startMs }) => `[${formatTime(startMs)}]`);

      expect(parseTimedLyrics(`${tags.join('')}副歌来了`)).toEqual(
        parseTimedLyrics(tags.map((tag) => `${tag}副歌来了`).join('\n')),
      );
    });
    fc.assert(property, runParameters);
  });

  it('turns word tags of either bracket into segments', () => {
    const property = fc.property(lineArbitrary, fc.constantFrom('<>', '[]'), (line, [open, close]) => {
      const segments = line.words.map((text, index) => ({
        text,
        startMs: line.startMs + index * 300,
        endMs: line.startMs + (index + 1) * 300,
      }));
      const body = segments.map(({ text, endMs }) => `${text}${open}${formatTime(endMs)}${close}`).join('');

      expect(parseTimedLyrics(`[${formatTime(line.startMs)}]${body}`).lines).toEqual([
        { startMs: line.startMs, endMs: segments.at(-1)?.endMs, hanzi: line.words.join(''), segments },
      ]);
    });
    fc.assert(property, runParameters);
  });

  it('refuses the file or keeps every line when one character of a tag is replaced', () => {
    const typoArbitrary = fc.constantFrom('O', 'l', 'x', ' ', ':', '.', ',', '：', '[', ']', '');
    const property = fc.property(lineArbitrary, fc.nat(9), typoArbitrary, (line, index, typo) => {
      const [row = ''] = formatRows([line]);
      const text = `[100:00.00]最后一句\n${row.slice(0, index)}${typo}${row.slice(index + 1)}`;

      const [error, lyrics] = attempt(() => parseTimedLyrics(text));

      if (error instanceof LyricFileError) expect(error.line).toBe(2);
      else expect(lyrics?.lines).toHaveLength(2);
    });
    fc.assert(property, runParameters);
  });
});
