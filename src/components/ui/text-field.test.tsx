import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/render-screen';

import { TextField } from './text-field';

it('counts characters as a person does', () => {
  renderScreen(<TextField label="Name" value="𠮷👨‍👩‍👧a" characterLimit={40} />);

  expect(screen.getByText('3/40')).toBeOnTheScreen();
});

it('shows the error in place of the hint', () => {
  renderScreen(<TextField label="Name" value="" hint="Shown in the list" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Shown in the list')).toBeNull();
});
