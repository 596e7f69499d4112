import { createAnnotator } from '../features/annotation/annotator.js';
import type { ExampleImportOptions } from '../features/examples/project-content-import.js';
import { createCatalogue } from '../features/songs/catalogue.js';
import { runDatabaseCommand } from './run-command.js';

/** Runs `command` with what a language data import needs, and closes the annotator afterwards. */
export function runImportCommand(command: (options: ExampleImportOptions) => Promise<void>): Promise<void> {
  return runDatabaseCommand(async (database) => {
    const annotator = createAnnotator();
    try {
      await command({
        database,
        catalogue: createCatalogue({ database }),
        annotator,
        reportProgress: console.log,
      });
    } finally {
      await annotator.close();
    }
  });
}
