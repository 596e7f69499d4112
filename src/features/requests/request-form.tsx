import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { FormTextField } from '@/components/ui/form-text-field';
import { FieldError } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { playSong } from '@/features/playback/song-actions';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import { limits } from '@/lib/api/limits.generated';

import { MatchList } from './match-list';
import {
  type RequestMatch,
  type RequestResult,
  type RequestValues,
  submitRequest,
  useRequestMatches,
} from './request-queries';

const EMPTY_VALUES: RequestValues = { title: '', artist: '', note: '' };

export function RequestForm({ initialTitle }: { initialTitle: string }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, reset, setFocus, setValue } = useForm<RequestValues>({
    defaultValues: { ...EMPTY_VALUES, title: initialTitle },
  });
  const [title, artist] = useWatch({ control, name: ['title', 'artist'] });
  const matches = useRequestMatches(title, artist);
  const confirmedMatch = matches.find(
    (match) => match.title === title.trim() && match.artist === artist.trim(),
  );

  function showResult(result: RequestResult | undefined): void {
    if (!result) return;
    const { outcome, song } = result;
    reset(EMPTY_VALUES);
    showToast({
      message: t(`requests.outcomes.${outcome}`),
      action: song && { label: t('requests.playShort'), onPress: () => playSong(song) },
    });
  }

  function confirmMatch(match: RequestMatch): void {
    Keyboard.dismiss();
    setValue('title', match.title, { shouldDirty: true, shouldValidate: true });
    setValue('artist', match.artist, { shouldDirty: true, shouldValidate: true });
  }

  const submission = useMutation({ mutationFn: submitRequest, onSuccess: showResult });
  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    submission.mutate(values);
  });

  return (
    <YStack gap="$lg">
      <FormTextField
        control={control}
        name="title"
        label={t('requests.songTitle')}
        hint={t('requests.titleHint')}
        requiredMessage={t('requests.titleRequired')}
        characterLimit={limits.songTitleLength}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('artist')}
      />
      <FormTextField
        control={control}
        name="artist"
        label={t('requests.artist')}
        requiredMessage={t('requests.artistRequired')}
        characterLimit={limits.artistLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <MatchList matches={matches} confirmedMatch={confirmedMatch} onConfirm={confirmMatch} />
      <FormTextField
        control={control}
        name="note"
        label={t('requests.note')}
        placeholder={t('requests.notePlaceholder')}
        characterLimit={limits.requestNoteLength}
        multiline
      />
      {submission.error && <FieldError message={getErrorMessage(submission.error, t)} />}
      <Button
        label={t(confirmedMatch?.voterCount ? 'requests.vote' : 'requests.send')}
        isLoading={submission.isPending}
        onPress={() => void submitForm()}
      />
      <DiscardGuard hasUnsavedText={formState.isDirty} />
    </YStack>
  );
}
