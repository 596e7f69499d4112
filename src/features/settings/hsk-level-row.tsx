import { type ReactElement, useState } from 'react';

import { Row } from '@/components/ui/row';
import { useTranslation } from '@/hooks/use-translation';

import { HskLevelSheet } from './hsk-level-sheet';
import { useSettingsStore } from './settings-store';

export function HskLevelRow(): ReactElement {
  const { t } = useTranslation();
  const level = useSettingsStore((settings) => settings.hskLevel);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Row
        title={t('settings.level.label')}
        value={level === null ? t('settings.level.notSet') : t('common.hskLevel', { level })}
        onPress={() => setIsSheetOpen(true)}
      />
      <HskLevelSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
