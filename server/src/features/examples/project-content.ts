import { z } from 'zod';

import type { TokenCorrection } from '../annotation/annotation-request.js';
import type { Annotator } from '../annotation/annotator.js';
import { parseReadingField } from '../lexicon/data-files.js';
import { cellSchema, meaningsCellSchema, readDataTables } from '../lexicon/data-tables.js';
import { createWordId } from '../lexicon/word-id.js';
import type { AnnotatedExample } from './example-order.js';
import { annotateExamples } from './example-store.js';

const meaningRowSchema = z.object({
  simplified: cellSchema,
  reading: cellSchema,
  meanings: meaningsCellSchema,
});
const exampleRowSchema = z.object({
  hanzi: cellSchema,
  en: cellSchema,
  es: cellSchema,
  readings: z.string().optional(),
});

export interface SpanishMeanings {
  wordId: string;
  simplified: string;
  meaningsEs: string[];
}

/** Converts a `readings` cell such as "还=huan2 一点=yi1-dian3" to a correction for each occurrence. */
function parseCorrections(hanzi: string, readings = ''): TokenCorrection[] {
  const characters = [...hanzi];
  return [...readings.matchAll(/(\S+)=(\S+)/g)].flatMap(([, text = '', reading = '']) => {
    const starts = [...characters.keys()].filter((start) =>
      characters.slice(start).join('').startsWith(text),
    );
    if (starts.length === 0) throw new Error(`readings names "${text}", which is not in "${hanzi}"`);
    return starts.map((start) => ({ start, text, pinyin: parseReadingField(reading) }));
  });
}

export function readSpanishMeanings(): SpanishMeanings[] {
  return readDataTables('meanings-es/', meaningRowSchema).map(({ simplified, reading, meanings }) => ({
    wordId: createWordId(simplified, reading),
    simplified,
    meaningsEs: meanings,
  }));
}

export async function loadProjectExamples(annotator: Annotator): Promise<AnnotatedExample[]> {
  const rows = readDataTables('examples/', exampleRowSchema);
  return annotateExamples(
    annotator,
    rows.map(({ hanzi, en, es }) => ({ hanzi, en, es, source: 'project', credit: null })),
    { corrections: rows.map(({ hanzi, readings }) => parseCorrections(hanzi, readings)) },
  );
}
