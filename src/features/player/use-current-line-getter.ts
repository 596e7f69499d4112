import { usePositionStore } from '@/features/playback/position-store';
import { selectPublishedSongId, useSongStore } from '@/features/playback/song-store';
import { useOpenSongLines } from '@/features/playback/use-open-song-lines';
import type { LyricLine } from '@/lib/api/types';

/**
 * Returns a getter of the highlighted line (the first line during the intro), which spares the caller a render on
 * each line change. Null for a preview and while the lyrics are not loaded.
 */
export function useCurrentLineGetter(): (() => LyricLine) | null {
  const isPublished = useSongStore(selectPublishedSongId) !== null;
  const { lines } = useOpenSongLines();
  const firstLine = lines?.[0];
  if (!isPublished || !firstLine) return null;
  return () => lines[usePositionStore.getState().lineIndex] ?? firstLine;
}
