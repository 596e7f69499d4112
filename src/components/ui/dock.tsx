import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

const MAX_DOCK_WIDTH = 560;

interface DockProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Floats the now-playing bar and the tab bar above the bottom edge. */
export function Dock({ onHeightChange, children }: DockProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_DOCK_WIDTH,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
