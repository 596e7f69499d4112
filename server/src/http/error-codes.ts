/** Every error code of the API with its HTTP status. The app has a translated text for each. */
export const statusByErrorCode = {
  invalid_request: 400,
  code_invalid: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  request_limit_reached: 409,
  purchase_already_claimed: 409,
  payload_too_large: 413,
  email_rejected: 422,
  purchase_invalid: 422,
  rate_limited: 429,
  code_attempts_exceeded: 429,
  tutor_limit_reached: 429,
  internal_error: 500,
  ai_failed: 502,
  ai_unavailable: 503,
  mail_unavailable: 503,
  purchases_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof statusByErrorCode;
