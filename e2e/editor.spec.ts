import { signIn } from './support/accounts';
import { apiUrl } from './support/addresses';
import {
  chooseFile,
  createDraft,
  createLine,
  createTitle,
  fetchDraft,
  getDraftLine,
  mediaPaths,
  openTab,
  pressDone,
  waitUntilSaved,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { closeSheet, expectAudioToAdvance, getLyricLine, readAudio } from './support/player';

const LYRIC_FILE = [
  '[00:00.00]作词：林小雨',
  '[00:02.00]我还你一架纸飞机',
  '[00:02.00]I give you back a paper plane',
  '[00:06.00]我还想你',
  '[00:06.00]I still miss you',
].join('\n');

test('a request becomes a published song that the learner plays', async ({
  page,
  secondDevice: learnerPage,
  t,
}) => {
  test.slow();
  const title = createTitle();
  await Promise.all([signIn(page, { role: 'editor' }), signIn(learnerPage)]);
  await learnerPage.goto('/request');
  await learnerPage.getByRole('textbox', { name: t('requests.songTitle') }).fill(title);
  await learnerPage.getByRole('textbox', { name: t('requests.artist') }).fill('林小雨');
  await learnerPage.getByRole('button', { name: t('requests.send') }).click();
  await expect(learnerPage.getByText(t('requests.statuses.pending'))).toBeVisible();

  await page.goto('/editor');
  const requestCard = page.getByTestId('request-card').filter({ hasText: title });
  await expect(async () => {
    // Other tests' requests can push this one out of the rendered part of the queue.
    await page.getByTestId('request-card').last().scrollIntoViewIfNeeded();
    await expect(requestCard).toBeVisible({ timeout: 500 });
  }).toPass();
  await requestCard.getByRole('button', { name: t('editor.requests.accept') }).click();
  await expect(page.getByRole('textbox', { name: t('songEditor.fields.titleHanzi') })).toHaveValue(title);
  const publishButton = page.getByRole('button', { name: t('songEditor.publish'), exact: true });
  await expect(publishButton).toBeDisabled();

  await page.getByRole('textbox', { name: t('songEditor.fields.title') }).fill('Paper Plane');
  await page.getByRole('radio', { name: t('common.genres.chart') }).click();
  for (const [kind, path] of Object.entries(mediaPaths)) {
    await chooseFile(page, page.getByRole('button', { name: t(`songEditor.media.${kind}.title`) }), path);
    await expect(page.getByText(t('songEditor.media.artwork.replace'))).toHaveCount(kind === 'audio' ? 1 : 2);
  }

  await openTab(page, 'lyrics');
  await page.getByRole('button', { name: t('lyricImport.title') }).click();
  await chooseFile(page, page.getByRole('button', { name: t('lyricImport.chooseFile') }), {
    name: '纸飞机.lrc',
    mimeType: 'text/plain',
    buffer: Buffer.from(LYRIC_FILE),
  });
  await expect(page.getByRole('dialog')).toContainText('作词：林小雨');
  await pressDone(page);

  // The reading differs from the annotator's, so the learner can only see it through the correction.
  await expect(getDraftLine(page, 1)).toContainText('hái');
  await getDraftLine(page, 1).getByRole('button', { name: '还' }).click();
  await page.getByRole('radio', { name: /^huán/ }).click();
  await expect(getDraftLine(page, 1)).toContainText('huán');
  await closeSheet(page);
  await publishButton.click();
  await expect(page.getByText(t('songEditor.publishedToast'))).toBeVisible();

  await learnerPage.reload();
  await learnerPage.getByRole('button', { name: t('requests.play', { title }) }).click();
  await expect(getLyricLine(learnerPage, 1)).toContainText('huán');
  await expectAudioToAdvance(learnerPage);
});

test('tapping along times each line at the audio position', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, [createLine('纸飞机飞过操场'), createLine('落在你的肩膀')]);
  await page.goto(`/editor/song/${id}`);
  await openTab(page, 'timing');
  await page.getByRole('button', { name: t('timingEditor.tapAlong') }).click();

  const tapRanges = [];
  for (const name of [
    ...[1, 2].map((number) => t('timingEditor.tapToStart', { number })),
    t('timingEditor.tapToFinish'),
  ]) {
    await expectAudioToAdvance(page);
    const beforeMs = (await readAudio(page)).positionMs;
    await page.getByRole('button', { name }).click();
    tapRanges.push([beforeMs, (await readAudio(page)).positionMs]);
  }
  await waitUntilSaved(page);

  const { lines } = await fetchDraft(api, id);
  [lines[0].startMs, lines[1].startMs, lines[1].endMs].forEach((timeMs, index) => {
    expect(timeMs).toBeGreaterThanOrEqual(Math.floor(tapRanges[index][0]));
    expect(timeMs).toBeLessThanOrEqual(Math.ceil(tapRanges[index][1]));
  });
});

