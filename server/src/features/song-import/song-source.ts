import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { ApiError } from '../../http/api-error.js';
import { createTextSchema } from '../../http/common-schemas.js';
import { limits } from '../../limits.js';
import { decodeText, TextEncodingError } from '../../text/decode-text.js';
import { translationSchema } from '../editor/draft-schemas.js';
import { LyricFileError } from '../lyric-files/lyric-file-error.js';
import { assertFileSize } from '../media/file-size.js';
import { genreSchema } from '../songs/song-schemas.js';

const REFUSAL_ERROR_TYPES = [ApiError, LyricFileError, SyntaxError, TextEncodingError];

const fileRules = {
  metadata: { pattern: /^song\.json$/i, name: 'song.json', maxBytes: limits.jsonBytes },
  lyrics: {
    pattern: /^lyrics\.(?:lrc|srt|vtt|ttml)$/i,
    name: 'lyrics.{lrc,srt,vtt,ttml}',
    maxBytes: limits.lyricFileBytes,
  },
  audio: { pattern: /^audio\.\w+$/i, name: 'audio.*', maxBytes: limits.audioBytes },
  cover: { pattern: /^cover\.\w+$/i, name: 'cover.*', maxBytes: limits.artworkBytes },
};

const songMetadataSchema = z.strictObject({
  title: createTextSchema(1, limits.songTitleLength),
  titleHanzi: createTextSchema(1, limits.songTitleLength),
  artist: createTextSchema(1, limits.artistLength),
  genre: z.string().trim().toLowerCase().pipe(genreSchema),
  credit: createTextSchema(0, limits.creditLength).optional(),
  lines: z
    .record(
      z.string().trim(),
      z.strictObject({
        en: translationSchema.optional(),
        es: translationSchema.optional(),
        pinyin: z.string().optional(),
      }),
    )
    .default({}),
});

export type SongMetadata = z.infer<typeof songMetadataSchema>;
export type SongFiles = Record<keyof typeof fileRules, string>;

/** A fault in one of a song's files, which fails that song and no other. */
export class SongFileError extends Error {
  constructor(
    readonly path: string,
    message: string,
  ) {
    // JSON.parse quotes several lines of its input, and the command prints one line per song.
    super(message.replace(/\s*\n\s*/g, ' '));
  }
}

/** Runs `action`, and rethrows a validation or file system error as a `SongFileError` of `path`. */
export async function attributeErrors<Result>(path: string, action: () => Promise<Result>): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    if (error instanceof z.ZodError) {
      const issues = error.issues.map(
        (issue) => `${z.core.toDotPath(issue.path) || 'root'}: ${issue.message}`,
      );
      throw new SongFileError(path, issues.join('; '));
    }
    const isFileSystemError = error instanceof Error && 'syscall' in error;
    const isRefusal = REFUSAL_ERROR_TYPES.some((errorType) => error instanceof errorType);
    throw isRefusal || isFileSystemError ? new SongFileError(path, (error as Error).message) : error;
  }
}

export async function findSongFiles(songDirectory: string): Promise<SongFiles> {
  const names = await attributeErrors(songDirectory, () => readdir(songDirectory));

  async function findFile(kind: keyof SongFiles): Promise<string> {
    const { pattern, name, maxBytes } = fileRules[kind];
    const [path, otherPath] = names
      .filter((entry) => pattern.test(entry))
      .map((entry) => join(songDirectory, entry));
    if (!path) throw new SongFileError(join(songDirectory, name), 'The file is missing');
    if (otherPath)
      throw new SongFileError(path, `${basename(otherPath)} also matches ${name}; keep only one`);
    await attributeErrors(path, () => assertFileSize(path, maxBytes));
    return path;
  }

  return {
    metadata: await findFile('metadata'),
    lyrics: await findFile('lyrics'),
    audio: await findFile('audio'),
    cover: await findFile('cover'),
  };
}

export function readSongMetadata(path: string): Promise<SongMetadata> {
  return attributeErrors(path, async () => {
    // The lyric parser replaces no-break spaces too, and the keys of `lines` must equal its output.
    const text = decodeText(await readFile(path))
      .normalize()
      .replaceAll('\u00a0', ' ');
    return songMetadataSchema.parse(JSON.parse(text));
  });
}
