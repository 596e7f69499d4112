import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { openSongEditor, useEditorList, useListAction } from './editor-queries';
import { PagedList } from './paged-list';
import { RejectionForm } from './rejection-form';

const MAX_SHOWN_NOTE_COUNT = 3;

export function RequestQueue(): ReactElement {
  const { t } = useTranslation();
  const query = useEditorList(['requests'], (cursor) =>
    callApi((api) => api.GET('/editor/requests', { params: { query: { cursor } } })),
  );

  return (
    <PagedList
      query={query}
      renderItem={(request) => <RequestCard request={request} />}
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t('editor.requests.emptyTitle')}
          message={t('editor.requests.emptyMessage')}
        />
      }
    />
  );
}

function RequestCard({ request }: { request: Schemas['QueuedRequest'] }): ReactElement {
  const { t } = useTranslation();
  const { id, title, artist, voters, notes, status } = request;
  const [isRejecting, setIsRejecting] = useState(false);
  const acceptance = useListAction(async () => {
    const { songId } = await callApi((api) =>
      api.POST('/editor/requests/{id}/accept', { params: { path: { id } } }),
    );
    if (songId !== null) openSongEditor(songId);
  });
  const isAccepted = status === 'accepted';

  return (
    <Card gap="$md" testID="request-card">
      <XStack gap="$md" alignItems="flex-start">
        <YStack flex={1}>
          <Text variant="headline">{title}</Text>
          <Text color="textMuted">{artist}</Text>
        </YStack>
        <YStack gap="$xs" alignItems="flex-end">
          <Badge variant="accent" icon="people" label={t('requests.votes', { count: voters.length })} />
          {isAccepted && <Badge variant="info" label={t('requests.statuses.accepted')} />}
        </YStack>
      </XStack>
      {notes.slice(0, MAX_SHOWN_NOTE_COUNT).map((note, index) => (
        <Text key={index}>{`“${note}”`}</Text>
      ))}
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          label={t('editor.requests.reject')}
          variant="neutral"
          size="small"
          style={{ flexGrow: 1 }}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          label={t(isAccepted ? 'editor.requests.openDraft' : 'editor.requests.accept')}
          variant="tinted"
          size="small"
          style={{ flexGrow: 1 }}
          isLoading={acceptance.isPending}
          onPress={() => acceptance.mutate()}
        />
      </XStack>
      <Sheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('editor.requests.rejectTitle', { title })}
      >
        <RejectionForm requestId={id} onRejected={() => setIsRejecting(false)} />
      </Sheet>
    </Card>
  );
}
