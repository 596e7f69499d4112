import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { openSongEditor, useEditorList, useListAction } from './editor-queries';
import { PagedList } from './paged-list';

export function ReportList(): ReactElement {
  const { t } = useTranslation();
  const query = useEditorList(['reports'], (cursor) =>
    callApi((api) => api.GET('/editor/reports', { params: { query: { cursor } } })),
  );

  return (
    <PagedList
      query={query}
      renderItem={(report) => <ReportCard report={report} />}
      emptyState={
        <EmptyState
          icon="flag-outline"
          title={t('editor.reports.emptyTitle')}
          message={t('editor.reports.emptyMessage')}
        />
      }
    />
  );
}

function ReportCard({ report }: { report: Schemas['Report'] }): ReactElement {
  const { t } = useTranslation();
  const { id, kind, language, songId, songTitle, lineId, lineHanzi, subject, note } = report;
  const resolution = useListAction(() =>
    callApi((api) => api.DELETE('/editor/reports/{id}', { params: { path: { id } } })),
  );

  return (
    <Card gap="$md" testID="report-card">
      <XStack gap="$xs" flexWrap="wrap">
        <Badge variant="warning" icon="flag" label={t(`reports.kinds.${kind}`)} />
        <Badge label={t(`editor.languages.${language}`)} />
      </XStack>
      <YStack>
        <Text variant="section">{lineHanzi}</Text>
        <Text variant="caption" color="textMuted">
          {songTitle}
        </Text>
      </YStack>
      {subject !== null && (
        <YStack padding="$md" borderRadius="$sm" backgroundColor="$background">
          <Text variant="caption">{subject}</Text>
        </YStack>
      )}
      {note !== '' && <Text>{`“${note}”`}</Text>}
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          label={t('editor.reports.resolve')}
          variant="neutral"
          size="small"
          style={{ flexGrow: 1 }}
          isLoading={resolution.isPending}
          onPress={() => resolution.mutate()}
        />
        <Button
          label={t('editor.reports.openLine')}
          variant="tinted"
          size="small"
          style={{ flexGrow: 1 }}
          onPress={() => openSongEditor(songId, { lineId, tab: kind === 'timing' ? 'timing' : 'lyrics' })}
        />
      </XStack>
    </Card>
  );
}
