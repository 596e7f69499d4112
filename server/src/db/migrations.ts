import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Connection, RowDataPacket } from 'mysql2/promise';

import { OperatorError } from '../operator-error.js';
import { getDatabaseErrorCode } from './database-errors.js';
import { withServerConnection } from './database-server.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

interface Statement {
  id: string;
  sql: string;
}

async function listAppliedIds(connection: Connection, databaseName: string): Promise<string[]> {
  try {
    const [rows] = await connection.query<RowDataPacket[]>(
      `SELECT id FROM ${databaseName}.applied_migrations`,
    );
    return rows.map((row) => String(row.id));
  } catch (error) {
    if (['ER_BAD_DB_ERROR', 'ER_NO_SUCH_TABLE'].includes(getDatabaseErrorCode(error) ?? '')) return [];
    throw error;
  }
}

function listPendingStatements(directory: string, appliedIds: string[]): Statement[] {
  return readMigrationFiles({ migrationsFolder: directory })
    .flatMap((migration) =>
      migration.sql.map((sql, index) => ({ id: `${migration.folderMillis}:${index}`, sql })),
    )
    .filter(({ id }) => !appliedIds.includes(id));
}

/**
 * Applies pending migrations and returns the number of statements run. MySQL commits each DDL statement on its own,
 * and Drizzle's migrator records only whole files, so it cannot resume a file that failed; this records each statement.
 */
export function migrateDatabase(
  databaseUrl: string,
  directory: string = MIGRATIONS_DIRECTORY,
): Promise<number> {
  return withServerConnection(databaseUrl, async (connection, databaseName) => {
    await connection.query(`CREATE DATABASE IF NOT EXISTS ${databaseName} CHARACTER SET utf8mb4`);
    await connection.query(`USE ${databaseName}`);
    // The lock serializes concurrent runs and ends with the connection.
    await connection.query("SELECT GET_LOCK(SHA1(CONCAT('migrate:', DATABASE())), -1)");
    await connection.query('CREATE TABLE IF NOT EXISTS applied_migrations (id varchar(40) PRIMARY KEY)');

    const statements = listPendingStatements(directory, await listAppliedIds(connection, databaseName));
    for (const { id, sql } of statements) {
      await connection.query(sql);
      await connection.query('INSERT INTO applied_migrations VALUES (?)', [id]);
    }
    return statements.length;
  });
}

/** Only reads, so the server can run as a user who may not change the schema. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const appliedIds = await withServerConnection(databaseUrl, listAppliedIds);
  const statements = listPendingStatements(MIGRATIONS_DIRECTORY, appliedIds);
  if (statements.length > 0) {
    throw new OperatorError(
      `The database has ${statements.length} pending migration statements: run "npm run db:migrate".`,
    );
  }
}
