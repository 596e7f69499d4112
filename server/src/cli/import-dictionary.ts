import { createAnnotator } from '../features/annotation/annotator.js';
import { importDictionary } from '../features/dictionary/dictionary-import.js';
import { importProjectContent } from '../features/examples/project-content-import.js';
import { createCatalogue } from '../features/songs/catalogue.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const annotator = createAnnotator();
  const options = {
    database,
    catalogue: createCatalogue({ database }),
    annotator,
    reportProgress: console.log,
  };
  const hasNewWords = await importDictionary(options);
  const hasNewContent = await importProjectContent(options).finally(() => annotator.close());
  if (!hasNewWords && !hasNewContent) console.log('The dictionary is up to date.');
});
