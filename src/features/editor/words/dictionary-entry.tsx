import { XStack, YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AnnotatedText } from '@/components/ui/annotated-text';
import { Badge } from '@/components/ui/badge';
import { CardGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useWord } from '@/features/dictionary/word-queries';
import { useTranslation } from '@/hooks/use-translation';
import { getErrorMessage } from '@/lib/api/api-error';
import { callApi } from '@/lib/api/client';
import type { Schemas, Word } from '@/lib/api/types';

import { invalidateCatalogue } from '../editor-cache';

async function setExampleHidden(id: string, isHidden: boolean): Promise<void> {
  await callApi((api) =>
    api.PATCH('/editor/examples/{id}', { params: { path: { id } }, body: { isHidden } }),
  );
  invalidateCatalogue();
}

interface DictionaryEntryProps {
  wordId: string | null;
  onEdit: (word: Word) => void;
  onAdd: () => void;
}

export function DictionaryEntry({ wordId, onEdit, onAdd }: DictionaryEntryProps): ReactElement {
  const { t } = useTranslation();
  const { word, error, refetch } = useWord(wordId, null);

  return (
    <>
      <CardGroup title={t('wordEditor.dictionary')}>
        {word && (
          <Row
            icon="create-outline"
            title={t('wordEditor.editMeanings')}
            subtitle={
              word.meaningsEs.length > 0
                ? `${t('editor.languages.es')}: ${word.meaningsEs.join('; ')}`
                : t('wordEditor.noSpanish')
            }
            onPress={() => onEdit(word)}
          />
        )}
        {!word && error ? (
          <Row
            icon="refresh"
            title={t('common.retry')}
            subtitle={getErrorMessage(error, t)}
            onPress={refetch}
          />
        ) : null}
        <Row
          icon="add"
          title={t(wordId === null ? 'wordEditor.addWord' : 'wordEditor.addReading')}
          onPress={onAdd}
        />
      </CardGroup>
      {word && word.examples.length > 0 && (
        <CardGroup title={t('wordEditor.examples')}>
          {word.examples.map((example) => (
            <ExampleRow key={example.id} example={example} />
          ))}
        </CardGroup>
      )}
    </>
  );
}

function ExampleRow({ example }: { example: Schemas['Example'] }): ReactElement {
  const { t } = useTranslation();
  const hiding = useMutation({
    mutationFn: () => setExampleHidden(example.id, true),
    onError: showErrorToast,
    onSuccess: () =>
      showToast({
        message: t('wordEditor.exampleHidden'),
        action: {
          label: t('common.undo'),
          onPress: () => void setExampleHidden(example.id, false).catch(showErrorToast),
        },
      }),
  });

  return (
    <XStack alignItems="center" paddingLeft="$lg" paddingRight="$xs" paddingVertical="$md">
      <YStack flex={1} gap={2} alignItems="flex-start">
        <AnnotatedText tokens={example.tokens} size="example" align="left" />
        <Text variant="caption" color="textMuted">
          {[example.en, example.es].filter(Boolean).join('\n')}
        </Text>
        {example.source === 'ai' && <Badge variant="info" icon="sparkles" label={t('lyricEditor.aiDraft')} />}
      </YStack>
      <IconButton
        icon="eye-off-outline"
        variant="plain"
        label={t('wordEditor.hideExample', { text: example.hanzi })}
        isDisabled={hiding.isPending}
        onPress={() => hiding.mutate()}
      />
    </XStack>
  );
}
