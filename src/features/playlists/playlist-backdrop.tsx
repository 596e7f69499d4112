import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Playlist } from '@/features/sync/engine/sync-types';

import { usePlayableSongs } from './playlist-hooks';

/** Tints the top of the screen, status bar included, with the colour of the first song's artwork. */
export function PlaylistBackdrop({ playlist }: { playlist: Playlist }): ReactElement | null {
  const color = usePlayableSongs(playlist)[0]?.ambientColor;
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (!color) return null;

  return (
    <LinearGradient
      colors={[`${color}4D`, `${color}00`]}
      style={[styles.gradient, { top: -insets.top, width }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', alignSelf: 'center', height: 220, pointerEvents: 'none' },
});
