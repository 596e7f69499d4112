import { listKeys, removeKeys } from './storage-keys';
import type { Edit, KeyValueStorage, Mutation } from './sync-types';

const INDEX_DIGITS = 12;

/** The field that holds the content of each type of edit. */
const contentFieldByEditType: Record<Edit['type'], string> = {
  saveWords: 'snapshots',
  writeEntry: 'entry',
  deleteWord: 'wordId',
  recordLookup: 'reference',
  createPlaylist: 'playlist',
  updatePlaylist: 'playlist',
  deletePlaylist: 'playlistId',
  updateSettings: 'settings',
};

function parseMutation(value: string | null): Mutation | null {
  try {
    const mutation = JSON.parse(value ?? '') as Mutation;
    const hasContent = contentFieldByEditType[mutation.edit.type] in mutation.edit;
    return hasContent && Number.isFinite(mutation.editedAtMs) ? mutation : null;
  } catch {
    return null;
  }
}

/** An ordered, durable list of mutations with one storage key each, so that an append rewrites nothing. */
export class MutationQueue {
  private readonly keyByMutation = new Map<Mutation, string>();
  private dequeuedKeys: string[] = [];
  private nextIndex = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  get mutations(): Mutation[] {
    return [...this.keyByMutation.keys()];
  }

  /** Returns the number of stored values that were corrupt. */
  async load(): Promise<number> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    const valueByKey = new Map(keys.length > 0 ? await this.storage.multiGet(keys) : []);
    this.keyByMutation.clear();
    this.dequeuedKeys = [];
    for (const key of keys) {
      const mutation = parseMutation(valueByKey.get(key) ?? null);
      if (mutation) this.keyByMutation.set(mutation, key);
      else this.dequeuedKeys.push(key);
      this.nextIndex = Number(key.slice(this.keyPrefix.length)) + 1;
    }
    return this.dequeuedKeys.length;
  }

  /** Rejects, and adds nothing, when the storage refuses the write. */
  async append(mutations: Mutation[]): Promise<void> {
    if (mutations.length === 0) return;
    const entries = mutations.map((mutation) => ({
      mutation,
      key: this.keyPrefix + String(this.nextIndex++).padStart(INDEX_DIGITS, '0'),
    }));
    await this.storage.multiSet(entries.map(({ key, mutation }) => [key, JSON.stringify(mutation)]));
    for (const { mutation, key } of entries) this.keyByMutation.set(mutation, key);
  }

  /** Removes `mutations` from memory. They stay in storage, and return after a restart, until `flush`. */
  dequeue(mutations: Iterable<Mutation>): void {
    for (const mutation of mutations) {
      const key = this.keyByMutation.get(mutation);
      if (key) this.dequeuedKeys.push(key);
      this.keyByMutation.delete(mutation);
    }
  }

  async flush(): Promise<void> {
    const keys = [...this.dequeuedKeys];
    await removeKeys(this.storage, keys);
    this.dequeuedKeys = this.dequeuedKeys.slice(keys.length);
  }
}
