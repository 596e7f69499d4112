import { showToast } from '@/components/ui/toast';
import { saveWords } from '@/features/sync/vocab-actions';
import type { Song } from '@/lib/api/types';

import type { SongWord } from './song-words';

/** Saves each word with its line, after sign-in if necessary. */
export async function saveSongWords(
  song: Song,
  songWords: readonly SongWord[],
  successMessage: string,
): Promise<void> {
  const isSaved = await saveWords(songWords.map(({ word, line }) => ({ word, source: { song, line } })));
  if (isSaved) showToast({ message: successMessage, type: 'success' });
}
