import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { CellText } from './cell-text';
import type { AnnotatedTextSize } from './text-sizes';

/** Stands for a hidden word. Its width is constant, so it does not reveal the word's length. */
export function BlankWord({ size }: { size: AnnotatedTextSize }): ReactElement {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[styles.box, { borderColor: colors.accentText, backgroundColor: colors.accentTint }]}
    >
      <CellText variant="hanzi" size={size} colorStyle={{ color: colors.accentText }}>
        ?
      </CellText>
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
