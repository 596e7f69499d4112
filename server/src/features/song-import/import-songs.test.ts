import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { getWordId } from '../../../test/dictionary-fixture.js';
import {
  createAudio,
  createImage,
  hideFfmpeg,
  listMediaFiles,
  truncateFile,
} from '../../../test/media-fixture.js';
import { createTemporaryDirectory, createTestServer } from '../../../test/test-server.js';
import { importSongs } from './import-songs.js';

const LYRICS =
  '[00:01.00]<00:01.00>你好<00:02.00>朋友\n[00:01.00]Hello, friend\n[00:04.00]再见\n[00:04.00]Goodbye';
const METADATA = { title: 'Home', titleHanzi: '回家', artist: '林小样', genre: 'ballad' };

async function createImportFixture() {
  const server = await createTestServer();
  const directory = await createTemporaryDirectory();

  /** A file whose content is null is left out. */
  async function writeSong(name, { metadata = {}, files = {} } = {}) {
    const contents = {
      'song.json': JSON.stringify({ ...METADATA, ...metadata }),
      'lyrics.lrc': LYRICS,
      'audio.m4a': createAudio('m4a'),
      'cover.png': await createImage(),
      ...files,
    };
    await mkdir(join(directory, name), { recursive: true });
    for (const [fileName, content] of Object.entries(contents)) {
      if (content !== null) await writeFile(join(directory, name, fileName), content);
    }
  }

  async function runImport() {
    const results = await importSongs({ ...server.dependencies, ...server.services }, directory, () => {});
    return results.map(({ outcome, failure }) => failure ?? outcome);
  }

  const listSongs = async () => (await server.client.get('/songs')).body.items;
  const getLines = async () =>
    (await server.client.get(`/songs/${(await listSongs())[0].id}/lines`)).body.lines;
  return { server, directory, writeSong, runImport, listSongs, getLines };
}

describe('importSongs', () => {
  it('publishes the lines with their translations and word times, without FFmpeg', async () => {
    const { writeSong, runImport, listSongs, getLines } = await createImportFixture();
    await writeSong('home', { metadata: { lines: { 再见: { en: 'Farewell', es: 'Adiós' } } } });
    hideFfmpeg();

    expect(await runImport()).toEqual(['added']);

    expect(await getLines()).toMatchObject([
      {
        translationEn: 'Hello, friend',
        translationEs: null,
        tokens: [{ endMs: 2000 }, { startMs: 2000, endMs: 4000 }],
      },
      { translationEn: 'Farewell', translationEs: 'Adiós', endMs: (await listSongs())[0].durationMs },
    ]);
  });

  it.each([
    ['a capitalized genre', { metadata: { genre: 'Ballad ' } }],
    [
      'a no-break space in a line',
      {
        metadata: { lines: { '你好\u00a0朋友': { en: 'Hi' } } },
        files: { 'lyrics.lrc': '[00:01]你好\u00a0朋友' },
      },
    ],
  ])('accepts %s', async (_title, song) => {
    const { writeSong, runImport } = await createImportFixture();
    await writeSong('home', song);

    expect(await runImport()).toEqual(['added']);
  });

  it('converts other audio formats', async () => {
    const { server, writeSong, runImport, listSongs } = await createImportFixture();
    await writeSong('home', { files: { 'audio.m4a': null, 'audio.MP3': createAudio('mp3') } });

    await runImport();

    await server.client
      .get((await listSongs())[0].audioUrl)
      .expect(200)
      .expect('Content-Type', 'audio/mp4');
  });

  it.each([
    ['我还在', 'wǒ huán zài', { text: '还', wordId: getWordId('还', 'huán') }],
    ['太阳', 'tài yáng', { text: '太阳', wordId: getWordId('太阳', 'tài yang') }],
    ['银行', 'yín xíng', { text: '行', wordId: getWordId('行', 'xíng') }],
    ['Oh 一起，2个', 'yī qǐ gè', { text: '一起', wordId: getWordId('一起', 'yī qǐ') }],
  ])('reads %s as %s and links the word', async (hanzi, pinyin, expectedToken) => {
    const { writeSong, runImport, getLines } = await createImportFixture();
    await writeSong('home', {
      metadata: { lines: { [hanzi]: { en: 'Line', pinyin } } },
      files: { 'lyrics.lrc': `[00:01]${hanzi}` },
    });

    await runImport();

    const [{ tokens }] = await getLines();
    expect(tokens.flatMap((token) => token.pinyin || []).join(' ')).toBe(pinyin);
    expect(tokens).toContainEqual(expect.objectContaining(expectedToken));
  });

  it('shows a pinyin override as a correction in the editor', async () => {
    const { server, writeSong, runImport, listSongs } = await createImportFixture();
    await writeSong('home', {
      metadata: { lines: { 我还在: { en: 'Line', pinyin: 'wǒ huán zài' } } },
      files: { 'lyrics.lrc': '[00:01]我还在' },
    });
    await runImport();

    const draft = await server.services.draftService.getDraft((await listSongs())[0].id);

    expect(draft).toMatchObject({ status: 'published', hasUnpublishedChanges: false, problems: [] });
    expect(draft.lines[0].tokens[1]).toMatchObject({ pinyin: 'huán', isCorrected: true });
  });

  it.each([
    [/^bad\/audio\.\*: The file is missing/, { files: { 'audio.m4a': null } }],
    [/^bad\/audio\.m4a: .*truncated/, { files: { 'audio.m4a': truncateFile(createAudio('m4a')) } }],
    [/^bad\/cover\.png: .*not a JPEG/, { files: { 'cover.png': 'text' } }],
    [/^bad\/lyrics\.lrc: lyrics\.srt also matches/, { files: { 'lyrics.srt': '' } }],
    [/^bad\/lyrics\.lrc: Line 1: .* is not a time/, { files: { 'lyrics.lrc': '[00:0B.00]你好' } }],
    [
      /^bad\/lyrics\.lrc: lyric line 1: translationEn is required/,
      { files: { 'lyrics.lrc': '[00:01]你好' } },
    ],
    [/^bad\/lyrics\.lrc: lyric line 1: startMs is past the end/, { files: { 'lyrics.lrc': '[09:00]La' } }],
    [/^bad\/song\.json: .*JSON/, { files: { 'song.json': '{' } }],
    [/^bad\/song\.json: .*not valid JSON$/, { files: { 'song.json': '```\n{}\n```' } }],
    [/^bad\/song\.json: genre: /, { metadata: { genre: 'jazz' } }],
    [/^bad\/song\.json: lines\["在见"\] matches no line/, { metadata: { lines: { 在见: { en: 'Bye' } } } }],
    [/^bad\/song\.json: .*must be 2 syllables/, { metadata: { lines: { 再见: { pinyin: 'zàijiàn' } } } }],
  ])('reports %s, stores none of it and continues', async (expectedFailure, song) => {
    const { server, writeSong, runImport } = await createImportFixture();
    await writeSong('bad', song);
    await writeSong('good', {
      metadata: { artist: 'Other' },
      files: { 'cover.png': await createImage({ background: 'blue' }) },
    });

    expect(await runImport()).toEqual([expect.stringMatching(expectedFailure), 'added']);
    expect(listMediaFiles(server)).toHaveLength(2);
  });

  it('refuses a second directory with the same title and artist', async () => {
    const { writeSong, runImport } = await createImportFixture();
    await writeSong('a');
    await writeSong('b', { metadata: { artist: '林小樣' } });

    expect(await runImport()).toEqual(['added', 'b/song.json: titleHanzi and artist are the same as in a']);
  });
});

