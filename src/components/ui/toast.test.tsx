import { act, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/api-error';
import { renderScreen } from '@test/render-screen';

import { showErrorToast, showToast } from './toast';

it("runs the toast's action when it is pressed", async () => {
  const onPress = jest.fn();
  renderScreen(<></>);
  act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("shows the translation of an error's code, not its message", () => {
  renderScreen(<></>);

  act(() => showErrorToast(new ApiError('offline', 'ECONNREFUSED')));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
