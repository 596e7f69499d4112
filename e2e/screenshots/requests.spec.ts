import { randomUUID } from 'node:crypto';

import { limits } from '../../src/lib/api/limits.generated';
import { createAccount, signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { captureScreen } from './capture-screen';

test('request form', async ({ page, context, t }) => {
  await page.goto('/request');
  await page.getByRole('button', { name: t('requests.send') }).click();
  await captureScreen(page, 'request-invalid-signed-out');

  await page.goto('/request?title=yue');
  await expect(page.getByText(t('requests.matches'))).toBeVisible();
  await captureScreen(page, 'request-matches');

  await page.getByRole('button', { name: '月亮代表我的心' }).click();
  await expect(page.getByText(t('requests.matchConfirmed'))).toBeVisible();
  await captureScreen(page, 'request-confirmed');

  await context.setOffline(true);
  await captureScreen(page, 'request-offline');
});

test('past requests', async ({ page, t }) => {
  const [{ api }, editor] = await Promise.all([signIn(page), createAccount({ role: 'editor' })]);
  const requestSong = async (title, artist) =>
    (await api.post('/requests', { data: { title, artist } })).json();
  const song = await findSong(api);
  await requestSong('晴天', '周杰伦');
  await editor.api.post(`/editor/requests/${(await requestSong('小幸运', '田馥甄')).id}/accept`);
  await editor.api.post(`/editor/requests/${(await requestSong('海阔天空', 'Beyond')).id}/reject`, {
    data: { reason: 'This song is in Cantonese, and the library is Mandarin only.' },
  });
  await requestSong(song.titleHanzi, song.artist);

  await page.goto('/request');
  await captureScreen(page, 'request-history', { subject: page.getByText('晴天') });

  await page.getByRole('button', { name: t('requests.withdrawLabel', { title: '晴天' }) }).click();
  await captureScreen(page, 'request-withdraw');
});

test('past requests, loading and failed', async ({ page, t }) => {
  await signIn(page);
  const pendingRoute = new Promise((resolve) => page.route(`${apiUrl}/requests?*`, resolve, { times: 1 }));
  await page.goto('/request');
  const route = await pendingRoute;
  await captureScreen(page, 'request-loading', { subject: page.getByRole('progressbar') });

  await route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } });
  await captureScreen(page, 'request-error', {
    subject: page.getByRole('button', { name: t('common.retry') }),
  });
});

test('request limit', async ({ page, t }) => {
  const { api } = await signIn(page);
  await page.goto('/request');
  await captureScreen(page, 'request-empty', { subject: page.getByText(t('requests.emptyMessage')) });

  for (let requestIndex = 0; requestIndex < limits.openRequests; requestIndex += 1) {
    await api.post('/requests', { data: { title: `晚风 ${randomUUID().slice(0, 8)}`, artist: '陈晨' } });
  }
  await page.reload();
  await captureScreen(page, 'request-limit', {
    subject: page.getByText(t('requests.limitReached', { openCount: limits.openRequests })),
  });
});
