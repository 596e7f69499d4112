import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server.js';
import { sessions } from '../../db/schema/users.js';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('sessions', () => {
  it('does not store the token itself', async () => {
    const server = await createTestServer();

    const { token } = await server.signIn();

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('expires after 180 days without use', async () => {
    const server = await createTestServer();
    const { client } = await server.signIn();

    server.clock.advanceTime(181 * DAY_MS);

    await client.get('/me').expect(401);
  });

  it('stays valid while it is used', async () => {
    const server = await createTestServer();
    const { client } = await server.signIn();

    server.clock.advanceTime(170 * DAY_MS);
    await client.get('/me').expect(200);
    server.clock.advanceTime(170 * DAY_MS);

    await client.get('/me').expect(200);
  });

  it('ends at sign-out on that device only', async () => {
    const server = await createTestServer();
    const { user, client } = await server.signIn();
    const secondDevice = server.createClient(await server.services.sessionService.createSession(user.id));

    await client.post('/auth/sign-out').expect(204);

    await client.get('/me').expect(401);
    await secondDevice.get('/me').expect(200);
  });
});
