import { showToast } from '@/components/ui/toast';
import { translate } from '@/lib/i18n';
import { readStoredValue, removeStoredValues, writeStoredValue } from '@/lib/storage';

import type { DraftPatch } from './draft-patch';

/** Changes that the server has not confirmed. They stay on the phone until it does. */
export interface DraftBackup {
  revision: number;
  editSessionId: string;
  patch: DraftPatch;
}

export function getBackupKey(userId: string, draftId: string): string {
  return `draft-backup:${userId}:${draftId}`;
}

export function readBackup(key: string): Promise<DraftBackup | null> {
  return readStoredValue<DraftBackup>(key);
}

/** Null removes the backup. Never rejects. */
export async function writeBackup(key: string, backup: DraftBackup | null): Promise<void> {
  try {
    await (backup ? writeStoredValue(key, backup) : removeStoredValues([key]));
  } catch {
    showToast({ message: translate('common.storageFull'), type: 'error' });
  }
}
