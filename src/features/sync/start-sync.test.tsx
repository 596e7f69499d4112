import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useSessionStore } from '@/features/account/session-store';
import { updateSettings, useSettingsStore } from '@/features/settings/settings-store';
import { translate } from '@/lib/i18n';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createToken, createWord } from '@test/song-fixtures';
import { createChangePage, createVocabEntry } from '@test/sync-fixture';
import { signInTestUser } from '@test/test-session';

import { getQueuePrefix } from './engine/storage-keys';
import { startSync } from './start-sync';
import { SyncBanner } from './sync-banner';
import { syncEngine, useSyncStore } from './sync-store';
import { recordLookup, saveWords } from './vocab-actions';

const word = createWord(createToken('时间', 'shí jiān'));
let stopSync: () => void;

async function signInAndSync(changes = {}) {
  mockApiRoute('GET /sync/changes', () => createChangePage(changes));
  await signInTestUser();
  await act(() => syncEngine.synchronize());
}

beforeEach(() => {
  stopSync = startSync();
  renderScreen(<SyncBanner />);
});

afterEach(async () => {
  await act(() => syncEngine.synchronize());
  stopSync();
});

it('completes a save after the sign-in that it prompted', async () => {
  const isSaved = saveWords([{ word }]);
  await waitFor(() => expect(router.navigate).toHaveBeenCalled());

  await signInAndSync();

  expect(await isSaved).toBe(true);
  expect(useSyncStore.getState().entriesByWordId.has(word.id)).toBe(true);
});

it('does not prompt for sign-in on a lookup', async () => {
  recordLookup({ wordId: word.id, songSessionId: 'session' });

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  expect(router.navigate).not.toHaveBeenCalled();
});

it('shows a toast when a lookup leads to an automatic save', async () => {
  await signInAndSync();
  mockApiRoute('POST /lookups', () => ({}));
  const vocabEntries = [createVocabEntry({ wordId: word.id, origin: 'auto' })];
  mockApiRoute('GET /sync/changes', () => createChangePage({ vocabEntries }));

  recordLookup({ wordId: word.id, songSessionId: 'session' });

  expect(await screen.findByText('时间 saved to your vocabulary after 3 lookups')).toBeOnTheScreen();
});

it('shows a failed write and does not confirm the save', async () => {
  await signInAndSync();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  expect(await act(() => saveWords([{ word }]))).toBe(false);

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

it('explains a queued edit that is corrupt in storage', async () => {
  await AsyncStorage.setItem(`${getQueuePrefix('user-1')}0`, '{"trunc');

  await signInAndSync();

  expect(screen.getByText(translate('sync.unreadable'))).toBeOnTheScreen();
});

it('explains an edit that the server rejects', async () => {
  await signInAndSync();
  mockApiRoute('POST /vocab/batch', () => createErrorResponse(409, 'vocab_limit_reached'));

  await act(() => saveWords([{ word }]));

  expect(await screen.findByText(/A word couldn’t be saved.*Your vocabulary is full/)).toBeOnTheScreen();
});

it.each([
  ['a server error', () => createErrorResponse(500, 'internal_error')],
  ["a proxy's error page", () => new Response('<html>', { status: 404 })],
])('keeps an edit queued after %s', async (_title, createResponse) => {
  await signInAndSync();
  mockApiRoute('POST /vocab/batch', createResponse);

  await act(() => saveWords([{ word }]).then(() => syncEngine.synchronize()));

  expect(useSyncStore.getState().pendingEditCount).toBe(1);
});

it('counts offline edits and sends them on reconnect', async () => {
  await signInAndSync();
  act(() => onlineManager.setOnline(false));
  await act(() => saveWords([{ word }]).then(() => syncEngine.synchronize()));
  expect(screen.getByText('You’re offline. 1 change will sync when you reconnect.')).toBeOnTheScreen();
  const saveRoute = mockApiRoute('POST /vocab/batch', () => ({}));

  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(saveRoute).toHaveBeenCalledTimes(1));
});

it('counts the edits that a failed sync left unsent, until Retry sends them', async () => {
  await signInAndSync();
  mockApiRoute('POST /vocab/batch', () => createErrorResponse(500, 'internal_error'));
  await act(() => saveWords([{ word }]).then(() => syncEngine.synchronize()));
  expect(screen.getByText('1 change hasn’t synced yet. It’s kept on this phone.')).toBeOnTheScreen();
  mockApiRoute('POST /vocab/batch', () => ({}));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(screen.queryByText(/hasn’t synced yet/)).toBeNull());
});

it('hides the records as soon as the session ends', async () => {
  await signInAndSync({ vocabEntries: [createVocabEntry()] });

  act(() => useSessionStore.setState({ user: null, token: null }));

  expect(useSyncStore.getState()).toMatchObject({ status: 'signedOut', entriesByWordId: { size: 0 } });
});

describe('settings', () => {
  it("applies the account's without sending them back", async () => {
    await signInAndSync({ settings: { script: 'traditional' } });

    expect(useSettingsStore.getState().script).toBe('traditional');
    expect(useSyncStore.getState().pendingEditCount).toBe(0);
  });

  it('sends only the changed ones that belong to the account', async () => {
    await signInAndSync();
    const settingsRoute = mockApiRoute('PATCH /settings', () => ({}));

    act(() => updateSettings({ hskLevel: 3, lyricDelayMs: 200 }));

    await waitFor(() => expect(settingsRoute).toHaveBeenCalled());
    expect(settingsRoute.mock.calls[0]![0].body).toEqual({
      hskLevel: 3,
      mutationId: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  it("keeps an unsent change over the account's older value", async () => {
    act(() => updateSettings({ theme: 'dark' }));

    await signInAndSync({ settings: { theme: 'light' } });

    expect(useSettingsStore.getState().theme).toBe('dark');
  });
});
