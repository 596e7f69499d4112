import { z } from 'zod';

import { createTextSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { isHanziText } from '../../text/hanzi.js';
import { wordSchema } from '../dictionary/word-schemas.js';

const MAX_WORD_LENGTH = 32;
const MAX_PINYIN_LENGTH = 400;

export const wordTextSchema = z
  .string()
  .trim()
  .max(MAX_WORD_LENGTH)
  .refine(isHanziText, 'Expected only hanzi');

const meaningsSchema = z.array(createTextSchema(1, limits.meaningLength)).max(limits.meaningsPerWord);

export const newWordSchema = z
  .object({
    hanzi: wordTextSchema.describe("The simplified form: a token's `simplified`."),
    traditional: wordTextSchema,
    pinyin: z
      .string()
      .max(MAX_PINYIN_LENGTH)
      .describe('One syllable per hanzi, with tone marks or tone numbers.'),
    meaningsEn: meaningsSchema.min(1),
    meaningsEs: meaningsSchema.optional(),
  })
  .refine(({ hanzi, traditional }) => [...hanzi].length === [...traditional].length, {
    path: ['traditional'],
    message: 'Expected as many characters as hanzi has',
  });

export const meaningEditSchema = z
  .object({ meaningsEn: meaningsSchema.min(1).optional(), meaningsEs: meaningsSchema.optional() })
  .refine(({ meaningsEn, meaningsEs }) => meaningsEn ?? meaningsEs, 'Expected meaningsEn or meaningsEs');

export const draftWordsSchema = z
  .object({
    words: z
      .array(
        z
          .object({
            word: wordSchema,
            missing: z.array(z.enum(['meaningsEs', 'example'])),
            isAiDrafted: z
              .boolean()
              .describe('AI wrote a meaning or an example that no editor has approved.'),
          })
          .meta({ id: 'DraftWord' }),
      )
      .describe('In order of first use.'),
    unknownTokens: z
      .array(z.object({ lineId: z.string(), tokenIndex: z.int(), text: z.string() }))
      .describe('The first use of each hanzi token that the dictionary lacks.'),
  })
  .meta({ id: 'DraftWords' });

export type NewWord = z.infer<typeof newWordSchema>;
export type MeaningEdit = z.infer<typeof meaningEditSchema>;
export type DraftWords = z.infer<typeof draftWordsSchema>;
