import type { PageFormat } from './paged-collection';
import type { VocabEntry } from './sync-types';

type SourceLine = NonNullable<VocabEntry['sourceLine']>;
type Token = SourceLine['tokens'][number];

// Field names would be two thirds of a token's size, and tokens are most of an entry.
type EncodedToken = [
  text: string,
  simplified: string,
  traditional: string,
  pinyin: string,
  tones: number[],
  wordId: string | null,
  estimatedLevel: number | null,
];

interface EncodedEntry extends Omit<VocabEntry, 'sourceLine'> {
  sourceLine: (Omit<SourceLine, 'tokens'> & { tokens: EncodedToken[] }) | null;
}

function encodeToken(token: Token): EncodedToken {
  const { text, simplified, traditional, pinyin, tones, wordId, estimatedLevel } = token;
  return [text, simplified, traditional, pinyin, tones, wordId, estimatedLevel];
}

function decodeToken(encoded: EncodedToken): Token {
  const [text, simplified, traditional, pinyin, tones, wordId, estimatedLevel] = encoded;
  return { text, simplified, traditional, pinyin, tones, wordId, estimatedLevel };
}

export const entryPageFormat: PageFormat<VocabEntry> = {
  recordsPerPage: 50,
  encodeRecord: ({ sourceLine, ...entry }): EncodedEntry => ({
    ...entry,
    sourceLine: sourceLine && { ...sourceLine, tokens: sourceLine.tokens.map(encodeToken) },
  }),
  decodeRecord(encoded) {
    const entry = encoded as EncodedEntry;
    const { sourceLine } = entry;
    return {
      ...entry,
      sourceLine: sourceLine && { ...sourceLine, tokens: sourceLine.tokens.map(decodeToken) },
    };
  },
};
