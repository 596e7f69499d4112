import { expect, findSong, test } from './support/fixtures';

const SONG_WITHOUT_SPANISH = '周末不加班';

test('acceptance 12: Español switches the labels, and a song without Spanish shows English', async ({
  page,
  api,
}) => {
  const song = await findSong(api, SONG_WITHOUT_SPANISH);
  expect(song.lines[0].translationEs).toBeNull();
  await page.goto('/settings');

  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.getByRole('tab', { name: 'Biblioteca' }).click();
  await page.getByRole('searchbox', { name: 'Buscar canciones' }).fill(song.titleHanzi);
  await page.getByTestId('song-card').filter({ hasText: song.titleHanzi }).click();
  await expect(page.getByText(song.lines[0].translationEn).first()).toBeVisible();
});

test('shows Spanish translations in a song that has them', async ({ page, api }) => {
  const song = await findSong(api);
  await page.goto('/settings');

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto(`/song/${song.id}`);

  await expect(page.getByText(song.lines[0].translationEs).first()).toBeVisible();
});

test('keeps the chosen theme after a relaunch', async ({ page }) => {
  await page.goto('/settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('a double tap opens a screen once', async ({ page, t }) => {
  await page.goto('/settings');

  await page.getByRole('button', { name: t('settings.about') }).evaluate((row) => {
    row.click();
    row.click();
  });
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
