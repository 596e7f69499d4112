import { createTranslate, expect } from './fixtures';

/** Tells one line's end from any other's on a loaded machine; the benchmark measures precision. */
const POSITION_TOLERANCE_MS = 1000;

/** The state of the media element that really plays the audio. */
export function readAudio(page) {
  return page.locator('video').evaluate((video) => ({
    positionMs: video.currentTime * 1000,
    isPaused: video.paused,
    rate: video.playbackRate,
    preservesPitch: video.preservesPitch,
    url: video.currentSrc,
  }));
}

export async function expectAudioToAdvance(page) {
  const { positionMs } = await readAudio(page);
  await expect.poll(async () => (await readAudio(page)).positionMs).toBeGreaterThan(positionMs + 100);
}

export async function waitForPause(page) {
  await expect.poll(async () => (await readAudio(page)).isPaused, { timeout: 40_000 }).toBe(true);
  return readAudio(page);
}

export async function expectPauseAt(page, expectedMs) {
  const { positionMs } = await waitForPause(page);
  expect(Math.abs(positionMs - expectedMs)).toBeLessThan(POSITION_TOLERANCE_MS);
}

export function getLyricLine(page, lineIndex) {
  return page.getByTestId(`lyric-line-${lineIndex}`);
}

export function getCurrentLine(page, lineIndex, t = createTranslate('en')) {
  return page.getByRole('button', {
    name: t('player.replayCurrentLine', { number: lineIndex + 1 }),
    exact: true,
  });
}

/** Opens the song's deep link and waits for its lyrics. */
export async function openSong(page, song) {
  await page.goto(`/song/${song.id}`);
  await expect(getLyricLine(page, 0)).toBeVisible();
}

/** Taps the line's margin, where there is no word. */
export function tapLine(page, lineIndex) {
  return getLyricLine(page, lineIndex).click({ position: { x: 8, y: 40 } });
}

/** Skips ahead to the word's first line, so that it is on screen, and taps it. */
export async function tapWord(page, song, text, t = createTranslate('en')) {
  const line = song.lines.find(({ tokens }) => tokens.some((token) => token.text === text));
  await scrubTo(page, song, line.startMs + 50, t);
  await getLyricLine(page, line.index).getByRole('button', { name: text }).first().click();
  return page.getByRole('dialog', { name: t('dictionary.title') });
}

/** Drags the scrubber to the first pixel at or after positionMs. */
export async function scrubTo(page, song, positionMs, t = createTranslate('en')) {
  const thumbSize = 20;
  const box = await page.getByRole('slider', { name: t('player.position') }).boundingBox();
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + thumbSize / 2, y);
  await page.mouse.down();
  await page.mouse.move(
    Math.ceil(box.x + thumbSize / 2 + ((box.width - thumbSize) * positionMs) / song.durationMs),
    y,
  );
  await page.mouse.up();
}

/** Taps the backdrop, which takes no taps until the sheet has opened. */
export async function closeSheet(page) {
  await expect(async () => {
    await page.mouse.click(160, 30);
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 2000 });
  }).toPass();
}
