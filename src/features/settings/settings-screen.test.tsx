import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { readStoredValue } from '@/lib/storage';
import { renderScreen } from '@test/render-screen';

import { SettingsScreen } from './settings-screen';
import { updateSettings, useSettingsStore } from './settings-store';

it('switches the labels to Spanish', async () => {
  renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'Español' }));

  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('draws light text after the dark theme is chosen', async () => {
  renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
});

it('stores a changed setting', async () => {
  renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('switch', { name: 'Tone colours' }));

  expect(await readStoredValue('settings')).toMatchObject({ state: { showToneColors: true } });
});

it('turns pinyin on when it is limited to new words', async () => {
  updateSettings({ showPinyin: false });
  renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole('radio', { name: 'New words' }));

  expect(useSettingsStore.getState()).toMatchObject({ showPinyin: true, hideKnownPinyin: true });
});

it('disables decreasing the lyric delay at 0 ms', () => {
  renderScreen(<SettingsScreen />);

  expect(screen.getByRole('button', { name: 'Decrease: Lyric delay' })).toBeDisabled();
});

it('reports a setting that could not be stored', async () => {
  renderScreen(<SettingsScreen />);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Database or disk is full'));

  await userEvent.press(screen.getByRole('radio', { name: 'Traditional' }));

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
});
