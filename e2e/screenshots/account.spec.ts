import { createEmail, readCode, signIn, submitEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture-screen';

test('sign-in', async ({ page, context, t }) => {
  const email = createEmail();
  await page.goto('/sign-in');
  await expect(page.getByText(t('signIn.emailTitle'))).toBeVisible();
  await captureScreen(page, 'sign-in-email');

  await submitEmail(page, email, t);
  const codeInput = page.getByRole('textbox', { name: t('signIn.code') });
  await codeInput.fill('481');
  await captureScreen(page, 'sign-in-code');

  await codeInput.fill((await readCode(email)) === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');

  await page.getByRole('button', { name: t('signIn.changeEmail') }).click();
  await submitEmail(page, email, t);
  await expect(page.getByRole('button', { name: t('signIn.enterCode') })).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'sign-in-rate-limited-offline');
});

test('account', async ({ page, t }) => {
  const { email } = await signIn(page, { role: 'editor' });
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
  await captureScreen(page, 'account-settings-row');

  await page.getByRole('button', { name: email }).click();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: t('account.delete') }).click();
  await captureScreen(page, 'account-delete');
});

test('account, offline with unsent edits', async ({ page, context, t }) => {
  const { email } = await signIn(page);
  await page.goto('/settings');
  await expect(page.getByText(email)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await page.getByRole('switch', { name: t('settings.toneColors.label') }).click();
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('textbox', { name: t('account.displayName') }).fill('小美');
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'account-name-offline');

  await page.getByRole('button', { name: t('account.signOut') }).click();
  await expect(page.getByText(t('account.unsentTitle'))).toBeVisible();
  await captureScreen(page, 'account-unsent-edits');
});

test('account, after the session expired', async ({ page, t }) => {
  const { api } = await signIn(page);
  await api.post('/auth/sign-out');
  await page.goto('/account');
  await expect(page.getByText(t('signIn.sessionExpired'))).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');

  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('button', { name: t('signIn.title') })).toBeVisible();
  await captureScreen(page, 'account-signed-out');
});

test('ad removal', async ({ page, t }) => {
  await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: t('ads.remove') }).click();
  await expect(page.getByTestId('store-outcome-completed')).toBeVisible();
  await captureScreen(page, 'ads-test-store');

  await page.getByTestId('store-outcome-completed').click();
  await expect(page.getByText(t('ads.removed'))).toBeVisible();
  await captureScreen(page, 'ads-removed', { subject: page.getByText(t('ads.removed')) });
});
