import { CsvError, type Info, type Options, parse } from 'csv-parse/sync';

import { OperatorError } from '../../operator-error.js';
import { foldText } from '../../text/fold-text.js';
import { type Track, trackSchema } from './request-schemas.js';

const DELIMITERS = ['\t', ',', ';', '|'];
const MAX_HEADER_ROW_NUMBER = 20;
/** As `foldText` returns them. */
const COLUMN_NAMES = {
  title: [
    'title',
    'song',
    'songtitle',
    'songname',
    'track',
    'tracktitle',
    'trackname',
    'titulo',
    'cancion',
    '歌名',
    '歌曲',
    '歌曲名称',
  ],
  artist: [
    'artist',
    'artists',
    'artistname',
    'artistnames',
    'singer',
    'artista',
    'cantante',
    '歌手',
    '演唱者',
  ],
};

interface Row {
  record: string[];
  info: Info;
}

interface Header {
  delimiter: string;
  lineNumber: number;
  columnCount: number;
  titleIndex: number;
  artistIndex: number;
}

export interface TrackFile {
  tracks: Track[];
  skippedRows: { lineNumber: number; reason: string }[];
}

function parseRows(text: string, options: Options): Row[] {
  return parse(text, {
    info: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ...options,
  }) as unknown as Row[];
}

/** Earlier names win, so "Title" is preferred to a "Track" column of track numbers. */
function findColumnIndex(cells: string[], names: string[]): number | undefined {
  const foldedCells = cells.map(foldText);
  return names.map((name) => foldedCells.indexOf(name)).find((index) => index >= 0);
}

/** The delimiter is the one that separates the column names; rows above the header are ignored. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text, { delimiter, to: MAX_HEADER_ROW_NUMBER, quote: false });
    for (const { record, info } of rows) {
      const titleIndex = findColumnIndex(record, COLUMN_NAMES.title);
      const artistIndex = findColumnIndex(record, COLUMN_NAMES.artist);
      if (titleIndex !== undefined && artistIndex !== undefined) {
        return { delimiter, lineNumber: info.lines, columnCount: record.length, titleIndex, artistIndex };
      }
    }
  }
  throw new OperatorError(
    `No header with the columns "title" and "artist" in the first ${MAX_HEADER_ROW_NUMBER} rows. Save the sheet as CSV or TSV.`,
  );
}

/** Returns the track, or the reason why the row is not one. */
function parseTrack(cells: string[], { columnCount, titleIndex, artistIndex }: Header): Track | string {
  if (cells.slice(columnCount).some(Boolean)) {
    return `${cells.length} cells, but the header has ${columnCount}; quote any value that contains the delimiter`;
  }
  const [title, artist] = [cells[titleIndex], cells[artistIndex]];
  if (!title || !artist) return `${title ? 'artist' : 'title'} is empty`;

  const { data, error } = trackSchema.safeParse({ title, artist });
  return data ?? error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; ');
}

function parseDataRows(text: string, header: Header): Row[] {
  try {
    return parseRows(text, { delimiter: header.delimiter }).filter(
      ({ info }) => info.lines > header.lineNumber,
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(`The file is not valid CSV or TSV. ${error.message}`);
  }
}

export function parseTrackFile(text: string): TrackFile {
  const normalizedText = text.normalize().replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);

  const file: TrackFile = { tracks: [], skippedRows: [] };
  for (const { record, info } of parseDataRows(normalizedText, header)) {
    const result = parseTrack(record, header);
    if (typeof result === 'string') file.skippedRows.push({ lineNumber: info.lines, reason: result });
    else file.tracks.push(result);
  }
  return file;
}
