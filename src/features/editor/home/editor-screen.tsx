import { YStack } from '@tamagui/stacks';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';

import { invalidateEditorLists } from '../editor-cache';
import { openSongEditor, useListAction } from './editor-queries';
import { ReportList } from './report-list';
import { RequestQueue } from './request-queue';
import { SongList } from './song-list';

const SECTIONS = ['requests', 'songs', 'reports'] as const;

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('requests');
  const creation = useListAction(async () => {
    const { id } = await callApi((api) => api.POST('/editor/songs', { body: {} }));
    setSection('songs');
    openSongEditor(id);
  });
  useFocusEffect(invalidateEditorLists);

  return (
    <Screen>
      <ScreenHeader
        variant="large"
        title={t('common.tabs.editor')}
        trailing={
          <IconButton
            icon="add"
            variant="primary"
            label={t('editor.songs.create')}
            isDisabled={creation.isPending}
            onPress={() => creation.mutate()}
          />
        }
      />
      <YStack paddingHorizontal="$lg" paddingBottom="$sm">
        <SegmentedControl
          label={t('editor.sectionsLabel')}
          options={SECTIONS.map((value) => ({ value, label: t(`editor.${value}.title`) }))}
          value={section}
          onChange={setSection}
        />
      </YStack>
      {section === 'requests' && <RequestQueue />}
      {section === 'songs' && <SongList />}
      {section === 'reports' && <ReportList />}
    </Screen>
  );
}
