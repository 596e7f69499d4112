import { describe, expect, it } from 'vitest';

import { createRequestFixture, TRACK } from '../../../test/request-fixture.js';
import { publishTestSong } from '../../../test/song-fixture.js';

async function createQueueFixture() {
  const fixture = await createRequestFixture();
  const { id } = await fixture.requestSong(fixture.firstLearner);
  const { client } = fixture.editor;
  return {
    ...fixture,
    acceptRequest: () => client.post(`/editor/requests/${id}/accept`),
    rejectRequest: (reason = 'No licence') => client.post(`/editor/requests/${id}/reject`).send({ reason }),
  };
}

describe('the request queue', () => {
  it('lists the most voted request first', async () => {
    const { firstLearner, secondLearner, requestSong, listQueue } = await createQueueFixture();
    await requestSong(firstLearner, { title: 'Popular' });
    await requestSong(secondLearner, { title: 'Popular' });

    expect((await listQueue()).map(({ title }) => title)).toEqual(['Popular', TRACK.title]);
  });

  it('is forbidden to learners', async () => {
    const { firstLearner } = await createQueueFixture();

    await firstLearner.client.get('/editor/requests').expect(403);
  });

  it('opens a prefilled draft on accept', async () => {
    const { editor, acceptRequest } = await createQueueFixture();

    const { songId } = (await acceptRequest().expect(200)).body;

    expect((await editor.client.get(`/editor/songs/${songId}`)).body).toMatchObject({
      titleHanzi: TRACK.title,
      artist: TRACK.artist,
    });
  });

  it('gives parallel accepts the same draft', async () => {
    const { acceptRequest } = await createQueueFixture();

    const [firstResponse, secondResponse] = await Promise.all([
      acceptRequest().expect(200),
      acceptRequest().expect(200),
    ]);

    expect(firstResponse.body.songId).toBe(secondResponse.body.songId);
  });

  it('opens a new draft when the first was deleted', async () => {
    const { editor, acceptRequest } = await createQueueFixture();
    await editor.client.delete(`/editor/songs/${(await acceptRequest()).body.songId}`).expect(204);

    const { songId } = (await acceptRequest().expect(200)).body;

    await editor.client.get(`/editor/songs/${songId}`).expect(200);
  });

  it('shows learners the reason for a rejection', async () => {
    const { firstLearner, rejectRequest, listRequests } = await createQueueFixture();

    await rejectRequest().expect(200);

    expect(await listRequests(firstLearner)).toMatchObject([
      { status: 'rejected', rejectReason: 'No licence' },
    ]);
  });

  it('requires a reason to reject', async () => {
    const { rejectRequest } = await createQueueFixture();

    await rejectRequest(' ').expect(400);
  });

  it('refuses to accept a rejected request', async () => {
    const { acceptRequest, rejectRequest } = await createQueueFixture();
    await rejectRequest().expect(200);

    await acceptRequest().expect(409);
  });

  it('creates a new request for a song that was rejected', async () => {
    const { secondLearner, requestSong, rejectRequest } = await createQueueFixture();
    await rejectRequest().expect(200);

    expect((await requestSong(secondLearner)).outcome).toBe('created');
  });
});

describe('publishing a song', () => {
  it('resolves its accepted request for every voter, even under another title', async () => {
    const { server, secondLearner, requestSong, acceptRequest, listRequests } = await createQueueFixture();
    await requestSong(secondLearner);
    const { songId } = (await acceptRequest()).body;

    await publishTestSong(server, { id: songId, title: 'Renamed' });

    expect(await listRequests(secondLearner)).toMatchObject([{ status: 'published', song: { id: songId } }]);
  });

  it('resolves only the pending request that names it', async () => {
    const { server, firstLearner, requestSong, listQueue } = await createQueueFixture();
    await requestSong(firstLearner, { title: 'Another song' });

    await publishTestSong(server, { titleHanzi: '後來', artist: TRACK.artist });

    expect(await listQueue()).toMatchObject([{ title: 'Another song' }]);
  });
});
