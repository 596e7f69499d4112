import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { mockChangeFeed } from '../support/change-feed';
import { expect, findSong, test } from '../support/fixtures';
import { closeSheet } from '../support/player';
import { getVocabRow, gradeCard, listSavedEntries, saveSongWords } from '../support/vocabulary';
import { captureScreen } from './capture-screen';
import { LANDSCAPE_PHONE } from './devices';

const LONG_WORDS = [
  [
    '不到长城非好汉',
    'bù dào cháng chéng fēi hǎo hàn',
    [4, 4, 2, 2, 1, 3, 4],
    null,
    'until you reach the Great Wall, you are not a proper person (idiom); to overcome difficulties before reaching the goal',
  ],
  ['装腔作势', 'zhuāng qiāng zuò shì', [1, 1, 4, 4], 6, 'to put on airs'],
  ['图书馆', 'tú shū guǎn', [2, 1, 3], 3, 'library'],
];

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

test('long words', async ({ page, api, t }) => {
  const account = await signIn(page);
  await saveSongWords(account.api, await findSong(api), 1);
  const [entry] = await listSavedEntries(account.api);
  const vocabEntries = LONG_WORDS.map(([hanzi, pinyin, tones, hskLevel, meaning], index) => ({
    ...entry,
    id: `word-${index}`,
    wordId: `word-${index}`,
    word: {
      ...entry.word,
      hanzi,
      traditional: hanzi,
      pinyin,
      tones,
      hskLevel,
      meaningsEn: [meaning],
      meaningsEs: [],
    },
  }));
  await mockChangeFeed(page, { vocabEntries });
  await page.goto('/vocabulary');
  await expect(page.getByTestId('vocab-row')).toHaveCount(LONG_WORDS.length);
  await captureScreen(page, 'vocabulary-long-words');

  await page.getByRole('button', { name: t('review.start'), exact: true }).click();
  await page.getByRole('button', { name: t('review.reveal') }).click();
  await captureScreen(page, 'review-long-word');
});

test('review', async ({ page, api, t }) => {
  const account = await signIn(page);
  await saveSongWords(account.api, await findSong(api), 8);
  await account.api.patch('/settings', { data: { newCardsPerDay: 5, showToneColors: true } });
  await page.goto('/vocabulary');
  await page.getByRole('button', { name: t('review.start'), exact: true }).click();
  await captureScreen(page, 'review-front', { extraDevices: [LANDSCAPE_PHONE] });

  await gradeCard(page, t, 'again');
  await page.getByRole('button', { name: t('review.reveal') }).click();
  await captureScreen(page, 'review-back', { extraDevices: [LANDSCAPE_PHONE] });

  await page.route(`${apiUrl}/vocab/*`, (route) => route.abort());
  await page.getByRole('button', { name: t('review.grades.good') }).click();
  for (const grade of ['good', 'good', 'easy']) await gradeCard(page, t, grade);
  await expect(page.getByRole('button', { name: t('review.learnMore') })).toBeVisible();
  await captureScreen(page, 'review-caught-up');

  await page.getByRole('button', { name: t('common.done') }).click();
  await captureScreen(page, 'vocabulary-unsent');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeHidden();
  await captureScreen(page, 'vocabulary-caught-up');
});
