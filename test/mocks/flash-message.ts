import type * as FlashMessage from 'react-native-flash-message';

const flashMessage = jest.requireActual<typeof FlashMessage>('react-native-flash-message');

export default flashMessage.default;
export const { hideMessage } = flashMessage;

/** Toasts stay until the test ends; the library's timers would otherwise fire after Jest's teardown. */
export function showMessage(options: FlashMessage.MessageOptions): void {
  flashMessage.showMessage({ ...options, animated: false, autoHide: false });
}
