import { completeSignInScreen, createAccount } from './support/accounts';
import { expect, findSong, test } from './support/fixtures';
import { expectAudioToAdvance, expectPauseAt, openSong, readAudio, scrubTo } from './support/player';
import { finishRound, getContinueButton, getOptions, readQuestion, startPractice } from './support/practice';
import { listSavedEntries } from './support/vocabulary';

let song;

test.beforeEach(async ({ api }) => {
  song = await findSong(api);
});

async function openFromPlayer(page, name) {
  await page.getByRole('button', { name: 'Player options' }).click();
  await page.getByRole('button', { name }).click();
}

test('the song pauses at the end of each question, and again after a slow replay', async ({ page }) => {
  await startPractice(page, song);
  await expectAudioToAdvance(page);
  const firstQuestion = await readQuestion(page, song);
  await expectPauseAt(page, firstQuestion.line.endMs);

  await page.getByRole('button', { name: 'Speed: 1×' }).click();
  await page.getByRole('button', { name: 'Hear the line again' }).click();
  await expect.poll(() => readAudio(page)).toMatchObject({ isPaused: false, rate: 0.75 });
  await expectPauseAt(page, firstQuestion.line.endMs);

  await firstQuestion.correctOption.click();
  await expect(page.getByTestId('practice-feedback')).toContainText('That’s it!');
  await getContinueButton(page).click();
  await expectAudioToAdvance(page);
  await expectPauseAt(page, (await readQuestion(page, song)).line.endMs);
});

test('the accessibility tree has the answer only among the options', async ({ page }) => {
  await openSong(page, song);
  await openFromPlayer(page, /^Listening practice/);
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(getOptions(page)).toHaveCount(4);
  const { answer } = await readQuestion(page, song);

  const nodes = (await page.locator('body').ariaSnapshot()).split('\n');

  expect(nodes.filter((node) => node.includes(answer))).toEqual([
    expect.stringContaining(`button "${answer}, `),
  ]);
});

test('leaving practice restores the position and the loop', async ({ page }) => {
  await openSong(page, song);
  await page.getByRole('button', { name: 'Pause' }).click();
  await scrubTo(page, song, song.lines[6].startMs + 50);
  await page.getByRole('switch', { name: 'Loop this line' }).click();
  const { positionMs } = await readAudio(page);

  await openFromPlayer(page, /^Listening practice/);
  await page.getByRole('button', { name: 'Start' }).click();
  await expectAudioToAdvance(page);
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(page.getByRole('switch', { name: 'Loop this line' })).toBeChecked();
  await expectPauseAt(page, positionMs);
});

test('a signed-out learner finishes a round, signs in and saves the misses', async ({ page }) => {
  const account = await createAccount();
  await startPractice(page, song);
  const missedQuestions = await finishRound(page, song, 2);

  await page.getByRole('button', { name: 'Save 2 missed words' }).click();
  await completeSignInScreen(page, account.email);

  await expect
    .poll(async () => (await listSavedEntries(account.api)).map((entry) => entry.word.hanzi).sort())
    .toEqual(missedQuestions.map(({ answer }) => answer).sort());
});

test("the word list agrees with the Library's percentage", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Find songs at your level/ }).click();
  await page.getByRole('dialog').getByText('HSK 2').click();
  await page.getByRole('searchbox').fill(song.titleHanzi);
  const card = page.getByTestId('song-card').filter({ hasText: song.title }).first();
  const knownText = await card.getByText(/^You know/).textContent();

  await card.click();
  await openFromPlayer(page, /^Words in this song/);

  await expect(page.getByRole('progressbar', { name: knownText })).toBeVisible();
});

test('"Save all new words" signs in and saves each unknown word with its first line', async ({ page }) => {
  const account = await createAccount();
  const newTokens = song.lines
    .flatMap((line) => line.tokens)
    .filter(({ wordId, estimatedLevel }) => wordId !== null && (estimatedLevel ?? Infinity) > 1);
  const expectedLineIds = Object.fromEntries(
    newTokens.reverse().map((token) => [token.wordId, token.lineId]),
  );
  await page.goto(`/song/${song.id}/words`);
  await page.getByRole('button', { name: /^Your HSK level/ }).click();
  await page.getByRole('dialog').getByText('HSK 1').click();

  await page.getByRole('button', { name: /^Save all new words/ }).click();
  await completeSignInScreen(page, account.email);

  await expect(page.getByText('You know or have saved every word')).toBeVisible();
  await expect
    .poll(async () =>
      Object.fromEntries(
        (await listSavedEntries(account.api)).map((entry) => [entry.wordId, entry.sourceLineId]),
      ),
    )
    .toEqual(expectedLineIds);
});
