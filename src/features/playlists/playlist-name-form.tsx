import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { YStack } from 'tamagui';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useTranslation } from '@/hooks/use-translation';
import { limits } from '@/lib/api/limits.generated';
import { countCharacters } from '@/lib/count-characters';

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
  const limit = limits.playlistNameLength;
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const { field, fieldState, formState } = useController({
    control,
    name: 'name',
    rules: {
      validate: {
        required: (name) => name.trim() !== '' || t('playlists.name.required'),
        maxLength: (name) => countCharacters(name.trim()) <= limit || t('playlists.name.tooLong', { limit }),
      },
    },
  });
  const { isSubmitting } = formState;

  const submitForm = handleSubmit(async (values) => {
    const name = values.name.trim();
    if (await saveName(name)) onSaved(name);
  });

  return (
    <YStack gap="$lg">
      <TextField
        label={t('playlists.name.label')}
        placeholder={t('playlists.name.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
        error={fieldState.error?.message}
        characterLimit={limit}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitForm()} />
    </YStack>
  );
}
