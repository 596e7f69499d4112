import { StyleSheet, type TextStyle } from 'react-native';

import { fontFamilies } from '@/constants/typography';

interface TextSizeStyles {
  hanzi: TextStyle;
  pinyin: TextStyle;
  /** Larger sizes grow less with the system's font scale, as the system's own text does. */
  maxFontScale: number;
}

function createSizeStyles(hanziSize: number, pinyinSize: number, maxFontScale: number): TextSizeStyles {
  const styles = StyleSheet.create({
    hanzi: {
      fontFamily: fontFamilies.hanzi,
      fontSize: hanziSize,
      lineHeight: Math.round(hanziSize * 1.38),
      includeFontPadding: false,
    },
    pinyin: {
      fontFamily: fontFamilies.regular,
      fontSize: pinyinSize,
      // Tall enough for the two marks of ǖ; the padding separates long neighbouring syllables.
      lineHeight: Math.round(pinyinSize * 1.32),
      paddingHorizontal: 2,
      includeFontPadding: false,
    },
  });
  return { ...styles, maxFontScale };
}

/** small, medium and large are the lyric sizes. */
export const textSizeStyles = {
  example: createSizeStyles(20, 12, 1.7),
  small: createSizeStyles(22, 12, 1.6),
  medium: createSizeStyles(26, 13, 1.5),
  large: createSizeStyles(32, 16, 1.5),
  display: createSizeStyles(48, 18, 1.2),
  flashcard: createSizeStyles(68, 21, 1.2),
};

export type AnnotatedTextSize = keyof typeof textSizeStyles;
