import { type Connection, createConnection, escapeId, type RowDataPacket } from 'mysql2/promise';

import { OperatorError } from '../operator-error.js';
import { getDatabaseErrorCode } from './database-errors.js';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function connectToServer(databaseUrl: string): Promise<Connection> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    return await createConnection({ uri: serverUrl.href, connectTimeout: 5000 });
  } catch (error) {
    throw new OperatorError(
      `Cannot connect to MySQL at ${serverUrl.host} (${getDatabaseErrorCode(error)}): start MySQL 8.4, or set DATABASE_URL to mysql://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}

/** Verifies that the server is a reachable MySQL, and creates the database if it is missing. */
export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  if (!databaseName) throw new OperatorError('DATABASE_URL names no database: end it with /DATABASE.');

  const connection = await connectToServer(databaseUrl);
  try {
    const [[server]] = await connection.query<RowDataPacket[]>(
      'SELECT VERSION() AS version, (SELECT COUNT(*) FROM information_schema.schemata WHERE schema_name = ?) AS schemaCount',
      [databaseName],
    );
    const version = String(server?.version);
    if (version.includes('MariaDB')) {
      throw new OperatorError(
        `DATABASE_URL points at ${version}, which is not supported: point it at MySQL 8.4.`,
      );
    }
    if (server?.schemaCount === 0) {
      await connection.query(
        `CREATE DATABASE IF NOT EXISTS ${escapeId(databaseName, true)} CHARACTER SET utf8mb4`,
      );
    }
  } finally {
    await connection.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const connection = await connectToServer(databaseUrl);
  await connection.query(`DROP DATABASE IF EXISTS ${escapeId(getDatabaseName(databaseUrl), true)}`);
  await connection.end();
}
