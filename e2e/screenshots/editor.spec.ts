import { createAccount, signIn } from '../support/accounts';
import { apiUrl } from '../support/addresses';
import {
  chooseFile,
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
import { LANDSCAPE_PHONE } from './devices';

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
  const draftTitle = createTitle();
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
  await editor.api.post('/editor/songs', { data: { titleHanzi: draftTitle, artist: '林小雨' } });
  await context.setOffline(false);
  await expect(page.getByTestId('draft-card').first()).toBeVisible();
  await captureScreen(page, 'editor-songs');
  await pressButton(page, t('editor.songs.delete.label', { title: draftTitle }));
  await captureScreen(page, 'editor-delete');
  await closeSheet(page);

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
  await captureScreen(page, 'song-editor-lyrics', { extraDevices: [LANDSCAPE_PHONE] });

  await getDraftLine(page, 1).getByRole('button', { name: '还' }).click();
  await expect(page.getByText(t('wordEditor.editMeanings'))).toBeVisible();
  await captureScreen(page, 'song-editor-word');
  await page.getByRole('button', { name: t('wordEditor.editMeanings') }).click();
  await captureScreen(page, 'song-editor-meanings');
  await closeSheet(page);

  await pressButton(page, t('lyricEditor.ai.title'));
  await captureScreen(page, 'song-editor-ai');
  await pressButton(page, t('lyricEditor.ai.start'));
  await expect(page.getByRole('switch', { name: t('lyricEditor.ai.tasks.es') })).toBeHidden();
  await expect(page.getByText(t('lyricEditor.ai.explanation'))).toBeVisible();
  await captureScreen(page, 'song-editor-ai-finished');
  await closeSheet(page);
  await captureScreen(page, 'song-editor-to-check');
  await pressButton(page, t('lyricEditor.review.lines', { count: LINES.length }));
  await captureScreen(page, 'song-editor-line');
});

test('AI-drafted words', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, [
    createLine('屋檐下的风铃', 4300, 9400, 'Wind chimes under the eaves'),
  ]);
  await api.post(`/editor/songs/${id}/ai/words`, { data: {} });
  const { words } = await (await api.get(`/editor/songs/${id}/words`)).json();
  const draftedWords = words.filter(({ isAiDrafted }) => isAiDrafted);
  await page.goto(`/editor/song/${id}`);
  await pressButton(page, t('lyricEditor.review.words', { count: draftedWords.length }));
  await captureScreen(page, 'song-editor-ai-word');
});

test('hidden example', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id, lines } = await createDraft(api, [createLine('苹果', 4300, 9400, 'An apple')]);
  // Hiding a real example would change it in the other captures, which share the dictionary.
  const word = await (await api.get(`/words/${lines[0].tokens[0].wordId}`)).json();
  await page.route(`${apiUrl}/words/*`, (route) =>
    route.fulfill({ json: { ...word, examples: word.examples.slice(1) } }),
  );
  await page.route('**/hidden-examples', (route) =>
    route.fulfill({ json: { examples: word.examples.slice(0, 1) } }),
  );
  await page.goto(`/editor/song/${id}`);
  await pressButton(page, '苹果');
  await captureScreen(page, 'song-editor-hidden-example', {
    subject: page.getByRole('button', {
      name: t('wordEditor.showExample', { text: word.examples[0].hanzi }),
    }),
  });
});

test('problems, uploads and a failed save', async ({ page, context, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, LINES);
  await page.goto(`/editor/song/${id}`);
  await pressButton(page, t('songEditor.problemCount', { count: 2 }));
  await captureScreen(page, 'song-editor-problems');
  await closeSheet(page);

  await openTab(page, 'details', t);
  const file = { name: 'cover.png', mimeType: 'image/png', buffer: Buffer.from('text') };
  await chooseFile(page, page.getByRole('button', { name: t('songEditor.media.artwork.title') }), file);
  const pendingRoute = new Promise((resolve) => page.route(`${apiUrl}/editor/songs/${id}/audio`, resolve));
  await chooseFile(page, page.getByRole('button', { name: t('songEditor.media.audio.title') }), file);
  await pendingRoute;
  await expect(page.getByText(t('errors.artwork_unsupported'))).toHaveCount(1);
  await captureScreen(page, 'song-editor-uploading');
  await pressButton(page, t('common.cancel'));

  await context.setOffline(true);
  await page.getByRole('radio', { name: t('common.genres.ballad') }).click();
  await openTab(page, 'lyrics', t);
  await expect(page.getByText(t('songEditor.offline'))).toBeVisible();
  await captureScreen(page, 'song-editor-offline');
});

test('timing and preview', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  await page.goto(`/editor/song/${(await createDraft(api, LINES)).id}`);
  await openTab(page, 'timing', t);
  await getDraftLine(page, 2).click();
  await captureScreen(page, 'song-editor-timing', { extraDevices: [LANDSCAPE_PHONE] });
  await pressButton(page, t('timingEditor.shiftAll'));
  await captureScreen(page, 'song-editor-shift');
  await pressDone(page, t);
  await pressButton(page, t('timingEditor.tapFromHere'));
  await captureScreen(page, 'song-editor-tap-along', { extraDevices: [LANDSCAPE_PHONE] });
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
  await expect(page.getByText(t('songEditor.notFoundTitle'))).toBeVisible();
  await captureScreen(page, 'song-editor-error');
});
