import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useRetainedForm } from '@/hooks/use-retained-form';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';

import { useListAction } from './editor-queries';

interface RejectionFormProps {
  requestId: string;
  onRejected: () => void;
}

export function RejectionForm({ requestId, onRejected }: RejectionFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, handleSubmit, discardValues } = useRetainedForm(`rejection:${requestId}`, {
    reason: '',
  });
  const rejection = useListAction(async () => {
    await callApi((api) =>
      api.POST('/editor/requests/{id}/reject', { params: { path: { id: requestId } }, body: getValues() }),
    );
    discardValues();
    onRejected();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="reason"
        label={t('editor.requests.reason')}
        hint={t('editor.requests.reasonHint')}
        requiredMessage={t('editor.requests.reasonRequired')}
        characterLimit={limits.rejectReasonLength}
        multiline
      />
      <Button
        label={t('editor.requests.confirmRejection')}
        isLoading={rejection.isPending}
        onPress={() => void handleSubmit(() => rejection.mutate())()}
      />
    </>
  );
}
