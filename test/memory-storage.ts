/** An AsyncStorage stand-in whose contents a test can read, corrupt and make read-only. */
export class MemoryStorage {
  readonly values = new Map<string, string>();
  /** Writes fail once this many more values are stored. */
  remainingWriteCount = Infinity;
  writtenByteCount = 0;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      if (this.remainingWriteCount-- <= 0) throw new Error('database or disk is full');
      this.values.set(key, value);
      this.writtenByteCount += Buffer.byteLength(value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }

  listKeys(part: string) {
    return [...this.values.keys()].filter((key) => key.includes(part));
  }
}
