import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createRequestFixture, TRACK } from '../../../test/request-fixture.js';
import { publishTestSong } from '../../../test/song-fixture.js';

describe('POST /requests', () => {
  it('creates a pending request whose first voter is the requester', async () => {
    const { firstLearner, requestSong } = await createRequestFixture();

    const request = await requestSong(firstLearner, { note: 'Live version' });

    expect(request).toMatchObject({
      ...TRACK,
      outcome: 'created',
      status: 'pending',
      note: 'Live version',
      voters: [firstLearner.user.id],
    });
  });

  it.each([
    ['case', { artist: 'RENE LIU' }],
    ['width', { artist: 'Ｒｅｎｅ　Ｌｉｕ' }],
    ['spacing', { title: ' 后 来', artist: 'ReneLiu' }],
    ['punctuation', { title: '《后来》' }],
    ['script', { title: '後來' }],
  ])('adds a voter to a request that differs only in %s', async (_difference, fields) => {
    const { firstLearner, secondLearner, requestSong } = await createRequestFixture();
    const { id } = await requestSong(firstLearner);

    const request = await requestSong(secondLearner, fields);

    expect(request).toMatchObject({
      id,
      outcome: 'voted',
      voters: [firstLearner.user.id, secondLearner.user.id],
    });
  });

  it('counts a repeated request once and keeps its note', async () => {
    const { firstLearner, requestSong } = await createRequestFixture();
    await requestSong(firstLearner, { note: 'Please' });

    const request = await requestSong(firstLearner);

    expect(request).toMatchObject({
      outcome: 'already_requested',
      note: 'Please',
      voters: [firstLearner.user.id],
    });
  });

  it('creates one request for 20 parallel learners on two instances', async () => {
    const { server, requestSong, listQueue } = await createRequestFixture();
    const instances = [server, await server.startSecondInstance()];
    const learners = await Promise.all(range(20).map((index) => instances[index % 2].signIn()));

    await Promise.all(learners.map((learner) => requestSong(learner)));

    expect((await listQueue()).map(({ voters }) => voters.length)).toEqual([20]);
  });

  it('lets exactly 5 of 12 parallel requests through the open limit', async () => {
    const { firstLearner } = await createRequestFixture();

    const responses = await Promise.all(
      range(12).map((index) =>
        firstLearner.client.post('/requests').send({ ...TRACK, title: `Song ${index}` }),
      ),
    );

    expect(countBy(responses, ({ body }) => body.outcome ?? body.error.code)).toEqual({
      created: 5,
      request_limit_reached: 7,
    });
  });

  it('accepts a vote from a learner at the open limit', async () => {
    const { firstLearner, secondLearner, requestSong } = await createRequestFixture();
    await Promise.all(range(5).map((index) => requestSong(secondLearner, { title: `Song ${index}` })));
    await requestSong(firstLearner);

    await requestSong(secondLearner);

    expect((await secondLearner.client.get('/requests')).body.openCount).toBe(5);
  });

  it.each(['後來', 'later'])('links a request for %s to the published song', async (title) => {
    const { server, firstLearner, requestSong } = await createRequestFixture();
    const { id } = await publishTestSong(server, {
      title: 'Later',
      titleHanzi: '后来',
      artist: TRACK.artist,
    });

    const request = await requestSong(firstLearner, { title });

    expect(request).toMatchObject({
      outcome: 'already_published',
      status: 'published',
      songId: id,
      song: { id },
    });
  });

  it.each([
    { title: ' ' },
    { title: '\u200b' },
    { title: '歌'.repeat(101) },
    { artist: '' },
    { note: 'n'.repeat(301) },
    { catalogueTrackId: 'unknown' },
  ])('rejects invalid fields and names them (case %#)', async (fields) => {
    const { firstLearner } = await createRequestFixture();

    const { body } = await firstLearner.client
      .post('/requests')
      .send({ ...TRACK, ...fields })
      .expect(400);

    expect(body.error.message).toContain(Object.keys(fields)[0]);
  });
});

describe("a learner's own requests", () => {
  it("hides other voters' notes", async () => {
    const { firstLearner, secondLearner, requestSong } = await createRequestFixture();
    await requestSong(firstLearner, { note: 'For my wedding' });

    expect((await requestSong(secondLearner)).note).toBe('');
  });

  it('updates the note', async () => {
    const { firstLearner, requestSong, listQueue } = await createRequestFixture();
    const { id } = await requestSong(firstLearner, { note: 'Old' });

    await firstLearner.client.patch(`/requests/${id}`).send({ note: 'New' }).expect(200);

    expect((await listQueue())[0].notes).toEqual(['New']);
  });

  it.each(['get', 'patch', 'delete'])("answers 404 to a %s of another learner's request", async (method) => {
    const { firstLearner, secondLearner, requestSong } = await createRequestFixture();
    const { id } = await requestSong(firstLearner);

    await secondLearner.client[method](`/requests/${id}`).send({ note: 'Changed' }).expect(404);
  });

  it('deletes a request when its only voter withdraws', async () => {
    const { firstLearner, requestSong, listQueue } = await createRequestFixture();
    const { id } = await requestSong(firstLearner);

    await firstLearner.client.delete(`/requests/${id}`).expect(204);

    expect(await listQueue()).toEqual([]);
  });

  it('pages past 50 requests, newest first', async () => {
    const { server, firstLearner, requestSong } = await createRequestFixture();
    for (const index of range(51)) {
      await requestSong(await server.signIn(), { title: `Song ${index}` });
      await requestSong(firstLearner, { title: `Song ${index}` });
    }
    const { nextCursor } = (await firstLearner.client.get('/requests')).body;

    const { body } = await firstLearner.client.get('/requests').query({ cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ title: 'Song 0' }], nextCursor: null });
  });
});

describe('account deletion', () => {
  it('passes a request to its earliest other voter, with nothing of the deleted user', async () => {
    const { server, firstLearner, secondLearner, requestSong, listQueue } = await createRequestFixture();
    const thirdLearner = await server.signIn();
    await requestSong(firstLearner, { note: 'Private' });
    await requestSong(secondLearner, { note: 'Me too' });
    await requestSong(thirdLearner);

    await firstLearner.client.delete('/me').expect(204);

    expect(await listQueue()).toMatchObject([
      {
        userId: secondLearner.user.id,
        voters: [secondLearner.user.id, thirdLearner.user.id],
        notes: ['Me too'],
      },
    ]);
  });

  it('keeps the request of the one voter who remains while the others delete in parallel', async () => {
    const { server, firstLearner, requestSong, listQueue } = await createRequestFixture();
    const learners = await Promise.all(range(6).map(() => server.signIn()));
    for (const learner of [...learners, firstLearner]) await requestSong(learner);

    await Promise.all(learners.map(({ client }) => client.delete('/me').expect(204)));

    expect(await listQueue()).toMatchObject([
      { userId: firstLearner.user.id, voters: [firstLearner.user.id] },
    ]);
  });

  it('deletes a request that nobody else voted for', async () => {
    const { firstLearner, requestSong, listQueue } = await createRequestFixture();
    await requestSong(firstLearner);

    await firstLearner.client.delete('/me').expect(204);

    expect(await listQueue()).toEqual([]);
  });
});
