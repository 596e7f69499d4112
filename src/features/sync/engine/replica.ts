import type { Song } from '@/lib/api/types';

import { entryPageFormat } from './entry-page-format';
import { PagedCollection } from './paged-collection';
import type { ClockMeasurement } from './server-clock';
import type {
  ChangePage,
  KeyValueStorage,
  Playlist,
  SyncedRecords,
  SyncedSettings,
  VocabEntry,
} from './sync-types';

interface Checkpoint {
  cursor: string | null;
  /** The last page of the feed was read at least once. */
  isComplete: boolean;
  clock: ClockMeasurement | null;
  settings: SyncedSettings;
}

/** The device's copy of one account's records as the server last reported them. The server can always replace it. */
export class Replica {
  checkpoint: Checkpoint = { cursor: null, isComplete: false, clock: null, settings: {} };
  private readonly entries: PagedCollection<VocabEntry>;
  private readonly playlists: PagedCollection<Playlist>;
  private readonly songs: PagedCollection<Song | null>;
  private readonly checkpointKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    keyPrefix: string,
  ) {
    this.entries = new PagedCollection(storage, `${keyPrefix}vocab/`, entryPageFormat);
    this.playlists = new PagedCollection(storage, `${keyPrefix}playlists/`, { recordsPerPage: 10 });
    this.songs = new PagedCollection(storage, `${keyPrefix}songs/`, { recordsPerPage: 50 });
    this.checkpointKey = `${keyPrefix}checkpoint`;
  }

  get records(): SyncedRecords {
    return {
      entriesByWordId: this.entries.records,
      playlistsById: this.playlists.records,
      songsById: this.songs.records,
      settings: this.checkpoint.settings,
    };
  }

  private get recordCount(): number {
    return this.entries.records.size + this.playlists.records.size;
  }

  /** Keeps what is readable. If anything is missing, it drops the cursor so that the next sync downloads everything. */
  async load(): Promise<void> {
    await Promise.all([this.entries.load(), this.playlists.load(), this.songs.load()]);
    const stored = await this.readCheckpoint();
    if (!stored?.settings) return;
    const { recordCount, ...checkpoint } = stored;
    this.checkpoint = recordCount === this.recordCount ? checkpoint : { ...checkpoint, cursor: null };
  }

  applyChanges(page: ChangePage, clock: ClockMeasurement): void {
    const { isComplete, settings } = this.checkpoint;
    if (page.isReset) {
      this.entries.clear();
      this.playlists.clear();
    }
    this.entries.update(
      page.vocabEntries.map(({ id, userId: _userId, ...entry }) => [id, entry]),
      page.deletedWordIds,
    );
    this.playlists.update(
      page.playlists.map(({ userId: _userId, ...playlist }) => [playlist.id, playlist]),
      page.deletedPlaylistIds,
    );
    this.checkpoint = {
      cursor: page.cursor,
      isComplete: !page.hasMore || (isComplete && !page.isReset),
      clock,
      settings: Object.keys(page.settings).length > 0 ? { ...settings, ...page.settings } : settings,
    };
  }

  /** Records the answer to a request for `requestedIds`, and forgets songs that are in no playlist. */
  applySongs(requestedIds: string[], publishedSongs: Song[]): void {
    const publishedById = new Map(publishedSongs.map((song) => [song.id, song]));
    const usedIds = this.getPlaylistSongIds();
    this.songs.update(
      requestedIds.map((id) => {
        const knownSong = this.songs.records.get(id);
        return [id, publishedById.get(id) ?? (knownSong ? { ...knownSong, status: 'draft' } : null)];
      }),
      [...this.songs.records.keys()].filter((id) => !usedIds.has(id)),
    );
  }

  getPlaylistSongIds(): Set<string> {
    return new Set([...this.playlists.records.values()].flatMap((playlist) => playlist.songIds));
  }

  /** Writes the cursor last, so that after an interruption the feed repeats whatever was not stored. */
  async flush(): Promise<void> {
    for (const collection of [this.entries, this.playlists, this.songs]) await collection.flush();
    const stored = { ...this.checkpoint, recordCount: this.recordCount };
    await this.storage.multiSet([[this.checkpointKey, JSON.stringify(stored)]]);
  }

  private async readCheckpoint(): Promise<(Checkpoint & { recordCount: number }) | null> {
    try {
      const [pair] = await this.storage.multiGet([this.checkpointKey]);
      return JSON.parse(pair?.[1] ?? 'null') as (Checkpoint & { recordCount: number }) | null;
    } catch {
      return null;
    }
  }
}
