import { expect, it } from 'vitest';

import { createVocabFixture, getTimeAt } from '../../../test/vocab-fixture.js';
import { playlists } from '../../db/schema/sync.js';
import { limits } from '../../limits.js';

async function createPlaylistFixture() {
  const fixture = await createVocabFixture();
  await fixture.client
    .post('/playlists')
    .send({ id: 'ballads', name: 'Ballads', songIds: ['song-0', 'song-1'], updatedAt: getTimeAt(-60) })
    .expect(201);
  return fixture;
}

it('creates an empty playlist from a name alone', async () => {
  const { client } = await createVocabFixture();

  const { body } = await client.post('/playlists').send({ name: ' 情歌 ' }).expect(201);

  expect((await client.get(`/playlists/${body.id}`)).body).toMatchObject({ name: '情歌', songIds: [] });
});

it('creates one playlist from a retried request', async () => {
  const { client } = await createVocabFixture();

  await client.post('/playlists').send({ name: 'Ballads', mutationId: 'first' }).expect(201);
  await client.post('/playlists').send({ name: 'Ballads', mutationId: 'first' }).expect(201);

  expect((await client.get('/playlists')).body.items).toHaveLength(1);
});

it('reorders the songs and keeps the name', async () => {
  const { client } = await createPlaylistFixture();

  const { body } = await client.patch('/playlists/ballads').send({ songIds: ['song-1', 'song-0'] });

  expect(body).toMatchObject({ name: 'Ballads', songIds: ['song-1', 'song-0'] });
});

it('ignores an edit that is older than the stored one', async () => {
  const { client } = await createPlaylistFixture();
  await client.patch('/playlists/ballads').send({ name: 'Newer', updatedAt: getTimeAt(-10) });

  const { body } = await client
    .patch('/playlists/ballads')
    .send({ name: 'Older', updatedAt: getTimeAt(-20) });

  expect(body.name).toBe('Newer');
});

it('stays deleted when an older edit arrives', async () => {
  const { client } = await createPlaylistFixture();
  await client.delete('/playlists/ballads').expect(204);

  await client
    .patch('/playlists/ballads')
    .send({ name: 'Older', updatedAt: getTimeAt(-20) })
    .expect(410);

  expect((await client.get('/playlists')).body.items).toEqual([]);
});

it('counts an emoji sequence in a name as one character', async () => {
  const { client } = await createVocabFixture();

  await client
    .post('/playlists')
    .send({ name: '👩‍🎤'.repeat(limits.playlistNameLength) })
    .expect(201);
});

it.each([
  ['a blank name', { name: '  ' }, 'body.name'],
  ['a name of 41 characters', { name: 'x'.repeat(41) }, 'at most 40'],
  ['a repeated song', { name: 'A', songIds: ['song-0', 'song-0'] }, 'at most once'],
  ['an unknown song', { name: 'A', songIds: ['missing'] }, '"missing"'],
  ['1,001 songs', { name: 'A', songIds: Array.from({ length: 1001 }, (_, index) => `s${index}`) }, '1000'],
])('refuses %s', async (_title, playlist, expectedText) => {
  const { client } = await createVocabFixture();

  const { body } = await client.post('/playlists').send(playlist).expect(400);

  expect(body.error.message).toContain(expectedText);
});

it('admits exactly one of several concurrent playlists at the limit', async () => {
  const { client, server, user } = await createVocabFixture();
  const row = {
    userId: user.id,
    name: 'A',
    songIds: [],
    isDeleted: false,
    sequence: 0,
    createdAt: new Date(),
    updatedAt: new Date(),
  };
  await server.database
    .insert(playlists)
    .values(
      Array.from({ length: limits.playlists - 1 }, (_, index) => ({ ...row, id: `playlist-${index}` })),
    );

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/playlists').send({ name: 'B' })));

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
});

it("one user cannot read or change another's playlist by id", async () => {
  const { client, server } = await createPlaylistFixture();
  const { client: otherClient } = await server.signIn();

  await otherClient.get('/playlists/ballads').expect(404);
  await otherClient.patch('/playlists/ballads').send({ name: 'Other' }).expect(404);
  await otherClient.delete('/playlists/ballads').expect(404);
  await otherClient.post('/playlists').send({ id: 'ballads', name: 'Other' }).expect(201);

  expect((await client.get('/playlists/ballads')).body.name).toBe('Ballads');
});
