import type { KeyValueStorage } from './sync-types';

/** Changing the format of a stored value needs a new version, and a migration of the old version's queues. */
const STORAGE_VERSION = 1;
const ROOT_PREFIX = `tonelark:sync:v${STORAGE_VERSION}/`;

/** Owns the lookups and setting changes that were made signed out. */
export const GUEST_ID = 'guest';
export const REPLICAS_PREFIX = `${ROOT_PREFIX}replica/`;

export function getQueuePrefix(userId: string): string {
  return `${ROOT_PREFIX}queue/${userId}/`;
}

export function getReplicaPrefix(userId: string): string {
  return `${REPLICAS_PREFIX}${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).sort();
}

/** AsyncStorage rejects an empty list of keys on Android. */
export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}
