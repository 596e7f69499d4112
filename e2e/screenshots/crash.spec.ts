import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture-screen';

test('crashed screen', async ({ page, t }) => {
  await signIn(page);
  await page.route(`${apiUrl}/requests?*`, (route) => route.fulfill({ json: { items: [null] } }));
  await page.goto('/request');
  await expect(page.getByText(t('crash.message'))).toBeVisible();
  await captureScreen(page, 'crash');
});
