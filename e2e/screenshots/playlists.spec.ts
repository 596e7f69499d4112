import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { expect, findSong, test } from '../support/fixtures';
import { openSong } from '../support/player';
import { captureScreen } from './capture-screen';

const LONGEST_NAME = 'Songs for the long train to 上海 in winter';

async function createPlaylists(page, api) {
  const account = await signIn(page);
  const { items: songs } = await (await api.get('/songs', { params: { query: 'Tonelark' } })).json();
  const songIds = songs.map((song) => song.id);
  const contents = [
    ['Someday', []],
    ['HSK 3', songIds.slice(7, 8)],
    [LONGEST_NAME, songIds.slice(5, 7)],
    ['Ballads', songIds.slice(0, 5)],
  ];
  const playlists = [];
  for (const [name, ids] of contents) {
    playlists.unshift(await (await account.api.post('/playlists', { data: { name, songIds: ids } })).json());
  }
  return { playlists, songs };
}

test('without playlists', async ({ page, t }) => {
  await page.goto('/playlists');
  await expect(page.getByText(t('playlists.signedOut.title'))).toBeVisible();
  await captureScreen(page, 'playlists-signed-out');

  await signIn(page);
  const heldRoutes = [];
  await page.route(`${apiUrl}/sync/**`, (route) => heldRoutes.push(route));
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'playlists-loading');

  await page.route(`${apiUrl}/sync/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'playlists-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(t('playlists.empty.title'))).toBeVisible();
  await captureScreen(page, 'playlists-empty');

  await page.getByRole('button', { name: t('playlists.create') }).click();
  await page.getByRole('textbox').fill(`${LONGEST_NAME}!`);
  await page.getByRole('button', { name: t('playlists.createAction'), exact: true }).click();
  await captureScreen(page, 'playlists-name-too-long');
});

test('with playlists', async ({ page, context, api, t }) => {
  const { songs } = await createPlaylists(page, api);
  await page.goto('/playlists');
  await expect(page.getByText('Ballads')).toBeVisible();
  await captureScreen(page, 'playlists-full');

  await page.getByText('Ballads').click();
  await captureScreen(page, 'playlist-full');

  await page
    .getByRole('button', { name: t('playlists.song.options', { title: songs[1].titleHanzi }) })
    .click();
  await captureScreen(page, 'playlist-song-options');

  await context.setOffline(true);
  await page.getByRole('button', { name: t('playlists.song.moveUp') }).click();
  await captureScreen(page, 'playlist-offline');

  await page.getByRole('button', { name: t('playlists.options') }).click();
  await page.getByRole('button', { name: t('playlists.delete') }).click();
  await captureScreen(page, 'playlist-delete');
});

test('unusual playlists', async ({ page, api, t }) => {
  const { playlists, songs } = await createPlaylists(page, api);
  await page.goto(`/playlist/${playlists.at(-1).id}`);
  await expect(page.getByText(t('playlists.noSongs.title'))).toBeVisible();
  await captureScreen(page, 'playlist-empty');

  await page.route(`${apiUrl}/songs?ids=*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [songs[5]], nextCursor: null } }),
  );
  await page.goto(`/playlist/${playlists[1].id}`);
  await page.getByRole('button', { name: t('playlists.play'), exact: true }).click();
  await page.waitForURL('/player');
  await page.goBack();
  await expect(page.getByText(t('playlists.song.unavailable'))).toBeVisible();
  await captureScreen(page, 'playlist-unavailable-song');

  await page.goto('/playlist/deleted');
  await expect(page.getByText(t('playlists.missing.title'))).toBeVisible();
  await captureScreen(page, 'playlist-not-found');
});

test('adding from the player', async ({ page, api, t }) => {
  await createPlaylists(page, api);
  await openSong(page, await findSong(api));

  await page.getByRole('button', { name: t('playlists.add.title') }).click();
  await captureScreen(page, 'playlists-add-song');
});
