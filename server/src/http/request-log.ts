import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query string or body, because they hold tokens, emails and learners' text. */
export function createRequestLog(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
