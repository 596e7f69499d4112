import { randomUUID } from 'node:crypto';

import { completeSignInScreen, createAccount, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';

async function sendRequest(page, title, artist) {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Artist' }).fill(artist);
  await page.getByRole('button', { name: 'Send request' }).click();
}

test('acceptance 10: the same song in another casing is one request with 2 voters', async ({
  page,
  secondDevice,
}) => {
  const title = `Little Luck ${randomUUID()}`;
  const [userA, userB, editor] = await Promise.all([
    signIn(page),
    signIn(secondDevice),
    createAccount({ role: 'editor' }),
  ]);
  await page.goto('/request');
  await sendRequest(page, title, 'Hebe Tien');
  await expect(page.getByText('Request sent')).toBeVisible();

  await secondDevice.goto('/request');
  await sendRequest(secondDevice, title.toUpperCase(), 'hebe tien');

  await expect(secondDevice.getByText('2 votes')).toBeVisible();
  const { items } = await (await editor.api.get('/editor/requests')).json();
  expect(items.filter((request) => request.title.toLowerCase() === title.toLowerCase())).toMatchObject([
    { voters: [userA.user.id, userB.user.id] },
  ]);
});

test('a failed search leads through a confirmed track and sign-in to a request', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Search songs').fill('tianmimi');
  await expect(page.getByText('No songs match')).toBeVisible();
  await page.getByRole('button', { name: 'Request', exact: true }).click();

  await page.getByRole('button', { name: '甜蜜蜜' }).click();
  await page.getByRole('button', { name: /Send request|Add my vote/ }).click();
  await completeSignInScreen(page);

  await expect(page.getByRole('button', { name: 'Withdraw 甜蜜蜜' })).toBeVisible();
});

test('leaving the form with typed text asks first', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Can’t find it? Request' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('From a drama');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
