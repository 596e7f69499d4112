import { z } from 'zod';

import { timeMsSchema } from '../../http/common-schemas.js';

export const lyricSegmentSchema = z
  .object({
    text: z.string(),
    startMs: timeMsSchema,
    endMs: timeMsSchema.nullable().describe('Null: until the end of the line.'),
  })
  .meta({ id: 'LyricSegment', description: "Word times. The segments concatenate to the line's hanzi." });

const importedLineSchema = z
  .object({
    startMs: timeMsSchema.nullable().describe('Null only for untimed text.'),
    endMs: timeMsSchema.nullable().describe('Null on a timed line: until the end of the song.'),
    hanzi: z.string(),
    translation: z.string().optional(),
    segments: z.array(lyricSegmentSchema).optional(),
  })
  .meta({ id: 'ImportedLine' });

const lyricWarningSchema = z
  .object({
    code: z.enum(['overlap', 'invalid_duration']),
    lines: z.array(z.int()).describe('1-based numbers of the imported lines.'),
    message: z.string(),
  })
  .meta({ id: 'LyricWarning' });

const omittedRowSchema = z
  .object({
    line: z.int().describe('1-based line in the file.'),
    text: z.string(),
    reason: z.enum(['credit', 'title', 'pinyin', 'comment']),
  })
  .meta({ id: 'OmittedRow' });

export const importedLyricsSchema = z
  .object({
    format: z.enum(['lrc', 'srt', 'vtt', 'ttml', 'text']),
    lines: z.array(importedLineSchema),
    warnings: z.array(lyricWarningSchema),
    omittedRows: z.array(omittedRowSchema).describe('Text of the file that is not a lyric or translation.'),
  })
  .meta({ id: 'ImportedLyrics' });

export type LyricSegment = z.infer<typeof lyricSegmentSchema>;
export type ImportedLine = z.infer<typeof importedLineSchema>;
export type LyricWarning = z.infer<typeof lyricWarningSchema>;
export type OmittedRow = z.infer<typeof omittedRowSchema>;
export type ImportedLyrics = z.infer<typeof importedLyricsSchema>;
export type LyricFormat = ImportedLyrics['format'];
