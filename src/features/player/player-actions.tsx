import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { useTranslation } from '@/hooks/use-translation';

import { PanelButton } from './panel-button';

/** The bottom row of the control panel. */
export function PlayerActions(): ReactElement {
  const { t } = useTranslation();
  const showPinyin = useSettingsStore((settings) => settings.showPinyin);

  return (
    <XStack justifyContent="space-evenly">
      <PanelButton
        label={t('player.pinyin')}
        isOn={showPinyin}
        onPress={() => updateSettings({ showPinyin: !showPinyin })}
      >
        {`拼 ${t('player.pinyin')}`}
      </PanelButton>
    </XStack>
  );
}
