import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { closeSheet, getLyricLine, openSong, scrubTo, tapWord } from '../support/player';
import { captureScreen } from './capture-screen';
import { installMandarinVoice, LANDSCAPE_PHONE, TABLET } from './devices';

test('player and Word Sheet', async ({ page, api, t }) => {
  test.slow();
  const song = await findSong(api);
  await signIn(page);
  await installMandarinVoice(page);
  await openSong(page, song);
  await page.getByRole('button', { name: t('player.pause') }).click();
  await captureScreen(page, 'player-start');

  const sheet = await tapWord(page, song, '时间', t);
  await sheet.getByRole('button', { name: t('common.save') }).click();
  await captureScreen(page, 'word-sheet', { extraDevices: [LANDSCAPE_PHONE] });
  await captureScreen(page, 'word-sheet-end', { subject: sheet.getByText(t('dictionary.characters')) });
  await closeSheet(page);

  const line = song.lines[2];
  await page.waitForTimeout(3600);
  await scrubTo(page, song, (line.startMs + line.endMs) / 2, t);
  await captureScreen(page, 'player', { extraDevices: [TABLET, LANDSCAPE_PHONE] });

  await page.getByRole('button', { name: t('player.options') }).click();
  await captureScreen(page, 'player-options');
  await captureScreen(page, 'player-options-end', { subject: page.getByText(t('reports.reportLine')) });
  await page.getByRole('radio', { name: t('settings.lyricSize.large') }).click();
  await page.getByRole('radio', { name: t('settings.script.traditional') }).click();
  await page.getByRole('switch', { name: t('settings.toneColors.label') }).click();
  await closeSheet(page);
  await page.getByRole('switch', { name: t('player.loopLine') }).click();
  await captureScreen(page, 'player-tone-colors');
  await getLyricLine(page, line.index).getByRole('button', { name: '紅茶' }).click();
  await captureScreen(page, 'word-sheet-tone-colors');
  await closeSheet(page);

  await page.getByRole('button', { name: t('player.close') }).click();
  await captureScreen(page, 'now-playing-bar');
});

test('player and Word Sheet while loading', async ({ page, api, t }) => {
  const song = await findSong(api);
  const linesUrl = `${apiUrl}/songs/${song.id}/lines`;
  await page.route(linesUrl, () => undefined);
  await page.route(`${apiUrl}/songs/${song.id}/words`, () => undefined);
  await page.route(apiUrl + song.audioUrl, () => undefined);
  await page.goto(`/song/${song.id}`);
  await expect(page.getByText(t('player.buffering'))).toBeVisible();
  await captureScreen(page, 'player-loading');

  await page.unroute(linesUrl);
  await openSong(page, song);
  await tapWord(page, song, '城市', t);
  await captureScreen(page, 'word-sheet-loading');
});

test('player failures', async ({ page, api, t }) => {
  const song = await findSong(api);
  await page.route(apiUrl + song.audioUrl, (route) => route.abort());
  await openSong(page, song);
  await expect(page.getByText(t('player.audioUnavailable')).last()).toBeVisible();
  await captureScreen(page, 'player-audio-unavailable');

  await page.goto('/song/missing');
  await expect(page.getByText(t('player.songUnavailable'))).toBeVisible();
  await captureScreen(page, 'player-song-unavailable');
});

test('player without a connection', async ({ page, api, t }) => {
  const song = await findSong(api);
  const linesUrl = `${apiUrl}/songs/${song.id}/lines`;
  await page.route(linesUrl, (route) => route.abort());
  await page.route(`${apiUrl}/**/words{,/*}`, (route) => route.abort());
  await page.goto(`/song/${song.id}`);
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'player-offline');

  await page.unroute(linesUrl);
  await openSong(page, song);
  await page.getByRole('button', { name: t('player.pause') }).click();
  const sheet = await tapWord(page, song, '城市', t);
  await expect(sheet.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'word-sheet-offline');
});
