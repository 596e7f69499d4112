import { z } from 'zod';

import { type ErrorCode, statusByErrorCode } from './error-codes.js';

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(statusByErrorCode) as ErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** An error that is sent to the client as `{ error: { code, message, details } }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}
