import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';

interface PlaylistNameFormProps {
  initialName?: string;
  submitLabel: string;
  /** Resolves to whether the name was stored. If not, the form stays as it is. */
  saveName: (name: string) => Promise<boolean>;
  onSaved: (name: string) => void;
}

export function PlaylistNameForm({
  initialName = '',
  submitLabel,
  saveName,
  onSaved,
}: PlaylistNameFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: initialName } });
  const { isSubmitting } = formState;

  const submitForm = handleSubmit(async (values) => {
    const name = values.name.trim();
    if (await saveName(name)) onSaved(name);
  });

  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="name"
        label={t('playlists.name.label')}
        placeholder={t('playlists.name.placeholder')}
        onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
        requiredMessage={t('playlists.name.required')}
        characterLimit={limits.playlistNameLength}
        returnKeyType="done"
        autoFocus
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitForm()} />
    </YStack>
  );
}
