import { useMutation } from '@tanstack/react-query';

import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';

import { getErrorDetails } from './sign-in-errors';
import { useCountdown } from './use-countdown';

export interface CodeRequest {
  sendCode: (email: string, onSent: () => void) => void;
  isSending: boolean;
  error: Error | null;
  clearError: () => void;
  secondsUntilResend: number;
}

export function useCodeRequest(): CodeRequest {
  const { language } = useTranslation();
  const { remainingSeconds, startCountdown } = useCountdown();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (email: string) =>
      callApi((api) => api.POST('/auth/code/request', { body: { email, language } })),
    onSuccess: ({ resendAfterSeconds }) => startCountdown(resendAfterSeconds),
    onError: (requestError) => startCountdown(getErrorDetails(requestError).retryAfterSeconds ?? 0),
  });

  return {
    sendCode: (email, onSent) => {
      if (!isPending) mutate(email, { onSuccess: onSent });
    },
    isSending: isPending,
    error,
    clearError: () => {
      if (error) reset();
    },
    secondsUntilResend: remainingSeconds,
  };
}
