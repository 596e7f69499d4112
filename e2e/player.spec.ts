import { signIn } from './support/accounts';
import { apiUrl } from './support/addresses';
import { expect, findSong, test } from './support/fixtures';
import {
  closeSheet,
  expectAudioToAdvance,
  expectPauseAt,
  getCurrentLine,
  getLyricLine,
  openSong,
  readAudio,
  scrubTo,
  tapLine,
  tapWord,
} from './support/player';
import { listSavedEntries } from './support/vocabulary';

let song;

test.beforeEach(async ({ api }) => {
  song = await findSong(api);
});

async function expectPauseAtEndOf(page, line) {
  await expectPauseAt(page, line.endMs);
  await expect(getCurrentLine(page, line.index)).toBeVisible();
}

function getSongCard(page) {
  return page.getByRole('button', { name: new RegExp(`^${song.titleHanzi}`) }).first();
}

test('acceptance 1: the highlight follows the audio', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill(song.titleHanzi);
  await getSongCard(page).click();
  await expectAudioToAdvance(page);

  await scrubTo(page, song, song.lines[1].startMs + 50);

  await expect(getCurrentLine(page, 1)).toBeVisible();
  await expect(getCurrentLine(page, 2)).toBeVisible();
});

test('acceptance 2: tapping a line replays it and pauses at its end', async ({ page }) => {
  await openSong(page, song);
  await scrubTo(page, song, song.lines[1].startMs + 50);
  await expectAudioToAdvance(page);

  await tapLine(page, 0);

  expect((await readAudio(page)).positionMs).toBeLessThan(song.lines[0].endMs);
  await expectPauseAtEndOf(page, song.lines[0]);
});

test('acceptance 3: pinyin stays hidden after the app reopens', async ({ page }) => {
  await openSong(page, song);
  await expect(page.getByTestId('pinyin').first()).toBeVisible();

  await page.getByRole('switch', { name: 'Pinyin' }).click();
  await openSong(page, song);

  await expect(page.getByRole('switch', { name: 'Pinyin' })).not.toBeChecked();
  await expect(page.getByTestId('pinyin')).toHaveCount(0);
});

test('acceptance 4: the Word Sheet shows the word with no API request while the song plays on', async ({
  page,
}) => {
  const wordsResponse = page.waitForResponse(`${apiUrl}/songs/${song.id}/words`);
  await openSong(page, song);
  await wordsResponse;
  const wordRequests = [];
  page.on('request', (request) => request.url().includes('/words') && wordRequests.push(request.url()));

  const sheet = await tapWord(page, song, '时间');

  await expect(sheet).toContainText(/shí时jiān间.*HSK 2.*Tones 2 · 1.*time/);
  await expect(sheet.getByTestId('word-example').first()).toBeVisible();
  await expectAudioToAdvance(page);
  expect(wordRequests).toEqual([]);
});

