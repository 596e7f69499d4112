import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { CoverImage } from '@/components/ui/cover-image';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';
import { navigateBack } from '@/lib/navigate-back';

interface PlayerHeaderProps {
  song: Song;
  onOptionsPress: () => void;
}

export function PlayerHeader({ song, onOptionsPress }: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi, artist } = useSongNames(song);

  return (
    <XStack alignItems="center" gap={10} paddingHorizontal="$lg" paddingVertical="$sm">
      <IconButton icon="chevron-down" label={t('player.close')} onPress={navigateBack} />
      <CoverImage url={song.artworkUrl} size={40} borderRadius={10} />
      <YStack flex={1}>
        <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {titleHanzi}
        </Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`${song.title} · ${artist}`}
        </Text>
      </YStack>
      <IconButton icon="ellipsis-horizontal" label={t('player.options')} onPress={onOptionsPress} />
    </XStack>
  );
}
