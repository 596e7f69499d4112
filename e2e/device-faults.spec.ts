import { signIn } from './support/accounts';
import { apiUrl } from './support/addresses';
import { expect, findSong, test } from './support/fixtures';
import { expectAudioToAdvance, openSong, tapWord } from './support/player';
import { getVocabRow, saveSongWords } from './support/vocabulary';

let song;

test.beforeEach(async ({ api }) => {
  song = await findSong(api);
});

const routeHandlersByFault = {
  'answers 502': (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
  'does not answer': () => {},
};

for (const [fault, handleRoute] of Object.entries(routeHandlersByFault)) {
  test(`a song opened before keeps its lyrics and words while the server ${fault}`, async ({ page }) => {
    await openSong(page, song);
    await expect(await tapWord(page, song, '时间')).toContainText('HSK 2');
    await page.route(`${apiUrl}/songs/**`, handleRoute);

    await openSong(page, song);

    await expect(await tapWord(page, song, '时间')).toContainText('HSK 2');
  });
}

test('a missing media file shows "Audio unavailable" above readable lyrics', async ({ page }) => {
  await page.route(apiUrl + song.audioUrl, (route) => route.continue({ url: `${apiUrl}/media/missing.m4a` }));

  await openSong(page, song);

  await expect(page.getByRole('alert').getByText('Audio unavailable')).toBeVisible();
  await expect(page.getByText(song.lines[0].translationEn).first()).toBeVisible();
});

test('the vocabulary returns after every stored value but the session is corrupted', async ({ page }) => {
  const { api } = await signIn(page);
  const [token] = await saveSongWords(api, song, 1);
  await page.goto('/vocabulary');
  await expect(getVocabRow(page, token.text)).toBeVisible();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('tonelark:') && !key.endsWith('session-user')) localStorage.setItem(key, '{"trunc');
    }
  });

  await page.reload();

  await expect(getVocabRow(page, token.text)).toBeVisible();
});

test('with a full device store, a song plays and a save reports its failure', async ({ page, t }) => {
  await signIn(page);
  await openSong(page, song);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The store is full', 'QuotaExceededError');
    };
  });

  const sheet = await tapWord(page, song, '时间');
  await sheet.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText(t('common.storageFull'))).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
  await expectAudioToAdvance(page);
});
