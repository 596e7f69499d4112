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

async function assertMysql(connection: Connection): Promise<void> {
  const [[server]] = await connection.query<RowDataPacket[]>('SELECT VERSION() AS version');
  const version = String(server?.version);
  if (version.includes('MariaDB')) {
    throw new OperatorError(
      `DATABASE_URL points at ${version}, which is not supported: point it at MySQL 8.4.`,
    );
  }
}

/** Runs `action` on a connection to a verified MySQL server. The database need not exist, so none is selected. */
export async function withServerConnection<Result>(
  databaseUrl: string,
  action: (connection: Connection, escapedDatabaseName: string) => Promise<Result>,
): Promise<Result> {
  const databaseName = getDatabaseName(databaseUrl);
  if (!databaseName) throw new OperatorError('DATABASE_URL names no database: end it with /DATABASE.');

  const connection = await connectToServer(databaseUrl);
  try {
    await assertMysql(connection);
    return await action(connection, escapeId(databaseName, true));
  } catch (error) {
    if (!getDatabaseErrorCode(error)?.endsWith('ACCESS_DENIED_ERROR')) throw error;
    throw new OperatorError(`The user in DATABASE_URL lacks a privilege: ${(error as Error).message}.`);
  } finally {
    await connection.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withServerConnection(databaseUrl, (connection, databaseName) =>
    connection.query(`DROP DATABASE IF EXISTS ${databaseName}`),
  );
}
