import { startOfDay } from 'date-fns/startOfDay';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { create } from 'zustand';

import { useUserId } from '@/features/account/session-store';
import { useSettingsStore } from '@/features/settings/settings-store';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import { selectVocabIndex } from '@/features/sync/vocab-index';

import { getReviewQueue, type ReviewQueue } from './review-queue';

const CLOCK_TICK_MS = 10_000;
const EXTRA_NEW_CARD_COUNT = 10;

/** The limit that "Learn more now" set. `scope` names the account and the day that it applies to. */
const useRaisedLimitStore = create(() => ({ scope: '', newCardLimit: 0 }));

export interface LiveReviewQueue extends ReviewQueue {
  now: Date;
  raiseNewCardLimit: () => void;
}

function useServerTime(): Date {
  const [now, setNow] = useState(() => syncEngine.getServerTime());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(syncEngine.getServerTime());
      updateTime();
      const timer = setInterval(updateTime, CLOCK_TICK_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}

/** The single source of the due count and of Review's cards. */
export function useReviewQueue(): LiveReviewQueue {
  const now = useServerTime();
  const index = useSyncStore(selectVocabIndex);
  const userId = useUserId();
  const newCardsPerDay = useSettingsStore((settings) => settings.newCardsPerDay);
  const scope = `${userId}/${startOfDay(now).getTime()}`;
  const raisedLimit = useRaisedLimitStore((state) => (state.scope === scope ? state.newCardLimit : 0));
  const queue = getReviewQueue(index, now, Math.max(newCardsPerDay, raisedLimit));

  function raiseNewCardLimit(): void {
    useRaisedLimitStore.setState({ scope, newCardLimit: queue.introducedTodayCount + EXTRA_NEW_CARD_COUNT });
  }

  return { ...queue, now, raiseNewCardLimit };
}
