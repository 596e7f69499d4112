import { expect, it } from 'vitest';

import { createVocabFixture, getTimeAt } from '../../../test/vocab-fixture.js';
import { syncStates } from '../../db/schema/sync.js';
import { limits } from '../../limits.js';

async function postLookups(client, songSessionIds, fields = {}) {
  const lookups = [];
  for (const songSessionId of songSessionIds) {
    const request = { wordId: 'word-0', sourceLineId: 'line-0', songSessionId, ...fields };
    lookups.push((await client.post('/lookups').send(request).expect(200)).body);
  }
  return lookups;
}

it('saves a word automatically on its third song session', async () => {
  const { client } = await createVocabFixture();

  const lookups = await postLookups(client, ['a', 'b', 'c']);

  expect(lookups.map((lookup) => lookup.isAutoSaved)).toEqual([false, false, true]);
  const { body } = await client.get('/vocab/word-0');
  expect(body).toMatchObject({ origin: 'auto', lookupCount: 3, sourceLineId: 'line-0' });
});

it('counts a word once per song session', async () => {
  const { client } = await createVocabFixture();

  const lookups = await postLookups(client, ['a', 'a', 'a']);

  expect(lookups.map((lookup) => lookup.count)).toEqual([1, 1, 1]);
});

it('leaves the origin of a manually saved word', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });

  await postLookups(client, ['a', 'b', 'c']);

  expect((await client.get('/vocab/word-0')).body).toMatchObject({ origin: 'manual', lookupCount: 3 });
});

it('counts from zero after the entry is deleted', async () => {
  const { client, server } = await createVocabFixture();
  await postLookups(client, ['a', 'b', 'c']);
  await client.delete('/vocab/word-0');
  server.clock.advanceTime(1000);

  const lookups = await postLookups(client, ['d', 'e', 'f']);

  expect(lookups.map(({ count, isAutoSaved }) => [count, isAutoSaved])).toEqual([
    [1, false],
    [2, false],
    [3, true],
  ]);
});

it('does not bring back a deleted word with lookups from before the delete', async () => {
  const { client } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-0' });
  await client.delete('/vocab/word-0');

  await postLookups(client, ['a', 'b', 'c'], { lookedUpAt: getTimeAt(-5) });

  await client.get('/vocab/word-0').expect(404);
});

it('counts but does not save when the vocabulary is full', async () => {
  const { client, server } = await createVocabFixture();
  await client.post('/vocab').send({ wordId: 'word-1' });
  await server.database.update(syncStates).set({ savedWordCount: limits.savedWords });

  const lookups = await postLookups(client, ['a', 'b', 'c']);

  expect(lookups.at(-1)).toMatchObject({ count: 3, isAutoSaved: false });
});

it('saves once when two instances receive lookups concurrently', async () => {
  const { client, server, token } = await createVocabFixture();
  const clients = [client, (await server.startSecondInstance()).createClient(token)];

  const lookups = await Promise.all(
    Array.from({ length: 12 }, (_, index) => postLookups(clients[index % 2], [`session-${index}`])),
  );

  expect(lookups.flat().filter((lookup) => lookup.isAutoSaved)).toHaveLength(1);
  expect((await client.get('/vocab/word-0')).body.lookupCount).toBe(12);
});
