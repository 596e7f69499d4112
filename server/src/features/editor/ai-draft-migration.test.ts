import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createConnection } from 'mysql2/promise';
import { expect, it, onTestFinished } from 'vitest';

import { getTestDatabaseUrl } from '../../../test/test-database-url.js';
import { createTemporaryDirectory } from '../../../test/test-server.js';
import { dropDatabase } from '../../db/database-server.js';
import { migrateDatabase } from '../../db/migrations.js';

async function createInitialSchema(databaseUrl) {
  const directory = await createTemporaryDirectory();
  await cp(new URL('../../../drizzle', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, 1) }));
  await migrateDatabase(databaseUrl, directory);
}

it('keeps a word of the initial schema, without the AI mark', async () => {
  const databaseUrl = getTestDatabaseUrl('ai_draft_migration');
  await dropDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await createInitialSchema(databaseUrl);
  const connection = await createConnection(databaseUrl);
  onTestFinished(() => connection.end());
  await connection.query(`
    INSERT INTO words SET id = 'word-1', hanzi = '好', traditional = '好', pinyin = 'hǎo', tones = '[3]',
      senses = '[]', meanings_en = '["good"]', meanings_es = '["bueno"]', reading_rank = 0,
      is_default_reading = true, source = 'cedict'`);

  await migrateDatabase(databaseUrl);

  const [rows] = await connection.query('SELECT meanings_es, is_ai_drafted FROM words');
  expect(rows).toEqual([{ meanings_es: ['bueno'], is_ai_drafted: 0 }]);
});
