import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import express from 'express';

import { readDevelopmentConfig } from '../dev/development-config.js';
import { createDevelopmentDependencies } from '../dev/development-dependencies.js';
import { runDevelopmentServer } from '../dev/development-server.js';
import { runCommand } from '../src/cli/run-command.js';
import { dropDatabase } from '../src/db/database-server.js';
import { ApiError } from '../src/http/api-error.js';
import { startHttpServer } from '../src/http/http-server.js';
import { createFakeAiClient } from './fake-ai-client.js';
import { getTestDatabaseUrl } from './test-database-url.js';

/** Tests run in parallel, so a question asks for a failure by its text and not through shared state. */
const FAILURE_MARKER = '[fail]';

const previewDirectory = fileURLToPath(new URL('../../dev/dist', import.meta.url));
const mediaDirectory = fileURLToPath(new URL('../.local/e2e-media', import.meta.url));

function createAiClient() {
  const fakeClient = createFakeAiClient();
  return {
    ...fakeClient,
    answerQuestion(request) {
      if (request.question.includes(FAILURE_MARKER))
        throw new ApiError('ai_failed', 'The question asked for a failure');
      return fakeClient.answerQuestion(request);
    },
  };
}

// Serves the exported browser preview, and the development server on a newly seeded database.
await runCommand(async () => {
  const config = readDevelopmentConfig({
    PORT: process.env.PORT,
    DATABASE_URL: getTestDatabaseUrl('e2e'),
    MEDIA_DIRECTORY: mediaDirectory,
    TRUST_PROXY: '1',
  });
  await dropDatabase(config.DATABASE_URL);
  await rm(mediaDirectory, { recursive: true, force: true });

  const preview = express()
    .use(express.static(previewDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }));
  const previewServer = await startHttpServer(preview, Number(process.env.PREVIEW_PORT), '127.0.0.1');
  await runDevelopmentServer({ ...createDevelopmentDependencies(config), aiClient: createAiClient() });
  await previewServer.close();
});
