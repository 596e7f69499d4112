import { translate, type Translate } from '@/lib/i18n';
import { errors } from '@/locales/errors';

/** The server's codes, plus `offline`, `timeout` and `unknown`, which the client produces. */
export type ApiErrorCode = keyof typeof errors.en;

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when no response arrived. */
    readonly status: number | null = null,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

interface ErrorBody {
  error?: { code?: string; message?: string; details?: unknown };
}

/** A proxy's error page, or a code from a newer server, becomes `unknown`. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const {
    code = '',
    message = `HTTP status ${status}`,
    details,
  } = (body as ErrorBody | undefined)?.error ?? {};
  return new ApiError(code in errors.en ? (code as ApiErrorCode) : 'unknown', message, status, details);
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** True when the server was not reached or did not answer in time. */
export function isConnectionError(error: unknown): boolean {
  return ['offline', 'timeout'].includes(getErrorCode(error));
}

/** True when the server gave no answer about the resource itself, so a cached copy may still be valid. */
export function isServerUnavailable(error: unknown): boolean {
  return isConnectionError(error) || (error instanceof ApiError && (error.status ?? 0) >= 500);
}

/** True when the requested id is unknown, unpublished or malformed. */
export function isMissingResource(error: unknown): boolean {
  return ['not_found', 'invalid_request'].includes(getErrorCode(error));
}

/** The text to show for any thrown value. Pass `t` when rendering, so that it follows the language. */
export function getErrorMessage(error: unknown, t: Translate = translate): string {
  return t(`errors.${getErrorCode(error)}`);
}
