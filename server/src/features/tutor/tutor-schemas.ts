import { z } from 'zod';

import {
  createPageSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  numericCursorQuerySchema,
} from '../../http/common-schemas.js';
import { limits } from '../../limits.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Expected an IANA time zone, such as Europe/Madrid');

export const tutorQuestionSchema = z.object({
  lineId: idSchema,
  text: createTextSchema(1, limits.tutorQuestionLength),
  timeZone: timeZoneSchema.optional(),
  messageId: idSchema.optional().describe('A retry with the same id is answered and charged once'),
  language: languageSchema.optional().describe("Defaults to the user's uiLanguage"),
  script: z
    .enum(['simplified', 'traditional'])
    .optional()
    .describe("Of the answer's Chinese; defaults to the line's"),
});

export const tutorQuotaQuerySchema = z.object({ timeZone: timeZoneSchema.optional() });

export const tutorQuotaSchema = z
  .object({ remainingCount: z.int(), resetsAt: z.iso.datetime() })
  .meta({ id: 'TutorQuota' });

export const tutorAnswerSchema = z.object({
  ...tutorQuotaSchema.shape,
  answer: z.string(),
  messageId: z.string(),
});

export const tutorMessageQuerySchema = numericCursorQuerySchema.extend({ lineId: idSchema });

const tutorMessageSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    messageId: z.string().describe('Shared by a question and its answer'),
    lineId: z.string(),
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'TutorMessage' });

export const tutorMessagePageSchema = createPageSchema(tutorMessageSchema);

export type TutorQuestion = z.infer<typeof tutorQuestionSchema>;
export type TutorQuota = z.infer<typeof tutorQuotaSchema>;
export type TutorAnswer = z.infer<typeof tutorAnswerSchema>;
export type TutorMessage = z.infer<typeof tutorMessageSchema>;
export type TutorMessageQuery = z.infer<typeof tutorMessageQuerySchema>;
