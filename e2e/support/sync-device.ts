import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import { createSyncApi } from '../../src/features/sync/engine/sync-api';
import { SyncEngine } from '../../src/features/sync/engine/sync-engine';
import {
  createReference,
  createSaveEdits,
  createScheduleEdits,
} from '../../src/features/sync/engine/vocab-edits';
import { MemoryStorage } from '../../test/memory-storage';
import { apiUrl } from './addresses';
import { findSong } from './fixtures';

/** Returns the distinct words of a starter song, each with a line that uses it, ready for `createSaveEdits`. */
export async function listWordsToSave(api) {
  const song = await findSong(api);
  const { words } = await (await api.get(`/songs/${song.id}/words`)).json();
  return words.map((word) => {
    const line = song.lines.find(({ tokens }) => tokens.some((token) => token.wordId === word.id));
    return { word, source: { song, line } };
  });
}

/** The app's sync engine on storage that outlives a restart, talking to the real server over a faulty network. */
export class SyncDevice {
  storage = new MemoryStorage();
  events = [];
  /** Every write that reached the server, as a function that delivers it again. */
  deliveries = [];
  /** The connection drops after this many more requests. */
  remainingRequestCount = Infinity;
  /** When the connection drops, the request arrives and only its response is lost. */
  losesResponse = false;
  clockSkewMs = 0;
  account;
  engine;
  getTrueTime;

  /** With `getTrueTime`, the device also sees that time as the server's, so that a test controls the order of edits. */
  constructor(account, getTrueTime = undefined) {
    this.account = account;
    this.getTrueTime = getTrueTime;
    this.restart();
  }

  get state() {
    return this.engine.getState();
  }

  /** Discards everything that is not in storage, as when the app is killed. */
  restart() {
    this.engine = new SyncEngine({
      storage: this.storage,
      getDeviceTime: () => (this.getTrueTime ?? Date.now)() + this.clockSkewMs,
      createId: randomUUID,
      onStateChange: () => undefined,
      onEvent: (event) => this.events.push(event),
    });
    this.switchAccount(this.account);
  }

  switchAccount(account) {
    this.account = account;
    const api = createSyncApi((sendRequest) => this.callApi(sendRequest));
    this.engine.switchAccount(account && { userId: account.user.id, api });
  }

  async callApi(sendRequest) {
    const client = createClient({
      baseUrl: apiUrl,
      headers: { Authorization: `Bearer ${this.account.token}` },
    });
    const isDropped = this.remainingRequestCount-- <= 0;
    if (isDropped && !this.losesResponse) throw new Error('The request was not sent');

    const { data, error } = await sendRequest(client);
    if (!data?.serverTime) this.deliveries.push(() => sendRequest(client));
    if (isDropped) throw new Error('The response was lost');
    if (error) throw error.error;
    if (data?.serverTime && this.getTrueTime) data.serverTime = new Date(this.getTrueTime()).toISOString();
    return data;
  }

  synchronize() {
    return this.engine.synchronize();
  }

  saveWord(wordToSave) {
    return this.engine.edit((state) => createSaveEdits(state, [wordToSave]));
  }

  reviewWord({ word }, intervalDays) {
    const now = this.engine.getServerTime().toISOString();
    const schedule = { intervalDays, ease: 2.5, dueAt: now, firstReviewedAt: now };
    return this.engine.edit((state) => createScheduleEdits(state, word.id, schedule));
  }

  deleteWord({ word }) {
    return this.engine.edit(() => [{ type: 'deleteWord', wordId: word.id }]);
  }

  recordLookup({ word, source }, songSessionId) {
    return this.engine.edit(() => [
      { type: 'recordLookup', reference: createReference(word.id, source), songSessionId },
    ]);
  }

  getEntry({ word }) {
    return this.state.entriesByWordId.get(word.id);
  }
}

/** Afterwards every connected device has the edits of all the others. */
export async function synchronizeAll(...devices) {
  for (const device of [...devices, ...devices]) await device.synchronize();
}
