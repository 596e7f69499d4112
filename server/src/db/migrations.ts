import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { type Connection, createConnection, type RowDataPacket } from 'mysql2/promise';

import { OperatorError } from '../operator-error.js';
import { ensureDatabaseExists } from './database-server.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

interface Statement {
  id: string;
  sql: string;
}

async function listPendingStatements(connection: Connection, directory: string): Promise<Statement[]> {
  await connection.query('CREATE TABLE IF NOT EXISTS applied_migrations (id varchar(40) PRIMARY KEY)');
  const [appliedRows] = await connection.query<RowDataPacket[]>('SELECT id FROM applied_migrations');
  const appliedIds = new Set(appliedRows.map((row) => String(row.id)));
  return readMigrationFiles({ migrationsFolder: directory })
    .flatMap((migration) =>
      migration.sql.map((sql, index) => ({ id: `${migration.folderMillis}:${index}`, sql })),
    )
    .filter(({ id }) => !appliedIds.has(id));
}

async function withConnection<Result>(
  databaseUrl: string,
  action: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  await ensureDatabaseExists(databaseUrl);
  const connection = await createConnection(databaseUrl);
  try {
    return await action(connection);
  } finally {
    await connection.end();
  }
}

/**
 * Applies pending migrations and returns the number of statements run. MySQL commits each DDL statement on its own,
 * and Drizzle's migrator records only whole files, so it cannot resume a file that failed; this records each statement.
 */
export function migrateDatabase(
  databaseUrl: string,
  directory: string = MIGRATIONS_DIRECTORY,
): Promise<number> {
  return withConnection(databaseUrl, async (connection) => {
    // The lock serializes concurrent runs and ends with the connection.
    await connection.query("SELECT GET_LOCK(SHA1(CONCAT('migrate:', DATABASE())), -1)");
    const statements = await listPendingStatements(connection, directory);
    for (const { id, sql } of statements) {
      await connection.query(sql);
      await connection.query('INSERT INTO applied_migrations VALUES (?)', [id]);
    }
    return statements.length;
  });
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const statements = await withConnection(databaseUrl, (connection) =>
    listPendingStatements(connection, MIGRATIONS_DIRECTORY),
  );
  if (statements.length > 0) {
    throw new OperatorError(
      `The database has ${statements.length} pending migration statements: run "npm run db:migrate".`,
    );
  }
}
