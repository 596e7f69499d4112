import {
  completeSignInScreen,
  createAccount,
  createEmail,
  readCode,
  signIn,
  submitEmail,
} from './support/accounts';
import { expect, test } from './support/fixtures';

test('a learner signs in with an emailed code and stays signed in after a relaunch', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign in' }).click();

  const email = await completeSignInScreen(page);
  await expect(page).toHaveURL('/settings');
  await page.reload();

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a wrong code is explained, and the right one still works', async ({ page }) => {
  const email = createEmail();
  await page.goto('/sign-in');
  await submitEmail(page, email);
  const code = await readCode(email);
  const codeInput = page.getByRole('textbox', { name: '6-digit code' });

  await codeInput.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await codeInput.pressSequentially(code);

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('a save that meets a 401 completes after signing in again', async ({ page }) => {
  const { email, api } = await signIn(page);
  await page.goto('/account', { waitUntil: 'networkidle' });
  await page.getByRole('textbox', { name: 'Display name' }).fill('小美');
  await api.post('/auth/sign-out');

  await page.getByRole('button', { name: 'Save' }).click();
  await completeSignInScreen(page, email);

  await expect(page.getByText('Name saved')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('小美');
});

test('a launch with a revoked token prompts for sign-in', async ({ page }) => {
  const { email, api } = await signIn(page);
  await api.post('/auth/sign-out');

  await page.goto('/');

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('signing out revokes the token', async ({ page }) => {
  const { email, api } = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: email }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(async () => (await api.get('/me')).status()).toBe(401);
});

test('after deleting the account, the same address starts a new one', async ({ page }) => {
  const { email, user } = await signIn(page);
  await page.goto('/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect((await createAccount({ email })).user.id).not.toBe(user.id);
});
