import { useIsWordKnown } from '@/features/dictionary/known-words';
import { syncEngine, useSyncStore } from '@/features/sync/sync-store';
import type { TextToken } from '@/lib/api/types';

import type { WordStatus } from './questions';

export function useWordStatus(): (token: TextToken) => WordStatus {
  const entriesByWordId = useSyncStore((state) => state.entriesByWordId);
  const isWordKnown = useIsWordKnown();

  return (token) => {
    const entry = entriesByWordId.get(token.wordId ?? '');
    if (entry) return Date.parse(entry.dueAt) <= syncEngine.getServerTime() ? 'due' : 'saved';
    return isWordKnown(token) ? 'known' : 'new';
  };
}
