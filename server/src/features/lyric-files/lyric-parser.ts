import { ApiError } from '../../http/api-error.js';
import { createWorkerPool } from '../../workers/worker-pool.js';
import type { ImportedLyrics } from './lyric-file-schemas.js';
import type { LyricTask, LyricTaskResult } from './lyric-worker.js';

const PARSE_TIMEOUT_MS = 60_000;

export interface LyricParser {
  parseLyrics(task: LyricTask): Promise<ImportedLyrics>;
  close(): Promise<void>;
}

/** Parses in a worker thread, because a 1 MB file would block other requests for most of a second. */
export function createLyricParser(): LyricParser {
  const pool = createWorkerPool<LyricTask, LyricTaskResult>(new URL('lyric-worker', import.meta.url));
  return {
    async parseLyrics(task) {
      const result = await pool.run(task, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) });
      if ('lyrics' in result) return result.lyrics;
      const { code, message, line } = result.refusal;
      throw new ApiError(code, message, line === undefined ? undefined : { line });
    },
    close: () => pool.destroy(),
  };
}
