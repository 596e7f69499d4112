import { createErrorResponse, mockApiRoute } from '@test/fake-api';
import { createTestServices } from '@test/test-services';
import { createTestUser, signInTestUser } from '@test/test-session';
import { waitFor } from '@testing-library/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import { callApi } from '@/lib/api/client';

import { runSignedIn } from './run-signed-in';
import { endSession, loadSession, startSession, updateSessionUser, useSessionStore } from './session-store';
import { finishSignInPrompt } from './sign-in-prompt';

const SESSION = { user: createTestUser(), token: 'secret-token' };

const getCurrentUser = () => callApi((api) => api.GET('/me'));

async function createStoredSession() {
  const { tokenStorage } = createTestServices();
  await loadSession(tokenStorage);
  await startSession(SESSION, tokenStorage);
  return tokenStorage;
}

async function relaunchApp(tokenStorage) {
  useSessionStore.setState({ user: null, token: null });
  await loadSession(tokenStorage);
}

describe('the session store', () => {
  it('restores the session at launch without a connection', async () => {
    await relaunchApp(await createStoredSession());

    expect(useSessionStore.getState()).toEqual(SESSION);
  });

  it('keeps the token out of AsyncStorage', async () => {
    await createStoredSession();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(entries)).not.toContain(SESSION.token);
  });

  it('starts signed out after a reinstall that left the token in the keychain', async () => {
    const tokenStorage = await createStoredSession();
    await AsyncStorage.clear();

    await relaunchApp(tokenStorage);

    expect(useSessionStore.getState().user).toBeNull();
  });

  it('deletes the token and prompts for sign-in on a 401', async () => {
    const tokenStorage = await createStoredSession();
    mockApiRoute('GET /me', () => createErrorResponse(401, 'unauthorized'));

    await expect(getCurrentUser()).rejects.toThrow();

    expect(await tokenStorage.readToken()).toBeNull();
    expect(router.navigate).toHaveBeenCalledWith('/sign-in');
  });

  it('ignores a late 401 for an earlier token', async () => {
    const tokenStorage = await createStoredSession();
    mockApiRoute('GET /me', async () => {
      await startSession({ ...SESSION, token: 'newer-token' }, tokenStorage);
      return createErrorResponse(401, 'unauthorized');
    });

    await expect(getCurrentUser()).rejects.toThrow();

    expect(useSessionStore.getState().token).toBe('newer-token');
  });

  it('ignores a user update that arrives after sign-out', async () => {
    await endSession(await createStoredSession());

    updateSessionUser(SESSION.user);

    expect(useSessionStore.getState().user).toBeNull();
  });
});

describe('runSignedIn', () => {
  it('runs the action synchronously when signed in', async () => {
    await signInTestUser();
    const action = jest.fn();

    void runSignedIn(action);

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('completes every waiting action after one prompt', async () => {
    const results = Promise.all([runSignedIn(() => 'first'), runSignedIn(() => 'second')]);

    await signInTestUser();

    expect(await results).toEqual(['first', 'second']);
    expect(router.navigate).toHaveBeenCalledTimes(1);
  });

  it('drops the action when the learner closes the prompt', async () => {
    const action = jest.fn();
    const result = runSignedIn(action);

    finishSignInPrompt();
    await result;
    await signInTestUser();

    expect(action).not.toHaveBeenCalled();
  });

  it.each([
    { title: 'repeats the action for the same account', nextUserId: 'user-1', callCount: 2 },
    { title: 'drops the action for another account', nextUserId: 'user-2', callCount: 1 },
  ])('after a 401, $title', async ({ nextUserId, callCount }) => {
    await signInTestUser({ id: 'user-1' });
    const route = mockApiRoute('GET /me', () => SESSION.user).mockReturnValueOnce(
      createErrorResponse(401, 'unauthorized'),
    );
    const result = runSignedIn(getCurrentUser);
    await waitFor(() => expect(router.navigate).toHaveBeenCalledWith('/sign-in'));

    await signInTestUser({ id: nextUserId });
    await result;

    expect(route).toHaveBeenCalledTimes(callCount);
  });
});
