import { readFile } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { pinyin } from 'pinyin-pro';

import { type Database, insertInBatches } from '../../db/database.js';
import { catalogueTracks } from '../../db/schema/requests.js';
import { OperatorError } from '../../operator-error.js';
import { decodeText } from '../../text/decode-text.js';
import { foldText } from '../../text/fold-text.js';
import { createSearchText, listPinyinSpellings } from '../../text/search-text.js';
import { createMatchKey } from '../songs/match-key.js';
import { parseTrackFile, type TrackFile } from './track-file.js';

interface TrackImportResult extends Pick<TrackFile, 'skippedRows'> {
  addedCount: number;
  duplicateCount: number;
}

/** Includes pinyin, because many learners cannot type hanzi. */
function createNameSearchText(name: string): string {
  const reading = pinyin(foldText(name), { toneType: 'none', separator: '' });
  return createSearchText([name, ...listPinyinSpellings(reading)]);
}

/** Adds the tracks of a CSV or TSV file. Importing the same file again changes nothing. */
export async function importTracks(database: Database, path: string | URL): Promise<TrackImportResult> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new OperatorError(`Cannot read ${String(path)}: ${error.message}`);
  });
  const { tracks, skippedRows } = parseTrackFile(decodeText(bytes));
  const rows = tracks.map((track) => ({
    ...track,
    id: createMatchKey(track),
    titleSearchText: createNameSearchText(track.title),
    artistSearchText: createNameSearchText(track.artist),
  }));

  const addedCount = await database.transaction(async (transaction) => {
    const previousCount = await transaction.$count(catalogueTracks);
    await insertInBatches(rows, (batch) =>
      transaction
        .insert(catalogueTracks)
        .values(batch)
        .onDuplicateKeyUpdate({ set: { id: sql`id` } }),
    );
    return (await transaction.$count(catalogueTracks)) - previousCount;
  });
  return { addedCount, duplicateCount: tracks.length - addedCount, skippedRows };
}
