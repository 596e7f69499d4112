import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { CoverImage } from '@/components/ui/cover-image';
import { ScalePressable } from '@/components/ui/scale-pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/layout';
import { playSong } from '@/features/playback/song-actions';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';
import type { Translate } from '@/lib/i18n';

import { CARD_MARGIN } from './cover-grid';

export function SongCard({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi, artist } = useSongNames(song);
  const hasLevel = useSettingsStore((settings) => settings.hskLevel !== null);
  const hskLabel = formatHskRange(song, t);
  const knownLabel =
    hasLevel && song.knownPercent !== undefined
      ? t('library.knownPercent', { percent: song.knownPercent })
      : null;

  return (
    <ScalePressable
      aria-label={[titleHanzi, song.title, artist, hskLabel, knownLabel].filter(Boolean).join(', ')}
      onPress={() => playSong(song)}
      style={styles.card}
      testID="song-card"
    >
      <YStack marginBottom="$sm">
        <CoverImage url={song.artworkUrl} borderRadius={radii.lg} />
        {hskLabel !== null && (
          <XStack position="absolute" left={8} bottom={8}>
            <Badge label={hskLabel} variant="overlay" />
          </XStack>
        )}
      </YStack>
      <Text variant="headline" numberOfLines={2}>
        {titleHanzi}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {song.title}
      </Text>
      <Text variant="footnote" color="textMuted" numberOfLines={1}>
        {artist}
      </Text>
      {knownLabel !== null && (
        <Text variant="caption" weight="semibold" color="accentText" style={styles.knownLabel}>
          {knownLabel}
        </Text>
      )}
    </ScalePressable>
  );
}

function formatHskRange({ hskMin: min, hskMax: max }: Song, t: Translate): string | null {
  if (min === null || max === null) return null;
  return min === max ? t('common.hskLevel', { level: min }) : t('common.hskRange', { min, max });
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginBottom: spacing.lg },
  knownLabel: { marginTop: 2 },
});
