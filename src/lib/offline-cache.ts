import { isConnectionError } from './api/api-error';
import { readStoredValue, removeStoredValues, writeStoredValue } from './storage';

const INDEX_KEY = 'cache-index';
const ENTRY_KEY_PREFIX = 'cache:';

export const MAX_CACHE_BYTES = 4_000_000;

interface IndexEntry {
  storageKey: string;
  byteCount: number;
}

// Writes are serialized because each one reads and rewrites the index.
let lastWrite: Promise<void> = Promise.resolve();

export async function readCachedValue<Value>(key: string): Promise<Value | null> {
  await lastWrite;
  return readStoredValue<Value>(ENTRY_KEY_PREFIX + key);
}

/** Stores server data, evicting the least recently written entries. Never rejects: the data can be refetched. */
export function writeCachedValue(key: string, value: unknown): Promise<void> {
  lastWrite = lastWrite
    .then(() => storeEntry(ENTRY_KEY_PREFIX + key, value))
    .catch((error: unknown) => console.warn(`Offline cache write failed for key "${key}"`, error));
  return lastWrite;
}

/** A query function's body: fetches and caches the value, or returns the cached one without a connection. */
export async function fetchWithOfflineCache<Value>(
  key: string,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  try {
    const value = await fetchValue();
    void writeCachedValue(key, value);
    return value;
  } catch (error) {
    const cachedValue = isConnectionError(error) ? await readCachedValue<Value>(key) : null;
    if (cachedValue === null) throw error;
    return cachedValue;
  }
}

async function storeEntry(storageKey: string, value: unknown): Promise<void> {
  const byteCount = await writeStoredValue(storageKey, value);
  const previousIndex = (await readStoredValue<IndexEntry[]>(INDEX_KEY)) ?? [];
  const entries = [
    { storageKey, byteCount },
    ...previousIndex.filter((entry) => entry.storageKey !== storageKey),
  ];

  let totalBytes = 0;
  const retainedEntries = entries.filter((entry) => {
    totalBytes += entry.byteCount;
    return totalBytes <= MAX_CACHE_BYTES;
  });

  await removeStoredValues(entries.slice(retainedEntries.length).map((entry) => entry.storageKey));
  await writeStoredValue(INDEX_KEY, retainedEntries);
}
