import { createWorkerPool } from '../../workers/worker-pool.js';
import type { AnnotationOptions, AnnotationRequest } from './annotation-request.js';
import type { DraftToken } from './token-schemas.js';

export interface Annotator {
  /** Returns the tokens of each line. */
  annotateLines(lines: string[], options?: AnnotationOptions): Promise<DraftToken[][]>;
  close(): Promise<void>;
}

/** Annotates in a worker thread, which starts on first use, so that requests are never blocked. */
export function createAnnotator(): Annotator {
  const pool = createWorkerPool<AnnotationRequest, DraftToken[][]>(
    new URL('annotation-worker', import.meta.url),
  );
  return {
    annotateLines: (lines, options) => pool.run({ lines, ...options }),
    close: () => pool.destroy(),
  };
}