test('acceptance 5: looking a word up in three song sessions saves it', async ({ page }) => {
  const { api } = await signIn(page);
  await openSong(page, song);

  for (const lookupCount of [2, 1]) {
    for (let lookupIndex = 0; lookupIndex < lookupCount; lookupIndex += 1) {
      const sheet = await tapWord(page, song, '时间');
      await expect(sheet.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
      await closeSheet(page);
    }
    await page.getByRole('button', { name: 'Close player' }).click();
    await page.getByRole('button', { name: /^Now playing/ }).click();
  }
  expect(await listSavedEntries(api)).toEqual([]);
  const sheet = await tapWord(page, song, '时间');

  await expect(page.getByRole('status').filter({ hasText: '时间' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Saved' })).toBeVisible();
  expect(await listSavedEntries(api)).toMatchObject([{ origin: 'auto', word: { hanzi: '时间' } }]);
  await closeSheet(page);
  await page.getByRole('button', { name: 'Close player' }).click();
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  await expect(page.getByTestId('vocab-row')).toHaveText([/时间.*Auto-saved/]);
});

test.describe('the tapped line stays visible above the Word Sheet', () => {
  async function tapFirstWord(page, line) {
    await openSong(page, song);
    await scrubTo(page, song, line.startMs + 50);
    await page.getByRole('button', { name: 'Pause' }).click();
    const row = getLyricLine(page, line.index);
    await row.getByRole('button', { name: line.tokens[0].text }).first().click();
    await expect(page.getByRole('dialog').getByText(/HSK/)).toBeInViewport();
    return row;
  }

  async function expectAboveSheet(page, row) {
    await expect(row).toBeInViewport({ ratio: 1 });
    await expect(async () => {
      const rowBox = await row.boundingBox();
      expect(rowBox.y + rowBox.height).toBeLessThan(page.viewportSize().height * 0.38);
    }).toPass();
  }

  test('at the end of the song', async ({ page }) => {
    await expectAboveSheet(page, await tapFirstWord(page, song.lines.at(-1)));
  });

  test('after a rotation', async ({ page }) => {
    await page.setViewportSize({ width: 640, height: 320 });
    const row = await tapFirstWord(page, song.lines[6]);
    await page.setViewportSize({ width: 320, height: 640 });
    await expectAboveSheet(page, row);
  });
});

test('a slower speed keeps the pitch and carries over to a replay', async ({ page }) => {
  await openSong(page, song);
  await page.getByRole('button', { name: 'Speed: 1×' }).click();

  await tapLine(page, 0);

  await expectPauseAtEndOf(page, song.lines[0]);
  expect(await readAudio(page)).toMatchObject({ rate: 0.75, preservesPitch: true });
});

test('a looped line starts again at its end', async ({ page }) => {
  const [line] = song.lines;
  await openSong(page, song);
  await page.getByRole('switch', { name: 'Loop this line' }).click();
  await scrubTo(page, song, line.endMs - 1500);

  await expect
    .poll(async () => (await readAudio(page)).positionMs, { intervals: [100] })
    .toBeLessThan(line.endMs - 1600);

  await expect(getCurrentLine(page, 0)).toBeVisible();
  await expectAudioToAdvance(page);
});

test('shadowing pauses after each line', async ({ page }) => {
  await openSong(page, song);
  await page.getByRole('button', { name: 'Player options' }).click();
  await page.getByRole('switch', { name: 'Pause after each line' }).click();
  await closeSheet(page);
  await tapLine(page, 0);
  await expectPauseAtEndOf(page, song.lines[0]);

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expectPauseAtEndOf(page, song.lines[1]);
});

test("pinyin fades above the words of the learner's level", async ({ page, t }) => {
  const [line] = song.lines;
  const expectedSyllables = line.tokens
    .filter((token) => token.pinyin !== '' && (token.estimatedLevel ?? 7) > 1)
    .flatMap((token) => token.pinyin.split(' '));
  expect(expectedSyllables.length).toBeLessThan(line.hanzi.length);
  await openSong(page, song);
  await page.getByRole('button', { name: 'Player options' }).click();

  await page.getByRole('radio', { name: t('settings.pinyin.unknown') }).click();
  await page.getByRole('button', { name: /^Your HSK level/ }).click();
  await page.getByRole('radio', { name: /HSK 1/ }).click();

  await expect(getLyricLine(page, 0).getByTestId('pinyin')).toHaveText(expectedSyllables);
  await expectAudioToAdvance(page);
});

test('the song goes on after the player closes', async ({ page }) => {
  await openSong(page, song);

  await page.getByRole('button', { name: 'Close player' }).click();

  await expect(page.getByTestId('now-playing-bar')).toContainText(song.lines[0].hanzi);
  await expectAudioToAdvance(page);
});

test('a line from another song plays and gives way to the open song', async ({ page }) => {
  await openSong(page, song);
  const sheet = await tapWord(page, song, '我');

  await sheet
    .getByRole('button', { name: /^Play the line from/ })
    .first()
    .click();

  await expect.poll(async () => (await readAudio(page)).url).not.toContain(song.audioUrl);
  await expect.poll(async () => (await readAudio(page)).url).toContain(song.audioUrl);
  expect((await readAudio(page)).positionMs).toBeGreaterThan(song.lines[0].startMs);
  await expectAudioToAdvance(page);
});

test('audio that fails leaves the lyrics readable and plays on Retry', async ({ page }) => {
  await page.route(apiUrl + song.audioUrl, (route) => route.abort());
  await openSong(page, song);
  await expect(page.getByRole('alert').getByText('Audio unavailable')).toBeVisible();
  await expect(page.getByText(song.lines[0].translationEn).first()).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expectAudioToAdvance(page);
  await expect(page.getByRole('alert').getByText('Audio unavailable')).toBeHidden();
});

test('offline, a song opened before keeps its lyrics and words', async ({ page, context }) => {
  await openSong(page, song);
  await expect(await tapWord(page, song, '时间')).toContainText('HSK 2');
  // The preview itself must still load, so only the API is cut off until the app has started.
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await openSong(page, song);
  await context.setOffline(true);

  await expect(page.getByRole('alert').getByText('Offline, audio unavailable')).toBeVisible();
  await expect(await tapWord(page, song, '时间')).toContainText('HSK 2');
});
