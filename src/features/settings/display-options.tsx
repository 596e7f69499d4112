import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/card';
import { SegmentedRow } from '@/components/ui/segmented-row';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useTranslation } from '@/hooks/use-translation';

import { HskLevelRow } from './hsk-level-row';
import { type Settings, updateSettings, useSettingsStore } from './settings-store';

const SCRIPTS = ['simplified', 'traditional'] as const;
const LYRIC_SIZES = ['small', 'medium', 'large'] as const;
const PINYIN_MODES = ['all', 'unknown', 'off'] as const;
const LYRIC_DELAY_RANGE_MS = { min: 0, max: 500, step: 50 };

type PinyinMode = (typeof PINYIN_MODES)[number];

const settingsByPinyinMode: Record<PinyinMode, Partial<Settings>> = {
  all: { showPinyin: true, hideKnownPinyin: false },
  unknown: { showPinyin: true, hideKnownPinyin: true },
  off: { showPinyin: false },
};

function getPinyinMode({ showPinyin, hideKnownPinyin }: Settings): PinyinMode {
  if (!showPinyin) return 'off';
  return hideKnownPinyin ? 'unknown' : 'all';
}

/** Every option that changes how lyrics are shown. Settings and the player's options sheet both render it. */
export function DisplayOptions(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const pinyinMode = getPinyinMode(settings);

  return (
    <CardGroup title={t('settings.lyrics')}>
      <SegmentedRow
        label={t('settings.pinyin.label')}
        hint={pinyinMode === 'unknown' ? t('settings.pinyin.unknownHint') : undefined}
        options={PINYIN_MODES.map((value) => ({ value, label: t(`settings.pinyin.${value}`) }))}
        value={pinyinMode}
        onChange={(mode) => updateSettings(settingsByPinyinMode[mode])}
      />
      <HskLevelRow />
      <SegmentedRow
        label={t('settings.script.label')}
        options={SCRIPTS.map((value) => ({ value, label: t(`settings.script.${value}`) }))}
        value={settings.script}
        onChange={(script) => updateSettings({ script })}
      />
      <SegmentedRow
        label={t('settings.lyricSize.label')}
        options={LYRIC_SIZES.map((value) => ({ value, label: t(`settings.lyricSize.${value}`) }))}
        value={settings.lyricSize}
        onChange={(lyricSize) => updateSettings({ lyricSize })}
      />
      <SwitchRow
        title={t('settings.translation')}
        value={settings.showTranslation}
        onChange={(showTranslation) => updateSettings({ showTranslation })}
      />
      <SwitchRow
        title={t('settings.toneColors.label')}
        subtitle={t('settings.toneColors.hint')}
        value={settings.showToneColors}
        onChange={(showToneColors) => updateSettings({ showToneColors })}
      />
      <StepperRow
        title={t('settings.lyricDelay.label')}
        subtitle={t('settings.lyricDelay.hint')}
        range={LYRIC_DELAY_RANGE_MS}
        value={settings.lyricDelayMs}
        valueLabel={t('settings.lyricDelay.value', { delayMs: settings.lyricDelayMs })}
        onChange={(lyricDelayMs) => updateSettings({ lyricDelayMs })}
      />
    </CardGroup>
  );
}
