import { describeHskCoverage } from '../features/examples/example-coverage.js';
import { readTatoebaFile } from '../features/examples/tatoeba-file.js';
import { importTatoebaExamples } from '../features/examples/tatoeba-import.js';
import { getPathArgument } from './run-command.js';
import { runImportCommand } from './run-import-command.js';

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };
const MAX_LISTED_LINE_NUMBERS = 20;

await runImportCommand(async (options) => {
  const file = await readTatoebaFile(getPathArgument('npm run import:examples -- FILE'));
  console.log(`Read ${file.sentences.length} sentences with ${LANGUAGE_NAMES[file.language]} translations.`);
  if (file.invalidLineNumbers.length > 0) {
    const lineNumbers = file.invalidLineNumbers.slice(0, MAX_LISTED_LINE_NUMBERS).join(', ');
    console.warn(
      `Lines that are not a Mandarin sentence pair: ${file.invalidLineNumbers.length}, starting with line ${lineNumbers}.`,
    );
  }

  const { selectedCount, skippedCounts } = await importTatoebaExamples(options, file);
  console.log(`Imported ${selectedCount} sentences.`);
  for (const [reason, count] of Object.entries(skippedCounts)) console.log(`Skipped (${reason}): ${count}`);
  for (const line of await describeHskCoverage(options.database)) console.log(line);
});
