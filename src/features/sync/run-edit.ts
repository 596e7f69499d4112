import { runSignedIn } from '@/features/account/run-signed-in';

import type { Edit, SyncState } from './engine/sync-types';
import { syncEngine } from './sync-store';
import { showEditFailure } from './sync-toasts';

/** Queues edits for the current account, or for the next one while signed out, and starts sending them. */
export async function queueEdits(createEdits: (state: SyncState) => Edit[]): Promise<void> {
  await syncEngine.edit(createEdits);
  void syncEngine.synchronize();
}

/**
 * Queues edits after sign-in if necessary. Resolves to true once they are stored on the device, and to false if the
 * learner closed the sign-in screen or a toast has reported a failure. Never rejects.
 */
export async function runEdit(createEdits: (state: SyncState) => Edit[]): Promise<boolean> {
  try {
    return (await runSignedIn(() => queueEdits(createEdits).then(() => true))) ?? false;
  } catch (error) {
    showEditFailure(error);
    return false;
  }
}
