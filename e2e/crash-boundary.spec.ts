import { signIn } from './support/accounts';
import { apiUrl } from './support/addresses';
import { expect, test } from './support/fixtures';

test('a screen that fails to render offers a way back', async ({ page }) => {
  await signIn(page);
  await page.route(`${apiUrl}/requests?*`, (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/');
  await page.getByRole('button', { name: 'Can’t find it? Request' }).click();

  await page.getByRole('button', { name: 'Leave this screen' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
