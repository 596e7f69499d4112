import { createErrorResponse, installFakeApi, mockApiRoute } from '@test/fake-api';
import { advancePlayback, renderPlayer, songLines } from '@test/player-fixture';
import { renderScreen } from '@test/render-screen';
import { createSongContent, mockSongContent } from '@test/song-content-fixture';
import { createToken } from '@test/song-fixtures';
import { createVocabEntry, signInWithRecords } from '@test/sync-fixture';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { queryClient } from '@/lib/query-client';

import { SongWordsScreen } from './song-words-screen';

const unlistedToken = createToken('天涯', 'tiān yá');
const timeToken = createToken('时间', 'shí jiān', { traditional: '時間', estimatedLevel: 2 });
const cityToken = createToken('城市', 'chéng shì', { estimatedLevel: 3 });
const content = createSongContent([
  [unlistedToken, createToken('，'), timeToken],
  [timeToken, cityToken, timeToken],
]);

function renderWordList() {
  renderScreen(<SongWordsScreen />, { routeParams: { id: content.song.id } });
}

async function listRowLabels() {
  return (await screen.findAllByTestId('song-word')).map((row) => row.props.accessibilityLabel);
}

beforeEach(() => mockSongContent(content));

it('lists each word once, by level, with unlisted words last', async () => {
  renderWordList();
  expect((await listRowLabels()).map((label) => label.split(',')[0])).toEqual(['时间', '城市', '天涯']);
});

it('counts distinct words and rounds the percentage down', async () => {
  updateSettings({ hskLevel: 3 });
  renderWordList();
  expect(await screen.findByText('You know 66%')).toBeOnTheScreen();
});

it('shows no percentage before a level is chosen', async () => {
  renderWordList();
  await screen.findByText('3 words');
  expect(screen.queryByText(/You know/)).not.toBeOnTheScreen();
});

it('marks words that are known by level, learned in review or saved', async () => {
  await signInWithRecords({
    vocabEntries: [
      createVocabEntry({ wordId: cityToken.wordId, intervalDays: 21 }),
      createVocabEntry({ wordId: unlistedToken.wordId, intervalDays: 20 }),
    ],
  });
  updateSettings({ hskLevel: 2 });
  renderWordList();
  expect((await listRowLabels()).map((label) => label.split(', ').slice(3))).toEqual([
    ['Known'],
    ['Known', 'Saved'],
    ['Saved'],
  ]);
});

it("follows the learner's script", async () => {
  updateSettings({ script: 'traditional' });
  renderWordList();
  expect(await screen.findByRole('button', { name: /^時間/ })).toBeOnTheScreen();
});

it('opens the Word Sheet from a row', async () => {
  renderWordList();
  fireEvent.press(await screen.findByRole('button', { name: /^城市/ }));
  expect(await screen.findByText('Tones 2 · 4')).toBeOnTheScreen();
});

it('saves the unknown words, each with its first line', async () => {
  await signInWithRecords();
  updateSettings({ hskLevel: 2 });
  renderWordList();
  fireEvent.press(await screen.findByRole('button', { name: 'Save all new words (2)' }));

  await screen.findByText('You know or have saved every word');
  expect([...useSyncStore.getState().entriesByWordId.values()]).toMatchObject([
    { wordId: unlistedToken.wordId, sourceLineId: 'line-0' },
    { wordId: cityToken.wordId, sourceLineId: 'line-1' },
  ]);
});

it('asks a signed-out learner to sign in before saving', async () => {
  renderWordList();
  fireEvent.press(await screen.findByRole('button', { name: 'Save all new words (3)' }));
  await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/sign-in'));
});

it('lists the words without a connection once the song was open in the player', async () => {
  await renderPlayer(content.song);
  await advancePlayback(100);
  screen.unmount();
  queryClient.clear();
  installFakeApi();

  renderWordList();

  expect(await listRowLabels()).toHaveLength(songLines.length);
});

it('loads the words on Retry', async () => {
  mockApiRoute('GET /songs/song-1/words', () => createErrorResponse(429, 'rate_limited'));
  renderWordList();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockSongContent(content);
  fireEvent.press(retryButton);
  expect(await listRowLabels()).toHaveLength(3);
});

it('explains an unpublished song', async () => {
  mockApiRoute('GET /songs/song-1', () => createErrorResponse(404, 'not_found'));
  renderWordList();
  expect(await screen.findByText('This song isn’t available')).toBeOnTheScreen();
});

it('explains a song without Chinese words', async () => {
  mockSongContent(createSongContent([[createToken('la la la')]]));
  renderWordList();
  expect(await screen.findByText('No words to list')).toBeOnTheScreen();
});
