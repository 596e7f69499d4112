import { describe, expect, it } from 'vitest';

import { getTestLexicon } from '../../../test/dictionary-fixture.js';
import { parseReadingField, readDataRows } from '../lexicon/data-files.js';
import { createWordRows } from './word-rows.js';

function getRow(hanzi, pinyin) {
  return createWordRows(hanzi, getTestLexicon()).find((row) => pinyin === undefined || row.pinyin === pinyin);
}

describe('meanings', () => {
  it('leaves no CC-CEDICT markup in any word', () => {
    const rows = [...getTestLexicon().wordsBySimplified.keys()].flatMap((hanzi) =>
      createWordRows(hanzi, getTestLexicon()),
    );
    const hasMarkup = (meaning) => /CL:|\[[a-z:]+\d|\p{sc=Han}\|/iu.test(meaning);

    expect(rows.filter((row) => row.meaningsEn.length === 0 || row.meaningsEn.some(hasMarkup))).toEqual([]);
  });

  it('omits the surname of a word that has ordinary meanings', () => {
    expect(getRow('花').meaningsEn.join()).not.toMatch(/surname|variant/);
  });

  it('omits the vulgar meaning of an everyday word', () => {
    expect(getRow('干', 'gàn').meaningsEn.join()).not.toMatch(/vulgar/);
  });

  it('gives a variant spelling the meanings of the usual one', () => {
    expect(getRow('一块儿').meaningsEn[0]).toMatch(/^together/);
  });

  it.each([
    ['云', 'cloud'],
    ['里', 'inside'],
    ['周', 'week'],
  ])('puts the everyday meaning of %s first', (hanzi, expected) => {
    expect(getRow(hanzi).meaningsEn[0]).toBe(expected);
  });

  it('keeps one sense for each traditional form', () => {
    expect(getRow('面').senses.map((sense) => sense.traditional)).toEqual(['面', '麵']);
  });
});

describe('levels', () => {
  it('has a dictionary word for every row of the HSK list', () => {
    const isMissing = ([hanzi, reading]) =>
      !getTestLexicon()
        .wordsBySimplified.get(hanzi)
        ?.some((word) => word.reading === parseReadingField(reading));

    expect(readDataRows('dictionary/hsk-levels.txt').filter(isMissing)).toEqual([]);
  });

  it('levels each reading separately', () => {
    expect([getRow('还', 'hái').hskLevel, getRow('还', 'huán').hskLevel]).toEqual([2, 3]);
  });

  it('estimates an unlisted word from the easiest listed word that contains it', () => {
    expect(getRow('唱')).toMatchObject({ hskLevel: null, estimatedLevel: 2 });
  });

  it('estimates from the hardest part when no listed word contains it', () => {
    expect(getRow('红茶')).toMatchObject({ hskLevel: null, estimatedLevel: 2 });
  });

  it('ignores a listed word that reads the character differently', () => {
    expect(getRow('乐', 'yuè').estimatedLevel).toBe(3);
  });

  it('has no estimate when a part has no level', () => {
    expect(getRow('鸳鸯').estimatedLevel).toBeNull();
  });
});

it.each([
  ['猫', 'māo', true],
  ['还', 'hái', true],
  ['还', 'huán', false],
  ['得', 'de', false],
])('sets isDefaultReading of %s %s to %s', (hanzi, pinyin, expected) => {
  expect(getRow(hanzi, pinyin).isDefaultReading).toBe(expected);
});
