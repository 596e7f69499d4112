import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateSettings } from '@/features/settings/settings-store';
import { useSyncStore } from '@/features/sync/sync-store';
import { limits } from '@/lib/api/limits.generated';
import type { Services } from '@/lib/services';
import { renderScreen } from '@test/render-screen';
import { signInWithRecords } from '@test/sync-fixture';
import { createWordEntry, sourcedEntry } from '@test/vocab-fixtures';

import { VocabularyScreen } from './vocabulary-screen';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: async () => [] }));

const autoEntry = createWordEntry('夏', 'xià', {
  origin: 'auto',
  createdAt: '2026-01-02T00:00:00.000Z',
  word: { meaningsEn: ['summer'] },
});

async function renderVocabulary(vocabEntries = [sourcedEntry, autoEntry], services: Partial<Services> = {}) {
  await signInWithRecords({ vocabEntries });
  renderScreen(<VocabularyScreen />, { services });
  await act(async () => undefined);
}

async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

function listRowLabels(): string[] {
  return screen.queryAllByTestId('vocab-row').map((row) => row.props.accessibilityLabel);
}

it('lists the newest word first, with its level, song and origin', async () => {
  await renderVocabulary();

  expect(listRowLabels()).toEqual(['夏, xià, summer, Auto-saved', '时间, shíjiān, time, HSK 2, 等你回来']);
});

it('follows the script and language settings', async () => {
  updateSettings({ script: 'traditional', uiLanguage: 'es' });

  await renderVocabulary([sourcedEntry]);

  expect(listRowLabels()).toEqual(['時間, shíjiān, tiempo, HSK 2, 等你回來']);
});

it('separates the syllables of an idiom, so that its pinyin can wrap', async () => {
  await renderVocabulary([createWordEntry('一心一意', 'yī xīn yī yì')]);

  expect(screen.getByText('yī xīn yī yì')).toBeOnTheScreen();
});

it('counts only the new cards within the daily limit as due', async () => {
  updateSettings({ newCardsPerDay: 1 });

  await renderVocabulary();

  expect(screen.getByText('1 word due')).toBeOnTheScreen();
  expect(screen.getByText('2 saved from 1 song')).toBeOnTheScreen();
});

it('opens Review', async () => {
  await renderVocabulary();

  await pressControl('button', 'Review');

  expect(router.navigate).toHaveBeenCalledWith('/review');
});

it('filters by origin', async () => {
  await renderVocabulary();

  await pressControl('radio', 'Auto-saved');

  expect(listRowLabels()).toEqual([expect.stringContaining('夏')]);
});

it('filters by HSK level', async () => {
  await renderVocabulary();

  await pressControl('button', 'HSK');
  await pressControl('radio', 'HSK 2');

  expect(listRowLabels()).toEqual([expect.stringContaining('时间')]);
});

it('hides the due count during a search', async () => {
  await renderVocabulary();

  fireEvent.changeText(screen.getByRole('searchbox'), 'xia');

  await waitFor(() => expect(listRowLabels()).toHaveLength(1));
  expect(screen.queryByText('2 words due')).toBeNull();
});

it('offers to clear a search that matches nothing', async () => {
  await renderVocabulary();

  fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');
  await pressControl('button', 'Show all words');

  await waitFor(() => expect(listRowLabels()).toHaveLength(2));
});

it('deletes by a screen reader action, and Undo restores the schedule', async () => {
  await renderVocabulary([{ ...sourcedEntry, intervalDays: 12 }, autoEntry]);
  const row = screen.getByRole('button', { name: /^时间/ });

  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }));
  expect(listRowLabels()).toHaveLength(1);
  await pressControl('button', 'Undo');

  expect(useSyncStore.getState().entriesByWordId.get(sourcedEntry.wordId)?.intervalDays).toBe(12);
});

it('opens the Word Sheet from the entry while offline', async () => {
  await renderVocabulary();
  act(() => onlineManager.setOnline(false));

  await pressControl('button', /^时间/);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('period')).toBeOnTheScreen();
  expect(screen.getByText('Time is fast')).toBeOnTheScreen();
});

it('keeps the source line of a word that is removed and saved again in its sheet', async () => {
  await renderVocabulary();
  await pressControl('button', /^时间/);

  await pressControl('button', 'Saved');
  await pressControl('button', 'Save');

  expect(useSyncStore.getState().entriesByWordId.get(sourcedEntry.wordId)?.sourceLineId).toBe('line-0');
});

it('exports every word, oldest first, whatever the filter', async () => {
  const shareTextFile = jest.fn(async () => undefined);
  await renderVocabulary(undefined, { shareTextFile });
  await pressControl('radio', 'Auto-saved');

  await pressControl('button', 'Export your words');
  await pressControl('button', /For Pleco/);

  expect(shareTextFile).toHaveBeenCalledWith({
    name: 'tonelark-pleco.txt',
    content: expect.stringMatching(/\n时间.*\n夏/),
  });
});

it('reports an export that fails', async () => {
  await renderVocabulary(undefined, { shareTextFile: () => Promise.reject(new Error('Disk full')) });

  await pressControl('button', 'Export your words');
  await pressControl('button', /For Anki/);

  expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
});

it('explains how to make room in a full vocabulary', async () => {
  await renderVocabulary(
    Array.from({ length: limits.savedWords }, (_, index) => ({
      ...autoEntry,
      id: `word-${index}`,
      wordId: `word-${index}`,
    })),
  );

  expect(screen.getByText(/Your vocabulary is full/)).toBeOnTheScreen();
});

it('explains how to save a first word', async () => {
  await renderVocabulary([]);

  expect(screen.getByText('Tap a word in any song to save it')).toBeOnTheScreen();
});

it('asks a signed-out learner to sign in', () => {
  renderScreen(<VocabularyScreen />);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
