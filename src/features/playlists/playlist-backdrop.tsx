import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Playlist } from '@/features/sync/engine/sync-types';

import { usePlayableSongs } from './playlist-hooks';

/** Tints the top of the screen, status bar included, with the colour of the first song's artwork. */
export function PlaylistBackdrop({ playlist }: { playlist: Playlist }): ReactElement | null {
  const color = usePlayableSongs(playlist)[0]?.ambientColor;
  if (!color) return null;

  return <LinearGradient colors={[`${color}4D`, `${color}00`]} style={styles.gradient} />;
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: 220, pointerEvents: 'none' },
});
