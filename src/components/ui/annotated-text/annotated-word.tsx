import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type ColorScheme, colorsByScheme } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { CHINESE_LANGUAGE_PROPS } from '@/constants/typography';

import { CellText, colorStylesByScheme } from './cell-text';
import type { AnnotatedToken } from './text-clusters';
import type { AnnotatedTextSize } from './text-sizes';

const TONE_COLOR_NAMES = ['tone1', 'tone2', 'tone3', 'tone4', 'tone5'] as const;

interface AnnotatedWordProps {
  token: AnnotatedToken;
  tokenIndex: number;
  text: string;
  size: AnnotatedTextSize;
  colorScheme: ColorScheme;
  showPinyin: boolean;
  showToneColors: boolean;
  hasBackground: boolean;
  isUnderlined: boolean;
  /** Appended to the screen reader label of an underlined word. */
  underlineLabel?: string;
  onPress?: (tokenIndex: number) => void;
  onLongPress?: (tokenIndex: number) => void;
}

export const AnnotatedWord = memo(function AnnotatedWord({
  token,
  tokenIndex,
  text,
  size,
  colorScheme,
  showPinyin,
  showToneColors,
  hasBackground,
  isUnderlined,
  underlineLabel,
  onPress,
  onLongPress,
}: AnnotatedWordProps): ReactElement {
  const colors = colorsByScheme[colorScheme];
  const syllables = token.pinyin.split(' ');

  const cells = Array.from(text, (character, index) => {
    const toneColorName = TONE_COLOR_NAMES[(token.tones[index] ?? 5) - 1] ?? 'tone5';
    const colorStyle = showToneColors ? colorStylesByScheme[colorScheme][toneColorName] : undefined;
    return (
      <View key={index} style={styles.cell}>
        {showPinyin && (
          <CellText variant="pinyin" size={size} colorStyle={colorStyle}>
            {syllables[index]}
          </CellText>
        )}
        <CellText variant="hanzi" size={size} colorStyle={colorStyle}>
          {character}
        </CellText>
      </View>
    );
  });

  const hasUnderline = isUnderlined || token.isLowConfidence;
  const wordStyle = [
    styles.word,
    !hasUnderline && styles.rounded,
    isUnderlined && { borderBottomColor: colors.accentText },
    hasBackground && { backgroundColor: colors.accentTint },
    token.isLowConfidence && { backgroundColor: colors.warningTint, borderBottomColor: colors.warningText },
  ];

  if (!onPress) return <View style={[wordStyle, styles.inert]}>{cells}</View>;

  return (
    <Pressable
      role="button"
      aria-label={hasUnderline && underlineLabel ? `${text}, ${underlineLabel}` : text}
      {...CHINESE_LANGUAGE_PROPS}
      accessibilityHint={showPinyin ? token.pinyin : undefined}
      onPress={() => onPress(tokenIndex)}
      onLongPress={onLongPress && (() => onLongPress(tokenIndex))}
      style={({ pressed }) => [wordStyle, styles.target, pressed && styles.pressed]}
    >
      {cells}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    // Wraps only when the word alone is wider than the row.
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    justifyContent: 'center',
    marginHorizontal: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  rounded: { borderRadius: 6 },
  cell: { alignItems: 'center' },
  inert: { pointerEvents: 'none' },
  target: { minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.5 },
});
