import { advanceTime, createAudioSource, createPlaybackFixture, getLineIndex } from '@test/playback-fixture';

jest.useFakeTimers();

let controller, player, playUntil;

beforeEach(async () => {
  ({ controller, player, playUntil } = await createPlaybackFixture());
});

const excerpt = {
  id: 'line',
  source: createAudioSource('other.m4a'),
  startMs: 20_000,
  endMs: 21_000,
};

it('plays the range of the other song', async () => {
  void controller.playExcerpt(excerpt);
  await advanceTime(530);
  expect(player.source?.uri).toBe('other.m4a');
  expect(player.positionMs).toBeCloseTo(20_500);
});

it("keeps the song's highlight meanwhile", async () => {
  await playUntil(2000);
  void controller.playExcerpt(excerpt);
  await advanceTime(500);
  expect(getLineIndex()).toBe(0);
});

it('resumes the song at its position afterwards', async () => {
  await playUntil(2000);
  const result = controller.playExcerpt(excerpt);
  await advanceTime(1160);
  expect(await result).toBe('completed');
  expect(player.source?.uri).toBe('song.m4a');
  expect(Math.abs(player.positionMs - 2100)).toBeLessThan(5);
});

it('leaves a paused song paused at its position', async () => {
  await playUntil(2000);
  controller.pause();
  void controller.playExcerpt(excerpt);
  await advanceTime(3000);
  expect(player.playing).toBe(false);
  expect(controller.readPositionMs()).toBe(2000);
});

it('restores the original song after one excerpt replaces another', async () => {
  const firstResult = controller.playExcerpt(excerpt);
  await advanceTime(300);
  void controller.playExcerpt({ ...excerpt, source: createAudioSource('third.m4a') });
  await advanceTime(2000);
  expect(await firstResult).toBe('cancelled');
  expect(player.source?.uri).toBe('song.m4a');
});

it('resumes the song when the excerpt fails to load', async () => {
  player.failingUris = ['other.m4a'];
  const result = controller.playExcerpt(excerpt);
  await advanceTime(500);
  expect(await result).toBe('failed');
  expect(player.playing).toBe(true);
});

it("keeps the song's pending pause", async () => {
  controller.playRange({ startMs: 1000, endMs: 2000 });
  void controller.playExcerpt(excerpt);
  await advanceTime(5000);
  expect(Math.abs(player.positionMs - 2000)).toBeLessThan(2);
});
