import { onTestFinished, vi } from 'vitest';

import { startSmtpInbox } from './smtp-inbox.js';
import { createTestServer } from './test-server.js';

export const EMAIL = 'mei@example.test';

/** A server that mails codes to a real SMTP inbox. `advanceSeconds` moves `Date`, which the rate limiter reads. */
export async function createAuthFixture(variables = {}) {
  const inbox = await startSmtpInbox();
  const server = await createTestServer({ variables: { SMTP_URL: inbox.url, ...variables } });
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());

  const requestCode = (body = {}, instance = server) =>
    instance.client.post('/auth/code/request').send({ email: EMAIL, ...body });
  const verifyCode = (body = {}, instance = server) =>
    instance.client
      .post('/auth/code/verify')
      .send({ email: EMAIL, code: inbox.getLatestCode(EMAIL), ...body });

  return {
    server,
    inbox,
    requestCode,
    verifyCode,
    getWrongCode: () => (inbox.getLatestCode(EMAIL) === '000000' ? '000001' : '000000'),
    advanceSeconds: (seconds) => vi.setSystemTime(Date.now() + seconds * 1000),
  };
}
