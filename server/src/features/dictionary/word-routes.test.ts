import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { getWordId, insertWords, insertWordsOfLines } from '../../../test/dictionary-fixture.js';
import { publishTestSong } from '../../../test/song-fixture.js';
import { createTestServer } from '../../../test/test-server.js';
import { examples, exampleWords, words } from '../../db/schema/dictionary.js';
import { textTokenSchema } from '../annotation/token-schemas.js';

const CAT_ID = getWordId('猫', 'māo');

async function insertCatExample(database, { hanzi, sortOrder, isHidden = false }) {
  const [tokens] = await insertWordsOfLines(database, [hanzi]);
  const id = `example-${sortOrder}`;
  const textTokens = tokens.map((token) => textTokenSchema.parse(token));
  await database
    .insert(examples)
    .values({ id, hanzi, en: 'Translation', tokens: textTokens, source: 'project', isHidden });
  await database.insert(exampleWords).values({ wordId: CAT_ID, exampleId: id, sortOrder });
}

describe('GET /words/{id}', () => {
  it('returns the word to a signed-out learner', async () => {
    const { client, database } = await createTestServer();
    const [{ id }] = await insertWords(database, ['唱歌']);

    const { body } = await client.get(`/words/${id}`).expect(200);

    expect(body).toMatchObject({
      hanzi: '唱歌',
      pinyin: 'chàng gē',
      tones: [4, 1],
      hskLevel: 2,
      examples: [],
      songLines: [],
    });
  });

  it('explains each character in the reading and sense that the word uses', async () => {
    const { client, database } = await createTestServer();
    const [hair, noodles] = await insertWords(database, ['长发', '面条']);

    const responses = await Promise.all([hair, noodles].map(({ id }) => client.get(`/words/${id}`)));

    expect(responses[0].body.characters[1]).toMatchObject({ traditional: '髮', meaningEn: 'hair' });
    expect(responses[1].body.characters[0].meaningEn).toContain('noodles');
  });

  it('explains a neutral-tone character by the reading of its traditional form', async () => {
    const { client, database } = await createTestServer();
    const [{ id }] = await insertWords(database, ['头发']);

    const { body } = await client.get(`/words/${id}`);

    expect(body.characters[1]).toMatchObject({ pinyin: 'fa', meaningEn: 'hair' });
  });

  it('returns the first three visible examples in order', async () => {
    const { client, database } = await createTestServer();
    await insertCatExample(database, { hanzi: '猫在哪里', sortOrder: 0, isHidden: true });
    for (const [hanzi, sortOrder] of [
      ['猫很小', 4],
      ['我爱猫。', 1],
      ['猫来了', 3],
      ['他有猫', 2],
    ]) {
      await insertCatExample(database, { hanzi, sortOrder });
    }

    const { body } = await client.get(`/words/${CAT_ID}`);

    expect(body.examples.map((example) => example.pinyin)).toEqual(['wǒ ài māo', 'tā yǒu māo', 'māo lái le']);
  });

  it('returns lines of at most two songs', async () => {
    const server = await createTestServer();
    for (const title of ['A', 'B', 'C'])
      await publishTestSong(server, { title, lines: ['我爱猫', '猫爱我'] });
    await insertWords(server.database, ['猫']);

    const { body } = await server.client.get(`/words/${CAT_ID}`);

    expect(new Set(body.songLines.map(({ song }) => song.id)).size).toBe(2);
    expect(body.songLines).toHaveLength(2);
  });

  it('serves an edited meaning at once', async () => {
    const { client, database, services } = await createTestServer();
    await insertWords(database, ['猫']);
    await client.get(`/words/${CAT_ID}`).expect(200);

    await services.catalogue.applyChange((transaction) =>
      transaction
        .update(words)
        .set({ meaningsEs: ['gato'] })
        .where(eq(words.id, CAT_ID)),
    );

    expect((await client.get(`/words/${CAT_ID}`)).body.meaningsEs).toEqual(['gato']);
  });

  it('answers 404 for an unknown id', async () => {
    const { client } = await createTestServer();

    const { body } = await client.get('/words/unknown').expect(404);

    expect(body.error.code).toBe('not_found');
  });
});

describe('GET /songs/{id}/words', () => {
  async function publishSongWithWords(server, lines) {
    await insertWordsOfLines(server.database, lines);
    return publishTestSong(server, { lines });
  }

  it('returns each word of the song once', async () => {
    const server = await createTestServer();
    const song = await publishSongWithWords(server, ['我爱猫', '猫爱我，OK']);

    const { body } = await server.client.get(`/songs/${song.id}/words`).expect(200);

    expect(body.words.map((word) => word.hanzi).sort()).toEqual(['我', '爱', '猫']);
  });

  it('offers lines only from other songs', async () => {
    const server = await createTestServer();
    const song = await publishSongWithWords(server, ['猫']);
    const otherSong = await publishSongWithWords(server, ['我爱猫']);

    const { body } = await server.client.get(`/songs/${song.id}/words`);

    expect(body.words[0].songLines).toMatchObject([
      { song: { id: otherSong.id }, line: { hanzi: '我爱猫' } },
    ]);
  });

  it('returns no words for a song without hanzi', async () => {
    const server = await createTestServer();
    const song = await publishSongWithWords(server, ['La la la']);

    expect((await server.client.get(`/songs/${song.id}/words`)).body).toEqual({ words: [] });
  });

  it('answers 404 after the song is unpublished', async () => {
    const server = await createTestServer();
    const song = await publishSongWithWords(server, ['猫']);
    await server.client.get(`/songs/${song.id}/words`).expect(200);

    await server.services.songPublisher.unpublishSong(song.id);

    const { body } = await server.client.get(`/songs/${song.id}/words`).expect(404);
    expect(body.error.code).toBe('not_found');
  });
});
