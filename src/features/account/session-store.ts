import { create } from 'zustand';

import { setApiAuthentication } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { TokenStorage } from '@/lib/services';
import { readStoredValue, removeStoredValues, writeStoredValue } from '@/lib/storage';

import { promptSignIn } from './sign-in-prompt';

export type User = Schemas['User'];

type SessionState = Schemas['Session'] | { user: null; token: null };

const USER_KEY = 'session-user';
const SIGNED_OUT: SessionState = { user: null, token: null };

export const useSessionStore = create<SessionState>(() => SIGNED_OUT);

/** Belongs in the key of every query whose response depends on the account. */
export function useUserId(): string | undefined {
  return useSessionStore((session) => session.user?.id);
}

function logStorageError(error: unknown): void {
  console.error('Updating the stored session failed', error);
}

/** Restores the session from the device without the network, and authenticates API calls from then on. */
export async function loadSession(tokenStorage: TokenStorage): Promise<void> {
  setApiAuthentication({
    getToken: () => useSessionStore.getState().token,
    onUnauthorized: (rejectedToken) => {
      const { user, token } = useSessionStore.getState();
      if (token !== rejectedToken) return;
      void endSession(tokenStorage);
      void promptSignIn(user.email);
    },
  });

  // The iOS keychain outlives an uninstall, so a token without a cached user is ignored.
  const [token, user] = await Promise.all([tokenStorage.readToken(), readStoredValue<User>(USER_KEY)]);
  if (token && user) useSessionStore.setState({ token, user });
}

/** If storage fails, the session still lasts until the app closes: its single-use code is already spent. */
export async function startSession(session: Schemas['Session'], tokenStorage: TokenStorage): Promise<void> {
  try {
    await tokenStorage.writeToken(session.token);
    await writeStoredValue(USER_KEY, session.user);
  } catch (error) {
    logStorageError(error);
  }
  useSessionStore.setState(session);
}

export async function endSession(tokenStorage: TokenStorage): Promise<void> {
  useSessionStore.setState(SIGNED_OUT);
  await Promise.all([tokenStorage.deleteToken(), removeStoredValues([USER_KEY])]).catch(logStorageError);
}

/** Ignores a response that arrives after its account has signed out. */
export function updateSessionUser(changes: Partial<User> & Pick<User, 'id'>): void {
  const session = useSessionStore.getState();
  if (session.user?.id !== changes.id) return;

  const user = { ...session.user, ...changes };
  useSessionStore.setState({ user });
  writeStoredValue(USER_KEY, user).catch(logStorageError);
}
