import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPublishableDraft, getStarterFilePath, saveDraftLine } from '../starter-draft.js';
import { createProcessFixture } from './process-fixture.js';

const WAIT_OPTIONS = { timeout: 60_000 };

/** Resolves to the response, or to null when the connection is lost. */
function startRequest(pendingRequest) {
  return pendingRequest.catch(() => null);
}

/** Makes any transaction that reaches `tableName` wait there. */
async function lockTable(database, tableName) {
  const connection = await database.$client.getConnection();
  onTestFinished(() => connection.destroy());
  await connection.query('LOCK TABLES ?? READ', [tableName]);
  const countBlockedQueries = async () => {
    const [processes] = await database.$client.query(
      'SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND state = ?',
      ['Waiting for table metadata lock'],
    );
    return processes.length;
  };
  return {
    waitUntilBlocking: () => vi.waitUntil(countBlockedQueries, WAIT_OPTIONS),
    unlock: () => connection.query('UNLOCK TABLES'),
  };
}

describe('a server that is killed', () => {
  it("during an upload leaves the draft's audio unchanged", async () => {
    const { server, startProcess } = await createProcessFixture();
    const editor = await server.signIn({ role: 'editor' });
    const draft = await createPublishableDraft(editor.client);
    const serverProcess = await startProcess();
    const headers = {
      Authorization: `Bearer ${editor.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
    };
    const upload = request(`${serverProcess.url}/editor/songs/${draft.id}/audio`, {
      method: 'POST',
      headers,
    }).on('error', () => {});
    upload.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="song.m4a"\r\n\r\n');
    upload.write((await readFile(getStarterFilePath('audio.m4a'))).subarray(0, 100_000));
    await vi.waitUntil(
      async () => (await readdir(join(server.config.MEDIA_DIRECTORY, 'temporary'))).length,
      WAIT_OPTIONS,
    );

    await serverProcess.stop('SIGKILL');

    const { body } = await editor.client.get(`/editor/songs/${draft.id}`);
    expect(body).toMatchObject({ durationMs: draft.durationMs, isConverting: false, problems: [] });
    await editor.client.get(body.audioUrl).expect(200);
  });

  it('during a publish leaves the previous lyrics published and the edit in the draft', async () => {
    const { server, startProcess } = await createProcessFixture();
    const editor = await server.signIn({ role: 'editor' });
    const draft = await createPublishableDraft(editor.client);
    const publishPath = `/editor/songs/${draft.id}/publish`;
    const { body: publishedDraft } = await editor.client
      .post(publishPath)
      .send({ revision: draft.revision })
      .expect(200);
    const { revision } = await saveDraftLine(editor.client, publishedDraft, '再见');
    const serverProcess = await startProcess();
    // Publishing reaches song_words after it has deleted the previous lines.
    const lock = await lockTable(server.database, 'song_words');
    const response = startRequest(
      serverProcess.createClient(editor.token).post(publishPath).send({ revision }),
    );
    await lock.waitUntilBlocking();

    await serverProcess.stop('SIGKILL');
    await lock.unlock();

    expect(await response).toBeNull();
    expect((await server.client.get(`/songs/${draft.id}/lines`)).body.lines).toMatchObject([
      { hanzi: '你好' },
    ]);
    expect((await editor.client.get(`/editor/songs/${draft.id}`)).body).toMatchObject({
      hasUnpublishedChanges: true,
      lines: [{ hanzi: '再见' }],
    });
  });

  it('during a sync keeps the acknowledged edits, and applies the replayed ones once', async () => {
    const { server, client, token, startProcess } = await createProcessFixture();
    const serverProcess = await startProcess();
    const edits = range(4).map((index) => ({
      id: `playlist-${index}`,
      name: `List ${index}`,
      mutationId: `mutation-${index}`,
    }));
    const sendEdit = (editClient, edit) => editClient.post('/playlists').send(edit);
    const listIds = async () => (await client.get('/playlists')).body.items.map(({ id }) => id).sort();
    for (const edit of edits.slice(0, 2)) await sendEdit(serverProcess.createClient(token), edit);
    const lock = await lockTable(server.database, 'playlists');
    startRequest(sendEdit(serverProcess.createClient(token), edits[2]));
    await lock.waitUntilBlocking();

    await serverProcess.stop('SIGKILL');
    await lock.unlock();

    expect(await listIds()).toEqual(['playlist-0', 'playlist-1']);
    for (const edit of edits) await sendEdit(client, edit);
    expect(await listIds()).toEqual(edits.map(({ id }) => id));
  });

  it('during a tutor call does not leave the learner charged', async () => {
    const { server, client, token, line, aiProvider, startProcess } = await createProcessFixture();
    const serverProcess = await startProcess();
    aiProvider.isHolding = true;
    startRequest(serverProcess.createClient(token).post('/tutor').send({ lineId: line.id, text: 'Why?' }));
    await vi.waitUntil(() => aiProvider.heldResponses.length, WAIT_OPTIONS);

    await serverProcess.stop('SIGKILL');
    server.clock.advanceTime(30_000);

    expect((await client.get('/tutor/quota')).body.remainingCount).toBe(20);
  });
});

describe('a server that receives SIGTERM', () => {
  it('finishes the request in progress and exits with code 0', async () => {
    const { token, line, aiProvider, startProcess } = await createProcessFixture();
    const serverProcess = await startProcess();
    const client = serverProcess.createClient(token);
    aiProvider.isHolding = true;
    const response = startRequest(client.post('/tutor').send({ lineId: line.id, text: 'Why?' }));
    const sendAnswer = await vi.waitUntil(() => aiProvider.heldResponses[0], WAIT_OPTIONS);

    const exitCode = serverProcess.stop('SIGTERM');
    await vi.waitUntil(async () => (await startRequest(client.get('/health'))) === null, WAIT_OPTIONS);
    sendAnswer();

    expect((await response).body.answer).toBe('Answer');
    expect(await exitCode).toBe(0);
  });
});
