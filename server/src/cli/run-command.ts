import { resolve } from 'node:path';

import { readVariable } from '../config.js';
import { createDatabase, type Database } from '../db/database.js';
import { assertDatabaseMigrated } from '../db/migrations.js';
import { OperatorError } from '../operator-error.js';

export async function runCommand(command: () => Promise<void> | void): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs `command` on the migrated database at DATABASE_URL. */
export function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = readVariable(process.env, 'DATABASE_URL');
    await assertDatabaseMigrated(databaseUrl);
    const database = createDatabase(databaseUrl);
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}

/** Resolves the command's one argument against the directory where npm was run. */
export function getPathArgument(usage: string): string {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) throw new OperatorError(`Usage: ${usage}`);
  return resolve(process.env.INIT_CWD ?? '.', path);
}
