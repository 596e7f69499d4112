import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { Card, Separator } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { HskLevelSheet } from '@/features/settings/hsk-level-sheet';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useSongNames } from '@/features/settings/use-song-names';
import { useTranslation } from '@/hooks/use-translation';
import type { Song } from '@/lib/api/types';

import { getKnownPercent } from './song-words';

interface KnownSummaryProps {
  song: Song;
  wordCount: number;
  knownCount: number;
  savedCount: number;
}

/** Shows a percentage only once a level is chosen, as the Library does. Its badges explain the rows' icons. */
export function KnownSummary({ song, wordCount, knownCount, savedCount }: KnownSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi } = useSongNames(song);
  const level = useSettingsStore((settings) => settings.hskLevel);
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);
  const percent = getKnownPercent(knownCount, wordCount);
  const knownLabel = t('library.knownPercent', { percent });

  return (
    <Card padding={0} overflow="hidden">
      <YStack gap="$md" padding="$lg">
        <XStack alignItems="center" gap="$md">
          <CoverImage url={song.artworkUrl} size={64} />
          <YStack flex={1}>
            <Text color="textMuted" numberOfLines={1}>
              {titleHanzi}
            </Text>
            <Text variant="section">
              {level === null ? t('songWords.wordCount', { count: wordCount }) : knownLabel}
            </Text>
            <XStack flexWrap="wrap" gap="$xs" paddingTop={2}>
              {knownCount > 0 && (
                <Badge
                  variant="success"
                  icon="checkmark-circle"
                  label={t('songWords.knownCount', { knownCount, wordCount })}
                />
              )}
              {savedCount > 0 && (
                <Badge
                  variant="accent"
                  icon="bookmark"
                  label={t('songWords.savedCount', { count: savedCount })}
                />
              )}
            </XStack>
          </YStack>
        </XStack>
        {level !== null && <ProgressBar progress={percent / 100} label={knownLabel} color="successText" />}
      </YStack>
      <Separator />
      <Row
        icon="school"
        title={t('settings.level.label')}
        subtitle={level === null ? t('library.levelPrompt.message') : undefined}
        value={level === null ? undefined : t('common.hskLevel', { level })}
        onPress={() => setIsLevelSheetOpen(true)}
      />
      <HskLevelSheet isOpen={isLevelSheetOpen} onClose={() => setIsLevelSheetOpen(false)} />
    </Card>
  );
}
