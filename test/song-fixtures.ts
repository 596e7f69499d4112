import type { LyricLine, Song, TextToken, Word } from '@/lib/api/types';

const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];

function getTone(syllable: string): number {
  const decomposedSyllable = syllable.normalize('NFD');
  return TONE_MARKS.findIndex((mark) => decomposedSyllable.includes(mark)) + 1 || 5;
}

/** A word's id is `word-<text>`. Without pinyin, the token is punctuation or Latin text. */
export function createToken(text: string, pinyin = '', overrides: Partial<TextToken> = {}): TextToken {
  return {
    text,
    simplified: text,
    traditional: text,
    pinyin,
    tones: pinyin === '' ? [] : pinyin.split(' ').map(getTone),
    wordId: pinyin === '' ? null : `word-${text}`,
    estimatedLevel: null,
    ...overrides,
  };
}

export function createSong(overrides: Partial<Song> = {}): Song {
  const { id = 'song-1', titleHanzi = '等你回来', artist = 'Tonelark Studio' } = overrides;
  return {
    id,
    title: 'Waiting for You',
    titleHanzi,
    artist,
    titleScripts: { simplified: titleHanzi, traditional: titleHanzi },
    artistScripts: { simplified: artist, traditional: artist },
    genre: 'ballad',
    audioUrl: `/media/${id}.m4a`,
    artworkUrl: `/media/${id}.webp`,
    ambientColor: '#3B2F6B',
    durationMs: 60_000,
    hskMin: 1,
    hskMax: 4,
    credit: null,
    status: 'published',
    publishedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Line n lasts from 2n + 1 to 2n + 3 seconds. */
export function createLine(
  index: number,
  tokens: TextToken[],
  overrides: Partial<LyricLine> = {},
): LyricLine {
  const id = overrides.id ?? `line-${index}`;
  return {
    id,
    songId: 'song-1',
    index,
    startMs: 1000 + index * 2000,
    endMs: 3000 + index * 2000,
    hanzi: tokens.map((token) => token.text).join(''),
    translationEn: `Translation ${index + 1}`,
    translationEs: null,
    tokens: tokens.map((token, tokenIndex) => ({
      ...token,
      id: `${id}-${tokenIndex}`,
      lineId: id,
      index: tokenIndex,
    })),
    ...overrides,
  };
}

export function createWord(token: TextToken, overrides: Partial<Word> = {}): Word {
  return {
    id: `word-${token.text}`,
    hanzi: token.simplified,
    traditional: token.traditional,
    pinyin: token.pinyin,
    tones: token.tones,
    meaningsEn: ['meaning'],
    meaningsEs: [],
    hskLevel: token.estimatedLevel,
    estimatedLevel: token.estimatedLevel,
    isDefaultReading: true,
    characters: [],
    examples: [],
    songLines: [],
    ...overrides,
  };
}
