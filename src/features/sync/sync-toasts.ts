import { showToast } from '@/components/ui/toast';
import { useSettingsStore } from '@/features/settings/settings-store';
import { getLanguage, translate } from '@/lib/i18n';

import { LimitError } from './engine/limit-error';
import type { Edit, SyncEvent, VocabEntry } from './engine/sync-types';
import { getLimitMessage } from './limit-message';

function getAutoSaveMessage(entries: VocabEntry[]): string {
  const { script } = useSettingsStore.getState();
  const word = entries[0]?.word[script === 'traditional' ? 'traditional' : 'hanzi'] ?? '';
  return translate('sync.autoSaved', { word, count: entries.length });
}

function getRejectionMessage(edit: Edit): string {
  if ('playlist' in edit) return translate('sync.rejected.playlist', { name: edit.playlist.name });
  if (edit.type === 'saveWords') return translate('sync.rejected.words', { count: edit.snapshots.length });
  return translate('sync.rejected.other');
}

export function showSyncEvent(event: SyncEvent): void {
  switch (event.type) {
    case 'wordsAutoSaved':
      return showToast({ message: getAutoSaveMessage(event.entries) });
    case 'editRejected': {
      const { edit, code } = event;
      const isLimit = code === 'vocab_limit_reached' || code === 'playlist_limit_reached';
      const reason = isLimit ? ` ${translate(`errors.${code}`)}` : '';
      return showToast({ message: getRejectionMessage(edit) + reason, type: 'error' });
    }
    case 'editUnreadable':
      return showToast({ message: translate('sync.unreadable'), type: 'error' });
  }
}

/** Explains why an edit could not be queued. */
export function showEditFailure(error: unknown): void {
  const message =
    error instanceof LimitError
      ? getLimitMessage(error.limitName, getLanguage())
      : translate('common.storageFull');
  showToast({ message, type: 'error' });
}
