import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { captureScreen } from './capture-screen';
import { LANDSCAPE_PHONE, TABLET } from './devices';

const SONG_LIST_URL = `${apiUrl}/songs?*`;

async function openLibrary(page) {
  await page.goto('/');
  await expect(page.getByTestId('song-card').first()).toBeVisible();
}

test('library', async ({ page }) => {
  await openLibrary(page);
  await captureScreen(page, 'library', { extraDevices: [TABLET, LANDSCAPE_PHONE] });
});

test('library with a level and a song playing', async ({ page, t }) => {
  await openLibrary(page);
  await page.getByRole('button', { name: t('library.levelPrompt.title') }).click();
  await captureScreen(page, 'library-level-sheet');

  await page.getByRole('radio', { name: 'HSK 3' }).click();
  await page.getByRole('checkbox', { name: t('library.sortByKnown') }).click();
  await page.getByTestId('song-card').first().click();

  await page.getByRole('button', { name: t('player.close') }).click();
  await captureScreen(page, 'library-playing');
});

test('library without a match', async ({ page, t }) => {
  await openLibrary(page);
  await page.getByRole('searchbox').fill('no such title');
  await expect(page.getByText(t('library.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'library-no-match');
});

test('library offline', async ({ page, t }) => {
  await openLibrary(page);
  await page.route(SONG_LIST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('library.offline'))).toBeVisible();
  await captureScreen(page, 'library-offline');
});

test('library loading', async ({ page }) => {
  await page.route(SONG_LIST_URL, () => {});
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'library-loading');
});

test('library empty', async ({ page, t }) => {
  await page.route(SONG_LIST_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.goto('/');
  await expect(page.getByText(t('library.empty.title'))).toBeVisible();
  await captureScreen(page, 'library-empty');
});

test('library error', async ({ page, t }) => {
  await page.route(SONG_LIST_URL, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
  );
  await page.goto('/');
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'library-error');
});

test('library with long titles and a failed next page', async ({ page, api, t }) => {
  const song = await findSong(api);
  const titleHanzi = '当你孤单你会想起谁以及我们一起走过的那些年';
  const longSong = {
    ...song,
    id: 'long-song',
    title: 'Who Do You Think of When You Are Lonely, and the Years We Shared',
    titleScripts: { simplified: titleHanzi, traditional: titleHanzi },
  };
  await page.route(SONG_LIST_URL, (route) =>
    route.request().url().includes('cursor=page-2')
      ? route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } })
      : route.fulfill({ json: { items: [longSong, song], nextCursor: 'page-2' } }),
  );
  await page.goto('/');
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'library-next-page-error', { subject: retryButton });
});
