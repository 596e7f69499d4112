import { Platform } from 'react-native';

import { advanceTime, createAudioSource, createPlaybackFixture } from '@test/playback-fixture';
import { usePlaybackStore } from './playback-store';

jest.useFakeTimers();

it('preserves pitch', async () => {
  const { player } = await createPlaybackFixture();
  expect(player.preservesPitch).toBe(true);
});

it('hands the metadata to the lock screen', async () => {
  const { player } = await createPlaybackFixture();
  expect(player.source?.metadata).toEqual({ title: 'song.m4a' });
});

it('caches audio on Android only, because the iOS cache rejects audio types', async () => {
  const { player } = await createPlaybackFixture();
  expect(player.source?.useCaching).toBe(Platform.OS === 'android');
});

it('does not start a paused player when the rate changes', async () => {
  const { controller, player } = await createPlaybackFixture();
  controller.pause();
  controller.setRate(0.5);
  expect(player.playing).toBe(false);
});

it('applies a rate chosen while paused on play', async () => {
  const { controller, player } = await createPlaybackFixture();
  controller.pause();
  controller.setRate(0.5);
  controller.play();
  expect(player.playbackRate).toBe(0.5);
});

it('stays in the playing state while buffering', async () => {
  const { player } = await createPlaybackFixture();
  player.setStatus('loading');
  await advanceTime(10);
  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: true, status: 'buffering' });
});

it('follows a pause from the lock screen', async () => {
  const { player } = await createPlaybackFixture();
  player.pause();
  await advanceTime(10);
  expect(usePlaybackStore.getState().isPlaying).toBe(false);
});

it('stays paused when pause comes before the source has loaded', async () => {
  const { controller, player } = await createPlaybackFixture();
  controller.open(createAudioSource('other.m4a'), true);
  controller.pause();
  await advanceTime(500);
  expect(player.playing).toBe(false);
});

it('reports a source that fails to load', async () => {
  const { controller, player } = await createPlaybackFixture();
  player.failingUris = ['missing.m4a'];
  controller.open(createAudioSource('missing.m4a'), true);
  await advanceTime(100);
  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: false, status: 'error' });
});

it('retries from the position of the failure', async () => {
  const { controller, player, playUntil } = await createPlaybackFixture();
  await playUntil(5050);
  player.setStatus('error');
  await advanceTime(1000);
  controller.play();
  await advanceTime(130);
  expect(Math.abs(player.positionMs - 5100)).toBeLessThan(100);
});

it('restarts a song that has ended', async () => {
  const { controller, player } = await createPlaybackFixture();
  controller.seekTo(59_800);
  await advanceTime(500);
  expect(usePlaybackStore.getState().hasEnded).toBe(true);
  controller.play();
  expect(player.positionMs).toBe(0);
});
