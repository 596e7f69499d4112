import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { readSongLines } from '../../src/features/song-import/song-lines.js';
import { findSongFiles, readSongMetadata } from '../../src/features/song-import/song-source.js';
import {
  listCharactersLackingSpanish,
  listWordsLackingExamples,
  listWordsLackingSpanish,
} from '../../test/project-content-fixture.js';
import { createTestServer } from '../../test/test-server.js';

const SONGS_DIRECTORY = fileURLToPath(new URL('songs', import.meta.url));

/** Returns the song's words as `import:songs` tokenizes them. */
async function listSongWords(songName) {
  const { dependencies } = await createTestServer();
  const files = await findSongFiles(join(SONGS_DIRECTORY, songName));
  const lines = await readSongLines(dependencies, files, await readSongMetadata(files.metadata), []);
  return lines
    .flatMap((line) => line.tokens)
    .filter((token) => token.pinyin !== '')
    .map((token) => ({ ...token, label: `${token.simplified} ${token.pinyin}` }));
}

describe.each(await readdir(SONGS_DIRECTORY))('starter song %s', (songName) => {
  it('has an example for every word', async () => {
    expect(await listWordsLackingExamples(await listSongWords(songName), 1)).toEqual([]);
  });

  it('has a Spanish meaning for every word', async () => {
    expect(listWordsLackingSpanish(await listSongWords(songName))).toEqual([]);
  });

  it('has a Spanish meaning for every character', async () => {
    const words = await listSongWords(songName);

    expect(listCharactersLackingSpanish(words.map((word) => word.simplified))).toEqual([]);
  });
});
