import { HSK_LEVELS } from '@/features/settings/settings-store';
import type { LyricLine, TextToken, Word } from '@/lib/api/types';

/** A dictionary word together with one of its occurrences in a song. */
export interface SongWord {
  word: Word;
  token: TextToken;
  line: LyricLine;
}

export interface LevelGroup {
  /** Null for words outside the HSK list. */
  hskLevel: number | null;
  songWords: SongWord[];
}

const GROUP_LEVELS = [...HSK_LEVELS, null];

/** Lists every token that has a dictionary entry, in the order in which it is sung. */
export function listOccurrences(lines: readonly LyricLine[], words: readonly Word[]): SongWord[] {
  const wordsById = new Map(words.map((word) => [word.id, word]));
  return lines.flatMap((line) =>
    line.tokens.flatMap((token) => {
      const word = wordsById.get(token.wordId ?? '');
      return word ? [{ word, token, line }] : [];
    }),
  );
}

/** Lists each word once, with its first occurrence. */
export function listDistinctWords(lines: readonly LyricLine[], words: readonly Word[]): SongWord[] {
  const songWordsById = new Map<string, SongWord>();
  for (const songWord of listOccurrences(lines, words)) {
    if (!songWordsById.has(songWord.word.id)) songWordsById.set(songWord.word.id, songWord);
  }
  return [...songWordsById.values()];
}

export function groupByLevel(songWords: readonly SongWord[]): LevelGroup[] {
  return GROUP_LEVELS.map((hskLevel) => ({
    hskLevel,
    songWords: songWords.filter(({ word }) => word.hskLevel === hskLevel),
  })).filter((group) => group.songWords.length > 0);
}

/** Rounds down, as the server does for a song's knownPercent. */
export function getKnownPercent(knownCount: number, wordCount: number): number {
  return Math.floor((100 * knownCount) / wordCount);
}
