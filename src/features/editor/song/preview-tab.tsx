import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card, CardGroup } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { radii, spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { openPreview } from '@/features/playback/song-actions';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';

import type { DraftSession } from '../draft/draft-session';
import { isAiDrafted } from '../draft/line-edits';
import { listUncertainLocations } from '../draft/token-edits';

async function playPreview(session: DraftSession): Promise<void> {
  const { song, lines } = await session.runAfterSave(() =>
    callApi((api) => api.GET('/editor/songs/{id}/preview', { params: { path: { id: session.draftId } } })),
  );
  openPreview(song, lines);
  playback.play();
  router.navigate('/player');
}

export function PreviewTab({ session }: { session: DraftSession }): ReactElement {
  const { t } = useTranslation();
  const { artworkUrl, audioUrl } = useStore(session.store, ({ draft }) => draft);
  const { details, lines } = useStore(session.store, ({ content }) => content);
  const preview = useMutation({ mutationFn: playPreview, onError: showErrorToast });
  const canPreview = audioUrl !== null && lines.some(({ startMs }) => startMs !== null);
  const checks = [
    { name: 'untimed', count: lines.filter(({ startMs }) => startMs === null).length },
    { name: 'readings', count: listUncertainLocations(lines).length },
    { name: 'aiDrafts', count: lines.filter(isAiDrafted).length },
    { name: 'spanish', count: lines.filter(({ translationEs }) => translationEs === '').length },
  ] as const;

  return (
    <ScreenScrollView contentContainerStyle={{ gap: spacing.lg, paddingBottom: spacing.lg }}>
      <Card alignItems="center" gap="$md" paddingVertical="$xl">
        <CoverImage url={artworkUrl} size={132} borderRadius={radii.lg} />
        <YStack>
          <Text variant="section" align="center">
            {details.titleHanzi || t('editor.songs.untitled')}
          </Text>
          <Text color="textMuted" align="center">
            {[details.title, details.artist].filter(Boolean).join(' · ')}
          </Text>
        </YStack>
        <Button
          label={t('songEditor.preview.open')}
          icon="play"
          variant="tinted"
          isDisabled={!canPreview}
          isLoading={preview.isPending}
          onPress={() => preview.mutate(session)}
        />
        {!canPreview && (
          <Text variant="caption" color="textMuted" align="center">
            {t('songEditor.preview.unavailable')}
          </Text>
        )}
      </Card>
      {lines.length > 0 && (
        <CardGroup title={t('songEditor.preview.checklist')}>
          {checks.map(({ name, count }) => (
            <Row
              key={name}
              title={t(`songEditor.preview.${name}`)}
              value={String(count)}
              leading={
                <Icon
                  name={count === 0 ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={count === 0 ? 'successText' : 'warningText'}
                />
              }
            />
          ))}
        </CardGroup>
      )}
    </ScreenScrollView>
  );
}
