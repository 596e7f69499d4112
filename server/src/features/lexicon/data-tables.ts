import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { listDataFiles, readDataText } from './data-files.js';

const TSV_OPTIONS = { columns: true, delimiter: '\t', quote: false, relaxColumnCountLess: true };

export const cellSchema = z.string().min(1);
export const meaningsCellSchema = cellSchema.transform((cell) => cell.split('; '));

/** Returns the rows of every TSV file in a data directory. */
export function readDataTables<Row>(relativeDirectory: string, rowSchema: z.ZodType<Row>): Row[] {
  return listDataFiles(relativeDirectory).flatMap((path) => {
    const result = z.array(rowSchema).safeParse(parse(readDataText(path), TSV_OPTIONS));
    if (!result.success) throw new Error(`data/${path} has invalid rows: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}
