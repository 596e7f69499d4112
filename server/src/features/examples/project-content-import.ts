import { and, eq, inArray, notInArray } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database.js';
import { examples, exampleWords, words } from '../../db/schema/dictionary.js';
import type { Annotator } from '../annotation/annotator.js';
import { importIfChanged } from '../dictionary/import-if-changed.js';
import { readCedictText } from '../lexicon/cedict.js';
import { listDataFiles, readDataText } from '../lexicon/data-files.js';
import type { Catalogue } from '../songs/catalogue.js';
import { createExampleId, storeExamples } from './example-store.js';
import { loadProjectExamples, readSpanishMeanings, type SpanishMeanings } from './project-content.js';

/** Increment it when a code change alters tokens or sort orders, so that the next import rewrites the rows. */
const ROW_FORMAT_VERSION = '1';

export interface ExampleImportOptions {
  database: Database;
  catalogue: Catalogue;
  annotator: Annotator;
  reportProgress: (message: string) => void;
}

async function storeSpanishMeanings(transaction: Transaction, meanings: SpanishMeanings[]): Promise<void> {
  for (const { wordId, meaningsEs } of meanings) {
    await transaction
      .update(words)
      .set({ meaningsEs })
      .where(and(eq(words.id, wordId), eq(words.isSpanishEdited, false)));
  }
}

/** Hidden rows are kept, so that a sentence stays hidden if any source supplies it again. */
async function deleteRemovedExamples(transaction: Transaction, currentIds: string[]): Promise<void> {
  const isRemoved = and(
    eq(examples.source, 'project'),
    eq(examples.isHidden, false),
    notInArray(examples.id, currentIds),
  );
  const removedIds = transaction.select({ id: examples.id }).from(examples).where(isRemoved);
  await transaction.delete(exampleWords).where(inArray(exampleWords.exampleId, removedIds));
  await transaction.delete(examples).where(isRemoved);
}

async function writeContent({ catalogue, annotator, reportProgress }: ExampleImportOptions): Promise<void> {
  const meanings = readSpanishMeanings();
  const projectExamples = await loadProjectExamples(annotator);
  const currentIds = projectExamples.map((example) => createExampleId(example.hanzi));
  await catalogue.applyChange(async (transaction) => {
    await storeSpanishMeanings(transaction, meanings);
    await storeExamples(transaction, projectExamples);
    await deleteRemovedExamples(transaction, currentIds);
  });
  reportProgress(`Imported ${projectExamples.length} examples and Spanish for ${meanings.length} words.`);
}

/**
 * Imports the project's examples and Spanish meanings into an imported dictionary.
 * Returns false if the database was already up to date.
 */
export function importProjectContent(options: ExampleImportOptions): Promise<boolean> {
  // The stored tokens depend on the annotator's data too, so the hash covers every data file.
  const contents = [ROW_FORMAT_VERSION, readCedictText(), ...listDataFiles('./').map(readDataText)];
  return importIfChanged(options.database, { name: 'project-content', contents }, () =>
    writeContent(options),
  );
}
