import { describe, expect, it } from 'vitest';

import { getTestLexicon } from '../../../test/dictionary-fixture.js';
import { parseReadingField, readDataRows } from '../lexicon/data-files.js';
import { readLearnerSenses } from '../lexicon/learner-senses.js';
import { formatPinyin } from '../lexicon/readings.js';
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
    expect(getRow('叶', 'yè').meaningsEn.join()).not.toMatch(/surname|variant/);
  });

  it('omits the vulgar meaning of an everyday word', () => {
    expect(getRow('操', 'cāo').meaningsEn.join()).not.toMatch(/vulgar/);
  });

  it('gives a variant spelling the meanings of the usual one', () => {
    expect(getRow('好玩儿').meaningsEn).toEqual(getRow('好玩', 'hǎo wán').meaningsEn);
  });

  it.each([
    ['竹', ['bamboo']],
    ['十五', ['fifteen']],
    ['家电', ['household electric appliance']],
  ])('omits the marginal definitions of %s', (hanzi, expected) => {
    expect(getRow(hanzi).meaningsEn).toEqual(expected);
  });

  it.each([
    ['阉割', '(figuratively) to emasculate'],
    ['无语', '(informal) speechless'],
    ['的士', 'taxi'],
  ])('gives %s the meaning "%s" without lexicographic shorthand', (hanzi, expected) => {
    expect(getRow(hanzi).meaningsEn).toContain(expected);
  });

  it('keeps one sense for each traditional form', () => {
    expect(getRow('面').senses.map((sense) => sense.traditional)).toEqual(['面', '麵']);
  });
});

describe("the project's English meanings", () => {
  it("replace CC-CEDICT's", () => {
    expect(getRow('时间').meaningsEn).toEqual(['time', 'period of time']);
  });

  it('exclude the senses that they do not list', () => {
    expect(getRow('你').meaningsEn).toEqual(['you']);
  });

  it('leave the unlisted senses for an editor to choose', () => {
    expect(getRow('你').senses.map((sense) => sense.traditional)).toEqual(['你', '妳']);
  });

  it('each belong to one sense of a dictionary word', () => {
    const unusedSenses = readLearnerSenses().filter(({ simplified, reading, traditional, meanings }) => {
      const senses = getRow(simplified, formatPinyin(reading))?.senses ?? [];
      return senses.find((sense) => sense.traditional === traditional)?.meanings.join() !== meanings.join();
    });

    expect(unusedSenses).toEqual([]);
  });

  it('keep every HSK 1-3 word to 5 meanings and 150 characters', () => {
    const rows = readDataRows('dictionary/hsk-levels.txt')
      .filter(([, , level]) => Number(level) <= 3)
      .map(([hanzi, reading]) => getRow(hanzi, formatPinyin(parseReadingField(reading))));

    expect(rows.filter(({ meaningsEn }) => meaningsEn.length > 5 || meaningsEn.join().length > 150)).toEqual(
      [],
    );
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
