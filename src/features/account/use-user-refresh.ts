import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';

import { updateSessionUser, useSessionStore, useUserId } from './session-store';

/** Picks up a changed role, name or refund at launch, on reconnecting and on returning to the foreground. */
export function useUserRefresh(): void {
  const userId = useUserId();

  useQuery({
    queryKey: ['me', userId],
    enabled: userId !== undefined,
    queryFn: async () => {
      const userBeforeRequest = useSessionStore.getState().user;
      const user = await callApi((api) => api.GET('/me'));
      // A rename or purchase that finished meanwhile is newer than this response.
      if (useSessionStore.getState().user === userBeforeRequest) updateSessionUser(user);
      return user;
    },
  });
}
