import { signIn } from './support/accounts';
import { expect, findSong, test } from './support/fixtures';
import { getLyricLine, openSong } from './support/player';
import { askQuestion, openLinePage, consumeQuota } from './support/tutor';

test('acceptance 6: the 20th question is answered and the 21st is blocked', async ({ page, api }) => {
  const { lines } = await findSong(api);
  const account = await signIn(page);
  await consumeQuota(account, lines[1], 19);
  await openLinePage(page, 'tutor', lines[0]);
  await expect(page.getByText('1 of 20 left today')).toBeVisible();

  await askQuestion(page, 'What does 还 mean here?');

  await expect(page.getByTestId('tutor-answer')).toContainText(lines[0].hanzi);
  await expect(page.getByText('0 of 20 left today')).toBeVisible();
  await expect(page.getByText('Daily limit reached, resets at midnight')).toBeVisible();
  await expect(page.getByLabel('Ask about this line')).not.toBeEditable();
  expect(
    (await account.api.post('/tutor', { data: { lineId: lines[0].id, text: 'And 没有?' } })).status(),
  ).toBe(429);
});

test('acceptance 7: a failed question shows an error and leaves the counter unchanged', async ({
  page,
  api,
}) => {
  const { lines } = await findSong(api);
  const account = await signIn(page);
  await openLinePage(page, 'tutor', lines[0]);

  await askQuestion(page, 'Why? [fail]');

  await expect(page.getByText('The AI couldn’t answer. Try again.')).toBeVisible();
  await expect(page.getByLabel('Ask about this line')).toHaveValue('Why? [fail]');
  await expect(page.getByText('20 of 20 left today')).toBeVisible();
  expect(await (await account.api.get('/tutor/quota')).json()).toMatchObject({ remainingCount: 20 });
});

test('the input stays visible in the height that a landscape keyboard leaves', async ({ page, api }) => {
  const { lines } = await findSong(api);
  await signIn(page);
  await openLinePage(page, 'tutor', lines[0]);
  await askQuestion(page, 'Why? [fail]');
  await expect(page.getByText('The AI couldn’t answer. Try again.')).toBeVisible();

  await page.setViewportSize({ width: 844, height: 190 });

  await expect(page.getByLabel('Ask about this line')).toBeInViewport({ ratio: 1 });
});

test('acceptance 8: a long press shows the breakdown, and a second one loads it from the cache', async ({
  page,
  api,
}) => {
  const song = await findSong(api);
  const grammarRequests = [];
  page.on(
    'request',
    (request) =>
      request.method() === 'POST' && request.url().endsWith('/grammar') && grammarRequests.push(request),
  );
  const longPressLine = () => getLyricLine(page, 0).click({ position: { x: 8, y: 40 }, delay: 1200 });
  await signIn(page);
  await openSong(page, song);

  await longPressLine();

  await expect(page.getByText('Sample breakdown')).toBeVisible();
  await expect(page.getByTestId('grammar-part').first()).toContainText(song.lines[0].tokens[0].pinyin);
  await expect(page.getByTestId('reuse-example')).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();
  await longPressLine();
  await expect(page.getByTestId('reuse-example')).toHaveCount(2);
  expect(grammarRequests).toHaveLength(1);
});

test("a learner's report from the Word Sheet reaches the editors", async ({ page, api, secondDevice }) => {
  const song = await findSong(api);
  const note = `Wrong tone ${test.info().testId}`;
  const editor = await signIn(secondDevice, { role: 'editor' });
  await signIn(page);
  await openSong(page, song);
  await getLyricLine(page, 0).getByRole('button', { name: song.lines[0].tokens[0].text }).click();

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByLabel('What should it be? (optional)').fill(note);
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks. Our editors will take a look.')).toBeVisible();
  const { items } = await (await editor.api.get('/editor/reports')).json();
  expect(items).toContainEqual(expect.objectContaining({ kind: 'pinyin', lineId: song.lines[0].id, note }));
});
