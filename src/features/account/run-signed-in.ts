import { getErrorCode } from '@/lib/api/api-error';

import { type User, useSessionStore } from './session-store';
import { promptSignIn } from './sign-in-prompt';

async function requireUser(): Promise<User | null> {
  if (!useSessionStore.getState().user) await promptSignIn();
  return useSessionStore.getState().user;
}

/**
 * Runs `action`, after sign-in if necessary. If `action` fails with a 401, it runs once more after the same
 * account signs in again. Resolves to undefined when the learner closes the sign-in screen instead.
 */
export async function runSignedIn<Result>(
  action: (user: User) => Result | Promise<Result>,
): Promise<Result | undefined> {
  const user = useSessionStore.getState().user ?? (await requireUser());
  if (!user) return undefined;

  try {
    return await action(user);
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') throw error;
    const nextUser = await requireUser();
    return nextUser?.id === user.id ? action(nextUser) : undefined;
  }
}
