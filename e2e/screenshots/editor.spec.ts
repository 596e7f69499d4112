import { createAccount, signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import {
  createDraft,
  createLine,
  createTitle,
  fetchDraft,
  getDraftLine,
  openTab,
  pressDone,
  waitUntilSaved,
} from '../support/editor';
import { expect, findSong, test } from '../support/fixtures';
import { closeSheet } from '../support/player';
import { captureScreen } from './capture-screen';

const LINES = [
  createLine('纸飞机飞过了操场', 4300, 9400, 'A paper plane flies over the playground'),
  createLine('我还你一整个夏天', 9800, 15_600, 'I give you back a whole summer'),
  createLine('想把这首歌唱给你听', 15_200, 21_000, 'I want to sing this song to you'),
  createLine('时间走得那么快', 21_300, 26_000),
  createLine('我还你一整个夏天', 26_500, 31_000, 'I give you back a whole summer'),
];

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

test('editor tab', async ({ page, context, api, t }) => {
  const [editor, learner, song] = await Promise.all([
    signIn(page, { role: 'editor' }),
    createAccount(),
    findSong(api),
  ]);
  await editor.api.post('/editor/songs', { data: { titleHanzi: createTitle(), artist: '林小雨' } });
  await learner.api.post('/requests', {
    data: { title: createTitle(), artist: '林小雨', note: 'The live version, please' },
  });
  await learner.api.post('/reports', {
    data: {
      kind: 'pinyin',
      lineId: song.lines[0].id,
      language: 'en',
      note: 'The singer says it differently',
    },
  });
  await page.goto('/editor');
  await expect(page.getByTestId('request-card').first()).toBeVisible();
  await captureScreen(page, 'editor-requests');
  await pressButton(page, t('editor.requests.reject'));
  await pressButton(page, t('editor.requests.confirmRejection'));
  await captureScreen(page, 'editor-rejection');
  await closeSheet(page);

  await context.setOffline(true);
  await page.getByRole('radio', { name: t('editor.songs.title') }).click();
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await captureScreen(page, 'editor-offline');
  await context.setOffline(false);
  await expect(page.getByTestId('draft-card').first()).toBeVisible();
  await captureScreen(page, 'editor-songs');

  await page.getByRole('radio', { name: t('editor.reports.title') }).click();
  await expect(page.getByTestId('report-card').first()).toBeVisible();
  await captureScreen(page, 'editor-reports');
});

test('new song', async ({ page, t }) => {
  await signIn(page, { role: 'editor' });
  await page.goto('/editor');
  await pressButton(page, t('editor.songs.create'));
  await waitUntilSaved(page, t);
  await captureScreen(page, 'song-editor-details');
  await openTab(page, 'lyrics', t);
  await captureScreen(page, 'song-editor-empty');
  await pressButton(page, t('lyricImport.title'));
  await page
    .getByRole('textbox', { name: t('lyricImport.paste') })
    .fill('[00:00.00]作词：林小雨\n[00:02.00]纸飞机');
  await captureScreen(page, 'song-editor-import');
  await pressButton(page, t('lyricImport.importText'));
  await expect(page.getByText(t('lyricImport.omittedTitle'))).toBeVisible();
  await captureScreen(page, 'song-editor-import-summary');
});

test('lyrics', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  await page.goto(`/editor/song/${(await createDraft(api, LINES)).id}`);
  await waitUntilSaved(page, t);
  await captureScreen(page, 'song-editor-lyrics');

  await getDraftLine(page, 1).getByRole('button', { name: '还' }).click();
  await expect(page.getByText(t('wordEditor.editMeanings'))).toBeVisible();
  await captureScreen(page, 'song-editor-word');
  await page.getByRole('button', { name: t('wordEditor.editMeanings') }).click();
  await captureScreen(page, 'song-editor-meanings');
  await closeSheet(page);

  await pressButton(page, t('lyricEditor.ai.title'));
  await captureScreen(page, 'song-editor-ai');
  await pressButton(page, t('lyricEditor.ai.start'));
  await expect(page.getByRole('switch', { name: t('lyricEditor.ai.tasks.es') })).toBeDisabled();
  await closeSheet(page);
  await pressButton(page, t('lyricEditor.aiDraftCount', { count: LINES.length }));
  await captureScreen(page, 'song-editor-line');
});

test('timing and preview', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  await page.goto(`/editor/song/${(await createDraft(api, LINES)).id}`);
  await openTab(page, 'timing', t);
  await getDraftLine(page, 2).click();
  await captureScreen(page, 'song-editor-timing');
  await pressButton(page, t('timingEditor.shiftAll'));
  await captureScreen(page, 'song-editor-shift');
  await pressDone(page, t);
  await pressButton(page, t('timingEditor.tapFromHere'));
  await captureScreen(page, 'song-editor-tap-along');
  await pressButton(page, t('common.done'));
  await openTab(page, 'preview', t);
  await captureScreen(page, 'song-editor-preview');
});

test('conflict', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, []);
  await page.goto(`/editor/song/${id}`);
  await waitUntilSaved(page, t);
  await api.put(`/editor/songs/${id}`, { data: { ...(await fetchDraft(api, id)), artist: '陈晨' } });
  await page.getByRole('radio', { name: t('common.genres.ballad') }).click();
  await pressButton(page, t('songEditor.conflict.resolve'));
  await captureScreen(page, 'song-editor-conflict');
});

test('signed out', async ({ page, t }) => {
  await page.goto('/editor/song/any');
  await expect(page.getByText(t('editor.editorsOnly'))).toBeVisible();
  await captureScreen(page, 'song-editor-signed-out');
});

test('editor tab without requests', async ({ page, t }) => {
  await signIn(page, { role: 'editor' });
  const pendingRoute = new Promise((resolve) => page.route(`${apiUrl}/editor/requests*`, resolve));
  await page.goto('/editor');
  const route = await pendingRoute;
  await captureScreen(page, 'editor-loading');

  await route.fulfill({ json: { items: [], nextCursor: null } });
  await expect(page.getByText(t('editor.requests.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'editor-empty');

  await page.goto('/editor/song/missing');
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'song-editor-error');
});
