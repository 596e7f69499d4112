import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { FieldError } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { runSignedIn } from '@/features/account/run-signed-in';
import { updateSessionUser } from '@/features/account/session-store';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';

export function DisplayNameForm({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ values: { displayName } });
  const update = useMutation({
    mutationFn: (body: { displayName: string }) =>
      runSignedIn(async () => {
        updateSessionUser(await callApi((api) => api.PATCH('/me', { body })));
        showToast({ message: t('account.nameSaved') });
      }),
  });
  const submitForm = handleSubmit((values) => update.mutate(values));

  return (
    <YStack gap="$md">
      <FormTextField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        requiredMessage={t('account.nameRequired')}
        characterLimit={limits.displayNameLength}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      {formState.isDirty && update.error && <FieldError message={getErrorMessage(update.error, t)} />}
      {formState.isDirty && (
        <Button label={t('common.save')} isLoading={update.isPending} onPress={() => void submitForm()} />
      )}
      <DiscardGuard hasUnsavedText={formState.isDirty && !update.isPending} />
    </YStack>
  );
}
