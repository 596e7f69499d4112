import { z } from 'zod';

import {
  createCursorSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  timeMsSchema,
} from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { draftTokenSchema } from '../annotation/token-schemas.js';
import { lyricSegmentSchema } from '../lyric-files/lyric-file-schemas.js';
import { genreSchema } from '../songs/song-schemas.js';

const statusSchema = z.enum(['draft', 'published', 'unpublished']).meta({ id: 'DraftStatus' });

export const lineTextSchema = createTextSchema(0, limits.lineLength);
export const translationSchema = createTextSchema(0, limits.translationLength);

export const editorTokenSchema = z
  .object({
    ...draftTokenSchema.shape,
    isCorrected: z.boolean().optional().describe('Chosen by an editor, and so kept by re-annotation.'),
  })
  .meta({ id: 'EditorToken' });

const draftLineSchema = z
  .object({
    id: idSchema.describe('Unique across songs, such as a UUID.'),
    startMs: timeMsSchema.nullable().describe('Null: not timed yet.'),
    endMs: timeMsSchema.nullable().describe("Null: until the next line's start, or the end of the song."),
    hanzi: lineTextSchema,
    translationEn: translationSchema,
    translationEs: translationSchema,
    tokens: z.array(editorTokenSchema),
    segments: z.array(lyricSegmentSchema).optional().describe('Move them along when the whole line moves.'),
    aiDraftedLanguages: z.array(languageSchema).max(2).optional().describe('Translations to be checked.'),
  })
  .meta({ id: 'DraftLine' });

const draftLineInputSchema = z
  .object({
    ...draftLineSchema.shape,
    id: idSchema.optional().describe('If omitted, a saved line with the same text or start gives its id.'),
    tokens: z
      .array(editorTokenSchema)
      .optional()
      .describe('Generated again, keeping corrections, when omitted or when they do not spell `hanzi`.'),
  })
  .meta({ id: 'DraftLineInput' });

export const draftDetailsSchema = z.object({
  title: createTextSchema(0, limits.songTitleLength),
  titleHanzi: createTextSchema(0, limits.songTitleLength),
  artist: createTextSchema(0, limits.artistLength),
  genre: z.union([genreSchema, z.null()]),
  credit: createTextSchema(0, limits.creditLength),
});

export const revisionSchema = z.object({
  revision: z.int().describe('The revision that the editor last saw.'),
});

export const draftSaveSchema = z
  .object({
    ...revisionSchema.shape,
    editSessionId: idSchema
      .optional()
      .describe('Random per opening of the editor. A session whose last response was lost may save again.'),
    ...draftDetailsSchema.shape,
    lines: z
      .array(draftLineInputSchema)
      .max(limits.linesPerSong)
      .refine((lines) => {
        const ids = lines.flatMap(({ id }) => id ?? []);
        return new Set(ids).size === ids.length;
      }, 'Expected distinct line ids'),
  })
  .meta({ id: 'DraftSave' });

const draftProblemSchema = z
  .object({
    code: z.enum([
      'required',
      'audio_converting',
      'invalid_duration',
      'overlap',
      'past_audio_end',
      'invalid_pinyin',
    ]),
    field: z.enum([
      ...(['title', 'titleHanzi', 'artist', 'genre', 'audio', 'artwork', 'lines'] as const),
      ...(['hanzi', 'startMs', 'endMs', 'translationEn', 'tokens'] as const),
    ]),
    lineId: z.string().optional(),
    lineNumber: z.int().optional().describe('1-based.'),
    params: z.object({
      otherLineNumber: z.int().optional().describe('overlap: the earlier line.'),
      durationMs: z.int().optional().describe('past_audio_end: the length of the audio.'),
      tokenIndex: z.int().optional().describe('invalid_pinyin'),
      text: z.string().optional().describe('invalid_pinyin: the token that lacks a reading.'),
    }),
  })
  .meta({ id: 'DraftProblem' });

export const conversionErrorCodeSchema = z.enum([
  'audio_corrupt',
  'audio_too_long',
  'ffmpeg_unavailable',
  'internal_error',
]);

export const draftSchema = z
  .object({
    id: z.string(),
    revision: z.int(),
    status: statusSchema.describe('Only `draft`, which was never published, can be deleted.'),
    hasUnpublishedChanges: z.boolean(),
    ...draftDetailsSchema.shape,
    lines: z.array(draftLineSchema),
    audioUrl: z.string().nullable().describe('Signed; valid for at least 6 hours.'),
    durationMs: z.int().nullable(),
    isConverting: z.boolean().describe('Poll the draft until it is false.'),
    conversionErrorCode: conversionErrorCodeSchema.nullable().describe('Why the last upload was refused.'),
    artworkUrl: z.string().nullable(),
    ambientColor: z.string().nullable(),
    problems: z.array(draftProblemSchema).describe('Publishing succeeds only when this is empty.'),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Draft' });

const draftSummarySchema = draftSchema
  .pick({
    id: true,
    status: true,
    hasUnpublishedChanges: true,
    title: true,
    titleHanzi: true,
    artist: true,
    artworkUrl: true,
    updatedAt: true,
  })
  .meta({ id: 'DraftSummary' });

export const draftPageSchema = createPageSchema(draftSummarySchema);

export const draftListQuerySchema = z.object({
  query: createTextSchema(0, limits.searchQueryLength).optional(),
  status: z.enum(['draft', 'published']).optional().describe('`draft` includes unpublished songs.'),
  cursor: createCursorSchema(/^\d{1,13}_[\w.:-]{1,64}$/),
});

export type EditorToken = z.infer<typeof editorTokenSchema>;
export type DraftLine = z.infer<typeof draftLineSchema>;
export type DraftLineInput = z.infer<typeof draftLineInputSchema>;
export type DraftDetails = z.infer<typeof draftDetailsSchema>;
export type DraftSave = z.infer<typeof draftSaveSchema>;
export type DraftProblem = z.infer<typeof draftProblemSchema>;
export type ConversionErrorCode = z.infer<typeof conversionErrorCodeSchema>;
export type Draft = z.infer<typeof draftSchema>;
export type DraftSummary = z.infer<typeof draftSummarySchema>;
export type DraftListQuery = z.infer<typeof draftListQuerySchema>;
