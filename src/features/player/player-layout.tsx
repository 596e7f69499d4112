import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

const MAX_CONTROLS_WIDTH = 560;

interface PlayerLayoutProps {
  ambientColor: string;
  header: ReactNode;
  lyrics: ReactNode;
  controls: ReactNode;
}

/** One column in portrait; in landscape, the header and controls beside the lyrics. */
export function PlayerLayout({ ambientColor, header, lyrics, controls }: PlayerLayoutProps): ReactElement {
  const { background } = useColors();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const controlsView = (
    <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>{controls}</View>
  );

  if (width <= height) {
    return (
      <View style={[styles.column, { backgroundColor: background }]}>
        <View style={{ paddingTop: insets.top, backgroundColor: ambientColor }}>{header}</View>
        {lyrics}
        {controlsView}
      </View>
    );
  }

  return (
    <LinearGradient
      colors={[ambientColor, background]}
      style={[styles.row, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <ScrollView
        style={styles.sidePane}
        contentContainerStyle={[styles.sidePaneContent, { paddingTop: insets.top }]}
      >
        {header}
        {controlsView}
      </ScrollView>
      {lyrics}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  sidePane: { flexGrow: 0, flexShrink: 0, width: '44%', minWidth: 316, maxWidth: 440 },
  sidePaneContent: { flexGrow: 1, justifyContent: 'space-between' },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
