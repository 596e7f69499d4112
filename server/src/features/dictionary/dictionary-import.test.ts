import { count, eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';

import { getTestLexicon, insertWords } from '../../../test/dictionary-fixture.js';
import { createTestServer } from '../../../test/test-server.js';
import { words } from '../../db/schema/dictionary.js';
import { importDictionary } from './dictionary-import.js';
import { importIfChanged } from './import-if-changed.js';
import { createAddedWordRow } from './word-editing.js';

it(
  'imports every word under a distinct id beside the words that editors added',
  { timeout: 240_000 },
  async () => {
    const { database, services } = await createTestServer();
    await database.insert(words).values(
      createAddedWordRow({
        hanzi: '云雀歌',
        traditional: '雲雀歌',
        reading: 'yun2 que4 ge1',
        meaningsEn: ['lark song'],
        meaningsEs: [],
      }),
    );

    await importDictionary({ database, catalogue: services.catalogue, reportProgress: vi.fn() });

    const dictionaryWordCount = [...getTestLexicon().wordsBySimplified.values()].flat().length;
    expect(await database.select({ rowCount: count() }).from(words)).toEqual([
      { rowCount: dictionaryWordCount + 1 },
    ]);
  },
);

it('keeps edited English and Spanish meanings when a word is imported again', async () => {
  const { database } = await createTestServer();
  const [{ id }] = await insertWords(database, ['猫']);
  const edit = { meaningsEn: ['kitty'], isEnglishEdited: true, meaningsEs: ['gato'] };
  await database.update(words).set(edit).where(eq(words.id, id));

  await insertWords(database, ['猫']);

  expect(await database.select().from(words).where(eq(words.id, id))).toMatchObject([edit]);
});

it('updates meanings that no editor wrote', async () => {
  const { database } = await createTestServer();
  const [{ id, meaningsEn }] = await insertWords(database, ['猫']);
  await database
    .update(words)
    .set({ meaningsEn: ['outdated'] })
    .where(eq(words.id, id));

  await insertWords(database, ['猫']);

  expect(await database.select().from(words).where(eq(words.id, id))).toMatchObject([{ meaningsEn }]);
});

it('imports a data set only when its contents changed', async () => {
  const { database } = await createTestServer();
  const runImport = (text) => importIfChanged(database, { name: 'sample', contents: [text] }, vi.fn());

  expect([await runImport('a'), await runImport('a'), await runImport('b')]).toEqual([true, false, true]);
});

it('runs an interrupted import again', async () => {
  const { database } = await createTestServer();
  const dataSet = { name: 'sample', contents: ['a'] };
  await expect(
    importIfChanged(database, dataSet, () => Promise.reject(new Error('interrupted'))),
  ).rejects.toThrow();

  expect(await importIfChanged(database, dataSet, vi.fn())).toBe(true);
});
