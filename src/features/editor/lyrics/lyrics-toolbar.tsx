import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftLine } from '../draft/draft-types';
import { isAiDrafted } from '../draft/line-edits';
import { listUncertainLocations, type TokenLocation } from '../draft/token-edits';

interface ReviewChipsProps {
  lines: DraftLine[];
  aiDraftedWordCount: number;
  onOpenLine: (lineId: string) => void;
  onOpenToken: (location: TokenLocation) => void;
  onOpenWords: () => void;
}

interface LyricsToolbarProps extends ReviewChipsProps {
  isAiRunning: boolean;
  onImport: () => void;
  onDraftWithAi: () => void;
}

export function LyricsToolbar(props: LyricsToolbarProps): ReactElement {
  const { isAiRunning, onImport, onDraftWithAi, ...chipProps } = props;
  const { t } = useTranslation();

  return (
    <YStack>
      <ReviewChips {...chipProps} />
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap="$lg"
        paddingHorizontal="$xs"
      >
        <Button
          label={t(isAiRunning ? 'lyricEditor.ai.running' : 'lyricEditor.ai.title')}
          icon="sparkles"
          variant="link"
          size="small"
          onPress={onDraftWithAi}
        />
        <Button label={t('lyricImport.title')} variant="link" size="small" onPress={onImport} />
      </XStack>
    </YStack>
  );
}

/** One chip for each kind of content that awaits the editor's check. */
function ReviewChips(props: ReviewChipsProps): ReactElement | null {
  const { lines, aiDraftedWordCount, onOpenLine, onOpenToken, onOpenWords } = props;
  const { t } = useTranslation();
  const uncertainLocations = listUncertainLocations(lines);
  const aiDraftedLines = lines.filter(isAiDrafted);
  const [firstLocation] = uncertainLocations;
  const [firstAiDraftedLine] = aiDraftedLines;
  if (!firstLocation && !firstAiDraftedLine && aiDraftedWordCount === 0) return null;

  function renderChip(
    kind: 'readings' | 'lines' | 'words',
    count: number,
    onPress: () => void,
  ): ReactElement {
    return (
      <Chip role="button" isSelected label={t(`lyricEditor.review.${kind}`, { count })} onPress={onPress} />
    );
  }

  return (
    <ChipRow>
      <YStack justifyContent="center" paddingLeft="$xs">
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('lyricEditor.review.title')}
        </Text>
      </YStack>
      {firstLocation && renderChip('readings', uncertainLocations.length, () => onOpenToken(firstLocation))}
      {firstAiDraftedLine &&
        renderChip('lines', aiDraftedLines.length, () => onOpenLine(firstAiDraftedLine.id))}
      {aiDraftedWordCount > 0 && renderChip('words', aiDraftedWordCount, onOpenWords)}
    </ChipRow>
  );
}
