import { importTracks } from '../features/requests/track-import.js';
import { getPathArgument, runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const path = getPathArgument('npm run import:tracks -- FILE');
  const { addedCount, duplicateCount, skippedRows } = await importTracks(database, path);
  for (const { lineNumber, reason } of skippedRows) console.error(`Skipped line ${lineNumber}: ${reason}`);
  console.log(
    `Added ${addedCount} tracks; ${duplicateCount} were duplicates; ${skippedRows.length} rows were skipped.`,
  );
  if (skippedRows.length > 0) process.exitCode = 1;
});
