import { z } from 'zod';

import { hskLevelSchema } from '../../http/common-schemas.js';
import { textTokenSchema, toneSchema } from '../annotation/token-schemas.js';
import { lyricLineSchema, songSchema } from '../songs/song-schemas.js';

const wordCharacterSchema = z
  .object({
    hanzi: z.string(),
    traditional: z.string(),
    pinyin: z.string(),
    tone: toneSchema,
    meaningEn: z.string().describe('Empty if the dictionary lacks the character'),
    meaningEs: z.string().nullable(),
  })
  .meta({ id: 'WordCharacter' });

export const exampleSchema = z
  .object({
    id: z.string(),
    hanzi: z.string(),
    pinyin: z.string(),
    en: z.string().nullable(),
    es: z.string().nullable(),
    tokens: z.array(textTokenSchema),
    source: z.enum(['project', 'tatoeba', 'ai']),
    credit: z.string().nullable(),
  })
  .meta({ id: 'Example' });

const songLineSchema = z.object({ song: songSchema, line: lyricLineSchema }).meta({ id: 'SongLine' });

export const wordSchema = z
  .object({
    id: z.string(),
    hanzi: z.string().describe('The simplified form'),
    traditional: z.string(),
    pinyin: z.string(),
    tones: z.array(toneSchema),
    meaningsEn: z.array(z.string()),
    meaningsEs: z.array(z.string()),
    hskLevel: hskLevelSchema.nullable(),
    estimatedLevel: hskLevelSchema.nullable(),
    isDefaultReading: z.boolean().describe('Whether a speech engine given only `hanzi` says this reading'),
    characters: z.array(wordCharacterSchema),
    examples: z.array(exampleSchema).describe('At most 3'),
    songLines: z.array(songLineSchema).describe('At most 2, from different songs'),
  })
  .meta({ id: 'Word' });

export const songWordsSchema = z.object({ words: z.array(wordSchema) });

export const wordAlternativeSchema = z
  .object({
    wordId: z.string(),
    simplified: z.string(),
    traditional: z.string(),
    pinyin: z.string(),
    tones: z.array(toneSchema),
    meaningsEn: z.array(z.string()),
    meaningsEs: z
      .array(z.string())
      .describe('Empty for a word with several senses, whose Spanish meanings cover them all.'),
    hskLevel: hskLevelSchema.nullable(),
  })
  .meta({ id: 'WordAlternative' });

export type WordCharacter = z.infer<typeof wordCharacterSchema>;
export type Example = z.infer<typeof exampleSchema>;
export type SongLine = z.infer<typeof songLineSchema>;
export type Word = z.infer<typeof wordSchema>;
export type SongWords = z.infer<typeof songWordsSchema>;
export type WordAlternative = z.infer<typeof wordAlternativeSchema>;
