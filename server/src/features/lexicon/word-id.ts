import { createHash } from 'node:crypto';

const WORD_ID_LENGTH = 14;

/** Derives the id from the word's identity, so it needs no database and is stable across imports. */
export function createWordId(simplified: string, reading: string): string {
  return createHash('sha256').update(`${simplified} ${reading}`).digest('hex').slice(0, WORD_ID_LENGTH);
}
