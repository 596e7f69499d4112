import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { LyricLine, Schemas } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';
import { fetchWithOfflineCache } from '@/lib/offline-cache';

/** The key holds the line's text, so that an edited line gets a new breakdown. */
export function useGrammarBreakdown(
  line: LyricLine,
  language: Language,
): UseQueryResult<Schemas['GrammarBreakdown']> {
  const key = ['grammar', line.id, language, line.hanzi];
  return useQuery({
    queryKey: key,
    queryFn: () =>
      fetchWithOfflineCache(key.join(':'), () =>
        callApi((api) => api.POST('/grammar', { body: { lineId: line.id, language } })),
      ),
    staleTime: Infinity,
  });
}
