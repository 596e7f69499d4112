import { z } from 'zod';

import {
  createCursorSchema,
  createPageSchema,
  createTextSchema,
  hskLevelSchema,
  idSchema,
} from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { textTokenSchema } from '../annotation/token-schemas.js';

export const genreSchema = z.enum(['ballad', 'chart', 'drama']).meta({ id: 'Genre' });

const scriptVariantsSchema = z
  .object({ simplified: z.string(), traditional: z.string() })
  .meta({ id: 'ScriptVariants' });

export const songSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    titleHanzi: z.string(),
    artist: z.string(),
    titleScripts: scriptVariantsSchema,
    artistScripts: scriptVariantsSchema,
    genre: genreSchema,
    audioUrl: z.string().describe('Relative to the API root'),
    artworkUrl: z.string().describe('Relative to the API root'),
    ambientColor: z.string().describe('#RRGGBB, taken from the artwork'),
    durationMs: z.int(),
    hskMin: hskLevelSchema.nullable(),
    hskMax: hskLevelSchema.nullable(),
    credit: z.string().nullable(),
    status: z.enum(['draft', 'published']),
    publishedAt: z.iso.datetime(),
    knownPercent: z
      .int()
      .optional()
      .describe("Share of the song's distinct words that the caller knows at `hskLevel`"),
  })
  .meta({ id: 'Song' });

export const timedTokenSchema = z.object({
  ...textTokenSchema.shape,
  startMs: z.int().optional(),
  endMs: z.int().optional(),
});

const tokenSchema = timedTokenSchema
  .extend({ id: z.string(), lineId: z.string(), index: z.int() })
  .meta({ id: 'Token' });

export const lyricLineSchema = z
  .object({
    id: z.string(),
    songId: z.string(),
    index: z.int(),
    startMs: z.int(),
    endMs: z.int(),
    hanzi: z.string(),
    translationEn: z.string(),
    translationEs: z.string().nullable(),
    tokens: z.array(tokenSchema),
  })
  .meta({ id: 'LyricLine' });

export const songLinesSchema = z.object({ lines: z.array(lyricLineSchema) });
export const songPageSchema = createPageSchema(songSchema);

export const songListQuerySchema = z.object({
  query: createTextSchema(0, limits.searchQueryLength).optional(),
  genre: genreSchema.optional(),
  cursor: createCursorSchema(/^-?\d{1,3}_\d{1,15}_\d{1,15}$/),
  hskLevel: z.coerce.number().int().min(1).max(6).optional().describe('Adds `knownPercent` to each song'),
  sort: z.enum(['newest', 'known']).optional().describe('`known` takes effect with `hskLevel`'),
  ids: z
    .string()
    .refine((ids) => z.array(idSchema).max(limits.songIdsPerRequest).safeParse(ids.split(',')).success, {
      message: `Expected at most ${limits.songIdsPerRequest} comma-separated ids`,
    })
    .optional()
    .describe('Comma-separated. Returns those of the songs that are published, in one page.'),
});

export type ScriptVariants = z.infer<typeof scriptVariantsSchema>;
export type Song = z.infer<typeof songSchema>;
export type TimedToken = z.infer<typeof timedTokenSchema>;
export type LyricLine = z.infer<typeof lyricLineSchema>;
export type SongLines = z.infer<typeof songLinesSchema>;
export type SongListQuery = z.infer<typeof songListQuerySchema>;
