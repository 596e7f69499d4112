import type { MutationQueue } from './mutation-queue';
import type { Replica } from './replica';
import { getEditTime, measureClock } from './server-clock';
import type { Mutation, SyncApi, SyncEvent, SyncedRecords } from './sync-types';

interface SynchronizerOptions {
  api: SyncApi;
  queue: MutationQueue;
  replica: Replica;
  getDeviceTime(): number;
  /** Aborted when the account is closed. */
  signal: { readonly aborted: boolean };
  onChange(): void;
  onEvent(event: SyncEvent): void;
}

/** Exchanges one account's changes with the server: it pushes the queue in order, then pulls the change feed. */
export class Synchronizer {
  /** Accepted by the server, but still queued until the replica shows their result. */
  readonly sentMutations = new Set<Mutation>();
  private readonly staleSongIds = new Set<string>();

  constructor(private readonly options: SynchronizerOptions) {}

  /** The next run fetches these songs again. */
  markSongsStale(songIds: string[]): void {
    for (const songId of songIds) this.staleSongIds.add(songId);
  }

  /** Rejects when the server is unreachable; a later run continues from there. Runs must not overlap. */
  async run(): Promise<void> {
    const { queue, replica, onChange } = this.options;
    // Edits cannot be timed before the clock is measured.
    if (!replica.checkpoint.clock) {
      await this.pullChanges();
      await this.persist();
    }
    const previousRecords = replica.records;
    await this.pushMutations();
    await this.pullChanges();
    await this.pullSongs();

    this.reportAutoSaves(previousRecords);
    queue.dequeue(this.sentMutations);
    this.sentMutations.clear();
    onChange();
    await this.persist();
  }

  private assertOpen(): void {
    if (this.options.signal.aborted) throw new Error('The account was closed during a sync');
  }

  private async pushMutations(): Promise<void> {
    const { api, queue, replica, onChange, onEvent } = this.options;
    for (const mutation of queue.mutations) {
      if (this.sentMutations.has(mutation)) continue;
      const { id, edit } = mutation;
      const editTime = new Date(Math.max(0, getEditTime(mutation, replica.checkpoint.clock)));
      this.assertOpen();
      const code = await api.sendMutation(id, edit, editTime.toISOString());
      this.assertOpen();
      if (code === null) {
        this.sentMutations.add(mutation);
        continue;
      }
      queue.dequeue([mutation]);
      onChange();
      if (edit.type !== 'recordLookup') onEvent({ type: 'editRejected', edit, code });
    }
  }

  private async pullChanges(): Promise<void> {
    const { api, replica, getDeviceTime, onChange } = this.options;
    for (;;) {
      const sentAtMs = getDeviceTime();
      const page = await api.fetchChanges(replica.checkpoint.cursor);
      this.assertOpen();
      replica.applyChanges(page, measureClock(page.serverTime, sentAtMs, getDeviceTime()));
      if (!page.hasMore) return;
      onChange();
      await this.persist();
    }
  }

  private async pullSongs(): Promise<void> {
    const { api, replica } = this.options;
    const songIds = [...replica.getPlaylistSongIds()].filter(
      (id) => this.staleSongIds.has(id) || !replica.records.songsById.has(id),
    );
    const songs = await api.fetchPublishedSongs(songIds);
    this.assertOpen();
    replica.applySongs(songIds, songs);
    for (const songId of songIds) this.staleSongIds.delete(songId);
  }

  /** Reads the feed and not the lookup's response, which a retry would have lost. */
  private reportAutoSaves(previousRecords: SyncedRecords): void {
    const { entriesByWordId } = this.options.replica.records;
    const lookedUpWordIds = new Set(
      [...this.sentMutations].flatMap(({ edit }) =>
        edit.type === 'recordLookup' ? edit.reference.wordId : [],
      ),
    );
    const entries = [...lookedUpWordIds]
      .flatMap((wordId) => entriesByWordId.get(wordId) ?? [])
      .filter((entry) => entry.origin === 'auto' && !previousRecords.entriesByWordId.has(entry.wordId));
    if (entries.length > 0) this.options.onEvent({ type: 'wordsAutoSaved', entries });
  }

  private async persist(): Promise<void> {
    try {
      await this.options.replica.flush();
      await this.options.queue.flush();
    } catch {
      // The storage is full. The server has these changes, the stored queue and cursor still lead to them after a
      // restart, and the next run tries the write again.
    }
  }
}
