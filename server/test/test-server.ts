import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express from 'express';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { readDevelopmentConfig } from '../dev/development-config.js';
import { createApp } from '../src/app.js';
import { users } from '../src/db/schema/users.js';
import { createDependencies } from '../src/dependencies.js';
import { startHttpServer } from '../src/http/http-server.js';
import { createLogger } from '../src/logger.js';
import { createServices } from '../src/services.js';
import { testAnnotator } from './dictionary-fixture.js';
import { createFakeAiClient } from './fake-ai-client.js';
import { responseValidator } from './response-validator.js';
import { resetTestDatabase } from './test-database.js';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'tonelark-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

function createTestClock() {
  let fixedTime = null;
  return {
    getCurrentTime: () => new Date(fixedTime ?? Date.now()),
    setTime: (time) => (fixedTime = new Date(time).getTime()),
    advanceTime: (durationMs) => (fixedTime = (fixedTime ?? Date.now()) + durationMs),
  };
}

async function startInstance(config, clock, dependencyOverrides) {
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const dependencies = {
    ...createDependencies(config, logger),
    annotator: testAnnotator,
    getCurrentTime: clock.getCurrentTime,
    ...dependencyOverrides,
  };
  const services = createServices(dependencies);
  const app = express().use(responseValidator, createApp(dependencies, services));
  const httpServer = await startHttpServer(app, 0, '127.0.0.1');
  onTestFinished(async ({ task }) => {
    await httpServer.close();
    await dependencies.lyricParser.close();
    await dependencies.database.$client.end();
    if (task.result?.state === 'fail')
      console.error(logLines.filter((line) => line.includes('"err"')).join(''));
  });

  const url = `http://127.0.0.1:${httpServer.port}`;
  const createClient = (token) => supertest.agent(url).set('Authorization', `Bearer ${token}`);

  /** Inserts a user, such as `{ role: 'editor' }`, and returns a client that sends their token. */
  async function signIn(userFields = {}) {
    const id = randomUUID();
    const user = {
      id,
      email: `${id}@example.test`,
      displayName: 'Test',
      createdAt: clock.getCurrentTime(),
      ...userFields,
    };
    await dependencies.database.insert(users).values(user);
    const token = await services.sessionService.createSession(user.id);
    return { user, token, client: createClient(token) };
  }

  return {
    ...dependencies,
    dependencies,
    services,
    url,
    clock,
    logLines,
    client: supertest.agent(url),
    createClient,
    signIn,
    /** Starts another instance on the same database, media directory and clock. */
    startSecondInstance: () => startInstance(config, clock, dependencyOverrides),
  };
}

/** Serves the real app over HTTP on an empty MySQL database until the current test ends. */
export async function createTestServer({ variables = {}, dependencies = {} } = {}) {
  const config = readDevelopmentConfig({
    DATABASE_URL: await resetTestDatabase(),
    MEDIA_DIRECTORY: await createTemporaryDirectory(),
    ...variables,
  });
  return startInstance(config, createTestClock(), { aiClient: createFakeAiClient(), ...dependencies });
}
