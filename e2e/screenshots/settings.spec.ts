import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture-screen';

test('settings', async ({ page, t }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: t('common.tabs.settings') })).toBeVisible();
  await captureScreen(page, 'settings');

  const lastRow = page.getByRole('button', { name: t('settings.about') });
  await captureScreen(page, 'settings-end', { subject: lastRow });
  await lastRow.evaluate((row) => row.scrollIntoView());
  const rowBox = await lastRow.boundingBox();
  expect(rowBox.y + rowBox.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
});

test('about', async ({ page, t }) => {
  await page.goto('/about');
  await expect(page.getByText(t('about.tagline'))).toBeVisible();
  await captureScreen(page, 'about');
});

test('unknown link', async ({ page, t }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
  await captureScreen(page, 'not-found');
});
