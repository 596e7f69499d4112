import type { LyricLine, Song, TextToken } from '@/lib/api/types';

export interface WordSelection {
  token: Pick<TextToken, 'wordId' | 'simplified' | 'traditional' | 'pinyin' | 'tones'>;
  /** The lyric line that the word was tapped in. A saved word keeps a snapshot of it. */
  source?: { song: Song; line: LyricLine };
  /** When set, opening the sheet counts as a lookup toward the automatic save. */
  songSessionId?: string;
}
