import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui/toast';
import { translate } from '@/lib/i18n';

import { invalidateEditorLists } from '../editor-cache';
import { getBackupKey } from './draft-backup';
import { type DraftSession, openDraftSession, selectIsSaved } from './draft-session';
import type { DraftLine } from './draft-types';

const CONVERSION_POLL_INTERVAL_MS = 1500;

/** Opens one session for as long as the screen is mounted. */
export function useDraftSession(userId: string, draftId: string): UseQueryResult<DraftSession> {
  return useQuery({
    queryKey: ['draft-session', userId, draftId],
    queryFn: () => openDraftSession(draftId, getBackupKey(userId, draftId)),
    gcTime: 0,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}

export function useDraftLines(session: DraftSession): DraftLine[] {
  return useStore(session.store, ({ content }) => content.lines);
}

async function closeSession(session: DraftSession): Promise<void> {
  await session.saveChanges();
  invalidateEditorLists();
  if (!selectIsSaved(session.store.getState())) showToast({ message: translate('songEditor.keptOnPhone') });
}

/** Saves on opening, reconnecting, switching apps and leaving, and polls an audio conversion. */
export function useDraftLifecycle(session: DraftSession): void {
  const isConverting = useStore(session.store, ({ draft }) => draft.isConverting);

  useEffect(() => {
    const saveChanges = (): void => void session.saveChanges();
    const appStateSubscription = AppState.addEventListener('change', saveChanges);
    const unsubscribeFromConnection = onlineManager.subscribe(saveChanges);
    saveChanges();
    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnection();
      void closeSession(session);
    };
  }, [session]);

  useQuery({
    queryKey: ['draft-conversion', session.draftId],
    queryFn: () => session.refreshDraft().then(() => null),
    enabled: isConverting,
    refetchInterval: CONVERSION_POLL_INTERVAL_MS,
  });
}
