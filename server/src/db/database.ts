import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { chunk } from 'es-toolkit';
import { createPool, type Pool } from 'mysql2/promise';

export type Database = MySql2Database & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Runs queries either directly or inside the caller's transaction. */
export type Queryable = Database | Transaction;

const INSERT_BATCH_SIZE = 1000;

/** Connects on first use. Close it with `database.$client.end()`. */
export function createDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    charset: 'utf8mb4',
    timezone: 'Z',
    connectionLimit: 20,
    connectTimeout: 5000,
  });
  pool.pool.on('connection', (connection) => {
    // READ COMMITTED takes no gap locks, which deadlock concurrent upserts under REPEATABLE READ.
    connection.query("SET time_zone = '+00:00', transaction_isolation = 'READ-COMMITTED'", (error) => {
      if (error) connection.destroy();
    });
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Drizzle overflows the call stack on one very large insert. */
export async function insertInBatches<Row>(
  rows: Row[],
  insertBatch: (batch: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (const batch of chunk(rows, INSERT_BATCH_SIZE)) await insertBatch(batch);
}
