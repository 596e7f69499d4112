import { expect } from './fixtures';

/** Saves the song's first `count` distinct words, each with its line, and returns their tokens in that order. */
export async function saveSongWords(accountApi, song, count) {
  const tokens = song.lines
    .flatMap((line) => line.tokens)
    .filter(
      (token, index, all) => token.wordId && all.findIndex(({ wordId }) => wordId === token.wordId) === index,
    )
    .slice(0, count);
  for (const { wordId, lineId } of tokens) {
    const data = { wordId, sourceSongId: song.id, sourceLineId: lineId };
    await expect(await accountApi.post('/vocab', { data })).toBeOK();
  }
  return tokens;
}

export async function listSavedEntries(accountApi) {
  return (await (await accountApi.get('/vocab')).json()).items;
}

export function getVocabRow(page, hanzi) {
  return page.getByTestId('vocab-row').and(page.getByRole('button', { name: new RegExp(`^${hanzi},`) }));
}

/** Leaves the mouse button down, so that the caller can look at the row before releasing it. */
export async function dragRowLeft(page, row, distance) {
  const box = await row.boundingBox();
  const startX = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: 12 });
}

export async function gradeCard(page, t, grade) {
  await page.getByRole('button', { name: t('review.reveal') }).click();
  await page.getByRole('button', { name: t(`review.grades.${grade}`) }).click();
}
