import express from 'express';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { startHttpServer } from '../../src/http/http-server.js';
import { startServerProcess } from '../server-process.js';
import { startSmtpInbox } from '../smtp-inbox.js';
import { createLineFixture } from '../song-fixture.js';

/** An AI provider that keeps its responses in `heldResponses` while `isHolding` is true. */
async function startAiProvider() {
  const provider = { url: '', isHolding: false, heldResponses: [] };
  const app = express().post('/chat/completions', (_request, response) => {
    const sendAnswer = () =>
      response.json({ choices: [{ finish_reason: 'stop', message: { content: 'Answer' } }] });
    if (provider.isHolding) provider.heldResponses.push(sendAnswer);
    else sendAnswer();
  });
  const server = await startHttpServer(app, 0, '127.0.0.1');
  onTestFinished(() => server.close());
  return Object.assign(provider, { url: `http://127.0.0.1:${server.port}` });
}

/** Runs the production entry in a process of its own until the current test ends. */
async function startProductionProcess(variables) {
  const serverProcess = await startServerProcess(['--import', 'tsx', 'src/main.ts'], variables);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  const createClient = (token) => supertest.agent(serverProcess.url).set('Authorization', `Bearer ${token}`);
  return { ...serverProcess, createClient };
}

/** A song and a learner, with `startProcess` for production processes on the same database. */
export async function createProcessFixture() {
  const inbox = await startSmtpInbox();
  const aiProvider = await startAiProvider();
  const fixture = await createLineFixture({ lines: ['我等你'] });
  const variables = {
    ...fixture.server.config,
    SMTP_URL: inbox.url,
    AI_BASE_URL: aiProvider.url,
    AI_MODEL: 'teacher-1',
  };
  return { ...fixture, inbox, aiProvider, startProcess: () => startProductionProcess(variables) };
}
