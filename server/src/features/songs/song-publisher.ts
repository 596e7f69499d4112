import { eq, inArray } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { insertInBatches, type Transaction } from '../../db/database.js';
import { words } from '../../db/schema/dictionary.js';
import { type LyricLineRow, lyricLines, type SongRow, songs, songWords } from '../../db/schema/songs.js';
import type { Dependencies } from '../../dependencies.js';
import { createSearchText, listPinyinSpellings } from '../../text/search-text.js';
import type { TextToken } from '../annotation/token-schemas.js';
import { joinTokenText } from '../annotation/token-text.js';
import type { Catalogue } from './catalogue.js';
import { toSong } from './song-rows.js';
import { type ScriptVariants, type Song, timedTokenSchema } from './song-schemas.js';

/** A song that has passed the editor's validation. */
export interface SongContent extends Pick<
  Song,
  | 'id'
  | 'title'
  | 'titleHanzi'
  | 'artist'
  | 'genre'
  | 'audioUrl'
  | 'artworkUrl'
  | 'ambientColor'
  | 'durationMs'
  | 'credit'
> {
  lines: Omit<LyricLineRow, 'songId' | 'index'>[];
}

export interface SongPublisher {
  /** Returns the song as learners would receive it, without storing anything. */
  previewSong(content: SongContent): Promise<Song>;
  /** Replaces the published song atomically. `onTransaction` commits or rolls back together with it. */
  publishSong(
    content: SongContent,
    onTransaction?: (transaction: Transaction) => Promise<void>,
  ): Promise<void>;
  unpublishSong(songId: string): Promise<void>;
}

interface SongPublisherOptions extends Pick<Dependencies, 'database' | 'annotator' | 'getCurrentTime'> {
  catalogue: Catalogue;
  /** Runs inside the transaction of every publication. */
  onPublish: (transaction: Transaction, content: SongContent) => Promise<void>;
}

function joinScripts(tokens: TextToken[]): ScriptVariants {
  return {
    simplified: joinTokenText(tokens, 'simplified'),
    traditional: joinTokenText(tokens, 'traditional'),
  };
}

function listTokenSpellings(tokens: TextToken[]): string[] {
  return listPinyinSpellings(tokens.map((token) => token.pinyin || token.text).join(''));
}

function listWordUses(
  lines: SongContent['lines'],
): { wordId: string; lineId: string; estimatedLevel: number | null }[] {
  const uses = lines.flatMap((line) =>
    line.tokens.flatMap(({ wordId, estimatedLevel }) =>
      wordId ? [{ wordId, lineId: line.id, estimatedLevel }] : [],
    ),
  );
  return uniqBy(uses, (use) => use.wordId);
}

export function createSongPublisher({
  database,
  annotator,
  getCurrentTime,
  catalogue,
  onPublish,
}: SongPublisherOptions): SongPublisher {
  async function getHskRange(wordIds: string[]): Promise<Pick<Song, 'hskMin' | 'hskMax'>> {
    const rows = await database
      .selectDistinct({ hskLevel: words.hskLevel })
      .from(words)
      .where(inArray(words.id, wordIds));
    const levels = rows.flatMap(({ hskLevel }) => hskLevel ?? []).sort();
    return { hskMin: levels.at(0) ?? null, hskMax: levels.at(-1) ?? null };
  }

  async function createSongRow({ lines, ...details }: SongContent): Promise<Omit<SongRow, 'version'>> {
    const [titleTokens = [], artistTokens = []] = await annotator.annotateLines([
      details.titleHanzi,
      details.artist,
    ]);
    const titleScripts = joinScripts(titleTokens);
    const artistScripts = joinScripts(artistTokens);
    const wordUses = listWordUses(lines);
    return {
      ...details,
      ...(await getHskRange(wordUses.map((use) => use.wordId))),
      titleScripts,
      artistScripts,
      status: 'published',
      publishedAt: getCurrentTime(),
      headingSearchText: createSearchText([
        details.title,
        details.titleHanzi,
        details.artist,
        ...[titleTokens, artistTokens].flatMap(listTokenSpellings),
      ]),
      lyricsSearchText: createSearchText(lines.map((line) => line.hanzi)),
      wordLevels: wordUses.map(({ wordId, estimatedLevel }) => [wordId, estimatedLevel]),
    };
  }

  return {
    async previewSong(content) {
      return toSong({ ...(await createSongRow(content)), status: 'draft', version: 0 });
    },

    async publishSong(content, onTransaction) {
      const songId = content.id;
      const { publishedAt, ...songRow } = await createSongRow(content);
      const lineRows = content.lines.map((line, index) => ({
        ...line,
        songId,
        index,
        // Parsing drops the fields that only drafts have.
        tokens: line.tokens.map((token) => timedTokenSchema.parse(token)),
      }));
      const wordRows = listWordUses(content.lines).map(({ wordId, lineId }) => ({ wordId, lineId, songId }));

      await catalogue.applyChange(async (transaction, version) => {
        // A corrected song keeps its first publishedAt, and with it its position in the Library.
        await transaction
          .insert(songs)
          .values({ ...songRow, publishedAt, version })
          .onDuplicateKeyUpdate({ set: { ...songRow, version } });
        await transaction.delete(lyricLines).where(eq(lyricLines.songId, songId));
        await transaction.delete(songWords).where(eq(songWords.songId, songId));
        await insertInBatches(lineRows, (batch) => transaction.insert(lyricLines).values(batch));
        await insertInBatches(wordRows, (batch) => transaction.insert(songWords).values(batch));
        await onPublish(transaction, content);
        await onTransaction?.(transaction);
      });
    },

    async unpublishSong(songId) {
      await catalogue.applyChange(async (transaction, version) => {
        await transaction.update(songs).set({ status: 'draft', version }).where(eq(songs.id, songId));
        await transaction.delete(songWords).where(eq(songWords.songId, songId));
      });
    },
  };
}
