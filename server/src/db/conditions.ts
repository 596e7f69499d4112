import { type AnyColumn, type SQL, sql } from 'drizzle-orm';

/** Unlike LIKE, INSTR gives no character of `text` a special meaning. */
export function containsText(column: AnyColumn, text: string): SQL {
  return sql`INSTR(${column}, ${text}) > 0`;
}
