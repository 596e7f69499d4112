import type { VocabEntry } from '@/features/sync/engine/sync-types';
import type { LyricLine, Song, TextToken } from '@/lib/api/types';

export interface WordSelection {
  token: Pick<TextToken, 'wordId' | 'simplified' | 'traditional' | 'pinyin' | 'tones'>;
  /** The lyric line that the word was tapped in. A saved word keeps a snapshot of it. */
  source?: { song: Song; line: LyricLine };
  /** When set, opening the sheet counts as a lookup toward the automatic save. */
  songSessionId?: string;
  /** The saved word that was tapped. The sheet shows its snapshot until the dictionary answers, and offline. */
  entry?: VocabEntry;
}

export function createEntryToken({ wordId, word }: VocabEntry): WordSelection['token'] {
  const { hanzi: simplified, traditional, pinyin, tones } = word;
  return { wordId, simplified, traditional, pinyin, tones };
}

export function createEntrySelection(entry: VocabEntry): WordSelection {
  return { token: createEntryToken(entry), entry };
}
