import { readdirSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { TokenCorrection } from '../annotation/annotation-request.js';
import type { Annotator } from '../annotation/annotator.js';
import { dataDirectory, parseReadingField, readDataText } from '../lexicon/data-files.js';
import { createWordId } from '../lexicon/word-id.js';
import type { AnnotatedExample } from './example-order.js';
import { annotateExamples } from './example-store.js';

const cellSchema = z.string().min(1);
const meaningRowSchema = z.object({ simplified: cellSchema, reading: cellSchema, meanings: cellSchema });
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

function readTables<Row>(directory: string, rowSchema: z.ZodType<Row>): Row[] {
  const fileNames = readdirSync(new URL(directory, dataDirectory)).filter((name) => name.endsWith('.tsv'));
  return fileNames.sort().flatMap((fileName) => {
    const path = `${directory}/${fileName}`;
    const options = { columns: true, delimiter: '\t', quote: false, relaxColumnCountLess: true };
    const result = z.array(rowSchema).safeParse(parse(readDataText(path), options));
    if (!result.success) throw new Error(`data/${path} has invalid rows: ${z.prettifyError(result.error)}`);
    return result.data;
  });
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
  return readTables('meanings-es', meaningRowSchema).map(({ simplified, reading, meanings }) => ({
    wordId: createWordId(simplified, reading),
    simplified,
    meaningsEs: meanings.split('; '),
  }));
}

export async function loadProjectExamples(annotator: Annotator): Promise<AnnotatedExample[]> {
  const rows = readTables('examples', exampleRowSchema);
  return annotateExamples(
    annotator,
    rows.map(({ hanzi, en, es }) => ({ hanzi, en, es, source: 'project', credit: null })),
    { corrections: rows.map(({ hanzi, readings }) => parseCorrections(hanzi, readings)) },
  );
}
