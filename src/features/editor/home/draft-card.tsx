import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { CoverImage } from '@/components/ui/cover-image';
import { IconButton } from '@/components/ui/icon-button';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/layout';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { invalidateCatalogue } from '../editor-cache';
import { openSongEditor, useListAction } from './editor-queries';

export function DraftCard({ draft }: { draft: Schemas['DraftSummary'] }): ReactElement {
  const { t } = useTranslation();
  const { id, status, hasUnpublishedChanges } = draft;
  const title = draft.titleHanzi || draft.title || t('editor.songs.untitled');
  const subtitle = [draft.title !== title && draft.title, draft.artist].filter(Boolean).join(' · ');
  const isPublished = status === 'published';

  return (
    <Card flexDirection="row" alignItems="center" padding={0} paddingRight="$xs" testID="draft-card">
      <ScalePressable pressedScale={0.99} style={styles.link} onPress={() => openSongEditor(id)}>
        <CoverImage url={draft.artworkUrl} size={64} />
        <YStack flex={1} gap={2}>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          <XStack gap="$xs" flexWrap="wrap" paddingTop={2}>
            <Badge
              variant={isPublished ? 'success' : 'neutral'}
              label={t(`editor.songs.statuses.${status}`)}
            />
            {isPublished && hasUnpublishedChanges && (
              <Badge variant="warning" label={t('editor.songs.edited')} />
            )}
          </XStack>
        </YStack>
      </ScalePressable>
      {status !== 'unpublished' && (
        <RemovalButton id={id} title={title} action={isPublished ? 'unpublish' : 'delete'} />
      )}
    </Card>
  );
}

interface RemovalButtonProps {
  id: string;
  title: string;
  action: 'delete' | 'unpublish';
}

function RemovalButton({ id, title, action }: RemovalButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useListAction(async () => {
    const options = { params: { path: { id } } };
    if (action === 'delete') {
      await callApi((api) => api.DELETE('/editor/songs/{id}', options));
    } else {
      await callApi((api) => api.POST('/editor/songs/{id}/unpublish', options));
      invalidateCatalogue();
    }
    setIsConfirming(false);
  });

  return (
    <>
      <IconButton
        icon={action === 'delete' ? 'trash-outline' : 'eye-off-outline'}
        variant="plain"
        label={t(`editor.songs.${action}.label`, { title })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t(`editor.songs.${action}.title`, { title })}
        message={t(`editor.songs.${action}.message`)}
        confirmLabel={t(`editor.songs.${action}.confirm`)}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
