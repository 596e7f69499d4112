import { completeSignInScreen, signIn } from './support/accounts';
import { apiUrl } from './support/addresses';
import { expect, findSong, test } from './support/fixtures';
import { expectAudioToAdvance, openSong, scrubTo } from './support/player';

async function findTwoSongs(api) {
  const { items } = await (await api.get('/songs', { params: { query: 'Tonelark' } })).json();
  return Promise.all(items.slice(0, 2).map((song) => findSong(api, song.titleHanzi)));
}

async function createServerPlaylist(account, songs) {
  const data = { name: 'Ballads', songIds: songs.map((song) => song.id) };
  return (await account.api.post('/playlists', { data })).json();
}

async function listServerPlaylists(account) {
  return (await (await account.api.get('/playlists')).json()).items;
}

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function expectSongOrder(page, songs) {
  await expect(page.getByRole('button', { name: /Tonelark Studio$/ })).toContainText(
    songs.map((song) => song.titleHanzi),
  );
}

async function dragFirstSongDown(page) {
  const handle = page.getByTestId('drag-handle').first();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-song')).toBeVisible();
  await page.mouse.move(x + width / 2, y + height / 2 + 5);
  await page.mouse.move(x + width / 2, y + height * 1.7, { steps: 12 });
  await page.mouse.up();
}

test('acceptance 9: a playlist keeps the order of its songs after a relaunch', async ({ page, api }) => {
  const [first, second] = await findTwoSongs(api);
  const account = await signIn(page);
  await page.goto('/playlists');
  await pressButtons(page, 'New playlist');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ballads');
  await pressButtons(page, 'Create');
  await expect(page.getByRole('button', { name: 'Ballads, 0 songs' })).toBeVisible();
  for (const song of [first, second]) {
    await openSong(page, song);
    await pressButtons(page, 'Add to playlist');
    await page.getByRole('checkbox', { name: 'Ballads' }).click();
    await expect(page.getByRole('checkbox', { name: 'Ballads' })).toBeChecked();
  }
  await page.goto('/playlists');
  await pressButtons(page, 'Ballads, 2 songs');
  await expectSongOrder(page, [first, second]);

  await dragFirstSongDown(page);
  await expectSongOrder(page, [second, first]);
  await page.reload();

  await expectSongOrder(page, [second, first]);
  await expect.poll(() => listServerPlaylists(account)).toMatchObject([{ songIds: [second.id, first.id] }]);
});

test('playlist edits made offline survive a relaunch and reach a second device', async ({
  page,
  secondDevice,
  api,
}) => {
  const [first, second] = await findTwoSongs(api);
  const account = await signIn(page);
  const playlist = await createServerPlaylist(account, [first, second]);
  await page.goto(`/playlist/${playlist.id}`);
  await expectSongOrder(page, [first, second]);
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await pressButtons(
    page,
    `Options for ${second.titleHanzi}`,
    'Move up',
    'Playlist options',
    'Rename playlist',
  );
  await page.getByRole('textbox', { name: 'Name' }).fill('Train songs');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Train songs' })).toBeVisible();
  await page.reload();
  await expectSongOrder(page, [second, first]);
  expect(await listServerPlaylists(account)).toMatchObject([{ name: 'Ballads' }]);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(() => listServerPlaylists(account)).toMatchObject([{ name: 'Train songs' }]);
  await signIn(secondDevice, { email: account.email });
  await secondDevice.goto(`/playlist/${playlist.id}`);
  await expectSongOrder(secondDevice, [second, first]);
});

test('deleting a playlist returns to the list without it', async ({ page }) => {
  const account = await signIn(page);
  await createServerPlaylist(account, []);
  await page.goto('/playlists');

  await pressButtons(page, 'Ballads, 0 songs', 'Playlist options', 'Delete playlist', 'Delete');

  await expect(page.getByText('No playlists yet')).toBeVisible();
  await expect.poll(() => listServerPlaylists(account)).toEqual([]);
});

test('a playlist plays through in order', async ({ page, api }) => {
  const [first, second] = await findTwoSongs(api);
  const playlist = await createServerPlaylist(await signIn(page), [first, second]);
  await page.goto(`/playlist/${playlist.id}`);
  await pressButtons(page, 'Play');
  await expectAudioToAdvance(page);

  await scrubTo(page, first, first.durationMs - 1500);

  await expect(page.getByRole('heading', { name: second.titleHanzi })).toBeVisible();
});

test('adding to a playlist while signed out continues after sign-in', async ({ page, api }) => {
  await openSong(page, await findSong(api));

  await pressButtons(page, 'Add to playlist');
  await completeSignInScreen(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ballads');
  await pressButtons(page, 'Create');

  await expect(page.getByText('Added to “Ballads”')).toBeVisible();
});
