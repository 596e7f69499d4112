import { eq, or } from 'drizzle-orm';

import type { Database } from '../../db/database.js';
import { songDrafts } from '../../db/schema/drafts.js';
import { songs } from '../../db/schema/songs.js';
import { getMediaUrl, type MediaStore } from '../media/media-store.js';

/** Equal content has one name, so a file is removed only when no draft and no song refers to it. */
export async function removeUnusedMedia(
  database: Database,
  mediaStore: MediaStore,
  names: (string | null | undefined)[],
): Promise<void> {
  for (const name of names) {
    if (!name) continue;
    const url = getMediaUrl(name);
    const useCount =
      (await database.$count(
        songDrafts,
        or(eq(songDrafts.audioName, name), eq(songDrafts.artworkName, name)),
      )) || (await database.$count(songs, or(eq(songs.audioUrl, url), eq(songs.artworkUrl, url))));
    if (useCount === 0) await mediaStore.removeFile(name);
  }
}
