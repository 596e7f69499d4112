import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { closeSheet } from '../support/player';
import { getVocabRow, gradeCard, saveSongWords } from '../support/vocabulary';
import { captureScreen } from './capture-screen';

test('without words', async ({ page, t }) => {
  await page.goto('/review');
  await expect(page.getByText(t('vocabulary.signedOut.title'))).toBeVisible();
  await captureScreen(page, 'review-signed-out');

  await page.goto('/vocabulary');
  await expect(page.getByText(t('vocabulary.signedOut.title'))).toBeVisible();
  await captureScreen(page, 'vocabulary-signed-out');

  await signIn(page);
  const heldRoutes = [];
  await page.route(`${apiUrl}/sync/**`, (route) => heldRoutes.push(route));
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'vocabulary-loading');

  await page.route(`${apiUrl}/sync/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'vocabulary-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('vocabulary.empty.title'))).toBeVisible();
  await captureScreen(page, 'vocabulary-empty');
});

test('with words', async ({ page, context, api, t }) => {
  const account = await signIn(page);
  await saveSongWords(account.api, await findSong(api, '送别'), 6);
  const song = await findSong(api);
  const tokens = await saveSongWords(account.api, song, 8);
  const { wordId, lineId } = song.lines.flatMap((line) => line.tokens).findLast((token) => token.wordId);
  for (let lookupIndex = 0; lookupIndex < 3; lookupIndex += 1) {
    await account.api.post('/lookups', { data: { wordId, sourceSongId: song.id, sourceLineId: lineId } });
  }
  await page.goto('/vocabulary');
  const row = getVocabRow(page, tokens.at(-1).text);
  await expect(row).toBeVisible();
  await captureScreen(page, 'vocabulary-full');

  await page.getByRole('button', { name: t('vocabulary.export.title') }).click();
  await captureScreen(page, 'vocabulary-export');
  await closeSheet(page);

  await context.setOffline(true);
  await row.click();
  await captureScreen(page, 'vocabulary-offline-word');
  await closeSheet(page);

  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText(t('vocabulary.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'vocabulary-no-match');
});

test('review', async ({ page, api, t }) => {
  const account = await signIn(page);
  await saveSongWords(account.api, await findSong(api), 8);
  await account.api.patch('/settings', { data: { newCardsPerDay: 5, showToneColors: true } });
  await page.goto('/vocabulary');
  await page.getByRole('button', { name: t('review.start'), exact: true }).click();
  await captureScreen(page, 'review-front');

  await gradeCard(page, t, 'again');
  await page.getByRole('button', { name: t('review.reveal') }).click();
  await captureScreen(page, 'review-back');

  await page.getByRole('button', { name: t('review.grades.good') }).click();
  for (const grade of ['good', 'good', 'easy']) await gradeCard(page, t, grade);
  await expect(page.getByRole('button', { name: t('review.learnMore') })).toBeVisible();
  await captureScreen(page, 'review-caught-up');

  await page.getByRole('button', { name: t('common.done') }).click();
  await captureScreen(page, 'vocabulary-caught-up');
});
