import { countBy, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { createPublishableDraft, saveDraftLine } from '../starter-draft.js';
import { createProcessFixture } from './process-fixture.js';

async function createTwoProcessFixture() {
  const fixture = await createProcessFixture();
  const processes = await Promise.all([fixture.startProcess(), fixture.startProcess()]);
  /** Sends `requestCount` requests at once, alternating between the processes. */
  const sendInParallel = (requestCount, sendRequest, getToken = () => fixture.token) =>
    Promise.all(
      range(requestCount).map((index) =>
        sendRequest(processes[index % 2].createClient(getToken(index)), index),
      ),
    );
  return { ...fixture, processes, sendInParallel };
}

function countStatuses(responses) {
  return countBy(responses, ({ status }) => status);
}

describe('two server processes on one database', () => {
  it('answer 20 tutor questions in all', async () => {
    const { line, sendInParallel } = await createTwoProcessFixture();

    const responses = await sendInParallel(50, (client) =>
      client.post('/tutor').send({ lineId: line.id, text: 'Why?' }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 20, 429: 30 });
  });

  it('send one sign-in code a minute to an address', async () => {
    const { inbox, sendInParallel } = await createTwoProcessFixture();

    await sendInParallel(10, (client) =>
      client.post('/auth/code/request').send({ email: 'mei@example.test' }),
    );

    expect(inbox.messages).toHaveLength(1);
  });

  it('merge duplicate song requests', async () => {
    const { server, sendInParallel } = await createTwoProcessFixture();
    const voters = await Promise.all(range(8).map(() => server.signIn()));

    await sendInParallel(
      voters.length,
      (client, index) =>
        client.post('/requests').send({ title: index % 2 ? '後來' : '后来', artist: 'Studio' }),
      (index) => voters[index].token,
    );

    const { body } = await voters[0].client.get('/requests');
    expect(body.items).toMatchObject([{ voters: { length: 8 } }]);
  });

  it('save a word automatically once', async () => {
    const { line, sendInParallel } = await createTwoProcessFixture();

    const responses = await sendInParallel(12, (client, index) =>
      client.post('/lookups').send({ wordId: line.tokens[0].wordId, songSessionId: `session-${index % 3}` }),
    );

    expect(responses.filter(({ body }) => body.isAutoSaved)).toHaveLength(1);
  });

  it('skip no change in the feed while both write', async () => {
    const { client, sendInParallel } = await createTwoProcessFixture();
    let isWriting = true;
    const writes = sendInParallel(40, (writer, index) =>
      writer.post('/playlists').send({ name: `List ${index}` }),
    ).finally(() => (isWriting = false));

    const names = new Set();
    for (let cursor, isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const { body } = await client.get('/sync/changes').query({ cursor });
      for (const { name } of body.playlists) names.add(name);
      cursor = body.cursor;
    }

    await writes;
    expect(names.size).toBe(40);
  });

  it("serve each other's lyric edits", async () => {
    const { server, processes } = await createTwoProcessFixture();
    const { token } = await server.signIn({ role: 'editor' });
    const [editorClient, readerClient] = processes.map((serverProcess) => serverProcess.createClient(token));
    const draft = await createPublishableDraft(editorClient);
    const publishDraft = ({ revision }) =>
      editorClient.post(`/editor/songs/${draft.id}/publish`).send({ revision }).expect(200);
    const waitForLine = (hanzi) =>
      vi.waitFor(
        async () =>
          expect((await readerClient.get(`/songs/${draft.id}/lines`)).body.lines).toMatchObject([{ hanzi }]),
        { timeout: 20_000 },
      );
    const { body: publishedDraft } = await publishDraft(draft);
    await waitForLine('你好');

    await publishDraft(await saveDraftLine(editorClient, publishedDraft, '再见'));

    await waitForLine('再见');
  });
});
