import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { playback, videoPlayer } from '@/features/playback/playback';
import { PlaybackHost } from '@/features/playback/playback-host';
import { closeSong, startSong } from '@/features/playback/song-actions';
import { PlayerScreen } from '@/features/player/player-screen';
import type { Song } from '@/lib/api/types';

import { mockApiRoute } from './fake-api';
import type { FakeVideoPlayer } from './fake-video-player';
import { renderScreen } from './render-screen';
import { createLine, createSong, createToken, createWord } from './song-fixtures';

export const fakePlayer = videoPlayer as unknown as FakeVideoPlayer;

export const timeToken = createToken('时间', 'shí jiān', { traditional: '時間', estimatedLevel: 2 });
export const cityToken = createToken('城市', 'chéng shì', { estimatedLevel: 3 });

export const songLines = [
  createLine(0, [timeToken], { translationEn: 'Time', translationEs: 'Tiempo' }),
  createLine(1, [cityToken], { translationEn: 'City' }),
];

export function mockSongRoutes(song: Song): void {
  mockApiRoute(`GET /songs/${song.id}/lines`, () => ({ lines: songLines }));
  mockApiRoute(`GET /songs/${song.id}/words`, () => ({
    words: [createWord(timeToken, { meaningsEn: ['period of time'] }), createWord(cityToken)],
  }));
}

export function renderWithPlayback(
  element: ReactElement,
  options?: Parameters<typeof renderScreen>[1],
): void {
  renderScreen(
    <>
      {element}
      <PlaybackHost />
    </>,
    options,
  );
}

/** Starts a song with `songLines` and waits for its lyrics in the player screen. */
export async function renderPlayer(song: Song = createSong()): Promise<void> {
  mockSongRoutes(song);
  startSong(song);
  renderWithPlayback(<PlayerScreen />);
  await screen.findByTestId('lyric-line-0');
}

export async function advancePlayback(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

jest.useFakeTimers();

afterEach(async () => {
  await act(async () => {
    closeSong();
    playback.setRate(1);
  });
  await advancePlayback(10);
  fakePlayer.failingUris = [];
});
