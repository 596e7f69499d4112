import { createHmac } from 'node:crypto';

import { completeSignInScreen, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';

const WEBHOOK_SECRET = 'development-only-purchase-webhook-secret';

/** Opens a song from the tabs without reloading, which would also refresh the account. */
async function expectBannerCount(page, expectedCount) {
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByTestId('song-card').first().click();
  await expect(page.getByRole('button', { name: 'Close player' })).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(expectedCount);
  await page.getByRole('button', { name: 'Close player' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function buyAdRemoval(page, storeOutcome) {
  await page.getByRole('button', { name: 'Remove ads' }).click();
  await page.getByRole('button', { name: storeOutcome }).click();
}

test('acceptance 11: a purchase hides ads, and restoring hides them on a second device', async ({
  page,
  secondDevice,
}) => {
  const { email } = await signIn(page);
  await signIn(secondDevice, { email });
  for (const device of [page, secondDevice]) {
    await device.goto('/');
    await expectBannerCount(device, 1);
  }

  await buyAdRemoval(page, 'Complete the purchase');
  await expect(page.getByText('Ads removed')).toBeVisible();
  await expectBannerCount(page, 0);

  await secondDevice.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(secondDevice.getByText('Ads removed')).toBeVisible();
  await expectBannerCount(secondDevice, 0);
});

test("a new account restores the purchase of the learner's deleted account", async ({ page }) => {
  const { email } = await signIn(page);
  await page.goto('/settings');
  await buyAdRemoval(page, 'Complete the purchase');
  await expect(page.getByText('Ads removed')).toBeVisible();
  await page.getByRole('button', { name: email }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByRole('button', { name: 'Remove ads' })).toBeVisible();

  await page.getByRole('button', { name: 'Restore purchase' }).click();
  await completeSignInScreen(page, email);

  await expect(page.getByText('Ads removed')).toBeVisible();
});

test('a receipt that the store does not confirm removes nothing', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');

  await buyAdRemoval(page, 'Return an unverifiable receipt');

  await expect(page.getByText('The store couldn’t confirm this purchase.')).toBeVisible();
  await expectBannerCount(page, 1);
});

test('a refund brings the ads back', async ({ page }) => {
  const { api } = await signIn(page);
  await page.goto('/settings');
  await buyAdRemoval(page, 'Complete the purchase');
  await expect(page.getByText('Ads removed')).toBeVisible();
  const { purchases } = await (await api.post('/purchases/restore')).json();
  const body = JSON.stringify({ ...purchases[0], status: 'refunded' });
  const signature = `sha256=${createHmac('sha256', WEBHOOK_SECRET).update(body).digest('hex')}`;

  await api.post('/purchases/webhook', {
    data: body,
    headers: { 'Content-Type': 'application/json', 'X-Tonelark-Signature': signature },
  });
  await page.reload();

  await expectBannerCount(page, 1);
});
