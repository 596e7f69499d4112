import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { useTranslation } from '@/hooks/use-translation';

import type { DraftLine } from '../draft/draft-types';
import { listMerges, listSplits, type TokenCorrection, type TokenSpan } from '../draft/token-edits';

interface BoundaryOptionsProps {
  line: DraftLine;
  span: TokenSpan;
  isDisabled: boolean;
  onChoose: (corrections: TokenCorrection[]) => void;
}

export function BoundaryOptions({
  line,
  span,
  isDisabled,
  onChoose,
}: BoundaryOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const options = [...listSplits(span), ...listMerges(line, span).map((merge) => [merge])];
  if (options.length === 0) return null;

  return (
    <YStack gap={2}>
      <SectionLabel>{t('wordEditor.boundaries')}</SectionLabel>
      <XStack flexWrap="wrap" columnGap="$sm">
        {options.map((corrections, index) => {
          const isSplit = corrections.length > 1;
          const text = corrections.map((correction) => correction.text).join(' / ');
          return (
            <Chip
              key={index}
              role="button"
              icon={isSplit ? 'cut-outline' : 'link-outline'}
              label={t(isSplit ? 'wordEditor.split' : 'wordEditor.merge', { text })}
              onPress={() => !isDisabled && onChoose(corrections)}
            />
          );
        })}
      </XStack>
    </YStack>
  );
}
