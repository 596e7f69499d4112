import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { migrateDatabase } from '../../src/db/migrations.js';
import { findFreePort } from '../free-port.js';
import { createTemporaryDirectory, createTestServer } from '../test-server.js';

const WAIT_OPTIONS = { timeout: 120_000, interval: 200 };
const MAX_EDITS_PER_LEARNER = 190;
const hasMysqld = spawnSync('mysqld', ['--version']).status === 0;

/** A MySQL server of this test's own, with the default durability settings. */
async function createMysqlServer() {
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  const options = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${join(directory, 'data')}`];
  await promisify(execFile)('mysqld', [...options, '--initialize-insecure']);

  let child;
  const start = () => {
    const networkOptions = [
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      '--mysqlx=OFF',
      `--socket=${join(directory, 'socket')}`,
    ];
    child = spawn('mysqld', [...options, ...networkOptions], { stdio: 'ignore' });
  };
  const kill = async () => child.kill('SIGKILL') && (await once(child, 'exit'));
  onTestFinished(kill);
  return { url: `mysql://root@127.0.0.1:${port}/tonelark`, start, kill };
}

describe.skipIf(!hasMysqld)('MySQL killed and restarted under load', () => {
  it('loses no acknowledged edit, and answers 503 until MySQL is back', { timeout: 300_000 }, async () => {
    const mysql = await createMysqlServer();
    mysql.start();
    await vi.waitFor(() => migrateDatabase(mysql.url), WAIT_OPTIONS);
    const server = await createTestServer({ variables: { DATABASE_URL: mysql.url } });
    const learners = await Promise.all(
      range(4).map(async () => ({ ...(await server.signIn()), acknowledgedIds: [] })),
    );
    const statuses = [];
    let isRunning = true;
    const load = Promise.all(
      learners.map(async ({ client, acknowledgedIds }) => {
        while (isRunning && acknowledgedIds.length < MAX_EDITS_PER_LEARNER) {
          const { status, body } = await client.post('/playlists').send({ name: 'List' });
          statuses.push(status);
          if (status === 201) acknowledgedIds.push(body.id);
          else await delay(50);
        }
      }),
    );
    await vi.waitUntil(() => statuses.length > 20, { ...WAIT_OPTIONS, interval: 10 });

    await mysql.kill();
    await vi.waitUntil(() => statuses.at(-1) === 503, WAIT_OPTIONS);
    mysql.start();
    await vi.waitUntil(() => statuses.at(-1) === 201, WAIT_OPTIONS);
    isRunning = false;
    await load;

    expect(new Set(statuses)).toEqual(new Set([201, 503]));
    for (const { client, acknowledgedIds } of learners) {
      const { body } = await client.get('/playlists');
      expect(body.items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
    }
  });
});
