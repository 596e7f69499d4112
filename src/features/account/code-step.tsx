import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import { type ApiErrorCode, getErrorCode } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';
import { formatDuration } from '@/lib/format-duration';
import { useServices } from '@/lib/services';

import { CodeInput } from './code-input';
import { startSession } from './session-store';
import { getCodeRequestMessage, getVerificationMessage } from './sign-in-errors';
import { SignInHeading } from './sign-in-heading';
import type { CodeRequest } from './use-code-request';

const CODE_REJECTIONS: ApiErrorCode[] = ['code_invalid', 'code_expired', 'code_attempts_exceeded'];

interface CodeStepProps {
  email: string;
  codeRequest: CodeRequest;
  onChangeEmail: () => void;
}

export function CodeStep({ email, codeRequest, onChangeEmail }: CodeStepProps): ReactElement {
  const { t, language } = useTranslation();
  const { tokenStorage } = useServices();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: async (enteredCode: string) => {
      const body = { email, code: enteredCode, language };
      await startSession(await callApi((api) => api.POST('/auth/code/verify', { body })), tokenStorage);
    },
    // After a connection failure the code stays, so that the button can submit it again.
    onError: (error) => {
      if (CODE_REJECTIONS.includes(getErrorCode(error))) setCode('');
    },
  });

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === limits.signInCodeLength) verification.mutate(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    codeRequest.sendCode(email, () => {
      setCode('');
      verification.reset();
      showToast({ message: t('signIn.codeResent') });
    });
  }

  return (
    <>
      <SignInHeading title={t('signIn.codeTitle')} message={t('signIn.codeMessage')} email={email} />
      <YStack gap="$lg">
        <YStack gap="$sm">
          <CodeInput
            label={t('signIn.code')}
            code={code}
            hasError={verification.isError}
            onChangeCode={changeCode}
          />
          {verification.error && <FieldError message={getVerificationMessage(verification.error, t)} />}
          {codeRequest.error && <FieldError message={getCodeRequestMessage(codeRequest.error, t)} />}
        </YStack>
        <Button
          label={t('signIn.title')}
          isDisabled={code.length < limits.signInCodeLength}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <YStack>
          {codeRequest.secondsUntilResend > 0 ? (
            <YStack justifyContent="center" minHeight={MIN_TOUCH_SIZE}>
              <Text
                variant="label"
                color="textMuted"
                align="center"
                style={{ fontVariant: ['tabular-nums'] }}
              >
                {t('signIn.resendIn', { time: formatDuration(codeRequest.secondsUntilResend * 1000) })}
              </Text>
            </YStack>
          ) : (
            <Button
              label={t('signIn.resend')}
              variant="link"
              size="small"
              isLoading={codeRequest.isSending}
              onPress={resendCode}
            />
          )}
          <Button label={t('signIn.changeEmail')} variant="link" size="small" onPress={onChangeEmail} />
        </YStack>
      </YStack>
    </>
  );
}
