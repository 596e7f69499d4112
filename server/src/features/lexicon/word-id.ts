import { hashText } from '../../text/hash-text.js';

const WORD_ID_LENGTH = 14;

/** Derives the id from the word's identity, so it needs no database and is stable across imports. */
export function createWordId(simplified: string, reading: string): string {
  return hashText(`${simplified} ${reading}`).slice(0, WORD_ID_LENGTH);
}
