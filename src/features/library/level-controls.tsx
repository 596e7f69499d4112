import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { CardGroup } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { HskLevelSheet } from '@/features/settings/hsk-level-sheet';
import { useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';

import type { SongFilter } from './song-filter';

interface LevelControlsProps {
  sort: SongFilter['sort'];
  onSortChange: (sort: SongFilter['sort']) => void;
}

/** Invites the learner to choose an HSK level; with one chosen, offers to change it and to sort by it. */
export function LevelControls({ sort, onSortChange }: LevelControlsProps): ReactElement {
  const { t } = useTranslation();
  const level = useSettingsStore((settings) => settings.hskLevel);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {level === null ? (
        <CardGroup>
          <Row
            icon="school"
            title={t('library.levelPrompt.title')}
            subtitle={t('library.levelPrompt.message')}
            onPress={() => setIsSheetOpen(true)}
          />
        </CardGroup>
      ) : (
        <XStack flexWrap="wrap" columnGap="$sm" rowGap="$xs">
          <Chip
            role="button"
            icon="school-outline"
            trailingIcon="chevron-down"
            label={t('common.hskLevel', { level })}
            onPress={() => setIsSheetOpen(true)}
          />
          <Chip
            role="checkbox"
            icon="swap-vertical"
            label={t('library.sortByKnown')}
            isSelected={sort === 'known'}
            onPress={() => onSortChange(sort === 'known' ? 'newest' : 'known')}
          />
        </XStack>
      )}
      <HskLevelSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
