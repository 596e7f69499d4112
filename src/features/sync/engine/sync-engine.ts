import { createSerialRunner } from '@/lib/serial-runner';

import { AccountSync, type Account, type SyncEnvironment } from './account-sync';
import { REPLICAS_PREFIX, getQueuePrefix, getReplicaPrefix, listKeys, removeKeys } from './storage-keys';
import type { Edit, SyncState } from './sync-types';

/** Keeps the signed-in account's records on the device. It has no timers: the caller decides when to synchronize. */
export class SyncEngine {
  private current: AccountSync;
  private readonly runStorageTask = createSerialRunner();
  private runSyncTask = createSerialRunner();
  private waitingSync: Promise<boolean> | null = null;

  constructor(private readonly environment: SyncEnvironment) {
    this.current = this.createAccountSync(null);
  }

  getState(): SyncState {
    return this.current.getState();
  }

  get userId(): string | null {
    return this.current.account?.userId ?? null;
  }

  /** The previous account's records leave the state at once; the new one's load with the next edit or sync. */
  switchAccount(account: Account | null): void {
    this.current.close();
    this.current = this.createAccountSync(account);
    this.runSyncTask = createSerialRunner();
    this.waitingSync = null;
    this.environment.onStateChange(this.current.getState());
  }

  /**
   * Queues the edits that `createEdits` derives from the current state. It resolves once they are in storage, and only
   * then shows them in the state.
   */
  edit(createEdits: (state: SyncState) => Edit[]): Promise<void> {
    const accountSync = this.current;
    return this.runStorageTask(async () => {
      await this.ensureLoaded(accountSync);
      await accountSync.enqueue(createEdits(accountSync.getState()));
    });
  }

  /** Resolves to whether the device is up to date. Calls made during a run share one further run. */
  synchronize(): Promise<boolean> {
    const accountSync = this.current;
    this.waitingSync ??= this.runSyncTask(async () => {
      if (accountSync !== this.current) return false;
      this.waitingSync = null;
      try {
        await this.runStorageTask(() => this.ensureLoaded(accountSync));
        await accountSync.synchronize();
        return true;
      } catch {
        return false;
      }
    });
    return this.waitingSync;
  }

  /** Fetches these playlist songs again, since publishing a song does not appear in the change feed. */
  refreshSongs(songIds: string[]): Promise<boolean> {
    this.current.markSongsStale(songIds);
    return this.synchronize();
  }

  getServerTime(): Date {
    return new Date(this.current.getServerTime());
  }

  /** Removes an account's records and unsent edits from the device. */
  clearAccountData(userId: string): Promise<void> {
    if (this.userId === userId) this.switchAccount(null);
    const { storage } = this.environment;
    return this.runStorageTask(async () => {
      await removeKeys(storage, await listKeys(storage, getQueuePrefix(userId)));
      await removeKeys(storage, await listKeys(storage, getReplicaPrefix(userId)));
    });
  }

  private createAccountSync(account: Account | null): AccountSync {
    const accountSync: AccountSync = new AccountSync(this.environment, account, () => {
      if (accountSync === this.current) this.environment.onStateChange(accountSync.getState());
    });
    return accountSync;
  }

  private async ensureLoaded(accountSync: AccountSync): Promise<void> {
    if (accountSync.isLoaded) return;
    await accountSync.load();
    if (accountSync.account && accountSync === this.current) {
      await this.removeOtherReplicas(accountSync.account.userId);
    }
  }

  /** An expired session leaves its replica behind. Its queue stays, for that account's next sign-in. */
  private async removeOtherReplicas(userId: string): Promise<void> {
    const { storage } = this.environment;
    const keys = await listKeys(storage, REPLICAS_PREFIX);
    await removeKeys(
      storage,
      keys.filter((key) => !key.startsWith(getReplicaPrefix(userId))),
    );
  }
}
