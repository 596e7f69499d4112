import type { Logger } from 'pino';

import type { Config } from './config.js';
import { createDatabase, type Database } from './db/database.js';

/** Everything outside the process. Entry points and tests replace members before calling `createServices`. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  getCurrentTime: () => Date;
}

/** Performs no I/O: each dependency connects or loads on first use. */
export function createDependencies(config: Config, logger: Logger): Dependencies {
  return {
    config,
    logger,
    database: createDatabase(config.DATABASE_URL),
    getCurrentTime: () => new Date(),
  };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.database.$client.end();
}
