import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { LyricLine, Schemas } from '@/lib/api/types';
import type { Language } from '@/lib/i18n';
import { fetchWithOfflineCache } from '@/lib/offline-query';

/** The key holds the line's text, so that an edited line gets a new breakdown. */
export function useGrammarBreakdown(
  line: LyricLine,
  language: Language,
): UseQueryResult<Schemas['GrammarBreakdown']> {
  return useQuery({
    queryKey: ['grammar', line.id, language, line.hanzi],
    queryFn: ({ queryKey }) =>
      fetchWithOfflineCache(queryKey, () =>
        callApi((api) => api.POST('/grammar', { body: { lineId: line.id, language } })),
      ),
    staleTime: Infinity,
  });
}
