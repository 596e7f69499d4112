import { describe, expect, it } from 'vitest';

import { createVocabFixture, getTimeAt } from '../../../test/vocab-fixture.js';
import { songs } from '../../db/schema/songs.js';
import { syncStates } from '../../db/schema/sync.js';
import { limits } from '../../limits.js';

const review = { dueAt: getTimeAt(4000), intervalDays: 2.5, ease: 2.65, firstReviewedAt: getTimeAt(-40) };

async function createSavedWordFixture() {
  const fixture = await createVocabFixture();
  await fixture.client
    .post('/vocab')
    .send({ wordId: 'word-0', sourceLineId: 'line-0', updatedAt: getTimeAt(-60) })
    .expect(201);
  return fixture;
}

describe('POST /vocab', () => {
  it('creates a new card that is due at once, with the word and its source', async () => {
    const { client } = await createVocabFixture();

    const { body } = await client
      .post('/vocab')
      .send({ wordId: 'word-0', sourceLineId: 'line-0' })
      .expect(201);

    expect(body).toMatchObject({
      origin: 'manual',
      dueAt: getTimeAt(0),
      intervalDays: 0,
      ease: 2.5,
      firstReviewedAt: null,
      word: { hanzi: '时间', traditional: '時間', meaningsEs: ['tiempo'], hskLevel: 2 },
      sourceSongId: 'song-0',
      sourceSong: { title: 'Time' },
      sourceLine: {
        startMs: 1000,
        translationEn: 'The queen of time',
        tokens: [{ text: '时间' }, { text: '后' }],
      },
    });
  });

  it('takes the traditional form from the source line', async () => {
    const { client } = await createVocabFixture();

    const { body } = await client.post('/vocab').send({ wordId: 'queen', sourceLineId: 'line-0' });

    expect(body.word.traditional).toBe('后');
  });

  it('keeps the schedule of a word that is saved again', async () => {
    const { client } = await createSavedWordFixture();
    await client.patch('/vocab/word-0').send(review).expect(200);

    const { body } = await client.post('/vocab').send({ wordId: 'word-0' }).expect(201);

    expect(body).toMatchObject({ ...review, sourceLineId: 'line-0' });
  });

  it('starts a new schedule for a word that was deleted', async () => {
    const { client } = await createSavedWordFixture();
    await client.patch('/vocab/word-0').send(review);
    await client.delete('/vocab/word-0').expect(204);

    const { body } = await client.post('/vocab').send({ wordId: 'word-0' }).expect(201);

    expect(body).toMatchObject({ intervalDays: 0, ease: 2.5, firstReviewedAt: null });
  });

  it('saves the word without the lyrics of an unpublished song', async () => {
    const { client, server } = await createVocabFixture();
    await server.database.update(songs).set({ status: 'draft' });

    const { body } = await client
      .post('/vocab')
      .send({ wordId: 'word-0', sourceLineId: 'line-0' })
      .expect(201);

    expect(body).toMatchObject({ sourceSong: null, sourceLine: null });
  });

  it('names an unknown wordId', async () => {
    const { client } = await createVocabFixture();

    const { body } = await client.post('/vocab').send({ wordId: 'missing' }).expect(404);

    expect(body.error.message).toContain('"missing"');
  });

  it('refuses a word past the limit until another is deleted', async () => {
    const { client, server } = await createSavedWordFixture();
    await server.database.update(syncStates).set({ savedWordCount: limits.savedWords });

    const { body } = await client.post('/vocab').send({ wordId: 'word-1' }).expect(409);
    await client.delete('/vocab/word-0');

    expect(body.error.code).toBe('vocab_limit_reached');
    await client.post('/vocab').send({ wordId: 'word-1' }).expect(201);
  });

  it.each(['yesterday', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-12:00'])(
    'refuses updatedAt %s',
    async (updatedAt) => {
      const { client } = await createVocabFixture();

      await client.post('/vocab').send({ wordId: 'word-0', updatedAt }).expect(400);
    },
  );
});

describe('POST /vocab/batch', () => {
  it('saves each distinct word once', async () => {
    const { client } = await createVocabFixture();
    const words = ['word-0', 'word-1', 'word-0'].map((wordId) => ({ wordId, sourceLineId: 'line-0' }));

    await client.post('/vocab/batch').send({ words }).expect(204);

    const { body } = await client.get('/vocab');
    expect(body.items.map((entry) => entry.wordId)).toEqual(['word-0', 'word-1']);
  });
});

describe('GET /vocab', () => {
  it('pages through the saved words and omits deleted ones', async () => {
    const { client, wordIds } = await createVocabFixture({ wordCount: 4 });
    await client.post('/vocab/batch').send({ words: wordIds.map((wordId) => ({ wordId })) });
    await client.delete('/vocab/word-1');

    const { body: firstPage } = await client.get('/vocab?limit=2');
    const { body: lastPage } = await client.get(`/vocab?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual([
      'word-0',
      'word-2',
      'word-3',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('keeps the source line after its song is unpublished', async () => {
    const { client, server } = await createSavedWordFixture();
    await server.database.update(songs).set({ status: 'draft' });

    const { body } = await client.get('/vocab/word-0').expect(200);

    expect(body.sourceLine.translationEn).toBe('The queen of time');
  });
});

describe('PATCH /vocab/{id}', () => {
  it('ignores a review that is older than the stored one', async () => {
    const { client } = await createSavedWordFixture();
    await client.patch('/vocab/word-0').send({ ...review, updatedAt: getTimeAt(-10) });

    const { body } = await client.patch('/vocab/word-0').send({ intervalDays: 1, updatedAt: getTimeAt(-20) });

    expect(body).toMatchObject(review);
  });

  it('does not bring back a word that was deleted after the review', async () => {
    const { client } = await createSavedWordFixture();
    await client.delete('/vocab/word-0').query({ updatedAt: getTimeAt(-10) });

    await client
      .patch('/vocab/word-0')
      .send({ ...review, updatedAt: getTimeAt(-20) })
      .expect(410);

    await client.get('/vocab/word-0').expect(404);
  });

  it('restores a deleted entry with its source when the edit is newer', async () => {
    const { client } = await createSavedWordFixture();
    await client.delete('/vocab/word-0').query({ updatedAt: getTimeAt(-10) });

    const { body } = await client.patch('/vocab/word-0').send({ ...review, updatedAt: getTimeAt(-9) });

    expect(body).toMatchObject({ ...review, sourceLineId: 'line-0', createdAt: getTimeAt(-60) });
  });

  it('answers 404 for a deleted entry when the edit has no updatedAt', async () => {
    const { client } = await createSavedWordFixture();
    await client.delete('/vocab/word-0');

    await client.patch('/vocab/word-0').send(review).expect(404);
  });

  it('clamps a future updatedAt, so that later edits still win', async () => {
    const { client, server } = await createSavedWordFixture();
    await client.patch('/vocab/word-0').send({ intervalDays: 9, updatedAt: getTimeAt(525_600) });
    server.clock.advanceTime(60_000);

    const { body } = await client.patch('/vocab/word-0').send({ intervalDays: 1, updatedAt: getTimeAt(1) });

    expect(body.intervalDays).toBe(1);
  });

  it('applies a mutationId once', async () => {
    const { client } = await createSavedWordFixture();
    await client.patch('/vocab/word-0').send({ intervalDays: 1, mutationId: 'first' });
    await client.patch('/vocab/word-0').send({ intervalDays: 2, mutationId: 'second' });

    const { body } = await client.patch('/vocab/word-0').send({ intervalDays: 1, mutationId: 'first' });

    expect(body.intervalDays).toBe(2);
  });
});

describe('learned words', () => {
  it('count toward knownPercent from an interval of 21 days until the word is deleted', async () => {
    const { client } = await createSavedWordFixture();
    const getKnownPercent = async () =>
      (await client.get('/songs?hskLevel=1&ids=song-0')).body.items[0].knownPercent;

    const percents = [await getKnownPercent()];
    await client.patch('/vocab/word-0').send({ intervalDays: 21 });
    percents.push(await getKnownPercent());
    await client.delete('/vocab/word-0');
    percents.push(await getKnownPercent());

    expect(percents).toEqual([0, 100, 0]);
  });
});

it("one user cannot read or change another's vocabulary by id", async () => {
  const { client, server } = await createSavedWordFixture();
  const { client: otherClient } = await server.signIn();

  await otherClient.get('/vocab/word-0').expect(404);
  await otherClient.patch('/vocab/word-0').send(review).expect(404);
  await otherClient.delete('/vocab/word-0').expect(404);

  expect((await otherClient.get('/vocab')).body.items).toEqual([]);
  expect((await client.get('/vocab/word-0')).body.intervalDays).toBe(0);
});
