import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { renderScreen } from '@test/render-screen';

import { ActionSheet } from './action-sheet';
import { ConfirmSheet } from './confirm-sheet';

const confirmProps = {
  title: 'Delete?',
  message: 'It is permanent.',
  confirmLabel: 'Delete',
  onConfirm: jest.fn(),
};

it('renders nothing while closed', () => {
  renderScreen(<ConfirmSheet {...confirmProps} isOpen={false} onClose={jest.fn()} />);

  expect(screen.queryByText('Delete?')).toBeNull();
});

it('dismisses the keyboard of the screen that it covers', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderScreen(<ConfirmSheet {...confirmProps} isOpen onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('closes on the Android back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderScreen(<ConfirmSheet {...confirmProps} isOpen onClose={onClose} />);
  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;

  act(() => void handleBackPress());

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes an action sheet before running the pressed action', async () => {
  const calls: string[] = [];
  const actions = [{ label: 'Rename', onPress: () => calls.push('rename') }];
  renderScreen(<ActionSheet isOpen title="Playlist" actions={actions} onClose={() => calls.push('close')} />);

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'rename']);
});
