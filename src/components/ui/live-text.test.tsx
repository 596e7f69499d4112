import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '@test/render-screen';

import { LiveText } from './live-text';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function Counter() {
  const [count, setCount] = useState(0);
  return <LiveText onPress={() => setCount(count + 1)}>{String(count)}</LiveText>;
}

beforeEach(() => announce.mockClear());

it('announces an alert when it appears', () => {
  renderScreen(<LiveText role="alert">Enter a name</LiveText>);

  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

it('announces a value only once it changes', async () => {
  renderScreen(<Counter />);

  await userEvent.press(screen.getByText('0'));

  expect(announce.mock.calls).toEqual([['1']]);
});
