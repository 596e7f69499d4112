import { once } from 'es-toolkit';
import { createConnection, escapeId } from 'mysql2/promise';

import { dropDatabase } from '../src/db/database-server.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { getTestDatabaseUrl } from './test-database-url.js';

const createWorkerDatabase = once(async () => {
  const databaseUrl = getTestDatabaseUrl(process.env.VITEST_POOL_ID);
  await dropDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
});

/** Empties this test worker's database and returns its URL. */
export async function resetTestDatabase() {
  const databaseUrl = await createWorkerDatabase();
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  const [tables] = await connection.query({ sql: 'SHOW TABLES', rowsAsArray: true });
  const statements = tables
    .flat()
    .filter((name) => name !== 'applied_migrations')
    .map((name) => `DELETE FROM ${escapeId(name)}`);
  await connection.query(['SET foreign_key_checks = 0', ...statements].join(';'));
  await connection.end();
  return databaseUrl;
}
