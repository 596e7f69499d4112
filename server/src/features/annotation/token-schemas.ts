import { z } from 'zod';

import { hskLevelSchema } from '../../http/common-schemas.js';

/** 5 is the neutral tone. */
export const toneSchema = z.int().min(1).max(5);

export const textTokenSchema = z
  .object({
    text: z.string().describe('The characters as written. The tokens of a line concatenate to it.'),
    simplified: z.string(),
    traditional: z.string(),
    pinyin: z
      .string()
      .describe('One tone-marked syllable per hanzi, space-separated. Empty for other tokens.'),
    tones: z.array(toneSchema),
    wordId: z.string().nullable(),
    estimatedLevel: hskLevelSchema
      .nullable()
      .describe('The HSK level, or an estimate from related listed words.'),
  })
  .meta({ id: 'TextToken' });

export const draftTokenSchema = z
  .object({ ...textTokenSchema.shape, isLowConfidence: z.boolean() })
  .meta({ id: 'DraftToken' });

export type TextToken = z.infer<typeof textTokenSchema>;
export type DraftToken = z.infer<typeof draftTokenSchema>;
