import { XStack, YStack } from '@tamagui/stacks';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AnnotatedText } from '@/components/ui/annotated-text';
import { Badge } from '@/components/ui/badge';
import { CardGroup } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import type { Schemas, Word } from '@/lib/api/types';

import { invalidateCatalogue } from '../editor-cache';

/** The examples that learners see, then the hidden ones. Each can be moved to the other group. */
export function WordExamples({ word: { id, examples } }: { word: Word }): ReactElement {
  const { t } = useTranslation();
  const { data } = useQuery({
    queryKey: ['word', 'hidden-examples', id],
    queryFn: () =>
      callApi((api) => api.GET('/editor/words/{id}/hidden-examples', { params: { path: { id } } })),
  });

  return (
    <>
      {examples.length > 0 && (
        <CardGroup title={t('wordEditor.examples')}>
          {examples.map((example) => (
            <ExampleRow key={example.id} example={example} isHidden={false} />
          ))}
        </CardGroup>
      )}
      {data && data.examples.length > 0 && (
        <CardGroup title={t('wordEditor.hiddenExamples')}>
          {data.examples.map((example) => (
            <ExampleRow key={example.id} example={example} isHidden />
          ))}
        </CardGroup>
      )}
    </>
  );
}

function ExampleRow({ example, isHidden }: { example: Schemas['Example']; isHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const options = { params: { path: { id: example.id } }, body: { isHidden: !isHidden } };
  const { mutate, isPending } = useMutation({
    mutationFn: () => callApi((api) => api.PATCH('/editor/examples/{id}', options)),
    onError: showErrorToast,
    onSuccess: invalidateCatalogue,
  });

  return (
    <XStack alignItems="center" paddingLeft="$lg" paddingRight="$xs" paddingVertical="$md">
      <YStack flex={1} gap={2} alignItems="flex-start">
        <AnnotatedText
          tokens={example.tokens}
          size="example"
          align="left"
          color={isHidden ? 'textMuted' : 'text'}
        />
        <Text variant="caption" color="textMuted">
          {[example.en, example.es].filter(Boolean).join('\n')}
        </Text>
        {example.source === 'ai' && <Badge variant="info" icon="sparkles" label={t('lyricEditor.aiDraft')} />}
      </YStack>
      <IconButton
        icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
        variant="plain"
        label={t(isHidden ? 'wordEditor.showExample' : 'wordEditor.hideExample', { text: example.hanzi })}
        isDisabled={isPending}
        onPress={() => mutate()}
      />
    </XStack>
  );
}
