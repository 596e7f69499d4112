import { advancePlayback, cityToken, fakePlayer, renderWithPlayback, timeToken } from '@test/player-fixture';
import { createSongContent, mockSongContent } from '@test/song-content-fixture';
import { createToken } from '@test/song-fixtures';
import { createVocabEntry, signInWithRecords } from '@test/sync-fixture';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { playback } from '@/features/playback/playback';
import { usePlaybackStore } from '@/features/playback/playback-store';
import { startSong } from '@/features/playback/song-actions';
import { updateSettings } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';

import { PracticeScreen } from './practice-screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => undefined,
  deactivateKeepAwake: async () => undefined,
}));

const exampleTokens = [
  createToken('实现', 'shí xiàn', { estimatedLevel: 5 }),
  createToken('之前', 'zhī qián', { estimatedLevel: 4 }),
  createToken('机场', 'jī chǎng', { estimatedLevel: 2 }),
];
/** 时间 is the only word that can be asked for: 你 is in the title. */
const oneQuestionContent = createSongContent([[createToken('你', 'nǐ'), timeToken]], { exampleTokens });
const twoQuestionContent = createSongContent([[timeToken], [cityToken]], { exampleTokens });

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function renderPractice(content = oneQuestionContent) {
  mockSongContent(content);
  renderWithPlayback(<PracticeScreen />, { routeParams: { id: content.song.id } });
  await screen.findByRole('button', { name: /Start|Empezar/ });
}

async function startPractice(content = oneQuestionContent) {
  await renderPractice(content);
  pressButton(/Start|Empezar/);
  await advancePlayback(100);
}

async function finishRoundIncorrectly() {
  await startPractice();
  pressButton(/^实现/);
  pressButton('See result');
}

describe('a question', () => {
  it('pauses at the end of its line', async () => {
    await startPractice(twoQuestionContent);
    await advancePlayback(5000);
    expect(fakePlayer.positionMs).toBeCloseTo(twoQuestionContent.lines[0].endMs, -1);
    expect(screen.getByText('Which word did you hear?')).toBeOnTheScreen();
  });

  it('hides the hanzi, pinyin and translation that reveal the answer', async () => {
    await startPractice();
    expect(screen.getByTestId('practice-lyrics')).toHaveTextContent('nǐ你?');
    expect(screen.getByLabelText('你(blank)')).toBeOnTheScreen();
  });

  it('hides the answer in the line before', async () => {
    const leadInTokens = [createToken('没时间', 'méi shí jiān', { wordId: null }), createToken('!')];
    await startPractice(createSongContent([leadInTokens, [timeToken]], { exampleTokens }));
    expect(screen.getByTestId('practice-lyrics')).toHaveTextContent('⋯!?');
  });

  it('replays its line at the chosen speed', async () => {
    await startPractice();
    await advancePlayback(5000);
    pressButton('Speed: 1×');
    pressButton('Hear the line again');
    await advancePlayback(1000);
    expect(fakePlayer.positionMs).toBeCloseTo(oneQuestionContent.lines[0].startMs + 750, -1);
  });

  it('cannot be skipped', async () => {
    await startPractice(twoQuestionContent);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('marks the answer and an incorrect choice in words', async () => {
    await startPractice();
    pressButton(/^实现/);
    expect(screen.getByLabelText('实现, shí xiàn, your answer, incorrect')).toBeOnTheScreen();
    expect(screen.getByLabelText('时间, shí jiān, correct answer')).toBeOnTheScreen();
  });

  it('announces the result with pinyin and meaning', async () => {
    await startPractice();
    pressButton(/^时间/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'That’s it! 时间 shí jiān · meaning of shí jiān',
    );
  });

  it("follows the learner's script and language", async () => {
    updateSettings({ script: 'traditional', uiLanguage: 'es' });
    await startPractice();
    pressButton(/^時間/);
    expect(screen.getByTestId('practice-feedback')).toHaveTextContent(
      /時間 shí jiān · significado de shí jiān/,
    );
  });

  it('asks for a saved word rather than another word of the line', async () => {
    await signInWithRecords({ vocabEntries: [createVocabEntry({ wordId: cityToken.wordId })] });
    await startPractice(createSongContent([[timeToken, cityToken]], { exampleTokens }));
    expect(screen.getByLabelText('时间(blank)')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('counts the correct answers', async () => {
    await startPractice(twoQuestionContent);
    pressButton(/^时间/);
    pressButton('Continue');
    pressButton(/^机场/);
    pressButton('See result');
    expect(screen.getByText('1 of 2 correct')).toBeOnTheScreen();
  });

  it('saves a missed word with its line', async () => {
    await signInWithRecords();
    await finishRoundIncorrectly();
    pressButton('Save the missed word');
    await screen.findByText('Saved to your vocabulary');
    expect(useSyncStore.getState().entriesByWordId.get(timeToken.wordId)).toMatchObject({
      sourceLineId: 'line-0',
    });
  });

  it('asks a signed-out learner to sign in before saving', async () => {
    await finishRoundIncorrectly();
    pressButton('Save the missed word');
    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/sign-in'));
  });

  it('starts another round', async () => {
    await finishRoundIncorrectly();
    pressButton('Go again');
    expect(screen.getByRole('progressbar', { name: 'Question 1 of 1' })).toBeOnTheScreen();
  });
});

it("restores the player's position, mode, speed and play state on leaving", async () => {
  mockSongContent(twoQuestionContent);
  startSong(twoQuestionContent.song);
  playback.setLineMode('loop');
  playback.seekTo(4000);
  await startPractice(twoQuestionContent);
  pressButton('Speed: 1×');

  screen.unmount();

  expect(usePlaybackStore.getState()).toMatchObject({ lineMode: 'loop', rate: 1, isPlaying: true });
  expect(fakePlayer.positionMs).toBeGreaterThanOrEqual(4000);
});

it('explains a song with too few words', async () => {
  await startPractice(createSongContent([[createToken('la la la')]]));
  expect(screen.getByText('Not enough words to practise')).toBeOnTheScreen();
});

describe('without audio', () => {
  beforeEach(() => {
    fakePlayer.failingUris = ['song-1'];
  });

  it('disables the options', async () => {
    await startPractice();
    expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^时间/ })).toBeDisabled();
  });

  it('names the missing connection', async () => {
    await startPractice();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByText('Offline, audio unavailable')).toBeOnTheScreen();
  });

  it('plays the line after Retry', async () => {
    await startPractice();
    fakePlayer.failingUris = [];
    pressButton('Retry');
    await advancePlayback(5000);
    expect(fakePlayer.positionMs).toBeCloseTo(oneQuestionContent.lines[0].endMs, -1);
  });
});
