import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { useActiveColorScheme, useColors } from '@/hooks/use-colors';

// Android blurs only a designated BlurTargetView, at a cost on every frame, so it gets a denser fill instead.
const FILL_OPACITY = Platform.OS === 'android' ? 0.97 : 0.88;

interface BlurSurfaceProps extends ViewProps {
  borderRadius: number;
}

/** A translucent panel that floats above content. */
export function BlurSurface({ borderRadius, style, children, ...viewProps }: BlurSurfaceProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();

  return (
    <View {...viewProps} style={[{ borderRadius, boxShadow: `0 6px 24px ${colors.shadow}` }, style]}>
      <BlurView tint={colorScheme} intensity={60} style={[styles.layer, { borderRadius }]} />
      <View
        style={[
          styles.layer,
          styles.fill,
          { borderRadius, backgroundColor: colors.surface, borderColor: colors.separator },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { borderWidth: 1, opacity: FILL_OPACITY },
});
