import { eq, getTableColumns, inArray } from 'drizzle-orm';

import { type WordRow, words } from '../../db/schema/dictionary.js';
import { songWords } from '../../db/schema/songs.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { type CachedJson, createJsonCache } from '../../http/cached-json.js';
import type { Catalogue } from '../songs/catalogue.js';
import { loadCharacters } from './word-characters.js';
import type { SongWords, Word } from './word-schemas.js';
import { loadExamples, loadSongLines } from './word-usages.js';

const WORD_CACHE_BYTES = 4 * 1024 * 1024;
const SONG_WORDS_CACHE_BYTES = 12 * 1024 * 1024;

export interface WordService {
  getWord(wordId: string): Promise<CachedJson<Word>>;
  /** Skips unknown ids. The result is not cached. */
  listWords(wordIds: string[]): Promise<Word[]>;
  /** Returns every word of a published song. Their `songLines` come from other songs. */
  getSongWords(songId: string): Promise<CachedJson<SongWords>>;
}

interface WordServiceOptions extends Pick<Dependencies, 'database'> {
  catalogue: Catalogue;
}

export function createWordService({ database, catalogue }: WordServiceOptions): WordService {
  const wordCache = createJsonCache<Word>(WORD_CACHE_BYTES);
  const songWordsCache = createJsonCache<SongWords>(SONG_WORDS_CACHE_BYTES);

  async function loadWords(rows: WordRow[], excludedSongId?: string): Promise<Word[]> {
    const wordIds = rows.map((row) => row.id);
    const catalogueIndex = await catalogue.getIndex();
    const [characters, examples, songLines] = await Promise.all([
      loadCharacters(database, rows),
      loadExamples(database, wordIds),
      loadSongLines(database, catalogueIndex, wordIds, excludedSongId),
    ]);
    return rows.map((row) => ({
      id: row.id,
      hanzi: row.hanzi,
      traditional: row.traditional,
      pinyin: row.pinyin,
      tones: row.tones,
      meaningsEn: row.meaningsEn,
      meaningsEs: row.meaningsEs,
      hskLevel: row.hskLevel,
      estimatedLevel: row.estimatedLevel,
      isDefaultReading: row.isDefaultReading,
      characters: characters.get(row.id) ?? [],
      examples: examples[row.id] ?? [],
      songLines: songLines[row.id] ?? [],
    }));
  }

  return {
    async getWord(wordId) {
      const { version } = await catalogue.getIndex();
      return wordCache.getOrLoad(`${wordId}:${version}`, async () => {
        const [word] = await loadWords(await database.select().from(words).where(eq(words.id, wordId)));
        if (!word) throw new ApiError('not_found', `No word has id "${wordId}"`);
        return word;
      });
    },

    async listWords(wordIds) {
      return loadWords(await database.select().from(words).where(inArray(words.id, wordIds)));
    },

    async getSongWords(songId) {
      await catalogue.getEntry(songId);
      const { version } = await catalogue.getIndex();
      return songWordsCache.getOrLoad(`${songId}:${version}`, async () => {
        const rows = await database
          .select(getTableColumns(words))
          .from(songWords)
          .innerJoin(words, eq(words.id, songWords.wordId))
          .where(eq(songWords.songId, songId))
          .orderBy(songWords.wordId);
        return { words: await loadWords(rows, songId) };
      });
    },
  };
}
