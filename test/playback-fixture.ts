import { AudioEngine, type AudioSource } from '@/features/playback/audio-engine';
import { PlaybackController } from '@/features/playback/playback-controller';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { usePositionStore } from '@/features/playback/position-store';
import type { TimedLine } from '@/features/playback/timeline';

import { FakeVideoPlayer } from './fake-video-player';

export const FIRST_LINE = { startMs: 1013, endMs: 3047, tokens: [] };
/** Starts at the instant at which FIRST_LINE ends, and has word times. */
export const SECOND_LINE = {
  startMs: 3047,
  endMs: 5071,
  tokens: [{ startMs: 3047 }, { startMs: 4011 }],
};
export const THIRD_LINE = { startMs: 7029, endMs: 9083, tokens: [] };

export function createAudioSource(uri: string): AudioSource {
  return { uri, durationMs: 60_000, metadata: { title: uri } };
}

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getLineIndex(): number {
  return usePositionStore.getState().lineIndex;
}

interface PlaybackFixture {
  player: FakeVideoPlayer;
  controller: PlaybackController;
  /** Advances time until the playing audio is at positionMs. */
  playUntil: (positionMs: number) => Promise<void>;
}

/** Returns a controller that has just started to play song.m4a. Needs Jest's fake timers. */
export async function createPlaybackFixture(
  lines: readonly TimedLine[] = [FIRST_LINE, SECOND_LINE, THIRD_LINE],
): Promise<PlaybackFixture> {
  jest.clearAllTimers();
  usePlaybackStore.setState(usePlaybackStore.getInitialState());
  const player = new FakeVideoPlayer();
  const controller = new PlaybackController(new AudioEngine(player.asVideoPlayer()));
  controller.open(createAudioSource('song.m4a'), true);
  controller.setLines(lines);
  await advanceTime(50);
  return {
    player,
    controller,
    playUntil: (positionMs) => advanceTime(Math.ceil((positionMs - player.positionMs) / player.playbackRate)),
  };
}
