import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderScreen } from '@test/render-screen';
import { createWordEntry } from '@test/vocab-fixtures';

import { VocabRow } from './vocab-row';

it('widens the hanzi column only as far as the hanzi grow', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.5 } });

  renderScreen(<VocabRow entry={createWordEntry('夏', 'xià')} isFirst isLast onPress={jest.fn()} />);

  expect(screen.getByTestId('vocab-hanzi', { includeHiddenElements: true })).toHaveStyle({ minWidth: 90 });
});