describe('importing again', () => {
  it('skips an unchanged song, even in a renamed directory', async () => {
    const { directory, writeSong, runImport } = await createImportFixture();
    await writeSong('home');
    await runImport();

    await rename(join(directory, 'home'), join(directory, 'renamed'));

    expect(await runImport()).toEqual(['unchanged']);
  });

  it('keeps line ids when a line is inserted', async () => {
    const { writeSong, runImport, getLines } = await createImportFixture();
    await writeSong('home');
    await runImport();
    const previousIds = (await getLines()).map(({ id }) => id);

    await writeSong('home', { files: { 'lyrics.lrc': `[00:00.10]La la\n${LYRICS}` } });

    expect(await runImport()).toEqual(['updated']);
    expect((await getLines()).slice(1).map(({ id }) => id)).toEqual(previousIds);
  });

  it('makes no duplicate when the artist is corrected', async () => {
    const { writeSong, runImport, listSongs } = await createImportFixture();
    await writeSong('home');
    await runImport();

    await writeSong('home', { metadata: { artist: '林小羊' } });
    await runImport();

    expect(await listSongs()).toMatchObject([{ artist: '林小羊' }]);
  });

  it("does not overwrite an editor's changes", async () => {
    const { server, writeSong, runImport, listSongs } = await createImportFixture();
    const { draftService } = server.services;
    await writeSong('home');
    await runImport();
    const draft = await draftService.getDraft((await listSongs())[0].id);
    await draftService.saveDraft(draft.id, { ...draft, title: 'Edited' });

    await writeSong('home', { metadata: { title: 'Imported' } });

    expect(await runImport()).toEqual([expect.stringContaining('An editor has changed this song')]);
    expect((await draftService.getDraft(draft.id)).title).toBe('Edited');
  });

  it('restores a deleted media directory', async () => {
    const { server, writeSong, runImport } = await createImportFixture();
    await writeSong('home');
    await runImport();
    await rm(server.config.MEDIA_DIRECTORY, { recursive: true });

    await runImport();

    expect(listMediaFiles(server)).toHaveLength(2);
  });

  it('restores a deleted cover', async () => {
    const { server, writeSong, runImport, listSongs } = await createImportFixture();
    await writeSong('home');
    await runImport();
    const [{ artworkUrl }] = await listSongs();
    await rm(join(server.config.MEDIA_DIRECTORY, basename(artworkUrl)));

    await runImport();

    await server.client.get(artworkUrl).expect(200);
  });

  it('fills the empty draft of an accepted request', async () => {
    const { server, writeSong, runImport, listSongs } = await createImportFixture();
    const { id } = await server.services.draftService.createDraft({ titleHanzi: '回家', artist: '林小样' });
    await writeSong('home');

    await runImport();

    expect(await listSongs()).toMatchObject([{ id }]);
  });
});
