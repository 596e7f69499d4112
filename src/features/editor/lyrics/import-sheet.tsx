import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FieldError, TextField } from '@/components/ui/text-field';
import { useRetainedForm } from '@/hooks/use-retained-form';
import { useTranslation } from '@/hooks/use-translation';
import { ApiError, getErrorMessage } from '@/lib/api/api-error';
import type { Language, Translate } from '@/lib/i18n';
import { useServices } from '@/lib/services';

import type { DraftSession } from '../draft/draft-session';
import { TRANSLATION_LANGUAGES } from '../draft/line-edits';
import { useDraftLines } from '../draft/use-draft-session';
import {
  importLyrics,
  type ImportMode,
  importTranslations,
  parseChosenFile,
  parsePastedText,
} from './import-lyrics';
import { ImportSummary } from './import-summary';

const MODES = ['lyrics', 'translations'] as const;

function describeImportError(error: unknown, t: Translate): string {
  const message = getErrorMessage(error, t);
  const number =
    error instanceof ApiError ? (error.details as { line?: number } | undefined)?.line : undefined;
  return number ? t('songEditor.lineProblem', { number, message }) : message;
}

export function ImportSheet({
  session,
  onClose,
}: {
  session: DraftSession;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { createUploadBody } = useServices();
  const hasLines = useDraftLines(session).length > 0;
  const [mode, setMode] = useState<ImportMode>('lyrics');
  const [language, setLanguage] = useState<Language>('en');
  const { control, getValues, discardValues } = useRetainedForm(`import:${session.draftId}`, { text: '' });
  const {
    mutate,
    data: result,
    error,
    isPending,
    variables: source,
  } = useMutation({
    async mutationFn(chosenSource: 'file' | 'paste') {
      const parsedLyrics = await (chosenSource === 'file'
        ? parseChosenFile(createUploadBody)
        : parsePastedText(getValues().text));
      if (!parsedLyrics) return null;
      const importResult = await (mode === 'lyrics' ? importLyrics : importTranslations)(
        session,
        parsedLyrics,
        language,
      );
      if (chosenSource === 'paste') discardValues();
      return importResult;
    },
  });
  const errorMessage = error ? describeImportError(error, t) : undefined;

  if (result) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title={t(`lyricImport.imported.${result.mode}`, { count: result.lineCount })}
      >
        <ImportSummary result={result} />
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('lyricImport.title')}>
      {hasLines && (
        <YStack gap={6}>
          <SegmentedControl
            label={t('lyricImport.modeLabel')}
            options={MODES.map((value) => ({ value, label: t(`lyricImport.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <Text variant="caption" color="textMuted" style={{ paddingHorizontal: 4 }}>
            {t(`lyricImport.modeHints.${mode}`)}
          </Text>
        </YStack>
      )}
      <YStack gap={6}>
        <SectionLabel>{t('lyricImport.language')}</SectionLabel>
        <SegmentedControl
          label={t('lyricImport.language')}
          options={TRANSLATION_LANGUAGES.map((value) => ({ value, label: t(`editor.languages.${value}`) }))}
          value={language}
          onChange={setLanguage}
        />
      </YStack>
      <Button
        label={t('lyricImport.chooseFile')}
        icon="document-outline"
        variant="tinted"
        isDisabled={isPending && source === 'paste'}
        isLoading={isPending && source === 'file'}
        onPress={() => mutate('file')}
      />
      {errorMessage && source === 'file' ? <FieldError message={errorMessage} /> : null}
      <Controller
        control={control}
        name="text"
        render={({ field }) => (
          <>
            <TextField
              label={t('lyricImport.paste')}
              hint={t('lyricImport.formats')}
              error={source === 'paste' ? errorMessage : undefined}
              value={field.value}
              onChangeText={field.onChange}
              autoCapitalize="none"
              autoCorrect={false}
              multiline
              style={{ height: 120 }}
            />
            <Button
              label={t('lyricImport.importText')}
              isDisabled={field.value.trim() === '' || (isPending && source === 'file')}
              isLoading={isPending && source === 'paste'}
              onPress={() => mutate('paste')}
            />
          </>
        )}
      />
    </Sheet>
  );
}
