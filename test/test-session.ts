import { act } from '@testing-library/react-native';

import { loadSession, startSession, type User } from '@/features/account/session-store';
import { finishSignInPrompt } from '@/features/account/sign-in-prompt';

import { createTestServices } from './test-services';

export function createTestUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'mei@example.test',
    displayName: 'Mei',
    role: 'learner',
    uiLanguage: 'en',
    theme: 'system',
    showPinyin: true,
    adsRemoved: false,
    createdAt: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Signs in with the token `token-<id>`, and resumes the actions that wait in `runSignedIn`. */
export async function signInTestUser(overrides: Partial<User> = {}): Promise<User> {
  const user = createTestUser(overrides);
  const { tokenStorage } = createTestServices();
  await act(async () => {
    await loadSession(tokenStorage);
    await startSession({ user, token: `token-${user.id}` }, tokenStorage);
    finishSignInPrompt();
  });
  return user;
}
