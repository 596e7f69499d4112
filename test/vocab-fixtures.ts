import type { Schemas } from '@/lib/api/types';

import { createLine, createSong, createToken } from './song-fixtures';
import { createVocabEntry } from './sync-fixture';

type Entry = Schemas['VocabEntry'];

/** An entry whose id is `word-<hanzi>`. */
export function createWordEntry(
  hanzi: string,
  pinyin: string,
  { word, ...fields }: Partial<Omit<Entry, 'word'>> & { word?: Partial<Entry['word']> } = {},
): Entry {
  const { tones } = createToken(hanzi, pinyin);
  const defaultWord = { meaningsEn: ['meaning'], meaningsEs: [], hskLevel: null, isDefaultReading: true };
  return createVocabEntry({
    wordId: `word-${hanzi}`,
    word: { hanzi, traditional: hanzi, pinyin, tones, ...defaultWord, ...word },
    ...fields,
  });
}

const song = createSong({ titleScripts: { simplified: '等你回来', traditional: '等你回來' } });
const line = createLine(
  0,
  [createToken('时间', 'shí jiān', { traditional: '時間' }), createToken('快', 'kuài')],
  { translationEn: 'Time is fast', translationEs: 'El tiempo vuela' },
);

/** 时间, saved from a lyric line. */
export const sourcedEntry = createWordEntry('时间', 'shí jiān', {
  word: { traditional: '時間', meaningsEn: ['time', 'period'], meaningsEs: ['tiempo'], hskLevel: 2 },
  sourceSongId: song.id,
  sourceSong: song,
  sourceLineId: line.id,
  sourceLine: line,
});
