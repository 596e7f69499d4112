import { z } from 'zod';

import { isHanziText } from '../../text/hanzi.js';
import { parsePinyin } from '../lexicon/readings.js';

function hasSyllablePerCharacter({ text, pinyin }: { text: string; pinyin?: string }): boolean {
  return pinyin === undefined || parsePinyin(pinyin)?.split(' ').length === [...text].length;
}

/** Fixes one token of a line. The annotator chooses whatever the correction leaves out. */
export const tokenCorrectionSchema = z
  .object({
    start: z.int().min(0).describe('Offset in the line, in code points'),
    text: z
      .string()
      .refine(isHanziText, 'Expected only hanzi')
      .describe('The token as written. The correction is ignored if the line has other text at `start`.'),
    pinyin: z.string().optional().describe('Space-separated syllables, with tone marks or tone numbers'),
    traditional: z.string().optional().describe('Selects the sense: 面 or 麵'),
  })
  .refine(hasSyllablePerCharacter, {
    path: ['pinyin'],
    message: 'Expected one pinyin syllable per character of text',
  })
  .refine(
    ({ text, traditional = text }) =>
      isHanziText(traditional) && [...traditional].length === [...text].length,
    {
      path: ['traditional'],
      message: 'Expected one hanzi per character of text',
    },
  )
  .meta({ id: 'TokenCorrection' });

export type TokenCorrection = z.infer<typeof tokenCorrectionSchema>;

/** A word that an editor added to the dictionary. */
export interface AddedWord {
  hanzi: string;
  traditional: string;
  pinyin: string;
}

export interface AnnotationOptions {
  /** The corrections of each line, by line index. Of two that overlap, the later one applies. */
  corrections?: TokenCorrection[][];
  addedWords?: AddedWord[];
  /** Sets `isLowConfidence` only for strong doubt: for callers that discard flagged tokens and review none. */
  ignoresWeakDoubt?: boolean;
}

export interface AnnotationRequest extends AnnotationOptions {
  lines: string[];
}
