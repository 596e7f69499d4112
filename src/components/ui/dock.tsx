import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

const MAX_DOCK_WIDTH = 560;

/** Makes a bar fill the dock's width, or share it with the bar beside it. */
export const DOCK_BAR_STYLE = { width: '100%', maxWidth: MAX_DOCK_WIDTH, flexShrink: 1 } as const;

interface DockProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Floats the now-playing bar and the tab bar above the bottom edge: stacked, or side by side in a short window. */
export function Dock({ onHeightChange, children }: DockProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background } = useColors();
  const isShortWindow = useIsShortWindow();
  // A margin of the bars, because react-native-web does not call onLayout when only the dock's padding changes.
  const marginBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <LinearGradient colors={[`${background}00`, background]} locations={[0, 0.8]} style={styles.fade} />
      <View style={[styles.bars, isShortWindow && styles.barRow, { marginBottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bars: {
    width: '100%',
    maxWidth: MAX_DOCK_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  barRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
  },
});
