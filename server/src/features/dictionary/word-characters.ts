import { inArray } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';

import type { Database } from '../../db/database.js';
import { type WordRow, words } from '../../db/schema/dictionary.js';
import { isSameSyllable, NEUTRAL_TONE, parsePinyin } from '../lexicon/readings.js';
import type { WordCharacter } from './word-schemas.js';

const MEANINGS_PER_CHARACTER = 2;

/** A neutral syllable can stand for several readings, and then the traditional form tells which: 髮 in 头发 is fà. */
function selectReading(readings: WordRow[], pinyin: string, traditional: string): WordRow | undefined {
  const syllable = parsePinyin(pinyin) ?? '';
  const similarReadings = readings.filter((row) => isSameSyllable(parsePinyin(row.pinyin) ?? '', syllable));
  return (
    readings.find((row) => row.pinyin === pinyin) ??
    similarReadings.find((row) => row.senses.some((sense) => sense.traditional === traditional)) ??
    similarReadings[0] ??
    readings[0]
  );
}

function describeCharacters(word: WordRow, readingsByCharacter: Record<string, WordRow[]>): WordCharacter[] {
  const characters = [...word.hanzi];
  // A word with Latin letters or punctuation (T恤) has no syllable for each character.
  if (characters.length !== word.tones.length) return [];

  const traditionalCharacters = [...word.traditional];
  const syllables = word.pinyin.split(' ');
  return characters.map((hanzi, index) => {
    const traditional = traditionalCharacters[index] ?? hanzi;
    const pinyin = syllables[index] ?? '';
    const row = selectReading(readingsByCharacter[hanzi] ?? [], pinyin, traditional);
    const sense = row?.isEnglishEdited
      ? undefined
      : row?.senses.find((candidate) => candidate.traditional === traditional);
    return {
      hanzi,
      traditional,
      pinyin,
      tone: word.tones[index] ?? NEUTRAL_TONE,
      meaningEn: (sense?.meanings ?? row?.meaningsEn ?? []).slice(0, MEANINGS_PER_CHARACTER).join('; '),
      meaningEs: row?.meaningsEs.slice(0, MEANINGS_PER_CHARACTER).join('; ') || null,
    };
  });
}

/** Returns each word's characters, in the reading and sense that the word uses, by word id. */
export async function loadCharacters(
  database: Database,
  wordRows: WordRow[],
): Promise<Map<string, WordCharacter[]>> {
  const characterRows = await database
    .select()
    .from(words)
    .where(inArray(words.hanzi, uniq(wordRows.flatMap((row) => [...row.hanzi]))))
    .orderBy(words.readingRank);
  const readingsByCharacter = groupBy(characterRows, (row) => row.hanzi);
  return new Map(wordRows.map((row) => [row.id, describeCharacters(row, readingsByCharacter)]));
}
