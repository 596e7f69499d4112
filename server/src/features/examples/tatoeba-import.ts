import { eq } from 'drizzle-orm';
import { chunk, countBy, sortBy } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import { examples, words } from '../../db/schema/dictionary.js';
import { OperatorError } from '../../operator-error.js';
import { type AnnotatedExample, getSortOrders } from './example-order.js';
import { annotateExamples, createExampleId, type ExampleSentence, storeExamples } from './example-store.js';
import type { ExampleImportOptions } from './project-content-import.js';
import type { TatoebaFile, TatoebaSentence, TranslationLanguage } from './tatoeba-file.js';
import { findTextSkipReason, findTokenSkipReason, type SkipReason } from './tatoeba-filters.js';

/** The Word Sheet shows 3; the others replace examples that an editor hides. */
const CANDIDATES_PER_WORD = 5;
const ANNOTATION_BATCH_SIZE = 5000;
/** One catalogue change per batch, because a change blocks publishing until it commits. */
const STORE_BATCH_SIZE = 2000;

export interface TatoebaImportResult {
  selectedCount: number;
  skippedCounts: Partial<Record<SkipReason | 'duplicate', number>>;
}

function toExampleSentence(
  { id, hanzi, translations }: TatoebaSentence,
  language: TranslationLanguage,
): ExampleSentence {
  const credit = `tatoeba.org #${id}, CC BY 2.0 FR`;
  return { hanzi, en: null, es: null, [language]: translations[0], source: 'tatoeba', credit };
}

/** Returns the sentences that pass every filter, by example id, and the reason for each of the others. */
async function filterSentences(
  { annotator, reportProgress }: ExampleImportOptions,
  { sentences, language }: TatoebaFile,
): Promise<{ candidates: Map<string, AnnotatedExample>; skipReasons: (SkipReason | 'duplicate')[] }> {
  const candidates = new Map<string, AnnotatedExample>();
  const skipReasons: (SkipReason | 'duplicate')[] = [];
  for (const batch of chunk(sentences, ANNOTATION_BATCH_SIZE)) {
    const acceptedSentences: ExampleSentence[] = [];
    for (const sentence of batch) {
      const reason = findTextSkipReason(sentence, language);
      if (reason) skipReasons.push(reason);
      else acceptedSentences.push(toExampleSentence(sentence, language));
    }
    for (const example of await annotateExamples(annotator, acceptedSentences)) {
      const id = createExampleId(example.hanzi);
      const reason = candidates.has(id) ? 'duplicate' : findTokenSkipReason(example.tokens);
      if (reason) skipReasons.push(reason);
      else candidates.set(id, example);
    }
    reportProgress(`Checked ${candidates.size + skipReasons.length} of ${sentences.length} sentences.`);
  }
  return { candidates, skipReasons };
}

/** Returns the ids of the examples that are among the best of at least one word. */
function selectBestIds(candidates: Map<string, AnnotatedExample>): Set<string> {
  const links = [...candidates].flatMap(([id, example]) =>
    [...getSortOrders(example)].map(([wordId, sortOrder]) => ({ id, wordId, sortOrder })),
  );
  const selectedIds = new Set<string>();
  const countsByWordId = new Map<string, number>();
  for (const { id, wordId } of sortBy(links, ['sortOrder', 'id'])) {
    const count = countsByWordId.get(wordId) ?? 0;
    if (count < CANDIDATES_PER_WORD) selectedIds.add(id);
    countsByWordId.set(wordId, count + 1);
  }
  return selectedIds;
}

async function listImportedIds(database: Database): Promise<Set<string>> {
  const rows = await database
    .select({ id: examples.id })
    .from(examples)
    .where(eq(examples.source, 'tatoeba'));
  return new Set(rows.map((row) => row.id));
}

/** Stores each word's best sentences, and adds this file's translation to sentences of earlier imports. */
export async function importTatoebaExamples(
  options: ExampleImportOptions,
  file: TatoebaFile,
): Promise<TatoebaImportResult> {
  const { database, catalogue, reportProgress } = options;
  if ((await database.$count(words)) === 0) {
    throw new OperatorError('The dictionary is empty. Run "npm run import:dictionary" first.');
  }

  const { candidates, skipReasons } = await filterSentences(options, file);
  const bestIds = selectBestIds(candidates);
  const importedIds = await listImportedIds(database);
  const selected = [...candidates].flatMap(([id, example]) =>
    bestIds.has(id) || importedIds.has(id) ? example : [],
  );

  let storedCount = 0;
  for (const batch of chunk(selected, STORE_BATCH_SIZE)) {
    await catalogue.applyChange((transaction) => storeExamples(transaction, batch));
    storedCount += batch.length;
    reportProgress(`Stored ${storedCount} of ${selected.length} selected sentences.`);
  }
  return { selectedCount: selected.length, skippedCounts: countBy(skipReasons, (reason) => reason) };
}
