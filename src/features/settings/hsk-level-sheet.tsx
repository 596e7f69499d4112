import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { useTranslation } from '@/hooks/use-translation';

import { HSK_LEVELS, updateSettings, useSettingsStore } from './settings-store';

export function HskLevelSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hskLevel = useSettingsStore((settings) => settings.hskLevel);

  const actions: SheetAction[] = [...HSK_LEVELS, null].map((level) => ({
    label: level === null ? t('settings.level.none') : t('common.hskLevel', { level }),
    description: level === null ? undefined : t(`settings.level.description${level}`),
    isSelected: level === hskLevel,
    onPress: () => updateSettings({ hskLevel: level }),
  }));

  return <ActionSheet {...sheetProps} title={t('settings.level.label')} actions={actions} />;
}
