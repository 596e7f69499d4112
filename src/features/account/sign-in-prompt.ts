import { router } from 'expo-router';
import { create } from 'zustand';

interface SignInPrompt {
  /** The address of the account whose session expired, if that caused the prompt. */
  expiredEmail: string | null;
  /** Notified when the sign-in screen closes. The screen is open while there is at least one. */
  listeners: (() => void)[];
}

export const useSignInPromptStore = create<SignInPrompt>(() => ({ expiredEmail: null, listeners: [] }));

/** Opens the sign-in screen, unless it is open already, and resolves when it closes for any reason. */
export function promptSignIn(expiredEmail: string | null = null): Promise<void> {
  return new Promise((resolve) => {
    const prompt = useSignInPromptStore.getState();
    useSignInPromptStore.setState({
      expiredEmail: expiredEmail ?? prompt.expiredEmail,
      listeners: [...prompt.listeners, resolve],
    });
    if (prompt.listeners.length === 0) router.navigate('/sign-in');
  });
}

export function finishSignInPrompt(): void {
  const { listeners } = useSignInPromptStore.getState();
  useSignInPromptStore.setState({ expiredEmail: null, listeners: [] });
  for (const listener of listeners) listener();
}
