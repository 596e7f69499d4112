import {
  advanceTime,
  createAudioSource,
  createPlaybackFixture,
  FIRST_LINE,
  getLineIndex,
  SECOND_LINE,
  THIRD_LINE,
} from '@test/playback-fixture';
import { usePlaybackStore } from './playback-store';

jest.useFakeTimers();

let controller, player, playUntil;

beforeEach(async () => {
  ({ controller, player, playUntil } = await createPlaybackFixture());
});

function expectPauseAt(expectedMs) {
  expect(player.playing).toBe(false);
  expect(Math.abs(player.positionMs - expectedMs)).toBeLessThan(2);
}

describe('line replay', () => {
  it.each([0.5, 1, 1.25])('pauses at the end of the line at rate %d', async (rate) => {
    controller.setRate(rate);
    controller.playRange(FIRST_LINE);
    await advanceTime(6000);
    expectPauseAt(FIRST_LINE.endMs);
  });

  it('keeps the line highlighted when the next starts at the same instant', async () => {
    controller.playRange(FIRST_LINE);
    await advanceTime(3000);
    expect(getLineIndex()).toBe(0);
  });

  it('restarts the line on a second call', async () => {
    controller.playRange(FIRST_LINE);
    await advanceTime(1500);
    controller.playRange(FIRST_LINE);
    expect(player.positionMs).toBeCloseTo(FIRST_LINE.startMs);
  });

  it('ignores a tick from before the seek', async () => {
    await playUntil(8000);
    controller.playRange(FIRST_LINE);
    player.emitTick(8000);
    expect(player.playing).toBe(true);
  });

  it('pauses on a tick when the timer has not fired', async () => {
    controller.playRange(FIRST_LINE);
    await playUntil(FIRST_LINE.endMs - 20);
    player.emitTick(FIRST_LINE.endMs + 60);
    expect(player.playing).toBe(false);
  });

  it('still pauses at the end after buffering', async () => {
    controller.playRange(FIRST_LINE);
    await playUntil(FIRST_LINE.endMs - 150);
    player.setStatus('loading');
    await advanceTime(1000);
    player.setStatus('readyToPlay');
    await advanceTime(1000);
    expectPauseAt(FIRST_LINE.endMs);
  });

  it.each([
    ['play', () => controller.play()],
    ['a seek', () => controller.seekTo(2000)],
    ['another song', () => controller.open(createAudioSource('other.m4a'), true)],
  ])('cancels the pending pause on %s', async (_title, cancelPause) => {
    controller.playRange(FIRST_LINE);
    await advanceTime(500);
    cancelPause();
    await advanceTime(5000);
    expect(player.playing).toBe(true);
  });

  it('goes on to the next line after Play on the lock screen', async () => {
    controller.playRange(FIRST_LINE);
    await advanceTime(3000);
    player.play();
    await advanceTime(500);
    expect(getLineIndex()).toBe(1);
  });
});

describe('a replayed line that ends with the audio', () => {
  beforeEach(async () => {
    const lastLine = { startMs: 59_000, endMs: 60_000, tokens: [] };
    controller.setLines([lastLine]);
    controller.playRange(lastLine);
    await advanceTime(2000);
  });

  it('does not end the song', () => {
    expect(usePlaybackStore.getState()).toMatchObject({ isPausedAtLineEnd: true, hasEnded: false });
  });

  it('is followed by the start of the song on play', () => {
    controller.play();
    expect(player.positionMs).toBe(0);
  });
});

describe('loop mode', () => {
  it('repeats the highlighted line', async () => {
    await playUntil(4000);
    controller.setLineMode('loop');
    await playUntil(SECOND_LINE.endMs + 100);
    expect(Math.abs(player.positionMs - (SECOND_LINE.startMs + 100))).toBeLessThan(3);
  });

  it('moves the loop to a replayed line', async () => {
    controller.setLineMode('loop');
    controller.playRange(THIRD_LINE);
    await advanceTime(10_000);
    expect({ lineIndex: getLineIndex(), playing: player.playing }).toEqual({
      lineIndex: 2,
      playing: true,
    });
  });

  it('ends with the song that it was set for', () => {
    controller.setLineMode('loop');
    controller.open(createAudioSource('other.m4a'), true);
    expect(usePlaybackStore.getState().lineMode).toBe('continuous');
  });
});

describe('pause mode', () => {
  it('pauses at the end of each line in turn', async () => {
    controller.setLineMode('pause');
    for (const line of [FIRST_LINE, SECOND_LINE, THIRD_LINE]) {
      controller.play();
      await advanceTime(6000);
      expectPauseAt(line.endMs);
    }
  });

  it('plays the next line on a skip', async () => {
    controller.setLineMode('pause');
    await advanceTime(4000);
    controller.skipLines(1);
    await advanceTime(4000);
    expectPauseAt(SECOND_LINE.endMs);
  });
});
