import { describe, expect, it } from 'vitest';

import { createEditorFixture } from '../../../test/editor-fixture.js';
import { createAudio } from '../../../test/media-fixture.js';

async function createAudioFixture({ isPublished }) {
  const fixture = await createEditorFixture();
  const { audioUrl: signedUrl } = await fixture.completeDraft();
  if (isPublished) await fixture.publishDraft();
  return { ...fixture, client: fixture.server.client, signedUrl, plainUrl: signedUrl.split('?')[0] };
}

describe('GET /media/{name}', () => {
  it('serves a byte range of published audio with immutable caching', async () => {
    const { client, plainUrl } = await createAudioFixture({ isPublished: true });

    const response = await client
      .get(plainUrl)
      .set('Range', 'bytes=100-199')
      .responseType('blob')
      .expect(206);

    expect(response.body).toEqual(createAudio('m4a').subarray(100, 200));
    expect(response.headers).toMatchObject({
      'content-type': 'audio/mp4',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('answers 416 for a range past the end', async () => {
    const { client, plainUrl } = await createAudioFixture({ isPublished: true });

    await client
      .get(plainUrl)
      .set('Range', 'bytes=99999999-')
      .expect(416)
      .expect('Content-Range', /^bytes \*\//);
  });

  it("serves a draft's audio only by its signed URL", async () => {
    const { client, signedUrl, plainUrl } = await createAudioFixture({ isPublished: false });

    await client
      .get(signedUrl)
      .expect(200)
      .expect('Cache-Control', /^private/);
    await client.get(plainUrl).expect(404).expect('Cache-Control', 'no-store');
  });

  it('refuses a signed URL whose expiry was changed', async () => {
    const { client, signedUrl } = await createAudioFixture({ isPublished: false });

    await client.get(signedUrl.replace('expires=', 'expires=1')).expect(404);
  });

  it('refuses a signed URL after 12 hours', async () => {
    const { server, client, signedUrl } = await createAudioFixture({ isPublished: false });

    server.clock.advanceTime(12 * 3_600_000);

    await client.get(signedUrl).expect(404);
  });

  it('stops serving the audio of an unpublished song', async () => {
    const { client, editor, path, plainUrl } = await createAudioFixture({ isPublished: true });
    await client.get(plainUrl).expect(200);

    await editor.post(`${path}/unpublish`);

    await client.get(plainUrl).expect(404);
  });

  it.each([`${'0'.repeat(32)}.jpg`, 'temporary', '..%2Fpackage.json'])('answers 404 for %s', async (name) => {
    const { server } = await createEditorFixture();

    const { body } = await server.client.get(`/media/${name}`).expect(404);

    expect(body.error.code).toBe('not_found');
  });
});
