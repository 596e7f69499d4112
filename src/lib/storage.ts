import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PersistStorage, StorageValue } from 'zustand/middleware';

/** The version lets a release with an incompatible format tell its values from older ones. */
const KEY_PREFIX = 'tonelark:v1:';

/** Android writes larger values successfully and then fails to read them. */
export const MAX_VALUE_BYTES = 1_000_000;

/** Returns null when the value is absent or is not valid JSON. */
export async function readStoredValue<Value>(key: string): Promise<Value | null> {
  const json = await AsyncStorage.getItem(KEY_PREFIX + key);
  if (json === null) return null;

  try {
    return JSON.parse(json) as Value;
  } catch {
    return null;
  }
}

/** Returns the stored size in bytes. Rejects when storage is full or the value exceeds MAX_VALUE_BYTES. */
export async function writeStoredValue(key: string, value: unknown): Promise<number> {
  const json = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`Value for key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }

  await AsyncStorage.setItem(KEY_PREFIX + key, json);
  return byteCount;
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
}

/** Storage for zustand's `persist`, which does not report a failed write by itself. */
export function createPersistStorage<State>(onWriteError: (error: unknown) => void): PersistStorage<State> {
  return {
    getItem: (key) => readStoredValue<StorageValue<State>>(key),
    setItem: (key, value) => writeStoredValue(key, value).catch(onWriteError),
    removeItem: (key) => removeStoredValues([key]),
  };
}
