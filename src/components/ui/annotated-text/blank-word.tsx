import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { getMaxFontScale } from './annotated-word';
import { type AnnotatedTextSize, textSizeStyles } from './text-sizes';

/** Stands for a hidden word. Its width is constant, so it does not reveal the word's length. */
export function BlankWord({ size }: { size: AnnotatedTextSize }): ReactElement {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[styles.box, { borderColor: colors.accentText, backgroundColor: colors.accentTint }]}
    >
      <Text
        maxFontSizeMultiplier={getMaxFontScale(size)}
        style={[textSizeStyles[size].hanzi, { color: colors.accentText }]}
      >
        ?
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    marginHorizontal: 4,
    paddingHorizontal: 18,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: 10,
  },
});
