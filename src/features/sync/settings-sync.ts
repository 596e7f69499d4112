import { type Settings, updateSettings, useSettingsStore } from '@/features/settings/settings-store';

import type { SyncedSettings } from './engine/sync-types';
import { queueEdits } from './run-edit';
import { useSyncStore } from './sync-store';

const DEVICE_ONLY_SETTINGS: (keyof Settings)[] = ['lyricDelayMs'];

function getChangedSettings(next: Partial<Settings>, previous: Settings): SyncedSettings | null {
  const changes = (Object.keys(next) as (keyof Settings)[])
    .filter((name) => next[name] !== previous[name] && !DEVICE_ONLY_SETTINGS.includes(name))
    .map((name) => [name, next[name]] as const);
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

/** Queues this device's setting changes and applies the account's. Returns a function that stops both. */
export function startSettingsSync(): () => void {
  let isApplyingAccountSettings = false;
  let unqueuedChangeCount = 0;

  function applyAccountSettings(): void {
    // Until a change is queued, the account's settings would revert it.
    if (unqueuedChangeCount > 0) return;
    const changes = getChangedSettings(useSyncStore.getState().settings, useSettingsStore.getState());
    if (!changes) return;
    isApplyingAccountSettings = true;
    updateSettings(changes);
    isApplyingAccountSettings = false;
  }

  async function queueChange(settings: SyncedSettings): Promise<void> {
    unqueuedChangeCount += 1;
    try {
      await queueEdits(() => [{ type: 'updateSettings', settings }]);
    } finally {
      unqueuedChangeCount -= 1;
    }
    applyAccountSettings();
  }

  const stopSending = useSettingsStore.subscribe((next, previous) => {
    const changes = isApplyingAccountSettings ? null : getChangedSettings(next, previous);
    // The settings store's own write fails at the same time and shows the toast.
    if (changes)
      queueChange(changes).catch((error: unknown) => console.warn('Queueing settings failed', error));
  });
  const stopReceiving = useSyncStore.subscribe((next, previous) => {
    if (next.settings !== previous.settings) applyAccountSettings();
  });
  return () => {
    stopSending();
    stopReceiving();
  };
}
