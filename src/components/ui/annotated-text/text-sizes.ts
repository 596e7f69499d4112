import { StyleSheet, type TextStyle } from 'react-native';

import { fontFamilies } from '@/constants/typography';

interface TextSizeStyles {
  hanzi: TextStyle;
  pinyin: TextStyle;
}

function createSizeStyles(hanziSize: number, pinyinSize: number): TextSizeStyles {
  return StyleSheet.create({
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
}

/** small, medium and large are the lyric sizes. */
export const textSizeStyles = {
  example: createSizeStyles(20, 12),
  small: createSizeStyles(22, 12),
  medium: createSizeStyles(26, 13),
  large: createSizeStyles(32, 16),
  display: createSizeStyles(48, 18),
  flashcard: createSizeStyles(68, 21),
};

export type AnnotatedTextSize = keyof typeof textSizeStyles;
