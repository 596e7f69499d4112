import { limits } from '@/lib/api/limits.generated';
import type { Schemas, Song } from '@/lib/api/types';

import { chunkArray } from './chunk-array';
import { LimitError } from './limit-error';
import type { Edit, EntrySnapshot, ReviewSchedule, SyncedRecords, WordReference } from './sync-types';

/** Keeps a queued edit under 1 MB when every source line has the greatest length. */
const WORDS_PER_EDIT = 25;

export interface WordSource {
  song: Pick<Song, 'id' | 'title' | 'titleScripts' | 'artworkUrl'>;
  line: Schemas['LyricLine'];
}

export interface WordToSave {
  /** A dictionary Word has these fields. */
  word: Schemas['VocabWord'] & { id: string };
  source?: WordSource;
}

export function createReference(wordId: string, source?: WordSource): WordReference {
  return { wordId, sourceSongId: source?.song.id ?? null, sourceLineId: source?.line.id ?? null };
}

function createSourceLine(line: WordSource['line']): EntrySnapshot['sourceLine'] {
  const { startMs, endMs, translationEn, translationEs } = line;
  const tokens = line.tokens.map(
    ({ text, simplified, traditional, pinyin, tones, wordId, estimatedLevel }) => ({
      text,
      simplified,
      traditional,
      pinyin,
      tones,
      wordId,
      estimatedLevel,
    }),
  );
  return { startMs, endMs, translationEn, translationEs, tokens };
}

/** Stands in for the server's snapshot until the save is synchronized. */
function createSnapshot({ word, source }: WordToSave): EntrySnapshot {
  const { id, hanzi, pinyin, tones, meaningsEn, meaningsEs, hskLevel, isDefaultReading } = word;
  const { traditional } = source?.line.tokens.find((token) => token.wordId === id) ?? word;
  const song = source?.song;
  return {
    ...createReference(id, source),
    word: { hanzi, traditional, pinyin, tones, meaningsEn, meaningsEs, hskLevel, isDefaultReading },
    sourceSong: song
      ? { title: song.title, titleScripts: song.titleScripts, artworkUrl: song.artworkUrl }
      : null,
    sourceLine: source ? createSourceLine(source.line) : null,
  };
}

export function createSaveEdits({ entriesByWordId }: SyncedRecords, words: WordToSave[]): Edit[] {
  const newWords = words.filter(({ word }) => !entriesByWordId.has(word.id));
  if (entriesByWordId.size + newWords.length > limits.savedWords) {
    throw new LimitError('savedWords', entriesByWordId.size + newWords.length);
  }
  return chunkArray(newWords.map(createSnapshot), WORDS_PER_EDIT).map((snapshots) => ({
    type: 'saveWords',
    snapshots,
  }));
}

/** A word that another device deleted while its card was on screen stays deleted. */
export function createScheduleEdits(
  { entriesByWordId }: SyncedRecords,
  wordId: string,
  { dueAt, intervalDays, ease, firstReviewedAt }: ReviewSchedule,
): Edit[] {
  const entry = entriesByWordId.get(wordId);
  return entry
    ? [{ type: 'writeEntry', entry: { ...entry, dueAt, intervalDays, ease, firstReviewedAt } }]
    : [];
}
