import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { renderScreen } from '@test/render-screen';
import { createSong } from '@test/song-fixtures';
import { createVocabEntry, signInWithRecords } from '@test/sync-fixture';
import { createTestUser } from '@test/test-session';
import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '@/features/account/session-store';
import { addRecentSong, useRecentSongs } from '@/features/playback/recent-songs-store';
import { deleteWord } from '@/features/sync/vocab-actions';

import { AccountScreen } from './account-screen';

const createEmptyResponse = () => new Response(null, { status: 204 });
const getUser = () => useSessionStore.getState().user;

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => signInWithRecords({ vocabEntries: [createVocabEntry({ wordId: 'word-1' })] }));

describe('the display name', () => {
  it('is saved to the server and the session', async () => {
    mockApiRoute('PATCH /me', ({ body }) => createTestUser(body));
    renderScreen(<AccountScreen />);

    fireEvent.changeText(screen.getByLabelText('Display name'), '小美');
    pressButton('Save');

    await screen.findByText('Name saved');
    expect(getUser().displayName).toBe('小美');
  });

  it('stays in the field when saving fails', async () => {
    renderScreen(<AccountScreen />);

    fireEvent.changeText(screen.getByLabelText('Display name'), '小美');
    pressButton('Save');

    await screen.findByText('Needs a connection');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('小美');
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const route = mockApiRoute('POST /auth/sign-out', createEmptyResponse);
    renderScreen(<AccountScreen />);

    pressButton('Sign out');

    await waitFor(() => expect(route).toHaveBeenCalled());
    expect(route.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer token-user-1');
  });

  it("removes the account's data from the device, even offline", async () => {
    renderScreen(<AccountScreen />);

    pressButton('Sign out');

    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('user'))).toEqual([]),
    );
    expect(getUser()).toBeNull();
  });

  it('clears "Continue listening" for the next account', async () => {
    addRecentSong(createSong());
    renderScreen(<AccountScreen />);

    pressButton('Sign out');

    await screen.findByText('Signed out');
    expect(renderHook(useRecentSongs).result.current).toEqual([]);
  });

  it('asks first when edits are unsent', async () => {
    await deleteWord('word-1');
    renderScreen(<AccountScreen />);

    pressButton('Sign out');

    expect(await screen.findByText(/1 change is only on this phone/)).toBeOnTheScreen();
    expect(getUser()).not.toBeNull();
  });
});

describe('deleting the account', () => {
  it('calls the server only after the confirmation', async () => {
    const route = mockApiRoute('DELETE /me', createEmptyResponse);
    renderScreen(<AccountScreen />);
    pressButton('Delete account');
    await screen.findByText('Delete your account?');
    expect(route).not.toHaveBeenCalled();

    pressButton('Delete permanently');

    await screen.findByText('Your account was deleted');
    expect(getUser()).toBeNull();
  });

  it('stays signed in when the server fails', async () => {
    mockApiRoute('DELETE /me', () => createErrorResponse(500, 'internal_error'));
    renderScreen(<AccountScreen />);
    pressButton('Delete account');

    fireEvent.press(await screen.findByRole('button', { name: 'Delete permanently' }));

    await screen.findByText(/went wrong on our side/);
    expect(getUser()).not.toBeNull();
  });
});
