import { describe, expect, it, vi } from 'vitest';

import { publishTestSong } from '../../../test/song-fixture.js';
import { createTestServer } from '../../../test/test-server.js';
import { songLinesSchema } from './song-schemas.js';

describe('GET /songs/{id}', () => {
  it('gives the HSK range of the levelled words', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { lines: ['我喜欢城市的黄昏', '茉莉'] });

    const { body } = await server.client.get(`/songs/${song.id}`).expect(200);

    expect(body).toMatchObject({ hskMin: 1, hskMax: 6 });
  });

  it('gives no HSK range when no word has a level', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { lines: ['茉莉'] });

    const { body } = await server.client.get(`/songs/${song.id}`).expect(200);

    expect(body).toMatchObject({ hskMin: null, hskMax: null });
  });

  it('gives the title in both scripts, converted by word', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { titleHanzi: '发现头发' });

    const { body } = await server.client.get(`/songs/${song.id}`).expect(200);

    expect(body.titleScripts).toEqual({ simplified: '发现头发', traditional: '發現頭髮' });
  });
});

describe('GET /songs/{id}/lines', () => {
  it('returns the lines in order, in the documented shape', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { lines: ['你好', '再见𠮷'] });

    const { body } = await server.client.get(`/songs/${song.id}/lines`).expect(200);

    expect(songLinesSchema.parse(body)).toEqual(body);
    expect(body.lines.map((line) => line.hanzi)).toEqual(['你好', '再见𠮷']);
  });

  it('answers 304 to a matching ETag', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server);
    const { headers } = await server.client.get(`/songs/${song.id}/lines`);

    await server.client.get(`/songs/${song.id}/lines`).set('If-None-Match', headers.etag).expect(304);
  });

  it('sends an uncompressed body to a client without gzip', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { lines: ['你好'] });

    const { headers, body } = await server.client
      .get(`/songs/${song.id}/lines`)
      .set('Accept-Encoding', 'identity');

    expect(headers['content-encoding']).toBeUndefined();
    expect(body.lines).toHaveLength(1);
  });

  it('answers 404 once the song is unpublished', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server);
    await server.client.get(`/songs/${song.id}/lines`).expect(200);

    await server.services.songPublisher.unpublishSong(song.id);

    await server.client.get(`/songs/${song.id}/lines`).expect(404);
  });

  it("shows another instance's edit", async () => {
    const server = await createTestServer();
    const secondInstance = await server.startSecondInstance();
    const song = await publishTestSong(server, { lines: ['你好'] });
    await secondInstance.client.get(`/songs/${song.id}/lines`).expect(200);

    await publishTestSong(server, { id: song.id, lines: ['再见'] });

    await vi.waitFor(
      async () => {
        const { body } = await secondInstance.client.get(`/songs/${song.id}/lines`);
        expect(body.lines[0].hanzi).toBe('再见');
      },
      { timeout: 20_000 },
    );
  });
});
