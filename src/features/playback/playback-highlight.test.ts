import fc from 'fast-check';

import {
  advanceTime,
  createPlaybackFixture,
  FIRST_LINE,
  getLineIndex,
  SECOND_LINE,
  THIRD_LINE,
} from '@test/playback-fixture';
import { usePositionStore } from './position-store';

jest.useFakeTimers();

let controller, player, playUntil;

beforeEach(async () => {
  ({ controller, player, playUntil } = await createPlaybackFixture());
});

it('highlights no line before the first', async () => {
  await playUntil(FIRST_LINE.startMs - 5);
  expect(getLineIndex()).toBe(-1);
});

it('changes the highlight at the boundary, for any start and rate', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 400, max: 2000 }),
      fc.constantFrom(0.5, 0.75, 1, 1.25),
      async (startMs, rate) => {
        const fixture = await createPlaybackFixture([{ startMs, endMs: startMs + 500, tokens: [] }]);
        fixture.controller.setRate(rate);

        await fixture.playUntil(startMs - 3);
        expect(getLineIndex()).toBe(-1);
        await fixture.playUntil(startMs + 2);
        expect(getLineIndex()).toBe(0);
      },
    ),
    { seed: 20_270_110, numRuns: 30 },
  );
});

it('counts a word as sung at its startMs', async () => {
  await playUntil(4009);
  expect(usePositionStore.getState().sungTokenCount).toBe(1);
  await playUntil(4012);
  expect(usePositionStore.getState().sungTokenCount).toBe(2);
});

it('highlights the line at a seek target without waiting for a tick', () => {
  controller.seekTo(SECOND_LINE.startMs + 50);
  expect(getLineIndex()).toBe(1);
});

it('does not move the highlight back for a tick just behind the timer', async () => {
  await playUntil(SECOND_LINE.startMs + 1);
  player.emitTick(SECOND_LINE.startMs - 4);
  expect(getLineIndex()).toBe(1);
});

it('holds the highlight while buffering', async () => {
  await playUntil(SECOND_LINE.startMs - 10);
  player.setStatus('loading');
  await advanceTime(2000);
  expect(getLineIndex()).toBe(0);
});

it('follows a seek from the lock screen', async () => {
  await advanceTime(200);
  player.currentTime = THIRD_LINE.startMs / 1000;
  await advanceTime(100);
  expect(getLineIndex()).toBe(2);
});

it('delays the highlight by the lyric delay', async () => {
  controller.setLyricDelay(200);
  await playUntil(FIRST_LINE.startMs + 195);
  expect(getLineIndex()).toBe(-1);
  await playUntil(FIRST_LINE.startMs + 202);
  expect(getLineIndex()).toBe(0);
});

it('highlights a skipped-to line at once despite the lyric delay', async () => {
  controller.setLyricDelay(200);
  await playUntil(2000);
  controller.skipLines(1);
  expect(getLineIndex()).toBe(1);
});

it('skips back to the start of the previous line', () => {
  controller.seekTo(THIRD_LINE.startMs + 500);
  controller.skipLines(-1);
  expect(player.positionMs).toBeCloseTo(SECOND_LINE.startMs);
});
