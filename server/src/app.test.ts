import { describe, expect, it } from 'vitest';

import { findFreePort } from '../test/free-port.js';
import { publishTestSong } from '../test/song-fixture.js';
import { createTestServer } from '../test/test-server.js';

describe('app', () => {
  it('reports readiness while the database answers', async () => {
    const { client } = await createTestServer();

    await client.get('/health').expect(200, { status: 'ok' });
  });

  it('answers 503 while the database is unreachable', async () => {
    const { client } = await createTestServer({
      variables: { DATABASE_URL: `mysql://root@127.0.0.1:${await findFreePort()}/none` },
    });

    const { body } = await client.get('/health').expect(503);

    expect(body.error.code).toBe('service_unavailable');
  });

  it('compresses a large JSON response', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { credit: 'Credit '.repeat(200) });

    await server.client.get('/songs').expect('Content-Encoding', 'gzip');
  });

  it('answers an unknown path with a JSON error', async () => {
    const { client } = await createTestServer();

    const { body } = await client.get('/unknown').expect(404);

    expect(body.error).toEqual({ code: 'not_found', message: 'No route matches GET /unknown' });
  });
});
