import { signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import { createDraft, createLine, fetchDraft, openTab } from '../support/editor';
import { expect, test } from '../support/fixtures';
import { closeSheet, openSong, scrubTo, tapWord } from '../support/player';
import { captureScreen } from './capture-screen';

const MAX_NAME_LENGTH = 100;
const LONGEST_NAMES = {
  titleHanzi: ''.padEnd(MAX_NAME_LENGTH, '如果有一天我们在很远很远的城市重新遇见'),
  title: ''.padEnd(MAX_NAME_LENGTH, 'If One Day We Meet Again in a Distant City '),
  artist: ''.padEnd(MAX_NAME_LENGTH, 'The Shanghai Paper Plane Orchestra 与林小雨 '),
};
const LINES = [
  createLine('装双床，装双床，窗上霜', 4000, 9000, 'Fit twin beds, with frost on the window'),
  createLine('Baby，我在2024年的KTV等你……“OK?”', 10_000, 19_000, 'Baby, I wait for you at the KTV in 2024'),
  createLine(
    '如果有一天我们在很远很远的城市重新遇见请你一定要记得那个夏天我们一起唱过的每首歌',
    20_000,
    39_000,
    'If one day we meet again in a city far, far away, please remember every song that we sang together that summer',
  ),
];

/** Serves a draft as if it were published, so that the library of the other tests stays unchanged. */
async function serveLongSong(page) {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, LINES);
  const data = { ...(await fetchDraft(api, id)), ...LONGEST_NAMES };
  await expect(await api.put(`/editor/songs/${id}`, { data })).toBeOK();
  const { song, lines, words } = await (await api.get(`/editor/songs/${id}/preview`)).json();
  const { items } = await (await api.get('/songs')).json();
  const responsesByPath = {
    '/songs?*': { items: [song, ...items], nextCursor: null },
    [`/songs/${id}`]: song,
    [`/songs/${id}/lines`]: { lines },
    [`/songs/${id}/words`]: { words },
  };
  for (const [path, json] of Object.entries(responsesByPath)) {
    await page.route(apiUrl + path, (route) => route.fulfill({ json }));
  }
  return { ...song, lines };
}

test('long text in the player and the library', async ({ page, t }) => {
  const song = await serveLongSong(page);
  await openSong(page, song);
  await page.getByRole('button', { name: t('player.pause') }).click();
  await scrubTo(page, song, 14_000, t);
  await captureScreen(page, 'long-text-mixed-line');

  await scrubTo(page, song, 28_000, t);
  await captureScreen(page, 'long-text-long-line');

  await tapWord(page, song, '如果', t);
  await captureScreen(page, 'long-text-word-sheet');
  await closeSheet(page);

  await page.getByRole('button', { name: t('player.close') }).click();
  await captureScreen(page, 'long-text-library');

  await page.goto(`/song/${song.id}/words`);
  await expect(page.getByTestId('song-word').first()).toBeVisible();
  await captureScreen(page, 'long-text-song-words');

  await page.goto(`/song/${song.id}/practice`);
  await expect(page.getByRole('button', { name: t('practice.intro.start') })).toBeVisible();
  await captureScreen(page, 'long-text-practice');

  await page.goto(`/tutor?songId=${song.id}&lineId=${song.lines[2].id}`);
  await expect(page.getByText(song.lines[2].translationEn)).toBeVisible();
  await captureScreen(page, 'long-text-tutor');

  await page.goto(`/editor/song/${song.id}`);
  await openTab(page, 'lyrics', t);
  await captureScreen(page, 'long-text-song-editor');
});
