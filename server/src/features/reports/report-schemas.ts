import { z } from 'zod';

import { reports } from '../../db/schema/reports.js';
import { createPageSchema, createTextSchema, idSchema, languageSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';

const reportKindSchema = z.enum(reports.kind.enumValues).meta({ id: 'ReportKind' });

export const newReportSchema = z.object({
  kind: reportKindSchema,
  lineId: idSchema,
  language: languageSchema.describe('The interface language in which the learner saw the fault'),
  wordId: idSchema.optional().describe('The word of the line that the report is about'),
  messageId: idSchema.optional().describe('Required when kind is tutor_answer'),
  note: createTextSchema(0, limits.reportNoteLength).optional(),
});

const reportSchema = z
  .object({
    id: z.string(),
    kind: reportKindSchema,
    language: languageSchema,
    songId: z.string(),
    songTitle: z.string(),
    lineId: z.string(),
    lineHanzi: z.string(),
    subject: z.string().nullable().describe('The reported word, breakdown or answer'),
    note: z.string(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Report' });

export const reportPageSchema = createPageSchema(reportSchema);

export type NewReport = z.infer<typeof newReportSchema>;
export type Report = z.infer<typeof reportSchema>;