test('a split applies to the repeat of its line and survives a text edit', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, [createLine('飞机来了'), createLine('飞机来了')]);
  await page.goto(`/editor/song/${id}`);
  await getDraftLine(page, 0).getByRole('button', { name: '飞机' }).click();
  await page.getByRole('button', { name: t('wordEditor.split', { text: '飞 / 机' }) }).click();
  await expect(page.getByRole('button', { name: t('wordEditor.merge', { text: '飞机' }) })).toBeVisible();
  await closeSheet(page);

  await getDraftLine(page, 1).click({ position: { x: 200, y: 12 } });
  await page.getByRole('textbox', { name: t('lyricEditor.line.hanzi') }).fill('你的飞机来了');
  await pressDone(page);

  await expect(getDraftLine(page, 1).getByRole('button', { name: '你' })).toBeVisible();
  await expect(getDraftLine(page, 1).getByRole('button', { name: /^机/ })).toBeVisible();
});

test('pasted translations go to the chosen language', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, [createLine('纸飞机飞过操场'), createLine('落在你的肩膀')]);
  await page.goto(`/editor/song/${id}`);
  await page.getByRole('button', { name: t('lyricImport.title') }).click();

  await page.getByRole('radio', { name: t('lyricImport.modes.translations') }).click();
  await page.getByRole('radio', { name: t('editor.languages.es') }).click();
  await page.getByRole('textbox', { name: t('lyricImport.paste') }).fill('Vuela un avión\nCae en tu hombro');
  await page.getByRole('button', { name: t('lyricImport.importText') }).click();
  await pressDone(page);
  await waitUntilSaved(page);

  const { lines } = await fetchDraft(api, id);
  expect(lines.map(({ translationEs }) => translationEs)).toEqual(['Vuela un avión', 'Cae en tu hombro']);
});

test('an AI-drafted word awaits approval across a restart', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id, lines } = await createDraft(api, [createLine('纸鸢')]);
  // An earlier run against the same server has filled the meaning.
  await expect(
    await api.patch(`/editor/words/${lines[0].tokens[0].wordId}`, { data: { meaningsEs: [] } }),
  ).toBeOK();
  await page.goto(`/editor/song/${id}`);
  await page.getByRole('button', { name: t('lyricEditor.ai.title') }).click();
  await page.getByRole('button', { name: t('lyricEditor.ai.start') }).click();
  const wordChip = page.getByRole('button', { name: t('lyricEditor.review.words', { count: 1 }) });
  await expect(wordChip).toBeVisible();

  await page.reload();
  await wordChip.click();
  await page.getByRole('button', { name: t('lyricEditor.line.approve') }).click();

  await expect(wordChip).toBeHidden();
});

test('the preview plays unpublished lines in the player', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, [createLine('纸飞机飞过操场', 1000, 4000, 'A paper plane')]);
  await page.goto(`/editor/song/${id}`);
  await openTab(page, 'preview');

  await page.getByRole('button', { name: t('songEditor.preview.open') }).click();

  await expect(getLyricLine(page, 0)).toContainText('A paper plane');
  await expectAudioToAdvance(page);
});

test('an edit that could not be saved survives a restart', async ({ page, t }) => {
  const { api } = await signIn(page, { role: 'editor' });
  const { id } = await createDraft(api, []);
  await page.goto(`/editor/song/${id}`);
  const artistField = page.getByRole('textbox', { name: t('songEditor.fields.artist') });
  await artistField.waitFor();
  await page.route(`${apiUrl}/editor/songs/${id}`, (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await artistField.fill('陈晨');
  await expect(page.getByText(t('songEditor.offline'))).toBeVisible();

  await page.reload();
  await expect(page.getByText(t('songEditor.offline'))).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();

  await expect.poll(async () => (await fetchDraft(api, id)).artist).toBe('陈晨');
});

test('a link scrolls to its line in a 500-line song, and renders only the lines near it', async ({
  page,
}) => {
  const { api } = await signIn(page, { role: 'editor' });
  const lines = Array.from({ length: 500 }, (_, index) =>
    createLine(`纸飞机飞过第${index + 1}个操场`, index * 100),
  );
  const draft = await createDraft(api, lines);

  await page.goto(`/editor/song/${draft.id}?lineId=${draft.lines[489].id}`);

  await expect(getDraftLine(page, 489)).toBeInViewport();
  expect(await page.getByTestId(/^draft-line-/).count()).toBeLessThan(50);
});

test('a learner has no editor tab, even through a link', async ({ page, t }) => {
  await signIn(page);

  await page.goto('/editor');

  await expect(page.getByRole('tab', { name: t('common.tabs.library') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('tab', { name: t('common.tabs.editor') })).toBeHidden();
});
