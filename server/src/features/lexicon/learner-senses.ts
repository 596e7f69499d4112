import { groupBy, once } from 'es-toolkit';
import { z } from 'zod';

import { cellSchema, meaningsCellSchema, readDataTables } from './data-tables.js';
import type { LexiconWord } from './lexicon.js';

const learnerSenseSchema = z.object({
  simplified: cellSchema,
  reading: cellSchema,
  traditional: cellSchema,
  meanings: meaningsCellSchema,
});

/** The project's English meanings of one sense, which replace CC-CEDICT's. */
type LearnerSense = z.infer<typeof learnerSenseSchema>;

export function readLearnerSenses(): LearnerSense[] {
  return readDataTables('meanings-en/', learnerSenseSchema);
}

const getSensesByWord = once(() =>
  groupBy(readLearnerSenses(), ({ simplified, reading }) => `${simplified} ${reading}`),
);

/** Returns the senses in file order, or none for a word that keeps CC-CEDICT's meanings. */
export function listLearnerSenses({ simplified, reading }: LexiconWord): LearnerSense[] {
  return getSensesByWord()[`${simplified} ${reading}`] ?? [];
}
