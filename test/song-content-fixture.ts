import type { SongContent } from '@/features/song-words/song-content-loader';
import type { Song, TextToken } from '@/lib/api/types';

import { mockApiRoute } from './fake-api';
import { createLine, createSong, createWord } from './song-fixtures';

interface SongContentOptions {
  song?: Song;
  /** The tokens of every word's example sentence. */
  exampleTokens?: TextToken[];
}

/** A song with one line for each element of tokensByLine. A word means "meaning of <pinyin>". */
export function createSongContent(
  tokensByLine: TextToken[][],
  { song = createSong(), exampleTokens = [] }: SongContentOptions = {},
): SongContent {
  const wordTokens = tokensByLine.flat().filter((token) => token.wordId !== null);
  const example = { id: 'example-1', hanzi: '', pinyin: '', en: null, es: null, credit: null };
  return {
    song,
    lines: tokensByLine.map((tokens, index) => createLine(index, tokens)),
    words: [...new Map(wordTokens.map((token) => [token.wordId, token])).values()].map((token) =>
      createWord(token, {
        meaningsEn: [`meaning of ${token.pinyin}`],
        meaningsEs: [`significado de ${token.pinyin}`],
        examples: [{ ...example, source: 'project', tokens: exampleTokens }],
      }),
    ),
  };
}

export function mockSongContent({ song, lines, words }: SongContent): void {
  mockApiRoute(`GET /songs/${song.id}`, () => song);
  mockApiRoute(`GET /songs/${song.id}/lines`, () => ({ lines }));
  mockApiRoute(`GET /songs/${song.id}/words`, () => ({ words }));
}
