import { describe, expect, it } from 'vitest';

import { parseTimedLyrics } from './parse-lyrics.js';

function listLyrics(text) {
  return parseTimedLyrics(text).lines.map(({ hanzi }) => hanzi);
}

describe('LRC as players write it', () => {
  it.each([
    ['a version tag', '[ver:1.0]'],
    ['a key with a digit', '[mp3:song]'],
    ['an ID tag after a time', '[00:00.00][ti:回家]'],
    ['a role padded with an ideographic space', '[00:00.50]作\u3000词：林小样'],
    ['a credit in brackets', '[00:00.50]【作曲：林小样】'],
    ['an instrument credit', '[00:00.50]古筝 : 林小样'],
    ['a JSON credit', '{"t":0,"c":[{"tx":"作词: "},{"tx":"林小样"}]}'],
  ])('omits %s', (_title, row) => {
    expect(listLyrics(`${row}\n[00:01.00]你好`)).toEqual(['你好']);
  });

  it('keeps one space for a word tag that has a space on each side', () => {
    expect(listLyrics('[00:01.00] <00:01.00> Hello <00:01.50> 朋友 <00:02.00>')).toEqual(['Hello 朋友']);
  });

  it.each(['wǒ xiǎnɡ huí jiɑ̄', 'wŏ xiăng huí jiā'])('omits the pinyin row %s', (pinyin) => {
    const { lines } = parseTimedLyrics(`[00:01.00]我想回家\n[00:01.00]${pinyin}`);

    expect(lines).toEqual([{ startMs: 1000, endMs: null, hanzi: '我想回家' }]);
  });
});

describe('subtitles as tools write them', () => {
  it.each([
    [
      "YouTube's header and white space row",
      'WEBVTT\nKind: captions\nLanguage: zh\n\n00:00:01.000 --> 00:00:02.000 align:start position:0%\n \n你好',
    ],
    ['markup in ruby text', 'WEBVTT\n\n00:01.000 --> 00:02.000\n<ruby>你<rt><i>nǐ</i></rt>好<rt>hǎo</ruby>'],
    ['SRT coordinates', '1\n00:00:01,000 --> 00:00:02,000 X1:10 X2:20 Y1:30 Y2:40\n你好'],
    ['short SRT times', '1\n0:00:01,0 --> 0:00:02,00\n你好'],
    ['SRT styling', '1\n00:00:01,000 --> 00:00:02,000\n{\\an8}<font color="#fff">你好</font>'],
  ])('reads a cue with %s', (_title, text) => {
    expect(parseTimedLyrics(text).lines).toEqual([{ startMs: 1000, endMs: 2000, hanzi: '你好' }]);
  });

  it.each(['05,000', '04,000'])('imports a cue from 05,000 to %s with a warning', (endTime) => {
    const { warnings } = parseTimedLyrics(`1\n00:00:05,000 --> 00:00:${endTime}\n你好`);

    expect(warnings).toMatchObject([{ code: 'invalid_duration', lines: [1] }]);
  });
});
