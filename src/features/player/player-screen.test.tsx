import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import {
  advancePlayback,
  fakePlayer,
  mockSongRoutes,
  renderPlayer,
  renderWithPlayback,
  songLines,
} from '@test/player-fixture';
import { createSong } from '@test/song-fixtures';
import { createVocabEntry, signInWithRecords } from '@test/sync-fixture';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';

import { openPreview, startSong } from '@/features/playback/song-actions';
import { useSongStore } from '@/features/playback/song-store';
import { updateSettings } from '@/features/settings/settings-store';

import { PlayerScreen } from './player-screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function listSyllables() {
  return screen.queryAllByTestId('pinyin').map((syllable) => syllable.props.children);
}

describe('playback', () => {
  it('highlights the line at the scrubbed position', async () => {
    await renderPlayer();
    fireEvent(screen.getByLabelText('Position in the song'), 'slidingComplete', songLines[1].startMs + 50);
    expect(screen.getByRole('button', { name: 'Replay line 2, current line' })).toBeOnTheScreen();
  });

  it('replays a pressed line and pauses at its end', async () => {
    await renderPlayer();
    pressButton('Replay line 2');
    await advancePlayback(4000);
    expect(fakePlayer.positionMs).toBeCloseTo(songLines[1].endMs, -1);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('slows down with the speed button', async () => {
    await renderPlayer();
    pressButton('Speed: 1×');
    expect(fakePlayer.playbackRate).toBe(0.75);
  });

  it('pauses after each line when that option is on', async () => {
    await renderPlayer();
    pressButton('Player options');
    fireEvent.press(screen.getByRole('switch', { name: 'Pause after each line' }));
    await advancePlayback(5000);
    expect(fakePlayer.positionMs).toBeCloseTo(songLines[0].endMs, -1);
  });

  it('keeps the screen on while playing', async () => {
    await renderPlayer();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  });

  it('starts a song session on each opening', async () => {
    await renderPlayer();
    const { songSessionId } = useSongStore.getState();
    screen.unmount();
    renderWithPlayback(<PlayerScreen />);
    expect(useSongStore.getState().songSessionId).not.toBe(songSessionId);
  });

  it('opens a word from the prefetched words while the song plays on', async () => {
    const wordRoute = mockApiRoute('GET /words/word-时间', () => ({}));
    await renderPlayer();
    pressButton('时间');
    expect(await screen.findByText('period of time')).toBeOnTheScreen();
    await advancePlayback(100);
    expect(wordRoute).not.toHaveBeenCalled();
    expect(fakePlayer.playing).toBe(true);
  });

  it('plays the lines of an unpublished preview', async () => {
    openPreview(createSong({ id: 'draft', status: 'draft' }), songLines);
    renderWithPlayback(<PlayerScreen />);
    pressButton('Play');
    await advancePlayback(1500);
    expect(screen.getByRole('button', { name: 'Replay line 1, current line' })).toBeOnTheScreen();
  });
});

describe('display', () => {
  it('hides pinyin with the toggle', async () => {
    await renderPlayer();
    fireEvent.press(screen.getByRole('switch', { name: 'Pinyin' }));
    expect(listSyllables()).toEqual([]);
  });

  it("hides pinyin above words at or below the learner's level", async () => {
    updateSettings({ hideKnownPinyin: true, hskLevel: 2 });
    await renderPlayer();
    expect(listSyllables()).toEqual(['chéng', 'shì']);
  });

  it('hides pinyin from a review interval of 21 days', async () => {
    await signInWithRecords({
      vocabEntries: [
        createVocabEntry({ wordId: 'word-时间', intervalDays: 20.9 }),
        createVocabEntry({ wordId: 'word-城市', intervalDays: 21 }),
      ],
    });
    updateSettings({ hideKnownPinyin: true });
    await renderPlayer();
    expect(listSyllables()).toEqual(['shí', 'jiān']);
  });

  it('marks saved words', async () => {
    await signInWithRecords({ vocabEntries: [createVocabEntry({ wordId: 'word-时间' })] });
    await renderPlayer();
    expect(screen.getByRole('button', { name: '时间, Saved' })).toBeOnTheScreen();
  });

  it('shows traditional characters', async () => {
    updateSettings({ script: 'traditional' });
    await renderPlayer();
    expect(screen.getByRole('button', { name: '時間' })).toBeOnTheScreen();
  });

  it('falls back to English for a line without Spanish', async () => {
    updateSettings({ uiLanguage: 'es' });
    await renderPlayer();
    expect(screen.getByText('Tiempo')).toBeOnTheScreen();
    expect(screen.getByText('City')).toBeOnTheScreen();
  });

  it('hides the translation', async () => {
    updateSettings({ showTranslation: false });
    await renderPlayer();
    expect(screen.queryByText('Time')).toBeNull();
  });
});

describe('failures', () => {
  it('keeps the lyrics when the audio fails, and plays on Retry', async () => {
    fakePlayer.failingUris = ['song-1'];
    await renderPlayer();
    expect(await screen.findByText('Audio unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Time')).toBeOnTheScreen();

    fakePlayer.failingUris = [];
    pressButton('Retry');
    await advancePlayback(100);
    expect(fakePlayer.playing).toBe(true);
  });

  it('names being offline as the cause', async () => {
    fakePlayer.failingUris = ['song-1'];
    onlineManager.setOnline(false);
    await renderPlayer();
    expect(await screen.findByText('Offline, audio unavailable')).toBeOnTheScreen();
  });

  it('shows buffering', async () => {
    await renderPlayer();
    await advancePlayback(100);
    fakePlayer.setStatus('loading');
    expect(await screen.findByText('Buffering…')).toBeOnTheScreen();
  });

  it('loads the lyrics on Retry', async () => {
    startSong(createSong());
    renderWithPlayback(<PlayerScreen />);
    await screen.findByText('Needs a connection');
    mockSongRoutes(createSong());
    pressButton('Retry');
    expect(await screen.findByText('Time')).toBeOnTheScreen();
  });

  it('stops and explains when the song was unpublished', async () => {
    mockApiRoute('GET /songs/song-1/lines', () => createErrorResponse(404, 'not_found'));
    startSong(createSong());
    renderWithPlayback(<PlayerScreen />);
    expect(await screen.findByText('This song isn’t available')).toBeOnTheScreen();
    expect(fakePlayer.playing).toBe(false);
  });
});
