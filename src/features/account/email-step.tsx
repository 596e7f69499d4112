import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode } from '@/lib/api/api-error';

import { getCodeRequestMessage } from './sign-in-errors';
import { SignInHeading } from './sign-in-heading';
import type { CodeRequest } from './use-code-request';

// Catches typing mistakes before a request; the server applies the exact rule.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

interface EmailStepProps {
  initialEmail: string;
  codeRequest: CodeRequest;
  onContinue: (email: string) => void;
}

export function EmailStep({ initialEmail, codeRequest, onContinue }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: initialEmail } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (email) => EMAIL_PATTERN.test(email) || t('signIn.emailInvalid') },
  });
  const email = field.value.trim().toLowerCase();
  const requestMessage = codeRequest.error ? getCodeRequestMessage(codeRequest.error, t) : undefined;
  const submitForm = handleSubmit(() => codeRequest.sendCode(email, () => onContinue(email)));

  return (
    <>
      <SignInHeading title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <YStack gap="$lg">
        <TextField
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          error={fieldState.error?.message ?? requestMessage}
          value={field.value}
          onChangeText={(text) => {
            field.onChange(text);
            codeRequest.clearError();
          }}
          onSubmitEditing={() => void submitForm()}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          inputMode="email"
        />
        <Button
          label={t('signIn.sendCode')}
          isLoading={codeRequest.isSending}
          onPress={() => void submitForm()}
        />
        {getErrorCode(codeRequest.error) === 'rate_limited' && (
          <Button
            label={t('signIn.enterCode')}
            variant="link"
            size="small"
            onPress={() => {
              codeRequest.clearError();
              onContinue(email);
            }}
          />
        )}
      </YStack>
    </>
  );
}
