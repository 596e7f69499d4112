import { describe, expect, it } from 'vitest';

import { convertToZhuyin } from './zhuyin.js';

describe('convertToZhuyin', () => {
  it.each([
    ['chuāng', 'ㄔㄨㄤ'],
    ['shì', 'ㄕ'],
    ['yī', 'ㄧ'],
    ['yǒu', 'ㄧㄡ'],
    ['wèi', 'ㄨㄟ'],
    ['yuè', 'ㄩㄝ'],
    ['qún', 'ㄑㄩㄣ'],
    ['lǜ', 'ㄌㄩ'],
    ['xióng', 'ㄒㄩㄥ'],
    ['èr', 'ㄦ'],
  ])('converts %s to %s', (pinyin, expected) => {
    expect(convertToZhuyin(pinyin)).toBe(expected);
  });

  it('rejects text that is not a syllable', () => {
    expect(() => convertToZhuyin('lark')).toThrow('pinyin "lark" is not a Mandarin syllable');
  });
});
