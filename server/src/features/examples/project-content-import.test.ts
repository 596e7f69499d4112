import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { getWordId, insertWords } from '../../../test/dictionary-fixture.js';
import { createTestServer } from '../../../test/test-server.js';
import { dataImports, examples, words } from '../../db/schema/dictionary.js';
import { annotateExamples, storeExamples } from './example-store.js';
import { importProjectContent } from './project-content-import.js';

async function createImportFixture() {
  const server = await createTestServer();
  await insertWords(server.database, ['还']);
  const options = { ...server.dependencies, catalogue: server.services.catalogue, reportProgress: () => {} };
  return {
    ...server,
    importContent: () => importProjectContent(options),
    getWord: async (pinyin) =>
      (await server.client.get(`/words/${getWordId('还', pinyin)}`).expect(200)).body,
    async storeSentence(hanzi, source) {
      const sentence = { hanzi, en: 'Text', es: null, source, credit: null };
      const annotatedExamples = await annotateExamples(server.annotator, [sentence]);
      await options.catalogue.applyChange((transaction) => storeExamples(transaction, annotatedExamples));
    },
  };
}

describe('importProjectContent', () => {
  it('gives each reading its own Spanish meanings', async () => {
    const { importContent, getWord } = await createImportFixture();

    await importContent();

    expect((await getWord('huán')).meaningsEs).toEqual(['devolver']);
    expect((await getWord('hái')).meaningsEs).toEqual(['todavía', 'además']);
  });

  it('gives a word only examples that use its reading', async () => {
    const { importContent, getWord } = await createImportFixture();

    await importContent();

    const hasReading = (await getWord('huán')).examples.map((example) => example.pinyin.includes('huán'));
    expect(hasReading).toEqual([true, true]);
  });

  it('skips the import when the data is unchanged', async () => {
    const { importContent } = await createImportFixture();

    expect([await importContent(), await importContent()]).toEqual([true, false]);
  });

  it("keeps an editor's Spanish meanings", async () => {
    const { importContent, getWord, database } = await createImportFixture();
    await database.update(words).set({ meaningsEs: ['restituir'], isSpanishEdited: true });

    await importContent();

    expect((await getWord('huán')).meaningsEs).toEqual(['restituir']);
  });

  it('keeps hidden examples hidden when the data is imported again', async () => {
    const { importContent, getWord, database } = await createImportFixture();
    await importContent();
    await database.update(examples).set({ isHidden: true });
    await database.delete(dataImports);

    await importContent();

    expect((await getWord('huán')).examples).toEqual([]);
  });

  it.each([
    ['deletes', 'project', 0],
    ['keeps', 'ai', 1],
  ])('%s a sentence of source %s that is not in the data files', async (_, source, expectedCount) => {
    const { importContent, storeSentence, database } = await createImportFixture();
    await storeSentence('企鹅还在冰上。', source);

    await importContent();

    expect(await database.$count(examples, eq(examples.hanzi, '企鹅还在冰上。'))).toBe(expectedCount);
  });
});
