import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { showToast } from '@/components/ui/toast';
import { getDeviceLanguage, type Language, setLanguage, translate } from '@/lib/i18n';
import { createPersistStorage } from '@/lib/storage';
import type { Script } from '@/lib/token-text';

export const HSK_LEVELS = [1, 2, 3, 4, 5, 6] as const;

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  uiLanguage: Language;
  showPinyin: boolean;
  /** With showPinyin, limits pinyin to the words that the learner does not know yet. */
  hideKnownPinyin: boolean;
  script: Script;
  showToneColors: boolean;
  showTranslation: boolean;
  lyricSize: 'small' | 'medium' | 'large';
  /** One of HSK_LEVELS, or null until the learner chooses. */
  hskLevel: number | null;
  newCardsPerDay: number;
  /** Compensates for the latency of this device's headphones, so it is never synced. */
  lyricDelayMs: number;
}

const defaultSettings: Settings = {
  theme: 'system',
  uiLanguage: getDeviceLanguage(),
  showPinyin: true,
  hideKnownPinyin: false,
  script: 'simplified',
  showToneColors: false,
  showTranslation: true,
  lyricSize: 'medium',
  hskLevel: null,
  newCardsPerDay: 20,
  lyricDelayMs: 0,
};

export const useSettingsStore = create<Settings>()(
  persist(() => defaultSettings, {
    name: 'settings',
    storage: createPersistStorage(() =>
      showToast({ message: translate('common.storageFull'), type: 'error' }),
    ),
    skipHydration: true,
  }),
);

useSettingsStore.subscribe((settings) => setLanguage(settings.uiLanguage));

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export async function loadSettings(): Promise<void> {
  await useSettingsStore.persist.rehydrate();
}
