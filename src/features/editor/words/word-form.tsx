import { XStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FieldError, TextField } from '@/components/ui/text-field';
import { useRetainedForm } from '@/hooks/use-retained-form';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorCode, getErrorMessage } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import { limits } from '@/lib/api/limits.generated';
import type { Word } from '@/lib/api/types';
import { countCharacters } from '@/lib/count-characters';

import type { EditorToken } from '../draft/draft-types';
import { invalidateCatalogue } from '../editor-cache';

type WordValues = Record<'pinyin' | 'meaningsEn' | 'meaningsEs', string>;

const MEANING_FIELDS = ['meaningsEn', 'meaningsEs'] as const;

function parseMeanings(text: string): string[] {
  return text
    .split('\n')
    .map((meaning) => meaning.trim())
    .filter(Boolean);
}

function addWord({ simplified, traditional }: EditorToken, values: WordValues): Promise<Word> {
  const meanings = {
    meaningsEn: parseMeanings(values.meaningsEn),
    meaningsEs: parseMeanings(values.meaningsEs),
  };
  const body = { hanzi: simplified, traditional, pinyin: values.pinyin, ...meanings };
  return callApi((api) => api.POST('/editor/words', { body }));
}

/** Sends only the changed languages, because a dictionary import skips whatever an editor has sent. */
async function editMeanings(word: Word, values: WordValues): Promise<Word> {
  const changedFields = MEANING_FIELDS.filter((field) => values[field] !== word[field].join('\n'));
  if (changedFields.length === 0) return word;
  const body = Object.fromEntries(changedFields.map((field) => [field, parseMeanings(values[field])]));
  return callApi((api) => api.PATCH('/editor/words/{id}', { params: { path: { id: word.id } }, body }));
}

interface WordFormProps {
  token: EditorToken;
  /** Null adds the token to the dictionary. */
  word: Word | null;
  onSaved: (word: Word) => void;
  onCancel: () => void;
}

export function WordForm({ token, word, onSaved, onCancel }: WordFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, discardValues } = useRetainedForm<WordValues>(
    `word:${word?.id ?? token.text}`,
    {
      pinyin: token.pinyin,
      meaningsEn: word?.meaningsEn.join('\n') ?? '',
      meaningsEs: word?.meaningsEs.join('\n') ?? '',
    },
  );
  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: WordValues) => (word ? editMeanings(word, values) : addWord(token, values)),
    onSuccess(savedWord) {
      discardValues();
      invalidateCatalogue();
      onSaved(savedWord);
    },
  });
  const isPinyinError = ['invalid_pinyin', 'word_exists'].includes(getErrorCode(error));

  function validateMeanings(text: string, name: (typeof MEANING_FIELDS)[number]): string | true {
    if (text === word?.[name].join('\n')) return true;
    const meanings = parseMeanings(text);
    if (name === 'meaningsEn' && meanings.length === 0) return t('wordEditor.meaningRequired');
    const { meaningsPerWord, meaningLength } = limits;
    const isWithinLimits =
      meanings.length <= meaningsPerWord &&
      meanings.every((meaning) => countCharacters(meaning) <= meaningLength);
    return isWithinLimits || t('wordEditor.meaningLimits', { meaningsPerWord, meaningLength });
  }

  return (
    <>
      {!word && (
        <Controller
          control={control}
          name="pinyin"
          render={({ field }) => (
            <TextField
              label={t('wordEditor.pinyin')}
              hint={t('wordEditor.pinyinHint')}
              error={isPinyinError ? getErrorMessage(error, t) : undefined}
              value={field.value}
              onChangeText={field.onChange}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        />
      )}
      {MEANING_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ validate: (text) => validateMeanings(text, name) }}
          render={({ field, fieldState }) => (
            <TextField
              label={t(`wordEditor.${name}`)}
              hint={t('wordEditor.meaningHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChangeText={field.onChange}
              autoCapitalize="none"
              multiline
            />
          )}
        />
      ))}
      {error && !isPinyinError && <FieldError message={getErrorMessage(error, t)} />}
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          label={t('common.cancel')}
          variant="neutral"
          style={{ flexGrow: 1 }}
          onPress={() => {
            discardValues();
            onCancel();
          }}
        />
        <Button
          label={t('common.save')}
          style={{ flexGrow: 1 }}
          isLoading={isPending}
          onPress={() => void handleSubmit((values) => mutate(values))()}
        />
      </XStack>
    </>
  );
}
