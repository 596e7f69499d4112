import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { type ColorName, type Colors, colorsByScheme } from '@/constants/colors';

import { type AnnotatedTextSize, textSizeStyles } from './text-sizes';

export type ColorStyles = Record<ColorName, TextStyle>;

function createColorStyles(colors: Colors): ColorStyles {
  const entries = Object.entries(colors).map(([name, color]) => [name, { color }]);
  return StyleSheet.create(Object.fromEntries(entries) as ColorStyles);
}

export const colorStylesByScheme = {
  light: createColorStyles(colorsByScheme.light),
  dark: createColorStyles(colorsByScheme.dark),
};

/** A word's colour bypasses its button and cells, so a moving highlight renders only the text itself. */
export const ColorStyleContext = createContext<TextStyle | null>(null);

interface CellTextProps {
  variant: 'hanzi' | 'pinyin';
  size: AnnotatedTextSize;
  /** Overrides the word's colour. */
  colorStyle?: TextStyle;
  children: string | undefined;
}

export function CellText({ variant, size, colorStyle, children }: CellTextProps): ReactElement {
  const wordColorStyle = use(ColorStyleContext);

  return (
    <Text
      testID={variant === 'pinyin' ? 'pinyin' : undefined}
      maxFontSizeMultiplier={textSizeStyles[size].maxFontScale}
      style={[textSizeStyles[size][variant], colorStyle ?? wordColorStyle]}
    >
      {children}
    </Text>
  );
}
