import { describe, expect, it } from 'vitest';

import { limits } from '../../src/limits.js';
import { startSmtpInbox } from '../smtp-inbox.js';
import { createTestServer } from '../test-server.js';
import { apiOperations } from './api-operations.js';
import { createPopulatedServer } from './populated-server.js';
import { sampleRequests, sendSample } from './value-arbitrary.js';

const jsonOperations = apiOperations.filter(
  ({ requestBody, access }) => requestBody?.content['application/json'] && access !== 'public',
);
const MALFORMED_IDS = [
  '%E0%A4%A',
  '%00',
  '%F0%A0%AE%B7',
  'x'.repeat(2000),
  '..%2F..%2Fpackage.json',
  'unknown',
];

// The test server answers 500 to a response that does not match openapi.json, so these tests check responses too.
describe('malformed requests', () => {
  it.each(apiOperations)('$name never answers 500 to seeded input', async (operation) => {
    const inbox = await startSmtpInbox();
    const { owner, editor, valueByField, fillPath } = await createPopulatedServer({
      variables: { SMTP_URL: inbox.url },
    });
    const { client } = operation.access === 'editor' ? editor : owner;
    const hasInput =
      operation.requestBody || operation.parameters?.some((parameter) => parameter.in === 'query');

    for (const sample of sampleRequests(operation, valueByField, hasInput ? 60 : 2)) {
      const { status } = await sendSample(client, operation.method, fillPath(operation.path), sample);
      expect(status, JSON.stringify(sample).slice(0, 2000)).not.toBe(500);
    }
  });

  it.each(MALFORMED_IDS)('never answers 500 to malformed path id %#', async (id) => {
    const { client } = await (await createTestServer()).signIn({ role: 'editor' });

    for (const { name, method, path } of apiOperations.filter((operation) => operation.path.includes('{'))) {
      expect((await client[method](path.replace(/\{\w+\}/g, id))).status, name).not.toBe(500);
    }
  });

  it.each([
    '/songs?query=&genre=&cursor=&hskLevel=',
    '/vocab?cursor=&limit=',
    '/requests?cursor=',
    '/editor/reports?cursor=',
    '/editor/songs?status=&cursor=',
    '/sync/changes?cursor=',
  ])('treats the empty parameters of %s as absent', async (url) => {
    const { client } = await (await createTestServer()).signIn({ role: 'editor' });

    await client.get(url).expect(200);
  });

  it.each([
    ['truncated JSON', '{"title": "', 400],
    ['deeply nested JSON', `${'['.repeat(100_000)}${']'.repeat(100_000)}`, 400],
    ['a run of combining marks', JSON.stringify({ title: 'a' + '\u0301\u0316'.repeat(200_000) }), 400],
    ['JSON past the size limit', JSON.stringify({ title: 'x'.repeat(limits.jsonBytes) }), 413],
  ])('refuses %s', async (_name, body, expectedStatus) => {
    const { client } = await (await createTestServer()).signIn({ role: 'editor' });

    for (const { name, method, path } of jsonOperations) {
      const { status } = await client[method](path.replace(/\{\w+\}/g, 'id'))
        .type('json')
        .send(body);
      expect(status, name).toBe(expectedStatus);
    }
  });
});
