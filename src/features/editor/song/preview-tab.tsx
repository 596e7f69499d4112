import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { radii, spacing } from '@/constants/layout';
import { playback } from '@/features/playback/playback';
import { openPreview } from '@/features/playback/song-actions';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';

import type { DraftSession } from '../draft/draft-session';
import { PublishChecklist, type PublishChecklistProps } from './publish-checklist';

async function playPreview(session: DraftSession): Promise<void> {
  const { song, lines } = await session.runAfterSave(() =>
    callApi((api) => api.GET('/editor/songs/{id}/preview', { params: { path: { id: session.draftId } } })),
  );
  openPreview(song, lines);
  playback.play();
  router.navigate('/player');
}

export function PreviewTab({ session, onShowLine }: PublishChecklistProps): ReactElement {
  const { t } = useTranslation();
  const { artworkUrl, audioUrl } = useStore(session.store, ({ draft }) => draft);
  const { details, lines } = useStore(session.store, ({ content }) => content);
  const preview = useMutation({ mutationFn: playPreview, onError: showErrorToast });
  const canPreview = audioUrl !== null && lines.some(({ startMs }) => startMs !== null);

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
      {lines.length > 0 && <PublishChecklist session={session} onShowLine={onShowLine} />}
    </ScreenScrollView>
  );
}
