import { describe, expect, it } from 'vitest';

import { getWordId, insertWords } from '../../../test/dictionary-fixture.js';
import { createTestServer } from '../../../test/test-server.js';
import { examples, exampleWords } from '../../db/schema/dictionary.js';
import { describeHskCoverage } from './example-coverage.js';
import { annotateExamples, storeExamples } from './example-store.js';
import { parseTatoebaPairs } from './tatoeba-file.js';
import { importTatoebaExamples } from './tatoeba-import.js';

const ENGLISH_PAIR = ['我喜欢电影。', 'I like movies.'];
const SPANISH_PAIR = ['我喜欢电影。', 'Me gusta el cine.'];

async function createImportFixture({ dictionaryWords = ['电影'] } = {}) {
  const server = await createTestServer();
  await insertWords(server.database, dictionaryWords);
  const options = { ...server.dependencies, catalogue: server.services.catalogue, reportProgress: () => {} };
  return {
    ...server,
    importPairs(pairs) {
      const rows = pairs.map(([hanzi, translation], index) => [index + 1, hanzi, 0, translation].join('\t'));
      return importTatoebaExamples(options, parseTatoebaPairs(rows.join('\n')));
    },
    async getMovieExamples() {
      const { body } = await server.client.get(`/words/${getWordId('电影', 'diàn yǐng')}`).expect(200);
      return body.examples;
    },
  };
}

describe('importTatoebaExamples', () => {
  it('serves a sentence with its pinyin and credit', async () => {
    const { importPairs, getMovieExamples } = await createImportFixture();

    await importPairs([ENGLISH_PAIR]);

    expect(await getMovieExamples()).toMatchObject([
      {
        pinyin: 'wǒ xǐ huan diàn yǐng',
        en: 'I like movies.',
        source: 'tatoeba',
        credit: 'tatoeba.org #1, CC BY 2.0 FR',
      },
    ]);
  });

  it('converts traditional script to simplified', async () => {
    const { importPairs, getMovieExamples } = await createImportFixture();

    await importPairs([['我喜歡電影。', 'I like movies.']]);

    expect(await getMovieExamples()).toMatchObject([{ hanzi: '我喜欢电影。' }]);
  });

  it('stores a sentence once when the file has it in both scripts', async () => {
    const { importPairs } = await createImportFixture();

    const result = await importPairs([ENGLISH_PAIR, ['我喜歡電影！', 'I like movies!']]);

    expect(result).toEqual({ selectedCount: 1, skippedCounts: { duplicate: 1 } });
  });

  it.each([
    ['shorter', '我们明天下午去看电影。'],
    ['easier', '我欣赏电影。'],
  ])('shows the %s sentence first', async (_, otherHanzi) => {
    const { importPairs, getMovieExamples } = await createImportFixture();

    await importPairs([[otherHanzi, 'It is a movie.'], ENGLISH_PAIR]);

    expect((await getMovieExamples()).map((example) => example.hanzi)).toEqual([ENGLISH_PAIR[0], otherHanzi]);
  });

  it('stores only the 5 best sentences of a word', async () => {
    const { importPairs } = await createImportFixture();
    const pairs = [2, 3, 4, 5, 6, 7, 8].map((count) => ['电影，'.repeat(count), 'It is a movie.']);

    expect((await importPairs(pairs)).selectedCount).toBe(5);
  });

  it.each([
    ['obscene', '他妈的，我不看电影。', 'I will not watch the movie.'],
    ['obscene', '這是色情電影。', 'This is a movie for adults.'],
    ['obscene', '我不喜欢电影。', 'I fucking hate movies.'],
    ['obscene', '我不喜欢电影。', 'El cine es una mierda.'],
    ['too short', '电影！', 'The movie!'],
    ['too long', '我喜欢电影，'.repeat(5), 'I like movies.'],
    ['digits or Latin text', 'Tom喜欢电影。', 'Tom likes the movies.'],
    ['unknown word', '我喜欢𠀁电影。', 'I like movies.'],
  ])('skips as %s: %s (%s)', async (reason, hanzi, translation) => {
    const { importPairs } = await createImportFixture();

    const result = await importPairs([[hanzi, translation]]);

    expect(result).toEqual({ selectedCount: 0, skippedCounts: { [reason]: 1 } });
  });

  it('keeps a word that only contains a listed obscene character', async () => {
    const { importPairs } = await createImportFixture();

    expect((await importPairs([['奶奶喜欢牛奶。', 'She likes milk.']])).selectedCount).toBe(1);
  });

  it('changes no row when rerun', async () => {
    const { importPairs, database } = await createImportFixture();
    const readRows = () =>
      Promise.all([database.select().from(examples), database.select().from(exampleWords)]);
    await importPairs([ENGLISH_PAIR]);
    const expectedRows = await readRows();

    await importPairs([ENGLISH_PAIR]);

    expect(await readRows()).toEqual(expectedRows);
  });

  it('keeps a hidden example hidden when rerun', async () => {
    const { importPairs, getMovieExamples, database } = await createImportFixture();
    await importPairs([ENGLISH_PAIR]);
    await database.update(examples).set({ isHidden: true });

    await importPairs([ENGLISH_PAIR]);

    expect(await getMovieExamples()).toEqual([]);
  });

  it('adds Spanish to an example that was already served in English', async () => {
    const { importPairs, getMovieExamples } = await createImportFixture();
    await importPairs([ENGLISH_PAIR]);
    await getMovieExamples();

    await importPairs([SPANISH_PAIR]);

    expect(await getMovieExamples()).toMatchObject([{ en: 'I like movies.', es: 'Me gusta el cine.' }]);
  });

  it('shows an example without English last', async () => {
    const { importPairs, getMovieExamples } = await createImportFixture();
    await importPairs([SPANISH_PAIR]);

    await importPairs([['我们明天下午去看电影。', 'We see a movie tomorrow.']]);

    expect((await getMovieExamples()).map((example) => example.en)).toEqual([
      'We see a movie tomorrow.',
      null,
    ]);
  });

  it("leaves the project's version of a sentence unchanged", async () => {
    const { importPairs, getMovieExamples, annotator, services } = await createImportFixture();
    const sentence = {
      hanzi: ENGLISH_PAIR[0],
      en: 'I like films.',
      es: null,
      source: 'project',
      credit: null,
    };
    const projectExamples = await annotateExamples(annotator, [sentence]);
    await services.catalogue.applyChange((transaction) => storeExamples(transaction, projectExamples));

    await importPairs([ENGLISH_PAIR]);

    expect(await getMovieExamples()).toMatchObject([sentence]);
  });

  it('names the command to run when the dictionary is empty', async () => {
    const { importPairs } = await createImportFixture({ dictionaryWords: [] });

    await expect(importPairs([ENGLISH_PAIR])).rejects.toThrow(/import:dictionary/);
  });
});

describe('describeHskCoverage', () => {
  it('gives the share of HSK words with at least 1 and at least 3 examples', async () => {
    const { importPairs, database } = await createImportFixture({ dictionaryWords: ['电影', '电脑'] });
    await importPairs([ENGLISH_PAIR]);

    expect(await describeHskCoverage(database)).toContain(
      'HSK 1 (2 words): 50.0% have at least 1 example, 0.0% at least 3',
    );
  });
});
