import { readFile } from 'node:fs/promises';

import { signIn } from './support/accounts';
import { expect, findSong, test } from './support/fixtures';
import { closeSheet, openSong, readAudio, tapWord, waitForPause } from './support/player';
import { dragRowLeft, getVocabRow, gradeCard, listSavedEntries, saveSongWords } from './support/vocabulary';

let song;
test.beforeEach(async ({ api }) => {
  song = await findSong(api);
});

async function openVocabulary(page, wordCount) {
  const { api } = await signIn(page);
  const tokens = await saveSongWords(api, song, wordCount);
  await page.goto('/vocabulary');
  await expect(page.getByTestId('vocab-row')).toHaveCount(wordCount);
  return { api, tokens };
}

test('a word saved in the player is listed, deleted by a swipe and restored by Undo', async ({ page }) => {
  const { api } = await signIn(page);
  await openSong(page, song);
  const sheet = await tapWord(page, song, '时间');
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();
  await closeSheet(page);
  await page.getByRole('button', { name: 'Close player' }).click();
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  const row = getVocabRow(page, '时间');
  await expect(row).toContainText(song.titleHanzi);
  await row.hover();

  await dragRowLeft(page, row, 200);
  await page.mouse.up();
  await expect(page.getByText('Tap a word in any song to save it')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toContainText(song.titleHanzi);
  await expect.poll(() => listSavedEntries(api)).toMatchObject([{ sourceSongId: song.id }]);
});

test('the rows below a deleted one stay in position', async ({ page }) => {
  const { tokens } = await openVocabulary(page, 3);
  const { x } = await getVocabRow(page, tokens[2].text).boundingBox();

  await dragRowLeft(page, getVocabRow(page, tokens[2].text), 200);
  await page.mouse.up();
  await expect(getVocabRow(page, tokens[2].text)).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  for (const { text } of tokens) {
    await expect.poll(async () => (await getVocabRow(page, text).boundingBox())?.x).toBe(x);
  }
});

test('grades made offline reach the server on reconnecting', async ({ page, context, t }) => {
  const { api, tokens } = await openVocabulary(page, 2);
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Review' }).click();
  await gradeCard(page, t, 'good');
  await gradeCard(page, t, 'again');
  await expect(page.getByText('Next review in 10 minutes').last()).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('2 changes will sync')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => listSavedEntries(api))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ wordId: tokens[0].wordId, intervalDays: 1, ease: 2.5 }),
        expect.objectContaining({ wordId: tokens[1].wordId, intervalDays: 0.007, ease: 2.3 }),
      ]),
    );
});

test('undoing a synchronized grade makes the card new again on the server', async ({ page, t }) => {
  const { api } = await openVocabulary(page, 1);
  await page.getByRole('button', { name: 'Review' }).click();
  await gradeCard(page, t, 'easy');
  await expect.poll(() => listSavedEntries(api)).toMatchObject([{ intervalDays: 1.3 }]);

  await page.getByRole('button', { name: 'Undo last grade' }).click();

  await expect(page.getByRole('button', { name: 'Good, 1 day' })).toBeVisible();
  await expect
    .poll(() => listSavedEntries(api))
    .toMatchObject([{ intervalDays: 0, ease: 2.5, firstReviewedAt: null }]);
});

test('"Hear the line" plays the source line', async ({ page }) => {
  await openVocabulary(page, 1);
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Show answer' }).click();

  await page.getByRole('button', { name: 'Hear the line' }).click();

  await expect.poll(async () => (await readAudio(page)).positionMs).toBeGreaterThan(song.lines[0].startMs);
  await waitForPause(page);
  await expect(page.getByRole('button', { name: 'Hear the line' })).toBeVisible();
});

for (const appName of ['Anki', 'Pleco']) {
  test(`the export for ${appName} holds every word with its source line`, async ({ page }) => {
    const { tokens } = await openVocabulary(page, 3);

    await page.getByRole('button', { name: 'Export your words' }).click();
    const downloadEvent = page.waitForEvent('download');
    await page.getByRole('button', { name: `For ${appName}` }).click();

    const content = await readFile(await (await downloadEvent).path(), 'utf8');
    const cards = content.split('\n').filter((line) => !/^(#|\/\/|$)/.test(line));
    expect(cards.map((card) => card.split('\t')[0])).toEqual(
      tokens.map(({ text }) => expect.stringContaining(text)),
    );
    expect(cards[0]).toContain(song.lines[0].hanzi);
  });
}
