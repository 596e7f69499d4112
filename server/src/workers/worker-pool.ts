import { extname } from 'node:path';

import { Piscina } from 'piscina';

/** A worker ends after this long without a task, which frees its memory. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

/**
 * Runs the default export of a module in one worker thread, which starts on first use.
 * `moduleUrl` has no file extension, because that differs between the source and the compiled build.
 */
export function createWorkerPool<Task, Result>(moduleUrl: URL): Piscina<Task, Result> {
  const extension = extname(import.meta.url);
  return new Piscina<Task, Result>({
    filename: moduleUrl.href + extension,
    // Node needs a loader for TypeScript source.
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
}
