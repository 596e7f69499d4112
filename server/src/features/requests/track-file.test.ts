import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseTrackFile } from './track-file.js';

describe('parseTrackFile', () => {
  it.each([
    ['tabs', 'title\tartist\n后来\t刘若英\n'],
    ['semicolons and CRLF', 'title;artist\r\n后来;刘若英\r\n'],
    ['quoted cells', '"Title","Artist"\n"后来","刘若英"'],
    ['rows above the header and empty rows', 'sep=,\nMy songs,\n\nTitle,Artist\n,\n后来,刘若英\n\n'],
    ['other and reordered columns', 'Track,Artist Name,Song Title,Year\n1, 刘若英 ,后来,1999'],
    ['Chinese column names', '歌名,歌手\n后来,刘若英'],
  ])('reads a file with %s', (_format, text) => {
    expect(parseTrackFile(text)).toEqual({ tracks: [{ title: '后来', artist: '刘若英' }], skippedRows: [] });
  });

  it.each([
    ['后来,', 'artist is empty'],
    ['Hello, goodbye,Someone', '3 cells, but the header has 2'],
    [`${'歌'.repeat(101)},Someone`, 'title: Expected at most 100 characters'],
  ])('skips an invalid row and reports its line (case %#)', (row, reason) => {
    const { tracks, skippedRows } = parseTrackFile(`title,artist\n晴天,周杰伦\n${row}\n`);

    expect(tracks).toHaveLength(1);
    expect(skippedRows).toEqual([{ lineNumber: 3, reason: expect.stringContaining(reason) }]);
  });

  it('names the columns that a file without a header needs', () => {
    expect(() => parseTrackFile('后来,刘若英')).toThrow('"title" and "artist"');
  });

  it('refuses a file with an unclosed quote', () => {
    expect(() => parseTrackFile('title,artist\n"后来,刘若英\n')).toThrow('Quote Not Closed');
  });

  it('reads back any names that a spreadsheet quotes', () => {
    const name = fc.string({ unit: fc.constantFrom(...'a歌,;|"\'=𠮷'), minLength: 1, maxLength: 8 });
    const tracksArbitrary = fc.array(fc.record({ title: name, artist: name }), { maxLength: 5 });
    const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

    fc.assert(
      fc.property(tracksArbitrary, fc.constantFrom(',', ';', '\t'), (tracks, delimiter) => {
        const rows = [{ title: 'title', artist: 'artist' }, ...tracks];
        const text = rows
          .map(({ title, artist }) => [title, artist].map(quoteCell).join(delimiter))
          .join('\r\n');

        expect(parseTrackFile(text).tracks).toEqual(tracks);
      }),
      { seed: 1 },
    );
  });
});
