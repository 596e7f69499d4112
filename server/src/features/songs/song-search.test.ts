import { describe, expect, it } from 'vitest';

import { publishTestSong } from '../../../test/song-fixture.js';
import { createTestServer } from '../../../test/test-server.js';

async function listTitles(server, query) {
  const { body } = await server.client.get('/songs').query(query).expect(200);
  return body.items.map((song) => song.title);
}

describe('GET /songs', () => {
  it.each([
    ['an English title in another case', 'GREEN light'],
    ['a hanzi title', '绿色'],
    ['a title in traditional script', '綠色的燈'],
    ['toneless pinyin', 'luse de deng'],
    ['pinyin with v for ü', 'lvse'],
    ['tone-marked pinyin', 'lǜsè'],
    ['full-width letters', 'ＧＲＥＥＮ'],
    ['the artist', 'the larks'],
    ['the artist and then the title', 'larks 绿色'],
    ['the artist and the title around a dash', 'The Larks - 绿色的灯'],
    ['the artist and the title in title marks', 'Larks《绿色的灯》'],
    ['one character of a traditional lyric', '发'],
    ['a lyric typed without its punctuation', '长了你的头发'],
  ])('finds a song by %s', async (_name, query) => {
    const server = await createTestServer();
    await publishTestSong(server, {
      title: 'Green Light',
      titleHanzi: '绿色的灯',
      artist: 'The Larks',
      lines: ['長了，你的頭髮'],
    });
    await publishTestSong(server, { title: 'Other' });

    expect(await listTitles(server, { query })).toEqual(['Green Light']);
  });

  it.each(['%', '_', "' OR 1=1 --", '.*'])('treats the query %s as text', async (query) => {
    const server = await createTestServer();
    await publishTestSong(server);

    expect(await listTitles(server, { query })).toEqual([]);
  });

  it('lists title matches before lyric matches', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { title: 'In the title', titleHanzi: '月亮' });
    await publishTestSong(server, { title: 'In the lyrics', lines: ['月亮出来了'] });

    expect(await listTitles(server, { query: '月亮' })).toEqual(['In the title', 'In the lyrics']);
  });

  it('filters by genre', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { title: 'Ballad', genre: 'ballad' });
    await publishTestSong(server, { title: 'Drama', genre: 'drama' });

    expect(await listTitles(server, { genre: 'drama' })).toEqual(['Drama']);
  });

  it('returns only the published songs among the given ids', async () => {
    const server = await createTestServer();
    const song = await publishTestSong(server, { title: 'Requested' });
    await publishTestSong(server, { title: 'Other' });

    expect(await listTitles(server, { ids: `${song.id},unknown` })).toEqual(['Requested']);
  });

  it('sorts by the share of known words', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { title: 'Easy', lines: ['我爱你'] });
    await publishTestSong(server, { title: 'Hard', lines: ['我犹豫'] });

    const { body } = await server.client.get('/songs').query({ hskLevel: 1, sort: 'known' });

    expect(body.items.map((song) => [song.title, song.knownPercent])).toEqual([
      ['Easy', 100],
      ['Hard', 50],
    ]);
  });

  it.each([{}, { sort: 'known', hskLevel: 1 }])(
    'pages without repeats while songs are published (%o)',
    async (query) => {
      const server = await createTestServer();
      const titles = Array.from({ length: 35 }, (_, index) => `Song ${index}`);
      for (const title of titles) await publishTestSong(server, { title });
      const { body: firstPage } = await server.client.get('/songs').query(query);

      await publishTestSong(server, { title: 'Newer' });

      const secondPageTitles = await listTitles(server, { ...query, cursor: firstPage.nextCursor });
      expect([...firstPage.items.map((song) => song.title), ...secondPageTitles]).toEqual(
        titles.toReversed(),
      );
    },
  );

  it('names a malformed cursor', async () => {
    const { client } = await createTestServer();

    const { body } = await client.get('/songs').query({ cursor: 'oops' }).expect(400);

    expect(body.error.message).toContain('query.cursor');
  });
});
