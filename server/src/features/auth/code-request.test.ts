import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createAuthFixture, EMAIL } from '../../../test/auth-fixture.js';
import { startSmtpInbox } from '../../../test/smtp-inbox.js';
import { createTestServer } from '../../../test/test-server.js';
import { rateLimits } from '../../db/schema/rate-limits.js';
import { signInCodes } from '../../db/schema/sign-in-codes.js';
import { createSmtpMailer } from '../../integrations/mailer.js';

describe('POST /auth/code/request', () => {
  it('mails a 6-digit code to the trimmed, lower-cased address', async () => {
    const { inbox, requestCode } = await createAuthFixture();

    await requestCode({ email: '  Mei@Example.TEST ' }).expect(200);

    expect(inbox.messages).toMatchObject([
      { to: { text: EMAIL }, subject: expect.stringMatching(/^\d{6} is your Tonelark code$/) },
    ]);
  });

  it("writes the email in the learner's language", async () => {
    const { inbox, requestCode } = await createAuthFixture();

    await requestCode({ language: 'es' }).expect(200);

    expect(inbox.messages[0].text).toContain('Escribe este código');
  });

  it('gives the same reply whether or not the account exists', async () => {
    const { server, requestCode } = await createAuthFixture();
    await server.signIn({ email: EMAIL });

    const existing = await requestCode().expect(200);
    const unknown = await requestCode({ email: 'new@example.test' }).expect(200);

    expect(unknown.body).toEqual(existing.body);
  });

  it.each([
    '',
    'mei',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b',
    `${'a'.repeat(250)}@b.test`,
  ])('rejects the address %j', async (email) => {
    const { requestCode } = await createAuthFixture();

    const { body } = await requestCode({ email }).expect(400);

    expect(body.error.message).toContain('body.email');
  });

  it('stores and logs neither the code nor the address', async () => {
    const { server, inbox, requestCode } = await createAuthFixture();

    await requestCode().expect(200);

    const rows = [
      await server.database.select().from(signInCodes),
      await server.database.select().from(rateLimits),
    ];
    expect(JSON.stringify([rows, server.logLines])).not.toContain(EMAIL);
    expect(JSON.stringify(rows)).not.toContain(`"${inbox.getLatestCode(EMAIL)}"`);
  });
});

describe('send limits', () => {
  it('refuses a resend within 60 s and reports the remaining time', async () => {
    const { requestCode, advanceSeconds } = await createAuthFixture();
    await requestCode().expect(200);
    advanceSeconds(45);

    const { body } = await requestCode().expect(429);

    expect(body.error).toMatchObject({ code: 'rate_limited', details: { retryAfterSeconds: 15 } });
  });

  it('sends again at once after the previous code was used', async () => {
    const { requestCode, verifyCode } = await createAuthFixture();
    await requestCode().expect(200);
    await verifyCode().expect(200);

    await requestCode().expect(200);
  });

  it('allows 5 sends an hour per address', async () => {
    const { requestCode, advanceSeconds } = await createAuthFixture();
    for (let sendIndex = 0; sendIndex < 5; sendIndex++) {
      await requestCode().expect(200);
      advanceSeconds(60);
    }

    const { body } = await requestCode().expect(429);
    advanceSeconds(body.error.details.retryAfterSeconds);

    await requestCode().expect(200);
  });

  it('sends one email for 20 parallel requests to two instances', async () => {
    const { server, inbox, requestCode } = await createAuthFixture();
    const instances = [server, await server.startSecondInstance()];

    const responses = await Promise.all(range(20).map((index) => requestCode({}, instances[index % 2])));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 429: 19 });
    expect(inbox.messages).toHaveLength(1);
  });

  it('allows 60 sends an hour per network, across instances', async () => {
    const { server, requestCode } = await createAuthFixture({ TRUST_PROXY: '1' });
    const instances = [server, await server.startSecondInstance()];

    const responses = await Promise.all(
      range(65).map((index) =>
        requestCode({ email: `learner${index}@example.test` }, instances[index % 2]).set(
          'X-Forwarded-For',
          `2001:db8::${index}`,
        ),
      ),
    );

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 60, 429: 5 });
    await requestCode().set('X-Forwarded-For', '2001:db8:0:1::1').expect(200);
  });
});

describe('SMTP failures', () => {
  it('does not count failed sends toward the limits', async () => {
    const { inbox, requestCode } = await createAuthFixture();
    inbox.behavior = 'refuse-connection';
    for (let sendIndex = 0; sendIndex < 6; sendIndex++) await requestCode().expect(503);
    inbox.behavior = 'accept';

    await requestCode().expect(200);
  });

  it('keeps the delivered code valid when a resend fails', async () => {
    const { inbox, requestCode, verifyCode, advanceSeconds } = await createAuthFixture();
    await requestCode().expect(200);
    advanceSeconds(60);
    inbox.behavior = 'refuse-connection';

    await requestCode().expect(503);

    await verifyCode().expect(200);
  });

  it('reports an address that the SMTP server rejects', async () => {
    const { inbox, requestCode } = await createAuthFixture();
    inbox.behavior = 'reject-recipient';

    const { body } = await requestCode().expect(422);

    expect(body.error.code).toBe('email_rejected');
  });

  it('answers mail_unavailable when the SMTP server hangs', async () => {
    const inbox = await startSmtpInbox();
    inbox.behavior = 'hang';
    const mailer = createSmtpMailer(inbox.url, 'hello@example.test', 200);
    const { client } = await createTestServer({ dependencies: { mailer } });

    const { body } = await client.post('/auth/code/request').send({ email: EMAIL }).expect(503);

    expect(body.error.code).toBe('mail_unavailable');
  });
});
