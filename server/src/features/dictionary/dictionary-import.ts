import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import { type NewWordRow, words } from '../../db/schema/dictionary.js';
import { readCedictText } from '../lexicon/cedict.js';
import { listDataFiles, readDataText } from '../lexicon/data-files.js';
import { loadLexicon } from '../lexicon/lexicon.js';
import type { Catalogue } from '../songs/catalogue.js';
import { importIfChanged } from './import-if-changed.js';
import { createWordRows } from './word-rows.js';

/** Increment it when `createWordRows` changes its output, so that the next import rewrites the rows. */
const ROW_FORMAT_VERSION = '2';
const BATCH_SIZE = 1000;
const BATCHES_PER_PROGRESS_REPORT = 25;

interface DictionaryImportOptions {
  database: Database;
  catalogue: Catalogue;
  reportProgress: (message: string) => void;
}

/** Inserts or updates rows. Spanish meanings, and English meanings that an editor wrote, stay unchanged. */
export async function upsertWordRows(database: Database, rows: NewWordRow[]): Promise<void> {
  await database
    .insert(words)
    .values(rows)
    .onDuplicateKeyUpdate({
      set: {
        traditional: sql`VALUES(${words.traditional})`,
        senses: sql`VALUES(${words.senses})`,
        meaningsEn: sql`IF(${words.isEnglishEdited}, ${words.meaningsEn}, VALUES(${words.meaningsEn}))`,
        hskLevel: sql`VALUES(${words.hskLevel})`,
        estimatedLevel: sql`VALUES(${words.estimatedLevel})`,
        readingRank: sql`VALUES(${words.readingRank})`,
        isDefaultReading: sql`VALUES(${words.isDefaultReading})`,
        source: sql`VALUES(${words.source})`,
      },
    });
}

async function writeWords({ database, catalogue, reportProgress }: DictionaryImportOptions): Promise<void> {
  const lexicon = loadLexicon();
  const batches = chunk([...lexicon.wordsBySimplified.keys()], BATCH_SIZE);
  let wordCount = 0;
  for (const [batchIndex, batch] of batches.entries()) {
    if (batchIndex % BATCHES_PER_PROGRESS_REPORT === 0) {
      reportProgress(`Importing the dictionary: ${Math.round((100 * batchIndex) / batches.length)}%`);
    }
    const rows = batch.flatMap((simplified) => createWordRows(simplified, lexicon));
    await upsertWordRows(database, rows);
    wordCount += rows.length;
  }
  // The batches run outside the change, because its lock would block publishing for the whole import.
  await catalogue.applyChange(() => Promise.resolve());
  reportProgress(`Imported ${wordCount} words.`);
}

/** Imports CC-CEDICT with HSK levels. Returns false if the database was already up to date. */
export function importDictionary(options: DictionaryImportOptions): Promise<boolean> {
  const dataTexts = ['dictionary/', 'meanings-en/'].flatMap(listDataFiles).map(readDataText);
  const contents = [ROW_FORMAT_VERSION, readCedictText(), ...dataTexts];
  return importIfChanged(options.database, { name: 'cedict', contents }, () => writeWords(options));
}
