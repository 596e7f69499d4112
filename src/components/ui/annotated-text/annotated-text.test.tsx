import { renderScreen } from '@test/render-screen';
import { createToken } from '@test/song-fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { colorsByScheme } from '@/constants/colors';

import { AnnotatedText } from './annotated-text';

const colors = colorsByScheme.light;
const tokens = [
  createToken('头发', 'tóu fa', { traditional: '頭髮' }),
  createToken(' OK '),
  createToken('𠮷', 'jí'),
];

function listSyllables() {
  return screen.queryAllByTestId('pinyin').map((syllable) => syllable.props.children);
}

it('draws one syllable per hanzi and none for Latin text', () => {
  renderScreen(<AnnotatedText tokens={tokens} />);
  expect(listSyllables()).toEqual(['tóu', 'fa', 'jí']);
});

it('draws pinyin only above the chosen words', () => {
  renderScreen(<AnnotatedText tokens={tokens} hasPinyin={(_token, index) => index === 2} />);
  expect(listSyllables()).toEqual(['jí']);
});

it("draws each token's own traditional form", () => {
  renderScreen(<AnnotatedText tokens={tokens} script="traditional" />);
  expect(screen.getByText('髮')).toBeOnTheScreen();
});

it('colours each character by its tone', () => {
  renderScreen(<AnnotatedText tokens={tokens} showToneColors />);
  expect(screen.getByText('头')).toHaveStyle({ color: colors.tone2 });
  expect(screen.getByText('发')).toHaveStyle({ color: colors.tone5 });
});

it('moves the highlight from one word to another', () => {
  function HighlightedText() {
    const [highlightedIndex, setHighlightedIndex] = useState(0);
    const isHighlighted = (_token, index) => index === highlightedIndex;
    return <AnnotatedText tokens={tokens} isHighlighted={isHighlighted} onTokenPress={setHighlightedIndex} />;
  }
  renderScreen(<HighlightedText />);

  fireEvent.press(screen.getByRole('button', { name: '𠮷' }));

  expect(screen.getByText('tóu')).toHaveStyle({ color: colors.text });
  expect(screen.getByText('jí')).toHaveStyle({ color: colors.accentText });
});

it('reports the index of a pressed word', () => {
  const onTokenPress = jest.fn();
  renderScreen(<AnnotatedText tokens={tokens} onTokenPress={onTokenPress} />);
  fireEvent.press(screen.getByRole('button', { name: '𠮷' }));
  expect(onTokenPress).toHaveBeenCalledWith(2);
});

it('names a low-confidence mark for screen readers', () => {
  const draftTokens = [{ ...createToken('还', 'hái'), isLowConfidence: true }];
  renderScreen(<AnnotatedText tokens={draftTokens} underlineLabel="Check" onTokenPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: '还, Check' })).toBeOnTheScreen();
});
