import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { decodeText } from '../../text/decode-text.js';
import type { ImportedLine, LyricWarning } from './lyric-file-schemas.js';
import { parseLyrics, parseTimedLyrics } from './parse-lyrics.js';

interface ExpectedResult {
  format: string;
  lines?: ImportedLine[];
  warnings?: LyricWarning[];
  error?: { code: string; line?: number };
}

function readFixture(name: string): string {
  return decodeText(readFileSync(new URL(`../../../test/fixtures/lyric-files/${name}`, import.meta.url)));
}

function getSummary({ startMs, endMs, hanzi, translation }: ImportedLine): Partial<ImportedLine> {
  return { startMs, endMs, hanzi, translation };
}

function createTtml(body: string): string {
  return `<tt xmlns="http://www.w3.org/ns/ttml" xmlns:tts="http://www.w3.org/ns/ttml#styling"><body>${body}</body></tt>`;
}

const { files } = JSON.parse(readFixture('expected.json')) as { files: Record<string, ExpectedResult> };
const samples = Object.entries(files);

describe('sample files', () => {
  it.each(samples.filter(([, { error }]) => !error))('imports %s', (name, expected) => {
    const { format, lines, warnings } = parseTimedLyrics(readFixture(name));

    expect(format).toBe(expected.format);
    expect(lines.map(getSummary)).toEqual(expected.lines?.map(getSummary));
    expect(warnings).toEqual(expected.warnings ?? []);
  });

  it.each(samples.filter(([, { error }]) => error))('refuses %s', (name, { error }) => {
    expect(() => parseTimedLyrics(readFixture(name))).toThrow(expect.objectContaining(error ?? {}));
  });

  it.each([
    ['10-enhanced.lrc', 2, ['带着@12000-12900', '一粒@12900-13700', '米@13700-14500']],
    ['17-features.vtt', 1, ['拍@6000-6800', '两下@6800-7600', '才肯唱@7600-9250']],
    ['18-word-spans.ttml', 1, ['长得@68250-70000', '比我还认真@70000-72000']],
  ])('keeps the word times of %s', (name, index, expected) => {
    const { lines } = parseTimedLyrics(readFixture(name));

    expect(lines[index]?.segments?.map(({ text, startMs, endMs }) => `${text}@${startMs}-${endMs}`)).toEqual(
      expected,
    );
  });

  it('lists the credits and the title that it omits', () => {
    const { omittedRows } = parseTimedLyrics(readFixture('08-credits.lrc'));

    expect(omittedRows.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
      '3 title',
      '4 credit',
      '5 credit',
      '6 credit',
      '9 credit',
    ]);
  });
});

describe('rows that share a start time', () => {
  it.each([
    ['我想回家', 'wǒ xiǎng huí jiā', undefined],
    ['Hey 朋友', 'Hey péngyǒu', undefined],
    ['回来', 'huí lái', undefined],
    ['我的好妈妈', 'Mi mamá', 'Mi mamá'],
    ['你在哪里', '¿Dónde estás?', '¿Dónde estás?'],
    ['早上好', 'Good\u00a0morning', 'Good morning'],
    ['小明在家', 'Xiǎomíng is at home', 'Xiǎomíng is at home'],
  ])('tells pinyin from a translation: %s / %s', (hanzi, row, expectedTranslation) => {
    const { lines } = parseTimedLyrics(`[00:01.00]${hanzi}\n[00:01.00]${row}`);

    expect(lines.map(getSummary)).toEqual([
      { startMs: 1000, endMs: null, hanzi, translation: expectedTranslation },
    ]);
  });
});

describe('rows that mix hanzi and Latin words', () => {
  it.each([
    [['我还想小雨', 'I still miss 小雨'], '我还想小雨', 'I still miss 小雨'],
    [['Oh my love 宝贝', 'Oh my love, darling'], 'Oh my love 宝贝', 'Oh my love, darling'],
    [['我还想你', 'Hey 朋友'], '我还想你 Hey 朋友', undefined],
  ])('reads %j as the lyric %s', (rows, hanzi, translation) => {
    const { lines } = parseTimedLyrics(rows.map((row) => `[00:01.00]${row}`).join('\n'));

    expect(lines.map(getSummary)).toEqual([{ startMs: 1000, endMs: null, hanzi, translation }]);
  });
});

