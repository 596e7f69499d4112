import { createSerialRunner } from './serial-runner';
import { MAX_VALUE_BYTES, readStoredValue, removeStoredValues, writeStoredValue } from './storage';

const INDEX_KEY = 'cache-index';

/** A UTF-16 code unit of JSON text takes at most 3 bytes, so a chunk of this length fits in one stored value. */
const CHUNK_LENGTH = MAX_VALUE_BYTES / 4;

export const MAX_CACHE_BYTES = 24_000_000;

/** The index lists entries from the most to the least recently written. */
interface IndexEntry {
  key: string;
  chunkCount: number;
  byteCount: number;
}

// Operations run one at a time, because each spans the index and several chunks.
const runSerially = createSerialRunner();

function enqueueOperation<Result>(key: string, operation: () => Promise<Result>): Promise<Result | null> {
  // A failure only costs a refetch, so it never reaches the caller.
  return runSerially(operation).catch((error: unknown) => {
    console.warn(`Offline cache operation failed for key "${key}"`, error);
    return null;
  });
}

export function readCachedValue<Value>(key: string): Promise<Value | null> {
  return enqueueOperation(key, async () => {
    const entry = (await readIndex()).find((candidate) => candidate.key === key);
    if (!entry) return null;

    const chunks = await Promise.all(
      listChunkKeys(entry).map((chunkKey) => readStoredValue<string>(chunkKey)),
    );
    return chunks.includes(null) ? null : (JSON.parse(chunks.join('')) as Value);
  });
}

/** Stores server data, evicting the least recently written entries beyond MAX_CACHE_BYTES. Never rejects. */
export async function writeCachedValue(key: string, value: unknown): Promise<void> {
  await enqueueOperation(key, () => storeEntry(key, JSON.stringify(value)));
}

export async function removeCachedValue(key: string): Promise<void> {
  await enqueueOperation(key, async () => retainEntries(await readIndex(), (entry) => entry.key !== key));
}

async function storeEntry(key: string, json: string): Promise<void> {
  const otherEntries = await retainEntries(await readIndex(), (entry) => entry.key !== key);
  const newEntry = { key, chunkCount: Math.ceil(json.length / CHUNK_LENGTH), byteCount: 0 };
  const entries = [newEntry, ...otherEntries];

  try {
    for (const [index, chunkKey] of listChunkKeys(newEntry).entries()) {
      const chunk = json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
      newEntry.byteCount += await writeStoredValue(chunkKey, chunk);
    }
  } catch (error) {
    // Storage is full: release the older half of the cache, so that the learner's own data can be saved.
    await retainEntries(entries, (entry, index) => entry !== newEntry && index <= entries.length / 2);
    throw error;
  }

  let totalBytes = 0;
  await retainEntries(entries, (entry) => {
    totalBytes += entry.byteCount;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}

/** Removes the chunks of the entries that fail the predicate, and stores the rest as the index. */
async function retainEntries(
  entries: IndexEntry[],
  isRetained: (entry: IndexEntry, index: number) => boolean,
): Promise<IndexEntry[]> {
  const retainedEntries = entries.filter(isRetained);
  await removeStoredValues(
    entries.filter((entry) => !retainedEntries.includes(entry)).flatMap(listChunkKeys),
  );
  await writeStoredValue(INDEX_KEY, retainedEntries);
  return retainedEntries;
}

async function readIndex(): Promise<IndexEntry[]> {
  return (await readStoredValue<IndexEntry[]>(INDEX_KEY)) ?? [];
}

function listChunkKeys({ key, chunkCount }: IndexEntry): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `cache:${key}:${index}`);
}
