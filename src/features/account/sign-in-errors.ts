import { ApiError, getErrorCode, getErrorMessage } from '@/lib/api/api-error';
import type { Translate } from '@/lib/i18n';

interface SignInErrorDetails {
  retryAfterSeconds?: number;
  remainingAttemptCount?: number;
}

export function getErrorDetails(error: unknown): SignInErrorDetails {
  return (error instanceof ApiError && (error.details as SignInErrorDetails | undefined)) || {};
}

export function getCodeRequestMessage(error: unknown, t: Translate): string {
  if (getErrorCode(error) === 'invalid_request') return t('signIn.emailInvalid');

  const { retryAfterSeconds } = getErrorDetails(error);
  if (retryAfterSeconds === undefined) return getErrorMessage(error, t);
  return t('signIn.rateLimited', { count: Math.ceil(retryAfterSeconds / 60) });
}

export function getVerificationMessage(error: unknown, t: Translate): string {
  const { remainingAttemptCount } = getErrorDetails(error);
  if (remainingAttemptCount === undefined) return getErrorMessage(error, t);
  return t('signIn.codeInvalid', { count: remainingAttemptCount });
}
