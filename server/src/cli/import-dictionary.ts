import { importDictionary } from '../features/dictionary/dictionary-import.js';
import { importProjectContent } from '../features/examples/project-content-import.js';
import { runImportCommand } from './run-import-command.js';

await runImportCommand(async (options) => {
  const hasNewWords = await importDictionary(options);
  const hasNewContent = await importProjectContent(options);
  if (!hasNewWords && !hasNewContent) console.log('The dictionary is up to date.');
});
