import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { limits } from '@/lib/api/limits.generated';

import { SyncEngine } from './engine/sync-engine';
import type { SyncState } from './engine/sync-types';
import { showSyncEvent } from './sync-toasts';

export const syncEngine: SyncEngine = new SyncEngine({
  storage: AsyncStorage,
  getDeviceTime: () => Date.now(),
  createId: () => randomUUID(),
  onStateChange: (state) => useSyncStore.setState(state),
  onEvent: showSyncEvent,
});

/** The signed-in account's records. A collection keeps its identity until it changes. */
export const useSyncStore = create<SyncState>(() => syncEngine.getState());

export function retrySync(): void {
  void syncEngine.synchronize();
}

export function isWordLearned(
  { entriesByWordId }: Pick<SyncState, 'entriesByWordId'>,
  wordId: string | null,
): boolean {
  return (entriesByWordId.get(wordId ?? '')?.intervalDays ?? 0) >= limits.learnedIntervalDays;
}

export function useIsWordSaved(wordId: string | null): boolean {
  return useSyncStore((state) => state.entriesByWordId.has(wordId ?? ''));
}
