import { z } from 'zod';

import { idSchema, languageSchema } from '../../http/common-schemas.js';
import { textTokenSchema } from '../annotation/token-schemas.js';

export const grammarRequestSchema = z.object({ lineId: idSchema, language: languageSchema });

const grammarPartSchema = z
  .object({
    segment: z.string(),
    pinyin: z.string(),
    role: z.string(),
    gloss: z.string(),
    tokens: z.array(textTokenSchema),
  })
  .meta({ id: 'GrammarPart' });

export const grammarBreakdownSchema = z
  .object({
    lineId: z.string(),
    language: languageSchema,
    pattern: z.string().describe('The structure as a short formula'),
    summary: z.string(),
    parts: z.array(grammarPartSchema),
    reuse: z.array(
      z.object({
        hanzi: z.string(),
        pinyin: z.string(),
        translation: z.string(),
        tokens: z.array(textTokenSchema),
      }),
    ),
  })
  .meta({ id: 'GrammarBreakdown' });

export type GrammarRequestBody = z.infer<typeof grammarRequestSchema>;
export type GrammarPart = z.infer<typeof grammarPartSchema>;
export type GrammarBreakdown = z.infer<typeof grammarBreakdownSchema>;
