import type { ReactElement } from 'react';

import { WordSheet } from '@/features/dictionary/word-sheet';
import type { Song } from '@/lib/api/types';

import type { SongWord } from './song-words';

interface SongWordSheetProps {
  song: Song;
  /** Null while the sheet is closed. */
  songWord: SongWord | null;
  onClose: () => void;
}

/** Passes no songSessionId: browsing a list does not count toward the automatic save. */
export function SongWordSheet({ song, songWord, onClose }: SongWordSheetProps): ReactElement {
  const selection = songWord && { token: songWord.token, source: { song, line: songWord.line } };
  return <WordSheet selection={selection} onClose={onClose} />;
}
