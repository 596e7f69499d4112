import { joinSyllables } from './pinyin';

it.each([
  ['shí jiān', 'shíjiān'],
  ['kě ài', 'kě’ài'],
  ['nǚ ér', 'nǚ’ér'],
  ['nǎ r', 'nǎr'],
])('joins %s as %s', (pinyin, expected) => {
  expect(joinSyllables(pinyin)).toBe(expected);
});
