import { rm } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startHttpServer } from '../../src/http/http-server.js';
import { createProviderAiClient } from '../../src/integrations/ai/provider-ai-client.js';
import { createEditorFixture } from '../editor-fixture.js';
import { findFreePort } from '../free-port.js';
import { createLineFixture } from '../song-fixture.js';
import { createTestServer } from '../test-server.js';

async function startHangingServer() {
  const { port, close } = await startHttpServer(() => {}, 0, '127.0.0.1');
  onTestFinished(close);
  return port;
}

describe.each([
  ['is down', findFreePort],
  ['hangs', startHangingServer],
])('when the AI provider %s', (_title, getPort) => {
  async function createAiFixture() {
    const baseUrl = `http://127.0.0.1:${await getPort()}`;
    const aiClient = createProviderAiClient({ baseUrl, model: 'model', deadlineMs: 200 });
    return createLineFixture({}, { dependencies: { aiClient } });
  }

  it('a tutor question answers 502 and is not charged', async () => {
    const { client, line } = await createAiFixture();

    await client.post('/tutor').send({ lineId: line.id, text: 'Why?' }).expect(502);

    expect((await client.get('/tutor/quota')).body.remainingCount).toBe(20);
  });

  it('a grammar breakdown answers ai_failed', async () => {
    const { client, line } = await createAiFixture();

    const { body } = await client.post('/grammar').send({ lineId: line.id, language: 'en' }).expect(502);

    expect(body.error.code).toBe('ai_failed');
  });
});

describe('when the SMTP server is down', () => {
  it('a code request answers mail_unavailable', async () => {
    const { client } = await createTestServer({
      variables: { SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` },
    });

    const { body } = await client.post('/auth/code/request').send({ email: 'mei@example.test' }).expect(503);

    expect(body.error.code).toBe('mail_unavailable');
  });
});

describe('when the media files are missing', () => {
  async function createMissingMediaFixture() {
    const fixture = await createEditorFixture();
    await fixture.completeDraft();
    const draft = await fixture.publishDraft();
    await rm(fixture.server.config.MEDIA_DIRECTORY, { recursive: true });
    return { ...fixture, draft };
  }

  it('the audio answers 404, which no cache may keep', async () => {
    const { server, draft } = await createMissingMediaFixture();
    const { audioUrl } = (await server.client.get(`/songs/${draft.id}`)).body;

    const { headers } = await server.client.get(audioUrl).expect(404);

    expect(headers['cache-control']).toBe('no-store');
  });

  it('the lyrics are still served', async () => {
    const { server, draft } = await createMissingMediaFixture();

    const { body } = await server.client.get(`/songs/${draft.id}/lines`).expect(200);

    expect(body.lines).toHaveLength(2);
  });

  it('the waveform names the cause', async () => {
    const { editor, path } = await createMissingMediaFixture();

    const { body } = await editor.get(`${path}/waveform`).expect(404);

    expect(body.error.message).toContain('missing from MEDIA_DIRECTORY');
  });

  it('publishing asks for both files', async () => {
    const { editor, path, draft } = await createMissingMediaFixture();

    const { body } = await editor.post(`${path}/publish`).send({ revision: draft.revision }).expect(422);

    expect(body.error.details.problems.map(({ field }) => field)).toEqual(['artwork', 'audio']);
  });
});
