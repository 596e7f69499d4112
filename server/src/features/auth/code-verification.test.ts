import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createAuthFixture, EMAIL } from '../../../test/auth-fixture.js';

async function createSentCodeFixture() {
  const fixture = await createAuthFixture();
  await fixture.requestCode().expect(200);
  return fixture;
}

describe('POST /auth/code/verify', () => {
  it('creates a learner account and returns a token for it', async () => {
    const { server, verifyCode } = await createSentCodeFixture();

    const { body } = await verifyCode({ language: 'es' }).expect(200);

    expect(body.user).toMatchObject({ email: EMAIL, displayName: 'mei', role: 'learner', uiLanguage: 'es' });
    await server.createClient(body.token).get('/me').expect(200, body.user);
  });

  it('signs in to an existing account without changing it', async () => {
    const { server, verifyCode } = await createSentCodeFixture();
    const { user } = await server.signIn({ email: EMAIL, role: 'editor' });

    const { body } = await verifyCode({ language: 'es' }).expect(200);

    expect(body.user).toMatchObject({ id: user.id, role: 'editor', uiLanguage: 'en' });
  });

  it('reports the attempts that remain after a wrong code', async () => {
    const { verifyCode, getWrongCode } = await createSentCodeFixture();

    const { body } = await verifyCode({ code: getWrongCode() }).expect(400);

    expect(body.error).toMatchObject({ code: 'code_invalid', details: { remainingAttemptCount: 4 } });
  });

  it('counts every parallel wrong attempt, and then refuses the correct code', async () => {
    const { server, verifyCode, getWrongCode } = await createSentCodeFixture();
    const instances = [server, await server.startSecondInstance()];

    const responses = await Promise.all(
      range(20).map((index) => verifyCode({ code: getWrongCode() }, instances[index % 2])),
    );

    expect(countBy(responses, ({ body }) => body.error.code)).toEqual({
      code_invalid: 4,
      code_attempts_exceeded: 16,
    });
    await verifyCode().expect(429);
  });

  it('accepts a code once among parallel requests to two instances', async () => {
    const { server, verifyCode } = await createSentCodeFixture();
    const instances = [server, await server.startSecondInstance()];

    const responses = await Promise.all(range(10).map((index) => verifyCode({}, instances[index % 2])));

    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: 1, 400: 9 });
  });

  it('refuses a code after 10 minutes', async () => {
    const { verifyCode, advanceSeconds } = await createSentCodeFixture();
    advanceSeconds(600);

    const { body } = await verifyCode().expect(400);

    expect(body.error.code).toBe('code_expired');
  });

  it('refuses a code that was sent to another address', async () => {
    const { verifyCode } = await createSentCodeFixture();

    await verifyCode({ email: 'other@example.test' }).expect(400);
  });

  it('accepts a new code after the attempts on the previous one ran out', async () => {
    const { requestCode, verifyCode, getWrongCode, advanceSeconds } = await createSentCodeFixture();
    await Promise.all(range(5).map(() => verifyCode({ code: getWrongCode() })));
    advanceSeconds(60);

    await requestCode().expect(200);

    await verifyCode().expect(200);
  });
});
