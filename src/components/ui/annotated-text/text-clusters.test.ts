import { createToken } from '@test/song-fixtures';
import fc from 'fast-check';

import { groupIntoClusters } from './text-clusters';

function listClusterTexts(tokens) {
  return groupIntoClusters(tokens, 'simplified').map((cluster) => cluster.map(({ text }) => text).join(''));
}

it('keeps closing punctuation with the word before it', () => {
  const tokens = [createToken('长亭', 'cháng tíng'), createToken('，'), createToken('古道', 'gǔ dào')];
  expect(listClusterTexts(tokens)).toEqual(['长亭，', '古道']);
});

it('keeps opening punctuation with the word after it', () => {
  const tokens = [createToken('说', 'shuō'), createToken('“'), createToken('好', 'hǎo'), createToken('”')];
  expect(listClusterTexts(tokens)).toEqual(['说', '“好”']);
});

it('wraps between closing and opening punctuation of one token', () => {
  const tokens = [createToken('你', 'nǐ'), createToken('……“'), createToken('OK'), createToken('?”')];
  expect(listClusterTexts(tokens)).toEqual(['你……', '“OK?”']);
});

it('keeps a final single character with the word before it', () => {
  const tokens = [createToken('还', 'hái'), createToken('没有', 'méi yǒu'), createToken('停', 'tíng')];
  expect(listClusterTexts(tokens)).toEqual(['还', '没有停']);
});

it('lets a final single character wrap after a long word', () => {
  const tokens = [createToken('自行车', 'zì xíng chē'), createToken('上', 'shàng')];
  expect(listClusterTexts(tokens)).toEqual(['自行车', '上']);
});

it('lets Latin text wrap between its words', () => {
  expect(listClusterTexts([createToken('oh my love')])).toEqual(['oh ', 'my ', 'love']);
});

it('loses no text', () => {
  const tokenArbitrary = fc.oneof(
    fc.constant(createToken('𠮷祥', 'jí xiáng')),
    fc.string({ unit: fc.constantFrom('a', ' ', '，', '“', '(', '😀') }).map((text) => createToken(text)),
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary), (tokens) => {
      expect(listClusterTexts(tokens).join('')).toBe(tokens.map(({ text }) => text).join(''));
    }),
    { seed: 20_270_110 },
  );
});
