import { chunkArray } from './chunk-array';
import { LayeredMap } from './layered-map';
import { listKeys } from './storage-keys';
import type { KeyValueStorage } from './sync-types';

/** Reading in batches lets the JavaScript thread draw frames between them. */
const PAGES_PER_BATCH = 10;

export interface PageFormat<Value> {
  /** Chosen so that a page of the largest possible records stays under 1 MB. */
  recordsPerPage: number;
  encodeRecord?(value: Value): unknown;
  decodeRecord?(encoded: unknown): Value;
}

/** A map stored in pages of bounded size. A record stays in its page, so a change rewrites only that page. */
export class PagedCollection<Value> {
  /** Replaced, never mutated, on a change. */
  records = new LayeredMap<Value>();
  private readonly pages: (Set<string> | undefined)[] = [];
  private readonly pageIndexById = new Map<string, number>();
  private readonly dirtyPageIndexes = new Set<number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly format: PageFormat<Value>,
  ) {}

  /** Skips unreadable pages; the caller detects them by the number of records. */
  async load(): Promise<void> {
    const records = new Map<string, Value>();
    for (const keys of chunkArray(await listKeys(this.storage, this.keyPrefix), PAGES_PER_BATCH)) {
      const valueByKey = new Map(await this.storage.multiGet(keys).catch(() => []));
      for (const key of keys) {
        const pageIndex = Number(key.slice(this.keyPrefix.length));
        const pageRecords = this.parsePage(valueByKey.get(key));
        // An interrupted flush can leave a deleted and re-added record in two pages.
        const newRecords = pageRecords?.filter(([id]) => !records.has(id)) ?? [];
        if (newRecords.length !== pageRecords?.length) this.dirtyPageIndexes.add(pageIndex);
        for (const [id, value] of newRecords) {
          records.set(id, value);
          this.addToPage(id, pageIndex);
        }
      }
    }
    this.records = new LayeredMap(records);
  }

  update(writtenRecords: [id: string, value: Value][], removedIds: string[]): void {
    const changes = new Map<string, Value | undefined>();
    for (const id of removedIds) {
      const pageIndex = this.pageIndexById.get(id);
      if (pageIndex === undefined) continue;
      changes.set(id, undefined);
      this.pageIndexById.delete(id);
      this.pages[pageIndex]?.delete(id);
      this.dirtyPageIndexes.add(pageIndex);
    }
    for (const [id, value] of writtenRecords) {
      const pageIndex = this.pageIndexById.get(id) ?? this.findPageWithSpace();
      changes.set(id, value);
      this.addToPage(id, pageIndex);
      this.dirtyPageIndexes.add(pageIndex);
    }
    this.records = this.records.withChanges(changes);
  }

  clear(): void {
    this.update([], [...this.records.keys()]);
  }

  /** Writes the changed pages. After a failure, the next call writes the rest. Do not call `update` meanwhile. */
  async flush(): Promise<void> {
    for (const pageIndexes of chunkArray([...this.dirtyPageIndexes], PAGES_PER_BATCH)) {
      await this.storage.multiSet(
        pageIndexes.map((index) => [this.keyPrefix + index, this.serializePage(index)]),
      );
      for (const pageIndex of pageIndexes) this.dirtyPageIndexes.delete(pageIndex);
    }
  }

  private addToPage(id: string, pageIndex: number): void {
    this.pages[pageIndex] = (this.pages[pageIndex] ?? new Set<string>()).add(id);
    this.pageIndexById.set(id, pageIndex);
  }

  private findPageWithSpace(): number {
    const pageIndex = this.pages.findIndex((page) => (page?.size ?? 0) < this.format.recordsPerPage);
    return pageIndex === -1 ? this.pages.length : pageIndex;
  }

  private serializePage(pageIndex: number): string {
    const { encodeRecord = (value) => value } = this.format;
    const ids = [...(this.pages[pageIndex] ?? [])];
    return JSON.stringify(ids.map((id) => [id, encodeRecord(this.records.get(id) as Value)]));
  }

  private parsePage(text: string | null | undefined): [string, Value][] | null {
    const { decodeRecord = (encoded) => encoded as Value } = this.format;
    try {
      return (JSON.parse(text ?? '') as [string, unknown][]).map(([id, encoded]) => [
        id,
        decodeRecord(encoded),
      ]);
    } catch {
      return null;
    }
  }
}
