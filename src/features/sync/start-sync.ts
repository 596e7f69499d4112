import { focusManager, onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '@/features/account/session-store';
import { callApi } from '@/lib/api/client';

import { createSyncApi } from './engine/sync-api';
import { startSettingsSync } from './settings-sync';
import { syncEngine, useSyncStore } from './sync-store';
import { selectVocabIndex } from './vocab-index';

/** Retries failed requests and picks up other devices' edits. */
const SYNC_INTERVAL_MS = 30_000;

// callApi reads the session's token at the moment of the call, and this runs synchronously when the session changes.
// So no request of one account's queue can carry another account's token.
function followSession(): void {
  const userId = useSessionStore.getState().user?.id ?? null;
  if (userId === syncEngine.userId) return;
  syncEngine.switchAccount(userId === null ? null : { userId, api: createSyncApi(callApi) });
  void syncEngine.synchronize();
}

function synchronizeIfActive(): void {
  if (focusManager.isFocused() && onlineManager.isOnline()) void syncEngine.synchronize();
}

/** Call after the settings and the session have loaded. It does not wait for the records. Returns a stop function. */
export function startSync(): () => void {
  const timer = setInterval(synchronizeIfActive, SYNC_INTERVAL_MS);
  const stopFunctions = [
    () => clearInterval(timer),
    startSettingsSync(),
    // Builds the index as the records arrive, so that opening Vocabulary does not have to.
    useSyncStore.subscribe(selectVocabIndex),
    useSessionStore.subscribe(followSession),
    onlineManager.subscribe(synchronizeIfActive),
    focusManager.subscribe(synchronizeIfActive),
  ];
  followSession();
  return () => stopFunctions.forEach((stop) => stop());
}
