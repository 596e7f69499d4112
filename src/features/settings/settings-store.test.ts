import { getLanguage } from '@/lib/i18n';
import { writeStoredValue } from '@/lib/storage';

import { loadSettings, useSettingsStore } from './settings-store';

it('applies the stored language on load', async () => {
  await writeStoredValue('settings', { state: { uiLanguage: 'es' }, version: 0 });

  await loadSettings();

  expect(getLanguage()).toBe('es');
});

it('uses the default for a setting that is not stored', async () => {
  await writeStoredValue('settings', { state: { showPinyin: false }, version: 0 });

  await loadSettings();

  expect(useSettingsStore.getState()).toMatchObject({ showPinyin: false, newCardsPerDay: 20 });
});
