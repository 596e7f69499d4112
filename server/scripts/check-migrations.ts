import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

import drizzleConfig from '../drizzle.config.js';
import { runCommand } from '../src/cli/run-command.js';
import { OperatorError } from '../src/operator-error.js';

// drizzle-kit has no dry run, and accepts only a relative output directory.
const COPY_DIRECTORY = '.local/migration-check';

await runCommand(() => {
  cpSync('drizzle', COPY_DIRECTORY, { recursive: true });
  const options = { ...drizzleConfig, out: COPY_DIRECTORY };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value as string}`);
  const output = execFileSync('npx', ['drizzle-kit', 'generate', ...flags], { encoding: 'utf8' });
  rmSync(COPY_DIRECTORY, { recursive: true });

  if (!output.includes('No schema changes')) {
    throw new OperatorError('src/db/schema has changes with no migration: run "npm run db:generate".');
  }
});
