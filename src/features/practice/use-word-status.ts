import { useIsWordKnown } from '@/features/dictionary/known-words';
import { isEntryDue } from '@/features/review/review-queue';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import type { TextToken } from '@/lib/api/types';

import type { WordStatus } from './questions';

export function useWordStatus(): (token: TextToken) => WordStatus {
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);
  const isWordKnown = useIsWordKnown();

  return (token) => {
    const entry = entriesByWordId.get(token.wordId ?? '');
    if (entry) return isEntryDue(entry, syncEngine.getServerTime()) ? 'due' : 'saved';
    return isWordKnown(token) ? 'known' : 'new';
  };
}
