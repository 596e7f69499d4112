import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { CoverImage } from '@/components/ui/cover-image';
import { Text } from '@/components/ui/text';
import { HearLineButton } from '@/features/playback/hear-line-button';
import { useSettingsStore } from '@/features/settings/settings-store';
import type { VocabEntry } from '@/features/sync/engine/sync-types';
import { useTranslation } from '@/hooks/use-translation';
import type { TextToken } from '@/lib/api/types';

import { LearnerText } from './learner-text';
import { getLineTranslation } from './localized-content';

interface SourceLineCardProps {
  entry: VocabEntry;
  background: 'background' | 'surface';
}

/** The lyric line that a word was saved from, drawn from the entry's snapshot. */
export function SourceLineCard({ entry, background }: SourceLineCardProps): ReactElement | null {
  const { language } = useTranslation();
  const script = useSettingsStore((settings) => settings.script);
  // On this card, the highlight's tint would lower the contrast of tone colours.
  const showToneColors = useSettingsStore((settings) => settings.showToneColors);
  const { wordId, sourceSongId, sourceSong, sourceLineId, sourceLine } = entry;
  if (!sourceSongId || !sourceSong || !sourceLine) return null;
  const isSavedWord = (token: TextToken): boolean => token.wordId === wordId;

  return (
    <Card gap="$md" padding={14} backgroundColor={`$${background}`}>
      <YStack gap={2}>
        <LearnerText
          tokens={sourceLine.tokens}
          size="example"
          isHighlighted={showToneColors ? undefined : isSavedWord}
          isUnderlined={isSavedWord}
        />
        <Text variant="caption" color="textMuted" align="center">
          {getLineTranslation(sourceLine, language)}
        </Text>
      </YStack>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="center" gap="$sm">
        <XStack flexGrow={1} flexBasis={104} alignItems="center" gap="$sm">
          <CoverImage url={sourceSong.artworkUrl} size={36} borderRadius={8} />
          <Text variant="caption" numberOfLines={2} style={{ flex: 1 }}>
            {sourceSong.titleScripts[script]}
          </Text>
        </XStack>
        <HearLineButton songId={sourceSongId} line={{ ...sourceLine, id: sourceLineId ?? wordId }} />
      </XStack>
    </Card>
  );
}
