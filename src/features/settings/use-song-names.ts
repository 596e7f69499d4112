import type { Song } from '@/lib/api/types';

import { useSettingsStore } from './settings-store';

/** The song's Chinese title and its artist, in the script that the learner reads. */
export function useSongNames(song: Pick<Song, 'titleScripts' | 'artistScripts'>): {
  titleHanzi: string;
  artist: string;
} {
  const script = useSettingsStore((settings) => settings.script);
  return { titleHanzi: song.titleScripts[script], artist: song.artistScripts[script] };
}
