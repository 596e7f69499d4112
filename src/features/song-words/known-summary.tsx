import { type ReactElement, useState } from 'react';
import { XStack, YStack } from 'tamagui';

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

/** Like the Library's cards, shows a percentage only once the learner has chosen a level. */
export function KnownSummary({ song, wordCount, knownCount, savedCount }: KnownSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { titleHanzi } = useSongNames(song);
  const level = useSettingsStore((settings) => settings.hskLevel);
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);
  const percent = getKnownPercent(knownCount, wordCount);
  const knownLabel = t('library.knownPercent', { percent });
  const countLabels = [
    level !== null && t('songWords.knownCount', { knownCount, wordCount }),
    savedCount > 0 && t('songWords.savedCount', { count: savedCount }),
  ].filter(Boolean);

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
            {countLabels.length > 0 && (
              <Text variant="caption" color="textMuted">
                {countLabels.join(' · ')}
              </Text>
            )}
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
