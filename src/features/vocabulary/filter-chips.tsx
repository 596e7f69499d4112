import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { HSK_LEVELS } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';
import { formatHskLevel } from '@/lib/format-hsk-level';

import type { VocabFilter } from './vocab-filter';

const ORIGIN_OPTIONS = ['all', 'auto', 'manual'] as const;
const LEVEL_OPTIONS = ['all', ...HSK_LEVELS, null] as const;

interface FilterChipsProps {
  filter: VocabFilter;
  onChange: (changes: Partial<VocabFilter>) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [isLevelSheetOpen, setIsLevelSheetOpen] = useState(false);
  const hasLevel = filter.hskLevel !== 'all';

  function getLevelLabel(level: VocabFilter['hskLevel']): string {
    return level === 'all' ? t('vocabulary.allLevels') : formatHskLevel(level, t);
  }

  return (
    <>
      <ChipRow>
        {ORIGIN_OPTIONS.map((origin) => (
          <Chip
            key={origin}
            label={t(`vocabulary.origins.${origin}`)}
            isSelected={filter.origin === origin}
            onPress={() => onChange({ origin })}
          />
        ))}
        <Chip
          role="button"
          label={hasLevel ? getLevelLabel(filter.hskLevel) : t('vocabulary.levelChip')}
          trailingIcon="chevron-down"
          isSelected={hasLevel}
          onPress={() => setIsLevelSheetOpen(true)}
        />
      </ChipRow>
      <ActionSheet
        isOpen={isLevelSheetOpen}
        onClose={() => setIsLevelSheetOpen(false)}
        title={t('vocabulary.levelTitle')}
        actions={LEVEL_OPTIONS.map((hskLevel) => ({
          label: getLevelLabel(hskLevel),
          isSelected: hskLevel === filter.hskLevel,
          onPress: () => onChange({ hskLevel }),
        }))}
      />
    </>
  );
}
