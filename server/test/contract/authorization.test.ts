import { describe, expect, it } from 'vitest';

import { createTestServer } from '../test-server.js';
import { apiOperations } from './api-operations.js';
import { createPopulatedServer, PRIVATE_TEXT } from './populated-server.js';
import { sampleRequests, sendSample } from './value-arbitrary.js';

const editorOperations = apiOperations.filter(({ path }) => path.startsWith('/editor'));
const anonymousOperations = apiOperations.filter(({ access }) => ['public', 'optional'].includes(access));
const protectedOperations = apiOperations.filter((operation) => !anonymousOperations.includes(operation));

async function listUnexpectedStatuses(client, operations, expectedStatus) {
  const results = await Promise.all(
    operations.map(async ({ name, method, path }) => ({
      name,
      status: (await client[method](path.replace(/\{\w+\}/g, 'id'))).status,
    })),
  );
  return results.filter(({ status }) => status !== expectedStatus);
}

async function readRecords(client, lineId) {
  const paths = ['/me', '/settings', '/vocab', '/playlists', `/tutor/messages?lineId=${lineId}`];
  return Promise.all(paths.map(async (path) => (await client.get(path).expect(200)).body));
}

describe('authorization of every operation', () => {
  it('serves only these operations without a token', () => {
    expect(anonymousOperations.map(({ name }) => name).sort()).toEqual([
      'GET /health',
      'GET /media/{name}',
      'GET /request-matches',
      'GET /songs',
      'GET /songs/{id}',
      'GET /songs/{id}/lines',
      'GET /songs/{id}/words',
      'GET /words/{id}',
      'POST /auth/code/request',
      'POST /auth/code/verify',
      'POST /purchases/webhook',
    ]);
  });

  it('answers 401 without a token', async () => {
    const { client } = await createTestServer();

    expect(await listUnexpectedStatuses(client, protectedOperations, 401)).toEqual([]);
  });

  it('answers 401 to an unknown token', async () => {
    const { createClient } = await createTestServer();

    expect(await listUnexpectedStatuses(createClient('unknown'), protectedOperations, 401)).toEqual([]);
  });

  it('answers 403 to a learner under /editor', async () => {
    const { client } = await (await createTestServer()).signIn();

    expect(await listUnexpectedStatuses(client, editorOperations, 403)).toEqual([]);
  });

  it("neither shows nor changes a user's records when another user sends their ids", async () => {
    const { server, owner, valueByField, fillPath } = await createPopulatedServer();
    const recordsBefore = await readRecords(owner.client, valueByField.lineId);

    for (const operation of apiOperations.filter(({ access }) => access === 'learner')) {
      const { client } = await server.signIn();
      for (const sample of sampleRequests(operation, valueByField, 5)) {
        const { text } = await sendSample(client, operation.method, fillPath(operation.path), sample);
        expect(text, operation.name).not.toMatch(new RegExp(`${PRIVATE_TEXT}|${owner.user.id}`));
      }
    }

    expect(await readRecords(owner.client, valueByField.lineId)).toEqual(recordsBefore);
  });
});
