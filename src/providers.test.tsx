import { act } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings/settings-store';
import { renderScreen } from '@test/render-screen';

const services = { setNativeColorScheme: jest.fn() };

it('applies a chosen theme to native views', () => {
  renderScreen(<></>, { services });

  act(() => updateSettings({ theme: 'dark' }));

  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

it('returns native views to the system theme', () => {
  updateSettings({ theme: 'dark' });
  renderScreen(<></>, { services });

  act(() => updateSettings({ theme: 'system' }));

  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('unspecified');
});
