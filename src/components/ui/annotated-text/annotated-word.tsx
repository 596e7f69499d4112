import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { Colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

import type { AnnotatedToken } from './text-clusters';
import { type AnnotatedTextSize, textSizeStyles } from './text-sizes';

const TONE_COLOR_NAMES = ['tone1', 'tone2', 'tone3', 'tone4', 'tone5'] as const;

export interface AnnotatedWordProps {
  token: AnnotatedToken;
  tokenIndex: number;
  text: string;
  size: AnnotatedTextSize;
  colors: Colors;
  textColor: string;
  showPinyin: boolean;
  showToneColors: boolean;
  isHighlighted: boolean;
  isUnderlined: boolean;
  /** Appended to the screen reader label of an underlined word. */
  underlineLabel?: string;
  onPress?: (tokenIndex: number) => void;
  onLongPress?: (tokenIndex: number) => void;
}

export function getMaxFontScale(size: AnnotatedTextSize): number {
  return size === 'display' || size === 'flashcard' ? 1.2 : 2;
}

/** Uses React Native's primitives, not the themed Text: a line change redraws every cell of two lines. */
export function AnnotatedWord(props: AnnotatedWordProps): ReactElement {
  const { token, tokenIndex, text, size, colors, showPinyin, showToneColors, isHighlighted } = props;
  const { isUnderlined, onPress, onLongPress } = props;
  const sizeStyles = textSizeStyles[size];
  const syllables = token.pinyin.split(' ');
  const maxFontScale = getMaxFontScale(size);

  const cells = Array.from(text, (character, index) => {
    const toneColor = colors[TONE_COLOR_NAMES[(token.tones[index] ?? 5) - 1] ?? 'tone5'];
    const colorStyle = { color: showToneColors ? toneColor : props.textColor };
    return (
      <View key={index} style={styles.cell}>
        {showPinyin && (
          <Text testID="pinyin" maxFontSizeMultiplier={maxFontScale} style={[sizeStyles.pinyin, colorStyle]}>
            {syllables[index]}
          </Text>
        )}
        <Text maxFontSizeMultiplier={maxFontScale} style={[sizeStyles.hanzi, colorStyle]}>
          {character}
        </Text>
      </View>
    );
  });

  const hasUnderline = isUnderlined || token.isLowConfidence;
  const wordStyle = [
    styles.word,
    !hasUnderline && styles.rounded,
    isUnderlined && { borderBottomColor: colors.accentText },
    // The text colour is taken by the tones, so the highlight becomes a background.
    isHighlighted && showToneColors && { backgroundColor: colors.surface },
    token.isLowConfidence && { backgroundColor: colors.warningTint, borderBottomColor: colors.warningText },
  ];

  if (!onPress) return <View style={[wordStyle, styles.inert]}>{cells}</View>;

  return (
    <Pressable
      role="button"
      aria-label={hasUnderline && props.underlineLabel ? `${text}, ${props.underlineLabel}` : text}
      accessibilityLanguage="zh-CN"
      accessibilityHint={showPinyin ? token.pinyin : undefined}
      onPress={() => onPress(tokenIndex)}
      onLongPress={onLongPress && (() => onLongPress(tokenIndex))}
      style={({ pressed }) => [wordStyle, styles.target, pressed && styles.pressed]}
    >
      {cells}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    // Wraps only when the word alone is wider than the row.
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    marginHorizontal: 2,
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
