import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { advancePlayback, fakePlayer, mockSongRoutes, renderWithPlayback } from '@test/player-fixture';
import { createSong } from '@test/song-fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { playback } from '@/features/playback/playback';
import { startSong } from '@/features/playback/song-actions';

import { NowPlayingBar } from './now-playing-bar';

const firstSong = createSong();
const secondSong = createSong({ id: 'song-2', titleHanzi: '送别' });

async function renderBar(queue) {
  mockSongRoutes(firstSong);
  startSong(firstSong, queue);
  renderWithPlayback(<NowPlayingBar />);
  await advancePlayback(1500);
}

it('shows the line being sung', async () => {
  await renderBar();
  expect(await screen.findByText('时间')).toBeOnTheScreen();
});

it('does not follow the lyrics while another screen covers it', async () => {
  const focusSpy = jest.spyOn(jest.requireMock('expo-router'), 'useIsFocused').mockReturnValue(false);
  await renderBar();
  expect(screen.getByTestId('now-playing-bar')).not.toHaveTextContent(/时间/);
  focusSpy.mockRestore();
});

it("goes on to the queue's next song at the end", async () => {
  await renderBar([firstSong, secondSong]);
  act(() => playback.seekTo(59_900));
  await advancePlayback(500);
  expect(screen.getByText('送别')).toBeOnTheScreen();
  expect(fakePlayer.playing).toBe(true);
});

it('skips a queued song that was unpublished', async () => {
  const unpublishedSong = createSong({ id: 'song-3' });
  mockApiRoute('GET /songs/song-3/lines', () => createErrorResponse(404, 'not_found'));
  await renderBar([firstSong, unpublishedSong, secondSong]);
  fireEvent.press(screen.getByRole('button', { name: 'Next song' }));
  expect(await screen.findByText('送别')).toBeOnTheScreen();
});

it('keeps the position when the open song is chosen again', async () => {
  await renderBar();
  act(() => startSong(firstSong));
  expect(fakePlayer.positionMs).toBeGreaterThan(1000);
});

it('stops and disappears on Stop playing', async () => {
  await renderBar();
  fireEvent.press(screen.getByRole('button', { name: 'Stop playing' }));
  expect(screen.queryByTestId('now-playing-bar')).toBeNull();
  expect(fakePlayer.source).toBeNull();
});

describe('an unpublished song', () => {
  async function renderUnpublishedSong() {
    mockApiRoute('GET /songs/song-1/lines', () => createErrorResponse(404, 'not_found'));
    startSong(firstSong);
    renderWithPlayback(<NowPlayingBar />);
    await advancePlayback(500);
  }

  it('has no bar', async () => {
    await renderUnpublishedSong();
    expect(screen.queryByTestId('now-playing-bar')).toBeNull();
  });

  it('does not resume from the lock screen', async () => {
    await renderUnpublishedSong();
    fakePlayer.play();
    await advancePlayback(500);
    expect(fakePlayer.playing).toBe(false);
  });
});
