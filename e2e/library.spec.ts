import { apiUrl } from './support/addresses';
import { expect, findSong, test } from './support/fixtures';

const getSongCard = (page, title) => page.getByTestId('song-card').filter({ hasText: title });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('song-card').first()).toBeVisible();
});

for (const query of ['waiting for', '等你回來', 'deng ni hui lai']) {
  test(`finds a song by "${query}"`, async ({ page }) => {
    await page.getByRole('searchbox').fill(query);

    await expect(page.getByTestId('song-card')).toHaveText([/等你回来/]);
  });
}

test('finds a song by a line of its lyrics', async ({ page }) => {
  await page.getByRole('searchbox').fill('长亭外');

  await expect(page.getByTestId('song-card')).toHaveText([/送别/]);
});

test('shows "No songs match" for an unknown title', async ({ page }) => {
  await page.getByRole('searchbox').fill('no such title');

  await expect(page.getByRole('heading', { name: 'No songs match' })).toBeVisible();
});

test('sorts by the known share once a level is chosen', async ({ page }) => {
  await page.getByRole('button', { name: /Find songs at your level/ }).click();
  await page.getByRole('radio', { name: /HSK 2/ }).click();

  const sortedResponse = page.waitForResponse(/sort=known/);
  await page.getByRole('checkbox', { name: 'Easiest first' }).click();

  const [easiestSong] = (await (await sortedResponse).json()).items;
  const card = getSongCard(page, easiestSong.titleHanzi);
  await expect(card).toContainText(`You know ${easiestSong.knownPercent}%`);
  await expect(card).toBeInViewport();
});

test('searches the cached songs after a relaunch without a connection', async ({ page }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await page.getByRole('searchbox').fill('waiting for');

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByTestId('song-card')).toHaveText([/等你回来/]);
});

test('requests the audio without waiting for any API response', async ({ page, api }) => {
  const song = await findSong(api);
  await page.getByRole('searchbox').fill(song.titleHanzi);
  await expect(page.getByTestId('song-card')).toHaveCount(1);
  await page.route(`${apiUrl}/songs/**`, () => {});

  const audioResponse = page.waitForResponse(apiUrl + song.audioUrl);
  await getSongCard(page, song.titleHanzi).click();

  expect((await audioResponse).ok()).toBe(true);
});
