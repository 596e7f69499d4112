import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { waitForPause } from '../support/player';
import { finishRound, getContinueButton, getOptions, readQuestion, startPractice } from '../support/practice';
import { captureScreen } from './capture-screen';
import { LANDSCAPE_PHONE } from './devices';

test('listening practice', async ({ page, api, t }) => {
  test.slow();
  const song = await findSong(api);
  await page.goto(`/song/${song.id}/practice`);
  const startButton = page.getByRole('button', { name: t('practice.intro.start') });
  await expect(startButton).toBeVisible();
  await captureScreen(page, 'practice-intro', { extraDevices: [LANDSCAPE_PHONE] });

  await startButton.click();
  await (await readQuestion(page, song, t)).incorrectOption.click();
  await captureScreen(page, 'practice-incorrect');

  await getContinueButton(page, t).click();
  await (await readQuestion(page, song, t)).correctOption.click();
  await getContinueButton(page, t).click();
  await captureScreen(page, 'practice-question', { extraDevices: [LANDSCAPE_PHONE] });

  await waitForPause(page);
  await (await readQuestion(page, song, t)).correctOption.click();
  await captureScreen(page, 'practice-correct');

  await getContinueButton(page, t).click();
  await finishRound(page, song, 1, t);
  await captureScreen(page, 'practice-result', { extraDevices: [LANDSCAPE_PHONE] });
});

test('listening practice in traditional characters with tone colours', async ({ page, api, t }) => {
  const song = await findSong(api);
  await page.goto('/settings');
  await page.getByRole('radio', { name: t('settings.script.traditional') }).click();
  await page.getByRole('switch', { name: t('settings.toneColors.label') }).click();
  await startPractice(page, song, t);
  await getOptions(page).first().click();
  await captureScreen(page, 'practice-tone-colors');
});

test('listening practice failures', async ({ page, api, t }) => {
  const song = await findSong(api);
  await page.route(apiUrl + song.audioUrl, (route) => route.abort());
  await startPractice(page, song, t);
  await expect(page.getByRole('alert').getByText(t('player.audioUnavailable'))).toBeVisible();
  await captureScreen(page, 'practice-audio-unavailable');

  await page.route(`${apiUrl}/songs/${song.id}/words`, (route) => route.fulfill({ json: { words: [] } }));
  await startPractice(page, song, t);
  await expect(page.getByText(t('practice.empty.title'))).toBeVisible();
  await captureScreen(page, 'practice-empty');
});

test('song words', async ({ page, api, t }) => {
  const song = await findSong(api);
  await signIn(page);
  await page.goto(`/song/${song.id}/words`);
  await expect(page.getByTestId('song-word').first()).toBeVisible();
  await captureScreen(page, 'song-words-no-level');

  await page.getByRole('button', { name: t('settings.level.label') }).click();
  await page
    .getByRole('dialog')
    .getByText(t('common.hskLevel', { level: 1 }))
    .click();
  await captureScreen(page, 'song-words');

  await page.getByRole('button', { name: /\(\d+\)$/ }).click();
  await page.getByTestId('song-word').first().hover();
  await page.mouse.wheel(0, 1500);
  await captureScreen(page, 'song-words-saved');
});

test('song words while loading and after a failure', async ({ page, api, t }) => {
  const song = await findSong(api);
  const wordsUrl = `${apiUrl}/songs/${song.id}/words`;
  await page.route(wordsUrl, () => undefined);
  await page.goto(`/song/${song.id}/words`);
  await expect(page.getByText(t('songWords.title'))).toBeVisible();
  await captureScreen(page, 'song-words-loading');

  await page.route(wordsUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'song-words-error');
});
