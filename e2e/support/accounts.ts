import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { request } from '@playwright/test';

import { apiUrl, inboxUrl } from './addresses';
import { createTranslate, expect } from './fixtures';

const serverDirectory = resolve(__dirname, '../../server');
const databaseUrl = `${process.env.TEST_DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/tonelark_test'}_e2e`;

export function createEmail() {
  return `learner-${randomUUID().slice(0, 8)}@example.test`;
}

/** The server trusts one proxy here, so each sign-in gets a network, and with it a send limit, of its own. */
function createNetworkHeaders() {
  return { 'X-Forwarded-For': `10.${randomBytes(3).join('.')}` };
}

/** Returns the code in the newest email to `email`, and deletes that email. */
export async function readCode(email) {
  let message;
  await expect(async () => {
    const { items } = await (
      await fetch(`${inboxUrl}/api/email/summary?${new URLSearchParams({ search: email })}`)
    ).json();
    [message] = items;
    expect(message, `an email to ${email}`).toBeDefined();
  }).toPass({ timeout: 20_000 });
  await fetch(`${inboxUrl}/api/email/${message.id}`, { method: 'DELETE' });
  return message.subject.match(/\d{6}/)[0];
}

function setRole(email, role) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/cli/set-role.ts', email, role], {
    cwd: serverDirectory,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

/** Signs in over HTTP with an emailed code. `api` calls the server as that user. */
export async function createAccount({ email = createEmail(), role = undefined, language = 'en' } = {}) {
  if (role) await setRole(email, role);

  const signedOutApi = await request.newContext({
    baseURL: apiUrl,
    extraHTTPHeaders: createNetworkHeaders(),
  });
  await expect(await signedOutApi.post('/auth/code/request', { data: { email } })).toBeOK();
  const response = await signedOutApi.post('/auth/code/verify', {
    data: { email, language, code: await readCode(email) },
  });
  await expect(response).toBeOK();
  const { token, user } = await response.json();
  await signedOutApi.dispose();

  const api = await request.newContext({
    baseURL: apiUrl,
    extraHTTPHeaders: { Authorization: `Bearer ${token}` },
  });
  return { email, token, user, api };
}

/** Makes `page` start signed in. Call it before the first `goto`; pass `email` for an account's second device. */
export async function signIn(page, options = {}) {
  const language = await page.evaluate(() => navigator.language.slice(0, 2));
  const { token, user, ...account } = await createAccount({ language, ...options });
  await page.addInitScript(
    (session) => {
      // Runs on every load, and must not undo a sign-out.
      if (localStorage.getItem(session.token)) return;
      localStorage.setItem(session.token, 'installed');
      localStorage.setItem('tonelark-preview-token', session.token);
      localStorage.setItem('tonelark:v1:session-user', JSON.stringify(session.user));
    },
    { token, user },
  );
  return { token, user, ...account };
}

export async function submitEmail(page, email, t = createTranslate('en')) {
  await page.route(`${apiUrl}/auth/code/request`, (route) =>
    route.continue({ headers: { ...route.request().headers(), ...createNetworkHeaders() } }),
  );
  await page.getByRole('textbox', { name: t('signIn.email') }).fill(email);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
}

/** Fills in the sign-in screen that is open on `page`. */
export async function completeSignInScreen(page, email = createEmail(), t = createTranslate('en')) {
  await submitEmail(page, email, t);
  const codeInput = page.getByRole('textbox', { name: t('signIn.code') });
  await codeInput.fill(await readCode(email));
  await expect(codeInput).toBeHidden();
  return email;
}
