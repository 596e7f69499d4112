import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftLine } from '../draft/draft-types';
import { isAiDrafted } from '../draft/line-edits';
import { listUncertainLocations, type TokenLocation } from '../draft/token-edits';

interface LyricsToolbarProps {
  lines: DraftLine[];
  isAiRunning: boolean;
  onImport: () => void;
  onDraftWithAi: () => void;
  onOpenLine: (lineId: string) => void;
  onOpenToken: (location: TokenLocation) => void;
}

export function LyricsToolbar(props: LyricsToolbarProps): ReactElement {
  const { lines, isAiRunning, onImport, onDraftWithAi, onOpenLine, onOpenToken } = props;
  const { t } = useTranslation();
  const uncertainLocations = listUncertainLocations(lines);
  const aiDraftedLines = lines.filter(isAiDrafted);
  const [firstLocation] = uncertainLocations;
  const [firstAiDraftedLine] = aiDraftedLines;

  return (
    <YStack>
      <ChipRow>
        {firstLocation && (
          <Chip
            role="button"
            icon="search"
            isSelected
            label={t('lyricEditor.readingCount', { count: uncertainLocations.length })}
            onPress={() => onOpenToken(firstLocation)}
          />
        )}
        {firstAiDraftedLine && (
          <Chip
            role="button"
            icon="search"
            isSelected
            label={t('lyricEditor.aiDraftCount', { count: aiDraftedLines.length })}
            onPress={() => onOpenLine(firstAiDraftedLine.id)}
          />
        )}
        <Chip
          role="button"
          icon="sparkles"
          label={t(isAiRunning ? 'lyricEditor.ai.running' : 'lyricEditor.ai.title')}
          onPress={onDraftWithAi}
        />
      </ChipRow>
      <XStack
        alignItems="center"
        justifyContent="space-between"
        gap="$md"
        paddingHorizontal="$xs"
        marginTop={-4}
      >
        <Text variant="label" color="textMuted">
          {t('lyricEditor.lineCount', { count: lines.length })}
        </Text>
        <Button
          label={t('lyricImport.title')}
          variant="link"
          size="small"
          style={{ flexShrink: 1 }}
          onPress={onImport}
        />
      </XStack>
    </YStack>
  );
}
