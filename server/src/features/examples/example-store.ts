import { inArray, sql } from 'drizzle-orm';
import { chunk, omit, uniqBy } from 'es-toolkit';

import { insertInBatches, type Transaction } from '../../db/database.js';
import { examples, exampleWords } from '../../db/schema/dictionary.js';
import { hashText } from '../../text/hash-text.js';
import type { AnnotationOptions } from '../annotation/annotation-request.js';
import type { Annotator } from '../annotation/annotator.js';
import { joinTokenText } from '../annotation/token-text.js';
import { type AnnotatedExample, getSortOrders } from './example-order.js';

const EXAMPLE_ID_LENGTH = 16;
const BATCH_SIZE = 500;

export type ExampleSentence = Omit<AnnotatedExample, 'tokens'>;

type IdentifiedExample = AnnotatedExample & { id: string };

/** Sentences that differ only in punctuation are one example, whatever their source. */
export function createExampleId(simplifiedHanzi: string): string {
  const text = simplifiedHanzi.replace(/[\p{P}\s]/gu, '');
  return hashText(text).slice(0, EXAMPLE_ID_LENGTH);
}

/** Adds tokens to each sentence and converts it to simplified script. */
export async function annotateExamples(
  annotator: Annotator,
  sentences: ExampleSentence[],
  options?: AnnotationOptions,
): Promise<AnnotatedExample[]> {
  const tokensByLine = await annotator.annotateLines(
    sentences.map((sentence) => sentence.hanzi),
    { ...options, ignoresWeakDoubt: true },
  );
  return sentences.map((sentence, index) => {
    const tokens = (tokensByLine[index] ?? []).map((token) => ({ ...token, text: token.simplified }));
    return { ...sentence, hanzi: joinTokenText(tokens), tokens };
  });
}

/** Adds the stored translations, and drops sentences that another source owns. The project may replace any. */
async function mergeWithStored(
  transaction: Transaction,
  batch: IdentifiedExample[],
): Promise<IdentifiedExample[]> {
  const ids = batch.map((example) => example.id);
  const storedRows = await transaction
    .select({ id: examples.id, en: examples.en, es: examples.es, source: examples.source })
    .from(examples)
    .where(inArray(examples.id, ids));
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  return batch.flatMap((example) => {
    const stored = storedById.get(example.id);
    if (stored?.source === example.source) {
      return { ...example, en: example.en ?? stored.en, es: example.es ?? stored.es };
    }
    return !stored || example.source === 'project' ? example : [];
  });
}

async function writeBatch(transaction: Transaction, batch: IdentifiedExample[]): Promise<void> {
  const rows = batch.map((example) => ({
    ...example,
    tokens: example.tokens.map((token) => omit(token, ['isLowConfidence'])),
  }));
  await transaction
    .insert(examples)
    .values(rows)
    .onDuplicateKeyUpdate({
      set: {
        hanzi: sql`VALUES(${examples.hanzi})`,
        en: sql`VALUES(${examples.en})`,
        es: sql`VALUES(${examples.es})`,
        tokens: sql`VALUES(${examples.tokens})`,
        source: sql`VALUES(${examples.source})`,
        credit: sql`VALUES(${examples.credit})`,
      },
    });

  const ids = batch.map((example) => example.id);
  const links = batch.flatMap((example) =>
    [...getSortOrders(example)].map(([wordId, sortOrder]) => ({ exampleId: example.id, wordId, sortOrder })),
  );
  await transaction.delete(exampleWords).where(inArray(exampleWords.exampleId, ids));
  await insertInBatches(links, (linkBatch) => transaction.insert(exampleWords).values(linkBatch));
}

/**
 * Inserts or updates examples and links each to the words that it uses. A hidden example stays hidden.
 * Call it inside `catalogue.applyChange`, which serializes writers and invalidates cached words.
 */
export async function storeExamples(
  transaction: Transaction,
  annotatedExamples: AnnotatedExample[],
): Promise<void> {
  const identified = annotatedExamples.map((example) => ({ ...example, id: createExampleId(example.hanzi) }));
  const uniqueExamples = uniqBy(identified, (example) => example.id);
  for (const batch of chunk(uniqueExamples, BATCH_SIZE)) {
    const merged = await mergeWithStored(transaction, batch);
    if (merged.length > 0) await writeBatch(transaction, merged);
  }
}
