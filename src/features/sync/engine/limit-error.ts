import { limits } from '@/lib/api/limits.generated';

export type LimitName = 'savedWords' | 'playlists' | 'songsPerPlaylist';

/** An edit that the server would refuse, found before it is queued. */
export class LimitError extends RangeError {
  constructor(
    readonly limitName: LimitName,
    count: number,
  ) {
    super(`${count} exceeds limits.${limitName} (${limits[limitName]})`);
  }
}
