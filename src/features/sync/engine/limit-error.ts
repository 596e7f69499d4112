import { limits } from '@/lib/api/limits.generated';

/** An edit that the server would refuse, found before it is queued. */
export class LimitError extends RangeError {
  constructor(
    readonly limitName: 'savedWords' | 'playlists' | 'songsPerPlaylist',
    count: number,
  ) {
    super(`${count} exceeds limits.${limitName} (${limits[limitName]})`);
  }
}
