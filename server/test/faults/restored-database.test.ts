import { escapeId } from 'mysql2';
import { describe, expect, it, vi } from 'vitest';

import { resetSyncCursors } from '../../src/features/sync/sync-service.js';
import { publishTestSong } from '../song-fixture.js';
import { createTestServer } from '../test-server.js';

/** Copies every table, and returns a function that restores the copy. */
async function backUpDatabase({ database }) {
  const connection = await database.$client.getConnection();
  const [tables] = await connection.query({ sql: 'SHOW TABLES', rowsAsArray: true });
  const tableNames = tables.map(([name]) => ({ table: escapeId(name), copy: escapeId(`copy_${name}`) }));
  for (const { table, copy } of tableNames) {
    await connection.query(`CREATE TEMPORARY TABLE ${copy} SELECT * FROM ${table}`);
  }

  return async function restoreDatabase() {
    await connection.query('SET foreign_key_checks = 0');
    for (const { table, copy } of tableNames) {
      await connection.query(`DELETE FROM ${table}`);
      await connection.query(`INSERT INTO ${table} SELECT * FROM ${copy}`);
    }
    connection.destroy();
  };
}

describe('after a backup is restored', () => {
  it('a running instance lists only the restored songs and those published since', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { id: 'kept' });
    const restoreDatabase = await backUpDatabase(server);
    await publishTestSong(server, { id: 'lost' });

    await restoreDatabase();
    await publishTestSong(server, { id: 'new' });

    expect((await server.client.get('/songs')).body.items.map(({ id }) => id)).toEqual(['new', 'kept']);
  });

  it('a running instance serves the restored lyrics', async () => {
    const server = await createTestServer();
    await publishTestSong(server, { id: 'song', lines: ['你好'] });
    const restoreDatabase = await backUpDatabase(server);
    await publishTestSong(server, { id: 'song', lines: ['再见'] });

    await restoreDatabase();

    await vi.waitFor(
      async () => expect((await server.client.get('/songs/song/lines')).body.lines[0].hanzi).toBe('你好'),
      { timeout: 30_000 },
    );
  });

  it('sync:reset makes a device replace its records, even if it sends an edit first', async () => {
    const server = await createTestServer();
    const { client } = await server.signIn();
    const restoreDatabase = await backUpDatabase(server);
    await client.post('/playlists').send({ name: 'Lost' });
    const { cursor } = (await client.get('/sync/changes')).body;

    await restoreDatabase();
    await resetSyncCursors(server.database, new Date());
    await client.post('/playlists').send({ name: 'New' });

    const { body } = await client.get('/sync/changes').query({ cursor });
    expect(body).toMatchObject({ isReset: true, playlists: [{ name: 'New' }] });
  });
});
