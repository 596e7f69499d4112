import type { QueryKey } from '@tanstack/react-query';

import { isMissingResource, isServerUnavailable } from './api/api-error';
import { readCachedValue, removeCachedValue, writeCachedValue } from './offline-cache';
import { queryClient } from './query-client';

/** After this delay, a query shows its cached value while its request goes on. */
export const SLOW_RESPONSE_MS = 1500;

function getCacheKey(queryKey: QueryKey): string {
  return queryKey.join(':');
}

export function readCachedQuery<Value>(queryKey: QueryKey): Promise<Value | null> {
  return readCachedValue<Value>(getCacheKey(queryKey));
}

/** Stores a value that was fetched outside its query, in memory and for offline use. */
export function writeCachedQuery(queryKey: QueryKey, value: unknown): void {
  queryClient.setQueryData(queryKey, value);
  void writeCachedValue(getCacheKey(queryKey), value);
}

async function showCachedValue(queryKey: QueryKey): Promise<void> {
  const cachedValue = await readCachedQuery(queryKey);
  // The response can arrive during the read, and must not be overwritten.
  const isPending = queryClient.getQueryState(queryKey)?.status === 'pending';
  if (cachedValue !== null && isPending) queryClient.setQueryData(queryKey, cachedValue);
}

/** The body of the query function for `queryKey`. The last fetched value is the fallback for a slow or unavailable server. */
export async function fetchWithOfflineCache<Value>(
  queryKey: QueryKey,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const timer = setTimeout(() => void showCachedValue(queryKey), SLOW_RESPONSE_MS);
  try {
    const value = await fetchValue();
    void writeCachedValue(getCacheKey(queryKey), value);
    return value;
  } catch (error) {
    if (isMissingResource(error)) void removeCachedValue(getCacheKey(queryKey));
    const cachedValue = isServerUnavailable(error) ? await readCachedQuery<Value>(queryKey) : null;
    if (cachedValue === null) throw error;
    return cachedValue;
  } finally {
    clearTimeout(timer);
  }
}
