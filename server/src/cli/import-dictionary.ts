import { importDictionary } from '../features/dictionary/dictionary-import.js';
import { createCatalogue } from '../features/songs/catalogue.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const catalogue = createCatalogue({ database });
  const wasImported = await importDictionary({ database, catalogue, reportProgress: console.log });
  if (!wasImported) console.log('The dictionary is up to date.');
});
