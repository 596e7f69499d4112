import { readVariable } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const statementCount = await migrateDatabase(readVariable(process.env, 'DATABASE_URL'));
  console.log(`Applied ${statementCount} migration statements.`);
});
