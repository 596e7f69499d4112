import { expect, it } from 'vitest';

import { getTestLexicon } from '../../../test/dictionary-fixture.js';
import { formatPinyin, getTones, parsePinyin } from './readings.js';

it.each([
  ['nu:3 er2', 'nǚ ér'],
  ['liu2 gui4', 'liú guì'],
  ['zou3 hao3', 'zǒu hǎo'],
  ['lu:e4', 'lüè'],
  ['yi1 hui4 r5', 'yī huì r'],
  ['T xu4', 'T xù'],
])('formats %s as %s', (reading, expected) => {
  expect(formatPinyin(reading)).toBe(expected);
});

it('returns no tone for a Latin letter', () => {
  expect(getTones('T xu4')).toEqual([4]);
});

it.each(['lǜ sè', 'lv4 se4', 'lü4 se4', ' Lǜ  Sè ', 'lǜ sè'.normalize('NFD')])('parses "%s"', (pinyin) => {
  expect(parsePinyin(pinyin)).toBe('lu:4 se4');
});

it.each(['', 'nǐhǎo', 'ma6', 'mǎ3', '好'])('rejects "%s"', (pinyin) => {
  expect(parsePinyin(pinyin)).toBeNull();
});

it('parses back the pinyin of every HSK word', () => {
  const { wordsBySimplified, hskLevels } = getTestLexicon();
  const readings = [...wordsBySimplified.values()]
    .flat()
    .filter((word) => hskLevels.getLevel(word.simplified, word.reading))
    .map((word) => word.reading);

  expect(readings.map((reading) => parsePinyin(formatPinyin(reading)))).toEqual(readings);
});
