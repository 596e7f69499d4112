import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { isConnectionError, isLockError } from '../db/database-errors.js';
import { limits } from '../limits.js';
import { ApiError } from './api-error.js';
import { statusByErrorCode } from './error-codes.js';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return new ApiError('service_unavailable', 'The database is unreachable');
  if (isLockError(error))
    return new ApiError(
      'service_unavailable',
      'Another transaction holds a lock that the request needs; retry',
    );

  // Express and its body parser mark the client's mistakes with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return error.status === 413
      ? new ApiError('payload_too_large', `The request body exceeds ${limits.jsonBytes} bytes`)
      : new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, details } = toApiError(error);
    const status = statusByErrorCode[code];
    if (status >= 500)
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    if (typeof details?.retryAfterSeconds === 'number')
      response.setHeader('Retry-After', details.retryAfterSeconds);
    response.status(status).json({ error: { code, message, details } });
  };
}
