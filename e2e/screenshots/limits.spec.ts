import { limits } from '../../src/lib/api/limits.generated';
import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { installMemoryStorage, mockChangeFeed } from '../support/change-feed';
import { expect, findSong, test } from '../support/fixtures';
import { openSong, tapWord } from '../support/player';
import { listSavedEntries, saveSongWords } from '../support/vocabulary';
import { captureScreen } from './capture-screen';

const ERROR_TOAST_DURATION_MS = 6000;

/** Runs in the page. A capture takes longer than a toast is shown. */
function disableTimersOf(disabledDelayMs) {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...parameters) =>
    delayMs === disabledDelayMs ? 0 : setTimeout(callback, delayMs, ...parameters);
}

function createCopies(templates, count, getFields) {
  return Array.from({ length: count }, (_value, index) => ({
    ...templates[index % templates.length],
    ...getFields(index),
  }));
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(installMemoryStorage);
  await page.addInitScript(disableTimersOf, ERROR_TOAST_DURATION_MS);
});

test('a full vocabulary', async ({ page, api, t }) => {
  const account = await signIn(page);
  const song = await findSong(api);
  await saveSongWords(account.api, song, 20);
  const vocabEntries = createCopies(await listSavedEntries(account.api), limits.savedWords, (index) => ({
    id: `word-${index}`,
    wordId: `word-${index}`,
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
  }));
  await mockChangeFeed(page, { vocabEntries });

  await page.goto('/vocabulary');
  await expect(page.getByText(t('vocabulary.full'))).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'vocabulary-limit');

  await page.getByRole('tab', { name: t('common.tabs.library') }).click();
  await page.getByTestId('song-card').filter({ hasText: song.titleHanzi }).click();
  const sheet = await tapWord(page, song, '时间', t);
  await sheet.getByRole('button', { name: t('common.save'), exact: true }).click();
  await expect(page.getByRole('status').filter({ hasText: /20.000/ })).toBeVisible();
  await captureScreen(page, 'vocabulary-limit-save');
});

test('the most playlists, one of them full', async ({ page, api, t }) => {
  await signIn(page);
  const { items } = await (await api.get('/songs', { params: { query: 'Tonelark' } })).json();
  const songs = createCopies(items, limits.songsPerPlaylist, (index) => ({ id: `song-${index}` }));
  const songIds = songs.map((song) => song.id);
  await page.route(`${apiUrl}/songs?ids=*`, (route) => {
    const ids = new URL(route.request().url()).searchParams.get('ids').split(',');
    return route.fulfill({ json: { items: songs.filter(({ id }) => ids.includes(id)), nextCursor: null } });
  });
  const createdAt = new Date().toISOString();
  const playlists = createCopies([{ createdAt, updatedAt: createdAt }], limits.playlists, (index) => ({
    id: `playlist-${index}`,
    name: index === 0 ? 'Everything' : `Week ${index}`,
    songIds: index === 0 ? songIds : songIds.slice(index, index + 4),
  }));
  await mockChangeFeed(page, { playlists });

  await page.goto('/playlists');
  await page.getByRole('button', { name: t('playlists.create') }).click();
  await expect(page.getByRole('status').filter({ hasText: '200' })).toBeVisible();
  await captureScreen(page, 'playlists-limit');

  await page.goto('/playlist/playlist-0');
  await expect(page.getByRole('button', { name: t('playlists.play'), exact: true })).toBeVisible();
  await captureScreen(page, 'playlist-limit');

  await openSong(page, await findSong(api));
  await page.getByRole('button', { name: t('playlists.add.title') }).click();
  await page.getByRole('checkbox', { name: 'Everything' }).click();
  await expect(page.getByRole('status').filter({ hasText: /1,?000/ })).toBeVisible();
  await captureScreen(page, 'playlists-limit-add-song');
});
