import { z } from 'zod';

import { idSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { textTokenSchema } from '../annotation/token-schemas.js';
import { wordSchema } from '../dictionary/word-schemas.js';
import { mutationSchema, timestampSchema } from '../mutations/mutation-schemas.js';

const MIN_EASE = 1.3;
const MAX_INTERVAL_DAYS = 36_500;
const MAX_PAGE_SIZE = 500;

export const vocabWordSchema = wordSchema
  .pick({
    hanzi: true,
    traditional: true,
    pinyin: true,
    tones: true,
    meaningsEn: true,
    meaningsEs: true,
    hskLevel: true,
    isDefaultReading: true,
  })
  .meta({ id: 'VocabWord' });

const sourceSongSchema = z
  .object({
    title: z.string(),
    titleScripts: z.object({ simplified: z.string(), traditional: z.string() }),
    artworkUrl: z.string(),
  })
  .meta({ id: 'SourceSong' });

const sourceLineSchema = z
  .object({
    startMs: z.int(),
    endMs: z.int(),
    translationEn: z.string(),
    translationEs: z.string().nullable(),
    tokens: z.array(textTokenSchema),
  })
  .meta({ id: 'SourceLine' });

export const vocabEntrySchema = z
  .object({
    id: z.string().describe('Equal to wordId, since a user has one entry per word.'),
    userId: z.string(),
    wordId: z.string(),
    word: vocabWordSchema,
    sourceSongId: z.string().nullable(),
    sourceLineId: z.string().nullable(),
    sourceSong: z.union([sourceSongSchema, z.null()]),
    sourceLine: z.union([sourceLineSchema, z.null()]),
    origin: z.enum(['manual', 'auto']),
    lookupCount: z.int(),
    dueAt: z.iso.datetime(),
    intervalDays: z.number(),
    ease: z.number(),
    firstReviewedAt: z.iso.datetime().nullable().describe('Null for a new card.'),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'VocabEntry' });

const wordReferenceSchema = z.object({
  wordId: idSchema,
  sourceSongId: idSchema.nullish(),
  sourceLineId: idSchema.nullish().describe('A line that is no longer published is ignored.'),
});

export const vocabQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(100),
});

export const wordSaveSchema = z.object({ ...wordReferenceSchema.shape, ...mutationSchema.shape });

export const wordBatchSaveSchema = z.object({
  words: z.array(wordReferenceSchema).min(1).max(limits.wordsPerBatch),
  ...mutationSchema.shape,
});

export const scheduleUpdateSchema = z.object({
  dueAt: timestampSchema.optional(),
  intervalDays: z.number().min(0).max(MAX_INTERVAL_DAYS).optional(),
  ease: z.number().min(MIN_EASE).optional(),
  firstReviewedAt: timestampSchema.nullish(),
  ...mutationSchema.shape,
});

export const lookupCreationSchema = z.object({
  ...wordReferenceSchema.shape,
  songSessionId: idSchema
    .optional()
    .describe('A word counts once per song session. Without it, every request counts.'),
  lookedUpAt: timestampSchema.optional(),
});

export const lookupSchema = z
  .object({
    userId: z.string(),
    wordId: z.string(),
    count: z.int().describe('Song sessions with a lookup since the word was last deleted.'),
    lastAt: z.iso.datetime().nullable(),
    isAutoSaved: z.boolean().describe('This request created a vocabulary entry.'),
  })
  .meta({ id: 'Lookup' });

export type VocabWord = z.infer<typeof vocabWordSchema>;
export type SourceSong = z.infer<typeof sourceSongSchema>;
export type SourceLine = z.infer<typeof sourceLineSchema>;
export type VocabEntry = z.infer<typeof vocabEntrySchema>;
export type WordReference = z.infer<typeof wordReferenceSchema>;
export type VocabQuery = z.infer<typeof vocabQuerySchema>;
export type WordSave = z.infer<typeof wordSaveSchema>;
export type WordBatchSave = z.infer<typeof wordBatchSaveSchema>;
export type ScheduleUpdate = z.infer<typeof scheduleUpdateSchema>;
export type LookupCreation = z.infer<typeof lookupCreationSchema>;
export type Lookup = z.infer<typeof lookupSchema>;
