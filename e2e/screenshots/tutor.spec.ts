import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { askQuestion, consumeQuota, openLinePage } from '../support/tutor';
import { captureScreen } from './capture-screen';
import { LANDSCAPE_PHONE } from './devices';

test('grammar', async ({ page, context, api, t }) => {
  const { lines } = await findSong(api);
  await signIn(page);
  const pendingRoute = new Promise((resolve) => page.route(`${apiUrl}/grammar`, resolve, { times: 1 }));
  await openLinePage(page, 'grammar', lines[0]);
  const route = await pendingRoute;
  await captureScreen(page, 'grammar-loading');

  await route.fulfill({ status: 502, json: { error: { code: 'ai_failed' } } });
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'grammar-error');

  await context.setOffline(true);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'grammar-offline');

  await context.setOffline(false);
  await expect(page.getByTestId('reuse-example')).toHaveCount(2);
  await captureScreen(page, 'grammar', [LANDSCAPE_PHONE]);

  await page.getByTestId('reuse-example').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'grammar-parts');

  await page.getByRole('button', { name: t('reports.title') }).click();
  await captureScreen(page, 'report-sheet');
});

test('tutor', async ({ page, context, api, t }) => {
  const { lines } = await findSong(api);
  const account = await signIn(page);
  await consumeQuota(account, lines[1], 18);
  await openLinePage(page, 'tutor', lines[0]);
  await expect(page.getByText(t('tutor.introduction'))).toBeVisible();
  await captureScreen(page, 'tutor-empty');

  await page.getByRole('button', { name: t('tutor.suggestions.wordOrder') }).click();
  await expect(page.getByTestId('tutor-answer')).toHaveCount(1);
  await captureScreen(page, 'tutor', [LANDSCAPE_PHONE]);

  await page.getByRole('button', { name: t('reports.reportAnswer') }).click();
  await captureScreen(page, 'report-answer-sheet');
  await page.reload();

  await page.getByLabel(t('tutor.placeholder')).fill('为什么？'.repeat(130));
  await captureScreen(page, 'tutor-too-long');

  await askQuestion(page, '还 [fail]', t);
  await expect(page.getByText(t('errors.ai_failed'))).toBeVisible();
  await captureScreen(page, 'tutor-error');

  await context.setOffline(true);
  await captureScreen(page, 'tutor-offline');

  await context.setOffline(false);
  await askQuestion(page, '还?', t);
  await expect(page.getByText(t('errors.tutor_limit_reached'))).toBeVisible();
  await captureScreen(page, 'tutor-limit');
});

test('tutor, waiting for an answer', async ({ page, api, t }) => {
  await signIn(page);
  await page.route(`${apiUrl}/tutor`, () => undefined);
  await openLinePage(page, 'tutor', (await findSong(api)).lines[0]);
  await page.getByRole('button', { name: t('tutor.suggestions.wordOrder') }).click();
  await expect(page.getByLabel(t('tutor.thinking'))).toBeVisible();
  await captureScreen(page, 'tutor-pending');
});

test('tutor, on a removed line', async ({ page, api, t }) => {
  await openLinePage(page, 'tutor', { ...(await findSong(api)).lines[0], id: 'removed-line' });
  await expect(page.getByText(t('tutor.lineMissing'))).toBeVisible();
  await captureScreen(page, 'tutor-line-missing');
});

for (const screenName of ['grammar', 'tutor']) {
  test(`${screenName}, signed out`, async ({ page, api, t }) => {
    await openLinePage(page, screenName, (await findSong(api)).lines[0]);
    await expect(page.getByText(t('tutor.signedOutTitle'))).toBeVisible();
    await captureScreen(page, `${screenName}-signed-out`);
  });
}
