import { expect, it } from 'vitest';

import { createVocabFixture, getTimeAt } from '../../../test/vocab-fixture.js';
import { appliedMutations, lookups, playlists, userSettings, vocabEntries } from '../../db/schema/sync.js';

async function readPages(client, query = {}) {
  const { body } = await client.get('/sync/changes').query(query).expect(200);
  return body.hasMore ? [body, ...(await readPages(client, { ...query, cursor: body.cursor }))] : [body];
}

function listWordIds(pages) {
  return pages.flatMap((page) => page.vocabEntries.map((entry) => entry.wordId));
}

it('returns only the server time when nothing changed', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });
  const [{ cursor }] = await readPages(client);

  const pages = await readPages(client, { cursor });

  expect(pages).toMatchObject([{ vocabEntries: [], cursor, isReset: false, serverTime: getTimeAt(0) }]);
});

it('reports deletes as tombstones', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });
  await client.post('/playlists').send({ id: 'ballads', name: 'Ballads' });
  const [{ cursor }] = await readPages(client);
  await client.delete('/vocab/word-0');
  await client.delete('/playlists/ballads');

  const pages = await readPages(client, { cursor });

  expect(pages).toMatchObject([{ deletedWordIds: ['word-0'], deletedPlaylistIds: ['ballads'] }]);
});

it('delivers every record once across pages', async () => {
  const { client, wordIds } = await createVocabFixture({ wordCount: 5 });
  await client.post('/playlists').send({ name: 'Ballads' });
  await client.post('/vocab/batch').send({ words: wordIds.map((wordId) => ({ wordId })) });
  await client.patch('/settings').send({ theme: 'dark' });

  const pages = await readPages(client, { limit: 2 });

  expect(listWordIds(pages)).toEqual(wordIds);
  expect(pages.map((page) => page.playlists.length)).toEqual([1, 0, 0]);
  expect(pages.map((page) => page.settings)).toEqual([{}, {}, { theme: 'dark' }]);
});

it('delivers an offline edit whose updatedAt is older than the cursor', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });
  const [{ cursor }] = await readPages(client);

  await client.post('/vocab').send({ wordId: 'word-1', updatedAt: getTimeAt(-600) });

  expect(listWordIds(await readPages(client, { cursor }))).toEqual(['word-1']);
});

it('skips no change while two instances write concurrently', async () => {
  const { client, server, token, wordIds } = await createVocabFixture({ wordCount: 60 });
  const writers = [client, (await server.startSecondInstance()).createClient(token)];
  const reader = (await server.startSecondInstance()).createClient(token);
  let isWriting = true;
  const writes = Promise.all(
    wordIds.map((wordId, index) => writers[index % 2].post('/vocab').send({ wordId }).expect(201)),
  ).finally(() => (isWriting = false));

  const pages = await readPages(reader);
  while (isWriting) pages.push(...(await readPages(reader, { cursor: pages.at(-1).cursor, limit: 3 })));
  await writes;
  pages.push(...(await readPages(reader, { cursor: pages.at(-1).cursor })));

  expect(listWordIds(pages).sort()).toEqual(wordIds.toSorted());
});

it('starts again when the cursor is ahead of a restored database', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });

  const pages = await readPages(client, { cursor: '0_9000000000000000' });

  expect(pages).toMatchObject([{ isReset: true, vocabEntries: [{ wordId: 'word-0' }] }]);
});

it("contains nothing of another user's", async () => {
  const { client, server } = await createVocabFixture();
  const { client: otherClient } = await server.signIn();
  await client.post('/vocab').send({ wordId: 'word-0' });
  await client.post('/playlists').send({ name: 'Ballads' });
  server.clock.advanceTime(1000);
  await otherClient.patch('/settings').send({ theme: 'dark' });

  expect(await readPages(otherClient)).toMatchObject([{ vocabEntries: [], playlists: [] }]);
});

it('deletes every synced record with the account', async () => {
  const { client, server, user } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0', mutationId: 'first' });
  await client.post('/lookups').send({ wordId: 'word-0' });
  await client.post('/playlists').send({ name: 'Ballads' });
  await client.patch('/settings').send({ theme: 'dark' });

  await server.services.accountService.deleteUser(user.id);

  const tables = [vocabEntries, lookups, playlists, userSettings, appliedMutations];
  expect(await Promise.all(tables.map((table) => server.database.$count(table)))).toEqual([0, 0, 0, 0, 0]);
});
