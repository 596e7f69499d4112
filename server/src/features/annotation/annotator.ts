import { extname } from 'node:path';

import { Piscina } from 'piscina';

import type { AnnotationOptions, AnnotationRequest } from './annotation-request.js';
import type { DraftToken } from './token-schemas.js';

/** The worker ends after this long without a request, which frees the dictionary's memory. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

export interface Annotator {
  /** Returns the tokens of each line. */
  annotateLines(lines: string[], options?: AnnotationOptions): Promise<DraftToken[][]>;
  close(): Promise<void>;
}

/** Annotates in a worker thread, which starts on first use, so that requests are never blocked. */
export function createAnnotator(): Annotator {
  const extension = extname(import.meta.url);
  const pool = new Piscina<AnnotationRequest, DraftToken[][]>({
    filename: new URL(`annotation-worker${extension}`, import.meta.url).href,
    // Node cannot load the worker's TypeScript source without a loader. The compiled build needs none.
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    annotateLines: (lines, options) => pool.run({ lines, ...options }),
    close: () => pool.destroy(),
  };
}
