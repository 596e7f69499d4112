import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';

import { PublishedSongRow } from './published-song-row';
import type { SongRequest } from './request-queries';

const badgesByStatus = {
  pending: { variant: 'neutral', icon: 'time' },
  accepted: { variant: 'info', icon: 'construct' },
  rejected: { variant: 'warning', icon: 'close-circle' },
  published: { variant: 'neutral', icon: 'eye-off' },
} as const;

export function RequestRow({
  request,
  onWithdraw,
}: {
  request: SongRequest;
  onWithdraw: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, artist, status, rejectReason, song, voters } = request;
  if (song) return <PublishedSongRow song={song} caption={t('requests.added')} />;

  // From here on, the status "published" means that the song was since unpublished.
  const isOpen = status === 'pending' || status === 'accepted';

  return (
    <XStack alignItems="center" gap="$sm" paddingHorizontal="$lg" paddingVertical="$md">
      <YStack flex={1} gap={6}>
        <YStack gap={1}>
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="textMuted">
            {artist}
          </Text>
        </YStack>
        <XStack flexWrap="wrap" gap={6}>
          <Badge label={t(`requests.statuses.${status}`)} {...badgesByStatus[status]} />
          {isOpen && <Badge label={t('requests.votes', { count: voters.length })} icon="people" />}
        </XStack>
        {rejectReason !== null && <Text variant="caption">{rejectReason}</Text>}
      </YStack>
      {isOpen && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('requests.withdrawLabel', { title })}
          onPress={onWithdraw}
        />
      )}
    </XStack>
  );
}
