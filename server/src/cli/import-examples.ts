import { createAnnotator } from '../features/annotation/annotator.js';
import { describeHskCoverage } from '../features/examples/example-coverage.js';
import { readTatoebaFile } from '../features/examples/tatoeba-file.js';
import { importTatoebaExamples } from '../features/examples/tatoeba-import.js';
import { createCatalogue } from '../features/songs/catalogue.js';
import { getPathArgument, runDatabaseCommand } from './run-command.js';

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };
const MAX_LISTED_LINE_NUMBERS = 20;

await runDatabaseCommand(async (database) => {
  const file = await readTatoebaFile(getPathArgument('npm run import:examples -- FILE'));
  console.log(`Read ${file.sentences.length} sentences with ${LANGUAGE_NAMES[file.language]} translations.`);
  if (file.invalidLineNumbers.length > 0) {
    const lineNumbers = file.invalidLineNumbers.slice(0, MAX_LISTED_LINE_NUMBERS).join(', ');
    console.warn(
      `Lines that are not a Mandarin sentence pair: ${file.invalidLineNumbers.length}, starting with line ${lineNumbers}.`,
    );
  }

  const annotator = createAnnotator();
  const options = {
    database,
    catalogue: createCatalogue({ database }),
    annotator,
    reportProgress: console.log,
  };
  const { selectedCount, skippedCounts } = await importTatoebaExamples(options, file).finally(() =>
    annotator.close(),
  );
  console.log(`Imported ${selectedCount} sentences.`);
  for (const [reason, count] of Object.entries(skippedCounts)) console.log(`Skipped (${reason}): ${count}`);
  for (const line of await describeHskCoverage(database)) console.log(line);
});
