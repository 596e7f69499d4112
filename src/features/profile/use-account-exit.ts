import { useMutation } from '@tanstack/react-query';

import { showErrorToast, showToast } from '@/components/ui/toast';
import { runSignedIn } from '@/features/account/run-signed-in';
import { endSession, useSessionStore } from '@/features/account/session-store';
import { clearRecentSongs } from '@/features/playback/recent-songs-store';
import { syncEngine } from '@/features/sync/sync-store';
import { useTranslation } from '@/hooks/use-translation';
import { callApi } from '@/lib/api/client';
import { navigateBack } from '@/lib/navigate-back';
import { useServices } from '@/lib/services';

interface AccountExit {
  signOut: () => void;
  deleteAccount: () => void;
  isDeleting: boolean;
}

/** Signing out must work offline, so a failure is ignored: the device forgets the token, and it expires unused. */
function revokeToken(token: string): void {
  const headers = { Authorization: `Bearer ${token}` };
  callApi((api) => api.POST('/auth/sign-out', { headers })).catch(() => undefined);
}

export function useAccountExit(): AccountExit {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();

  async function removeAccountFromDevice(userId: string, message: string): Promise<void> {
    navigateBack();
    showToast({ message });
    clearRecentSongs();
    await Promise.all([endSession(tokenStorage), syncEngine.clearAccountData(userId)]).catch(showErrorToast);
  }

  const deletion = useMutation({
    mutationFn: () =>
      runSignedIn(async (user) => {
        await callApi((api) => api.DELETE('/me'));
        await removeAccountFromDevice(user.id, t('account.deleted'));
      }),
    onError: showErrorToast,
  });

  return {
    signOut: () => {
      const { user, token } = useSessionStore.getState();
      if (!user) return;
      void removeAccountFromDevice(user.id, t('account.signedOut'));
      revokeToken(token);
    },
    deleteAccount: () => deletion.mutate(),
    isDeleting: deletion.isPending,
  };
}
