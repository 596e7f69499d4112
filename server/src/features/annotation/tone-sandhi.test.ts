import { expect, it } from 'vitest';

import { annotate, joinTokens } from '../../../test/annotation-fixture.js';
import { getWordId } from '../../../test/dictionary-fixture.js';

it.each([
  ['before a fourth tone', '一样不是', 'yí yàng bú shì'],
  ['before other tones', '一起不来', 'yì qǐ bù lái'],
  ['before the neutral 个', '一个人', 'yí gè rén'],
  ['in an ordinal', '第一天', 'dì yī tiān'],
  ['in a number', '十一年', 'shí yī nián'],
  ['in a date', '一月', 'yī yuè'],
  ['at the end of a word', '唯一的', 'wéi yī de'],
  ['after a determiner', '每一天', 'měi yì tiān'],
  ['inside a repeated verb', '想一想', 'xiǎng yi xiǎng'],
  ['inside a yes-no question', '爱不爱', 'ài bu ài'],
  ['in a repeated count', '一天一天', 'yì tiān yì tiān'],
  ['before punctuation', '不，对', 'bù  duì'],
])('gives 一 and 不 their spoken tones %s', (_case, line, expected) => {
  expect(joinTokens(annotate(line), 'pinyin', ' ')).toBe(expected);
});

it("links a word with a changed tone to the dictionary's reading", () => {
  expect(annotate('一样')).toMatchObject([{ tones: [2, 4], wordId: getWordId('一样', 'yī yàng') }]);
});
