import { type Prediction, predictRecords } from './apply-mutations';
import { MutationQueue } from './mutation-queue';
import { Replica } from './replica';
import { estimateServerTime, stampEdit } from './server-clock';
import { GUEST_ID, getQueuePrefix, getReplicaPrefix } from './storage-keys';
import type { Edit, KeyValueStorage, Mutation, SyncApi, SyncEvent, SyncState } from './sync-types';
import { Synchronizer } from './synchronizer';

const MAX_GUEST_MUTATIONS = 1000;

export interface SyncEnvironment {
  storage: KeyValueStorage;
  getDeviceTime(): number;
  createId(): string;
  onStateChange(state: SyncState): void;
  onEvent(event: SyncEvent): void;
}

export interface Account {
  userId: string;
  api: SyncApi;
}

/** The queue and the replica of one account, or the queue alone while signed out. */
export class AccountSync {
  isLoaded = false;
  private hasFailed = false;
  private isRetrying = false;
  private prediction: Prediction | null = null;
  private readonly signal = { aborted: false };
  private readonly queue: MutationQueue;
  private readonly replica: Replica;
  private readonly synchronizer: Synchronizer | null;

  constructor(
    private readonly environment: SyncEnvironment,
    readonly account: Account | null,
    private readonly onChange: () => void,
  ) {
    const { storage } = environment;
    const userId = account?.userId ?? GUEST_ID;
    this.queue = new MutationQueue(storage, getQueuePrefix(userId));
    this.replica = new Replica(
      {
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        multiRemove: (keys) => storage.multiRemove(keys),
        // A flush that is under way at sign-out must not write the records back after they are cleared.
        multiSet: (pairs) => (this.signal.aborted ? Promise.resolve() : storage.multiSet(pairs)),
      },
      getReplicaPrefix(userId),
    );
    const { queue, replica, signal } = this;
    this.synchronizer =
      account && new Synchronizer({ ...environment, api: account.api, queue, replica, signal, onChange });
  }

  getState(): SyncState {
    const mutations = this.account && this.isLoaded ? this.queue.mutations : [];
    const pendingEdits = mutations.filter(
      (mutation) => mutation.edit.type !== 'recordLookup' && !this.synchronizer?.sentMutations.has(mutation),
    );
    this.prediction = predictRecords(this.replica.records, mutations, this.prediction);
    return {
      ...this.prediction.predictedRecords,
      status: this.getStatus(),
      pendingEditCount: pendingEdits.length,
      hasFailed: this.hasFailed,
    };
  }

  getServerTime(): number {
    return estimateServerTime(this.replica.checkpoint.clock, this.environment.getDeviceTime());
  }

  async load(): Promise<void> {
    await this.trackFailure(async () => {
      const unreadableCount = await this.queue.load();
      if (this.account) {
        await this.replica.load();
        await this.adoptGuestMutations();
        if (unreadableCount > 0) this.environment.onEvent({ type: 'editUnreadable' });
      }
      this.isLoaded = true;
    });
  }

  async enqueue(edits: Edit[]): Promise<void> {
    const { createId, getDeviceTime } = this.environment;
    const queuedMutations = this.queue.mutations;
    const mutations: Mutation[] = [];
    for (const edit of edits) {
      const previous = mutations.at(-1) ?? queuedMutations.at(-1);
      mutations.push({
        id: createId(),
        edit,
        ...stampEdit(this.replica.checkpoint.clock, getDeviceTime(), previous),
      });
    }
    if (!this.account) {
      this.queue.dequeue(queuedMutations.slice(0, -MAX_GUEST_MUTATIONS));
      await this.queue.flush();
    }
    await this.queue.append(mutations);
    this.onChange();
  }

  async synchronize(): Promise<void> {
    await this.trackFailure(async () => this.synchronizer?.run());
  }

  markSongsStale(songIds: string[]): void {
    this.synchronizer?.markSongsStale(songIds);
  }

  close(): void {
    this.signal.aborted = true;
  }

  private getStatus(): SyncState['status'] {
    if (!this.account) return 'signedOut';
    if (this.isLoaded && this.replica.checkpoint.isComplete) return 'ready';
    return this.hasFailed && !this.isRetrying ? 'failed' : 'loading';
  }

  private async trackFailure(task: () => Promise<void>): Promise<void> {
    if (this.hasFailed) {
      this.isRetrying = true;
      this.onChange();
    }
    try {
      await task();
      this.hasFailed = false;
    } catch (error) {
      this.hasFailed = true;
      throw error;
    } finally {
      this.isRetrying = false;
      this.onChange();
    }
  }

  private async adoptGuestMutations(): Promise<void> {
    const guestQueue = new MutationQueue(this.environment.storage, getQueuePrefix(GUEST_ID));
    try {
      await guestQueue.load();
      await this.queue.append(guestQueue.mutations);
      guestQueue.dequeue(guestQueue.mutations);
      await guestQueue.flush();
    } catch {
      // With a full storage they keep waiting, and the account still opens.
    }
  }
}
