import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createConnection } from 'mysql2/promise';
import { describe, expect, it, onTestFinished } from 'vitest';

import { findFreePort } from '../../test/free-port.js';
import { getTestDatabaseUrl } from '../../test/test-database-url.js';
import { createTemporaryDirectory } from '../../test/test-server.js';
import { dropDatabase } from './database-server.js';
import { assertDatabaseMigrated, migrateDatabase } from './migrations.js';

async function createMigrationFixture() {
  const databaseUrl = getTestDatabaseUrl('migrations');
  const directory = await createTemporaryDirectory();
  await dropDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  await mkdir(join(directory, 'meta'));
  await writeFile(
    join(directory, 'meta/_journal.json'),
    JSON.stringify({ entries: [{ tag: 'first', when: 1 }] }),
  );
  const writeStatements = (...statements) =>
    writeFile(join(directory, 'first.sql'), statements.join('--> statement-breakpoint'));
  return { databaseUrl, directory, writeStatements };
}

describe('migrations', () => {
  it('resumes at the statement that failed', async () => {
    const { databaseUrl, directory, writeStatements } = await createMigrationFixture();
    await writeStatements('CREATE TABLE first_table (id int)', 'INVALID');
    await expect(migrateDatabase(databaseUrl, directory)).rejects.toThrow();

    await writeStatements('CREATE TABLE first_table (id int)', 'CREATE TABLE second_table (id int)');

    expect(await migrateDatabase(databaseUrl, directory)).toBe(1);
  });

  it('applies each statement once when two runs overlap', async () => {
    const { databaseUrl, directory, writeStatements } = await createMigrationFixture();
    await writeStatements('CREATE TABLE first_table (id int)');

    const counts = await Promise.all([
      migrateDatabase(databaseUrl, directory),
      migrateDatabase(databaseUrl, directory),
    ]);

    expect(counts.sort()).toEqual([0, 1]);
  });

  it('tells the operator to migrate an empty database', async () => {
    const { databaseUrl } = await createMigrationFixture();

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow('run "npm run db:migrate"');
  });

  it('creates no database while checking a mistyped name', async () => {
    const { databaseUrl } = await createMigrationFixture();

    await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow('pending migration');

    await expect(createConnection(databaseUrl)).rejects.toMatchObject({ code: 'ER_BAD_DB_ERROR' });
  });

  it('tells the operator what to do when MySQL is unreachable', async () => {
    const port = await findFreePort();

    await expect(migrateDatabase(`mysql://root:secret@127.0.0.1:${port}/none`)).rejects.toThrow(
      `Cannot connect to MySQL at 127.0.0.1:${port} (ECONNREFUSED): start MySQL 8.4`,
    );
  });
});
