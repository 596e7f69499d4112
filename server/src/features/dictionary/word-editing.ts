import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { type NewWordRow, words } from '../../db/schema/dictionary.js';
import type { AddedWord } from '../annotation/annotation-request.js';
import { formatPinyin, getTones } from '../lexicon/readings.js';
import { createWordId } from '../lexicon/word-id.js';
import type { WordAlternative } from './word-schemas.js';

/** Ranks an added reading after those of CC-CEDICT. */
const ADDED_READING_RANK = 100;

interface AddedWordFields {
  hanzi: string;
  traditional: string;
  /** The result of `parsePinyin`. */
  reading: string;
  meaningsEn: string[];
  meaningsEs: string[];
}

/** Returns one item for each reading and sense of a simplified form, most frequent first. */
export async function listWordAlternatives(
  database: Queryable,
  simplified: string,
): Promise<WordAlternative[]> {
  const rows = await database
    .select()
    .from(words)
    .where(eq(words.hanzi, simplified))
    .orderBy(words.readingRank);
  return rows.flatMap((row) =>
    row.senses.map((sense) => ({
      wordId: row.id,
      simplified,
      traditional: sense.traditional,
      pinyin: row.pinyin,
      tones: row.tones,
      meaningsEn: row.isEnglishEdited && row.senses.length === 1 ? row.meaningsEn : sense.meanings,
      meaningsEs: row.senses.length === 1 ? row.meaningsEs : [],
      hskLevel: row.hskLevel,
    })),
  );
}

/** Returns the words that editors added, for the annotator's `addedWords` option. */
export function listAddedWords(database: Queryable): Promise<AddedWord[]> {
  return database
    .select({ hanzi: words.hanzi, traditional: words.traditional, pinyin: words.pinyin })
    .from(words)
    .where(eq(words.source, 'editor'));
}

export function createAddedWordRow({
  hanzi,
  traditional,
  reading,
  meaningsEn,
  meaningsEs,
}: AddedWordFields): NewWordRow {
  return {
    id: createWordId(hanzi, reading),
    hanzi,
    traditional,
    pinyin: formatPinyin(reading),
    tones: getTones(reading),
    senses: [{ traditional, meanings: meaningsEn }],
    meaningsEn,
    meaningsEs,
    isEnglishEdited: true,
    isSpanishEdited: meaningsEs.length > 0,
    readingRank: ADDED_READING_RANK,
    // A speech engine is unlikely to know a word or reading that CC-CEDICT lacks.
    isDefaultReading: false,
    source: 'editor',
  };
}