describe('malformed files', () => {
  const cue = '1\n00:00:01,000 --> 00:00:02,000\n你好\n\n';

  it.each([
    ['60 seconds', '[00:01.00]你好\n[00:60.00]再见', 'invalid_timestamp', 2],
    ['a letter in the minutes', '[00:01.00]你好\n[OO:02.00]再见', 'invalid_timestamp', 2],
    ['an unclosed tag', '[00:01.00]你好\n[00:02.00再见', 'invalid_timestamp', 2],
    ['a mistyped second tag', '[00:01.00][00:0x.00]你好', 'invalid_timestamp', 1],
    ['a mistyped word tag', '[00:01.00]你<00:0l.50>好', 'invalid_timestamp', 1],
    ['a non-numeric offset', '[offset:soon]\n[00:01.00]你好', 'invalid_timestamp', 1],
    ['an untimed LRC row', '[00:01.00]你好\n再见', 'untimed_line', 2],
    ['a mistyped cue time', `${cue}2\n00:00:0x,000 --> 00:00:04,000\n再见`, 'invalid_timestamp', 6],
    ['a mistyped arrow', `${cue}2\n00:00:03,000 -> 00:00:04,000\n再见`, 'invalid_timestamp', 6],
    [
      'SRT text before a cue that has no number',
      `${cue}再见\n00:00:03,000 --> 00:00:04,000\n明天`,
      'untimed_line',
      5,
    ],
    ['text outside a cue', `${cue}再见`, 'untimed_line', 5],
    ['a mistyped TTML time', createTtml('<p begin="1x">你好</p>'), 'invalid_timestamp', 1],
    ['an untimed paragraph', createTtml('<p begin="1s">你好</p>\n<p>再见</p>'), 'untimed_line', 2],
    ['truncated XML', '<tt><body><p begin="1s">你好', 'invalid_lyric_file', 1],
    ['binary content', 'ID3\0\0\0', 'invalid_lyric_file', undefined],
    ['no content', ' \n', 'no_lyrics', undefined],
    ['a 201-character line', `[00:01.00]${'啦'.repeat(201)}`, 'line_too_long', 1],
  ])('refuses %s', (_title, text, code, line) => {
    expect(() => parseTimedLyrics(text)).toThrow(expect.objectContaining({ code, line }));
  });

  it('refuses 501 lines', () => {
    const text = Array.from({ length: 501 }, (_, minutes) => `[${minutes}:00]啦`).join('\n');

    expect(() => parseTimedLyrics(text)).toThrow(expect.objectContaining({ code: 'too_many_lines' }));
  });
});

describe('subtitles', () => {
  it('separates cues that lack a blank line', () => {
    const text = '1\n00:00:01,000 --> 00:00:02,000\n你好\n2\n00:00:03,000-->00:00:04,000\n再见';

    const { lines } = parseTimedLyrics(text);

    expect(lines.map(({ hanzi }) => hanzi)).toEqual(['你好', '再见']);
  });

  it('keeps angle brackets that are not markup', () => {
    const { lines } = parseTimedLyrics(
      'WEBVTT\n\n00:01.000 --> 00:02.000\n<c.red>&#25105;</c> <3 &lt;i&gt;你',
    );

    expect(lines[0]?.hanzi).toBe('我 <3 <i>你');
  });
});

describe('TTML', () => {
  it('counts span times from the paragraph, as the W3C defines', () => {
    const spans = '<span begin="0s" end="1s">你</span><span begin="1s" end="2s">好</span>';

    const { lines } = parseTimedLyrics(createTtml(`<p begin="10s" end="12s">${spans}</p>`));

    expect(lines[0]?.segments?.map(({ startMs }) => startMs)).toEqual([10_000, 11_000]);
  });

  it('ignores indentation between hanzi spans', () => {
    const text = createTtml('<p begin="1s" end="2s">\n  <span>你</span>\n  <span>好</span>\n</p>');

    expect(parseTimedLyrics(text).lines[0]?.hanzi).toBe('你好');
  });

  it('drops ruby text', () => {
    const text = createTtml('<p begin="1s" end="2s">你<span tts:ruby="text">nǐ</span>好</p>');

    expect(parseTimedLyrics(text).lines[0]?.hanzi).toBe('你好');
  });
});

describe('plain text', () => {
  it('gives untimed lines for the file that the timed import refuses', () => {
    const { lines } = parseLyrics(readFixture('21-error-untimed.lrc'));

    expect(lines).toEqual([
      { startMs: null, endMs: null, hanzi: '冰箱上贴着你的字条' },
      { startMs: null, endMs: null, hanzi: '说牛奶星期五过期' },
    ]);
  });

  it('pairs alternating rows as lyric and translation', () => {
    const { lines } = parseLyrics('你好\nnǐ hǎo\nHello\n\n再见\nzài jiàn\nGoodbye');

    expect(lines.map(({ translation }) => translation)).toEqual(['Hello', 'Goodbye']);
  });

  it('keeps an occasional English row as a lyric', () => {
    const { lines } = parseLyrics('你好\n再见\nOh baby\n谢谢');

    expect(lines.map(({ hanzi }) => hanzi)).toEqual(['你好', '再见', 'Oh baby', '谢谢']);
  });
});
