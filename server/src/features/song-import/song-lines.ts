import { readFile } from 'node:fs/promises';

import { decodeText } from '../../text/decode-text.js';
import { countHanzi } from '../../text/hanzi.js';
import type { AnnotationDependencies } from '../editor/draft-annotation.js';
import { completeLines } from '../editor/draft-lines.js';
import type { DraftLine } from '../editor/draft-schemas.js';
import { parsePinyin } from '../lexicon/readings.js';
import { parseTimedLyrics } from '../lyric-files/parse-lyrics.js';
import { annotateWithReadings } from './pinyin-overrides.js';
import { attributeErrors, SongFileError, type SongFiles, type SongMetadata } from './song-source.js';

function parseReading(hanzi: string, pinyin: string | undefined, metadataPath: string): string | null {
  if (!pinyin) return null;
  const reading = parsePinyin(pinyin);
  const hanziCount = countHanzi(hanzi);
  if (reading?.split(' ').length === hanziCount) return reading;
  const message = `lines["${hanzi}"].pinyin must be ${hanziCount} syllables separated by spaces, but is "${pinyin}"`;
  throw new SongFileError(metadataPath, message);
}

/** Combines the lyric file with the translations and readings of song.json. */
export async function readSongLines(
  dependencies: AnnotationDependencies,
  files: SongFiles,
  metadata: SongMetadata,
  savedLines: DraftLine[],
): Promise<DraftLine[]> {
  const { lines } = await attributeErrors(files.lyrics, async () =>
    parseTimedLyrics(decodeText(await readFile(files.lyrics))),
  );
  const entryByHanzi = new Map(Object.entries(metadata.lines));
  const unusedKey = [...entryByHanzi.keys()].find((key) => !lines.some(({ hanzi }) => hanzi === key));
  if (unusedKey !== undefined) {
    throw new SongFileError(files.metadata, `lines["${unusedKey}"] matches no line of the lyric file`);
  }

  const tokensByLine = await annotateWithReadings(
    dependencies,
    lines.map(({ hanzi }) => ({
      hanzi,
      reading: parseReading(hanzi, entryByHanzi.get(hanzi)?.pinyin, files.metadata),
    })),
  );
  const inputs = lines.map(({ translation = '', ...line }, index) => {
    const { en = translation, es = '' } = entryByHanzi.get(line.hanzi) ?? {};
    return { ...line, translationEn: en, translationEs: es, tokens: tokensByLine[index] };
  });
  return completeLines(dependencies, inputs, savedLines);
}
