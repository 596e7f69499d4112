import { getErrorCode } from '@/lib/api/api-error';
import type { LyricLine } from '@/lib/api/types';

import { useSongLines } from './song-queries';
import { selectPublishedSongId, useSongStore } from './song-store';

interface OpenSongLines {
  lines: readonly LyricLine[] | undefined;
  error: unknown;
  isUnpublished: boolean;
  refetch: () => void;
}

/** The lines of the song in the player, whether it is published or a preview. */
export function useOpenSongLines(): OpenSongLines {
  const previewLines = useSongStore((state) => state.previewLines);
  const { data, error, refetch } = useSongLines(useSongStore(selectPublishedSongId));
  const isUnpublished = getErrorCode(error) === 'not_found';

  return {
    lines: previewLines ?? (isUnpublished ? undefined : data),
    error,
    isUnpublished,
    refetch: () => void refetch(),
  };
}
