/** Every error code of the API with its HTTP status. The app has a translated text for each. */
export const statusByErrorCode = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  tutor_limit_reached: 429,
  internal_error: 500,
  ai_failed: 502,
  ai_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;
