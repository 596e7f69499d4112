import { resetSyncCursors } from '../features/sync/sync-service.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  await resetSyncCursors(database, new Date());
  console.log('Every device downloads its records again at its next sync.');
});
