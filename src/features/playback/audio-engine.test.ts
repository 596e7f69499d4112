import { Platform } from 'react-native';

import { advanceTime, createAudioSource, createPlaybackFixture } from '@test/playback-fixture';
import { usePlaybackStore } from './playback-store';

jest.useFakeTimers();

let controller, player, playUntil;

beforeEach(async () => {
  ({ controller, player, playUntil } = await createPlaybackFixture());
});

it('preserves pitch', () => {
  expect(player.preservesPitch).toBe(true);
});

it('hands the metadata to the lock screen', () => {
  expect(player.source?.metadata).toEqual({ title: 'song.m4a' });
});

it('caches audio on Android only, because the iOS cache rejects audio types', () => {
  expect(player.source?.useCaching).toBe(Platform.OS === 'android');
});

it('does not start a paused player when the rate changes', () => {
  controller.pause();
  controller.setRate(0.5);
  expect(player.playing).toBe(false);
});

it('applies a rate chosen while paused on play', () => {
  controller.pause();
  controller.setRate(0.5);
  controller.play();
  expect(player.playbackRate).toBe(0.5);
});

it('stays in the playing state while buffering', async () => {
  player.setStatus('loading');
  await advanceTime(10);
  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: true, status: 'buffering' });
});

it('follows a pause from the lock screen', async () => {
  player.pause();
  await advanceTime(10);
  expect(usePlaybackStore.getState().isPlaying).toBe(false);
});

it('stays paused when pause comes before the source has loaded', async () => {
  controller.open(createAudioSource('other.m4a'), true);
  controller.pause();
  await advanceTime(500);
  expect(player.playing).toBe(false);
});

it('reports a source that fails to load', async () => {
  player.failingUris = ['missing.m4a'];
  controller.open(createAudioSource('missing.m4a'), true);
  await advanceTime(100);
  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: false, status: 'error' });
});

it('retries from the position of the failure', async () => {
  await playUntil(5050);
  player.setStatus('error');
  await advanceTime(1000);
  controller.play();
  await advanceTime(130);
  expect(Math.abs(player.positionMs - 5100)).toBeLessThan(100);
});

it('restarts a song that was scrubbed to its end while paused', () => {
  controller.pause();
  controller.seekTo(60_000);
  controller.play();
  expect(player.positionMs).toBe(0);
});

it('restarts a song that has ended', async () => {
  controller.seekTo(59_800);
  await advanceTime(500);
  expect(usePlaybackStore.getState().hasEnded).toBe(true);
  controller.play();
  expect(player.positionMs).toBe(0);
});
