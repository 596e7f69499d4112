import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { askQuestion, consumeQuota, openLinePage } from '../support/tutor';
import { captureScreen } from './capture-screen';
import { LANDSCAPE_PHONE } from './devices';

/** Model-written, in the shape of a provider's answer. */
const BREAKDOWN_BY_LANGUAGE = {
  en: {
    pattern: '不管 + question word',
    summary: '不管 opens a condition that changes nothing, and 得 links 走 to how it is done.',
    parts: [
      ['不管', 'Conjunction', 'no matter'],
      ['时间', 'Subject', 'time'],
      ['走得', 'Verb + 得', 'goes'],
      ['多快', 'Complement', 'how fast'],
    ],
  },
  es: {
    pattern: '不管 + interrogativo',
    summary: '不管 abre una condición que no cambia nada, y 得 une 走 con el modo en que ocurre.',
    parts: [
      ['不管', 'Conjunción', 'no importa'],
      ['时间', 'Sujeto', 'el tiempo'],
      ['走得', 'Verbo + 得', 'pase'],
      ['多快', 'Complemento', 'lo rápido que'],
    ],
  },
};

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
  await captureScreen(page, 'grammar', { extraDevices: [LANDSCAPE_PHONE] });

  await captureScreen(page, 'grammar-parts', { subject: page.getByTestId('reuse-example').last() });

  await page.getByRole('button', { name: t('reports.title') }).click();
  await captureScreen(page, 'report-sheet');
});

test('grammar, with a full breakdown', async ({ page, api, t }) => {
  const line = (await findSong(api)).lines.find(({ hanzi }) => hanzi === '不管时间走得多快');
  const { parts, ...texts } = BREAKDOWN_BY_LANGUAGE[test.info().project.name];
  await signIn(page);
  await page.route(`${apiUrl}/grammar`, async (route) => {
    const sampleBreakdown = await (await route.fetch()).json();
    const annotatedParts = parts.map(([segment, role, gloss]) => {
      const tokens = line.tokens.filter(({ text }) => segment.includes(text));
      return { segment, role, gloss, tokens, pinyin: tokens.map(({ pinyin }) => pinyin).join(' ') };
    });
    await route.fulfill({ json: { ...sampleBreakdown, ...texts, parts: annotatedParts } });
  });
  await openLinePage(page, 'grammar', line);
  await expect(page.getByText(t('grammar.parts'), { exact: true })).toBeVisible();
  await captureScreen(page, 'grammar-full', { subject: page.getByTestId('grammar-part').first() });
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
  await captureScreen(page, 'tutor', { extraDevices: [LANDSCAPE_PHONE] });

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
