import { createToken } from '@test/song-fixtures';

import { convertQuotedWords } from './token-text';

const tokens = [
  createToken('发', 'fā', { traditional: '發' }),
  createToken('('),
  createToken('头发', 'tóu fa', { traditional: '頭髮' }),
];

it('converts each quoted word as a whole', () => {
  expect(convertQuotedWords('头发 (hair), not 发', tokens, 'traditional')).toBe('頭髮 (hair), not 發');
});

it('leaves the text unchanged without tokens', () => {
  expect(convertQuotedWords('Verb + 过', [], 'traditional')).toBe('Verb + 过');
});
