import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server.js';
import { users } from '../../db/schema/users.js';
import { setUserRole } from './user-records.js';

describe('PATCH /me', () => {
  it('saves the trimmed display name', async () => {
    const { client } = await (await createTestServer()).signIn();

    await client.patch('/me').send({ displayName: ' 𠮷田 Mei ' }).expect(200);

    expect((await client.get('/me')).body.displayName).toBe('𠮷田 Mei');
  });

  it.each(['  ', 'a'.repeat(41)])('rejects the display name %j', async (displayName) => {
    const { client } = await (await createTestServer()).signIn();

    await client.patch('/me').send({ displayName }).expect(400);
  });

  it('ignores role and adsRemoved', async () => {
    const { client } = await (await createTestServer()).signIn();

    await client.patch('/me').send({ displayName: 'Mei', role: 'editor', adsRemoved: true }).expect(200);

    expect((await client.get('/me')).body).toMatchObject({ role: 'learner', adsRemoved: false });
  });
});

describe('DELETE /me', () => {
  it('deletes this account and no other', async () => {
    const server = await createTestServer();
    const [deleted, other] = [await server.signIn(), await server.signIn()];

    await deleted.client.delete('/me').expect(204);

    await deleted.client.get('/me').expect(401);
    expect(await server.database.select({ id: users.id }).from(users)).toEqual([{ id: other.user.id }]);
  });

  it('cascades to every table with a user_id column, except purchases', async () => {
    const { database } = await createTestServer();

    const [rows] = await database.execute(sql`
      SELECT table_name AS tableName FROM information_schema.columns
      WHERE table_schema = DATABASE() AND column_name = 'user_id' AND table_name NOT IN (
        SELECT table_name FROM information_schema.referential_constraints
        WHERE constraint_schema = DATABASE() AND referenced_table_name = 'users' AND delete_rule = 'CASCADE')`);

    expect(rows).toEqual([{ tableName: 'purchases' }]);
  });
});

describe('setUserRole', () => {
  it('applies to a session that already exists', async () => {
    const server = await createTestServer();
    const { user, client } = await server.signIn();

    await setUserRole(server.database, user.email, 'editor');

    expect((await client.get('/me')).body.role).toBe('editor');
  });

  it('creates the account of an address that has never signed in', async () => {
    const { database } = await createTestServer();

    const result = await setUserRole(database, 'new@example.test', 'editor');

    expect(result.isNewUser).toBe(true);
    expect(await database.select().from(users)).toMatchObject([
      { email: 'new@example.test', role: 'editor' },
    ]);
  });
});
