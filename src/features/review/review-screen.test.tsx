import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings/settings-store';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import { mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createChangePage, signInWithRecords } from '@test/sync-fixture';
import { createWordEntry, sourcedEntry } from '@test/vocab-fixtures';

import { ReviewScreen } from './review-screen';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));

// AnswerControls enables itself from a timer, which then fires only inside act().
jest.useFakeTimers();

const laterEntry = createWordEntry('夏', 'xià', { createdAt: '2026-01-02T00:00:00.000Z' });
const getEntry = (wordId: string) => useSyncStore.getState().entriesByWordId.get(wordId);
const findEnabledButton = (name: string | RegExp) => screen.findByRole('button', { name, disabled: false });

async function renderReview(vocabEntries = [sourcedEntry, laterEntry]) {
  await signInWithRecords({ vocabEntries });
  renderScreen(<ReviewScreen />);
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = await findEnabledButton(name);
    await act(async () => fireEvent.press(button));
  }
  await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
}

async function receiveChanges(changes: Parameters<typeof createChangePage>[0]) {
  mockApiRoute('GET /sync/changes', () => createChangePage(changes));
  await act(() => syncEngine.synchronize());
}

it('shows only the hanzi on the front', async () => {
  await renderReview();

  expect(screen.getByRole('button', { name: '时间' })).toBeOnTheScreen();
  expect(screen.queryByText(/shí|time/i)).toBeNull();
});

it('shows the pinyin, meanings, source line and next intervals on the back', async () => {
  await renderReview();

  await pressButtons('时间');

  expect(screen.getAllByText('shí')).toHaveLength(2);
  for (const text of ['time', 'period', 'Time is fast', '10 min', '1 day', '1.3 days']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('follows the script and language settings', async () => {
  updateSettings({ script: 'traditional', uiLanguage: 'es' });
  await renderReview();

  await pressButtons('時間');

  for (const text of ['tiempo', 'El tiempo vuela', '等你回來'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('stores a grade and advances to the next card', async () => {
  await renderReview();

  await pressButtons('Show answer', /^Good/);

  expect(getEntry(sourcedEntry.wordId)?.intervalDays).toBe(1);
  expect(screen.getByRole('progressbar', { name: 'Card 2 of 2' })).toBeOnTheScreen();
});

it('schedules by the clock of the server', async () => {
  await renderReview();
  await receiveChanges({ serverTime: '2040-06-01T00:00:00.000Z' });

  await pressButtons('Show answer', /^Good/);

  expect(getEntry(sourcedEntry.wordId)?.dueAt).toMatch(/^2040-06-02/);
});

it('grades once on a double tap', async () => {
  await renderReview();
  await pressButtons('Show answer');
  const goodButton = await findEnabledButton(/^Good/);

  await act(async () => {
    fireEvent.press(goodButton);
    fireEvent.press(goodButton);
  });

  expect(useSyncStore.getState().pendingEditCount).toBe(1);
});

it('disables the grades that appear under a tap on "Show answer"', async () => {
  await renderReview();

  fireEvent.press(await findEnabledButton('Show answer'));

  expect(screen.getByRole('button', { name: /^Good/ })).toBeDisabled();
  await findEnabledButton(/^Good/);
});

it('restores the card and its schedule on undo', async () => {
  await renderReview();

  await pressButtons('Show answer', /^Again/, 'Undo last grade');

  expect(getEntry(sourcedEntry.wordId)).toMatchObject({ intervalDays: 0, ease: 2.5, firstReviewedAt: null });
  expect(screen.getByText('period')).toBeOnTheScreen();
});

it('keeps the card for another try when the grade cannot be stored', async () => {
  await renderReview();
  await pressButtons('Show answer');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

  await pressButtons(/^Good/);
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  await pressButtons(/^Easy/);

  expect(getEntry(sourcedEntry.wordId)?.intervalDays).toBe(1.3);
});

it('keeps the shown card when a sync brings a more overdue one', async () => {
  await renderReview();

  await receiveChanges({ vocabEntries: [createWordEntry('春', 'chūn', { intervalDays: 3 })] });

  expect(screen.getByRole('button', { name: '时间' })).toBeOnTheScreen();
});

it('skips a card that another device deletes', async () => {
  await renderReview();

  await receiveChanges({ deletedWordIds: [sourcedEntry.wordId] });

  expect(screen.getByRole('button', { name: '夏' })).toBeOnTheScreen();
});

it('shows "All caught up" with the next due time', async () => {
  const dueAt = new Date(Date.now() + 3 * 3_600_000).toISOString();

  await renderReview([{ ...sourcedEntry, intervalDays: 1, dueAt }]);

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  expect(screen.getByText('Next review in 3 hours')).toBeOnTheScreen();
});

it('stops at the daily limit until "Learn more now"', async () => {
  updateSettings({ newCardsPerDay: 1 });
  await renderReview();

  await pressButtons('Show answer', /^Good/, 'Learn more now');

  expect(screen.getByRole('button', { name: '夏' })).toBeOnTheScreen();
});

it('says so when the line cannot be played', async () => {
  await renderReview();
  await pressButtons('Show answer');

  await pressButtons('Hear the line');

  expect(await screen.findByText('Audio unavailable')).toBeOnTheScreen();
});

it('asks a signed-out learner to sign in', () => {
  renderScreen(<ReviewScreen />);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
