/** Beyond this many overrides they are merged into a new base, which copies every record once. */
const MAX_OVERRIDE_COUNT = 500;

/**
 * An immutable map whose versions share one base. An update, and a comparison of two versions, therefore take time in
 * proportion to the recent changes and not to the number of records.
 */
export class LayeredMap<Value> implements ReadonlyMap<string, Value> {
  constructor(
    private readonly base: ReadonlyMap<string, Value> = new Map(),
    /** `undefined` marks a removed key. */
    private readonly overrides: ReadonlyMap<string, Value | undefined> = new Map(),
    readonly size: number = base.size,
  ) {}

  get(key: string): Value | undefined {
    return this.overrides.has(key) ? this.overrides.get(key) : this.base.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  /** A value of `undefined` removes its key. Without changes, the map keeps its identity. */
  withChanges(changes: ReadonlyMap<string, Value | undefined>): LayeredMap<Value> {
    if (changes.size === 0) return this;
    const overrides = new Map(this.overrides);
    let { size } = this;
    for (const [key, value] of changes) {
      size += Number(value !== undefined) - Number(this.has(key));
      overrides.set(key, value);
    }
    const updated = new LayeredMap(this.base, overrides, size);
    return overrides.size > MAX_OVERRIDE_COUNT ? new LayeredMap(new Map(updated)) : updated;
  }

  /** The keys that were added, removed or given another value since `previous`. */
  listChangedKeys(previous: LayeredMap<Value>): string[] {
    const candidateKeys =
      previous.base === this.base
        ? [...previous.overrides.keys(), ...this.overrides.keys()]
        : [...previous.keys(), ...this.keys()];
    return [...new Set(candidateKeys)].filter((key) => previous.get(key) !== this.get(key));
  }

  *entries(): MapIterator<[string, Value]> {
    for (const key of this.base.keys()) {
      const value = this.get(key);
      if (value !== undefined) yield [key, value];
    }
    for (const [key, value] of this.overrides) {
      if (value !== undefined && !this.base.has(key)) yield [key, value];
    }
  }

  *keys(): MapIterator<string> {
    for (const [key] of this) yield key;
  }

  *values(): MapIterator<Value> {
    for (const [, value] of this) yield value;
  }

  forEach(visitEntry: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    for (const [key, value] of this) visitEntry(value, key, this);
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }
}
