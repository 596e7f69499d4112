import { createAccount } from './support/accounts';
import { expect, test as baseTest } from './support/fixtures';
import { listWordsToSave, SyncDevice, synchronizeAll } from './support/sync-device';
import { listSavedEntries } from './support/vocabulary';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const MINUTE_MS = 60_000;

/* eslint-disable no-empty-pattern -- Playwright requires a destructuring pattern as a fixture's first parameter. */
const test = baseTest.extend({
  account: async ({}, provideFixture) => provideFixture(await createAccount()),
  words: async ({ api }, provideFixture) => provideFixture(await listWordsToSave(api)),
  /** Advances a minute at every reading, so that the order of a test's statements is the order of its edits. */
  getTrueTime: async ({}, provideFixture) => {
    let timeMs = Date.now() - YEAR_MS;
    await provideFixture(() => (timeMs += MINUTE_MS));
  },
  phone: async ({ account, getTrueTime }, provideFixture) =>
    provideFixture(new SyncDevice(account, getTrueTime)),
  tablet: async ({ account, getTrueTime }, provideFixture) =>
    provideFixture(new SyncDevice(account, getTrueTime)),
});

test("a second device's sync does not un-review cards", async ({
  phone,
  tablet,
  words: [word, otherWord],
}) => {
  await phone.saveWord(word);
  await synchronizeAll(phone, tablet);

  await phone.reviewWord(word, 6);
  await tablet.saveWord(otherWord);
  await synchronizeAll(phone, tablet);

  expect([phone, tablet].map((device) => device.getEntry(word).intervalDays)).toEqual([6, 6]);
});

test('a deleted word does not come back', async ({ phone, tablet, words: [word] }) => {
  await phone.saveWord(word);
  await synchronizeAll(phone, tablet);
  await tablet.reviewWord(word, 6);
  for (const session of ['a', 'b', 'c']) await tablet.recordLookup(word, session);

  await phone.deleteWord(word);
  await synchronizeAll(phone, tablet);

  expect([phone, tablet].map((device) => device.getEntry(word))).toEqual([undefined, undefined]);
});

test('saving a word again does not reset its schedule', async ({ phone, tablet, words: [word] }) => {
  await synchronizeAll(phone, tablet);
  await phone.saveWord(word);
  await phone.reviewWord(word, 6);

  await tablet.saveWord(word);
  await synchronizeAll(tablet, phone);

  expect([phone, tablet].map((device) => device.getEntry(word).intervalDays)).toEqual([6, 6]);
});

test('a retried request does not count a lookup twice', async ({ phone, words: [word] }) => {
  await phone.saveWord(word);
  await phone.synchronize();
  await phone.recordLookup(word, 'session');
  Object.assign(phone, { remainingRequestCount: 0, losesResponse: true });
  await phone.synchronize();

  phone.remainingRequestCount = Infinity;
  await phone.synchronize();

  expect(phone.getEntry(word).lookupCount).toBe(1);
});

test('edits that are queued when the app is killed reach the server', async ({
  account,
  phone,
  words: [word],
}) => {
  await phone.saveWord(word);
  await phone.reviewWord(word, 6);

  phone.restart();
  await phone.synchronize();

  expect(await listSavedEntries(account.api)).toMatchObject([{ wordId: word.word.id, intervalDays: 6 }]);
});

test("one account's data does not show after another signs in", async ({
  phone,
  words: [word, unsentWord],
}) => {
  const otherAccount = await createAccount();
  await phone.saveWord(word);
  await phone.synchronize();
  await phone.saveWord(unsentWord);

  phone.switchAccount(otherAccount);
  const countBeforeSync = phone.state.entriesByWordId.size;
  await phone.synchronize();

  expect([countBeforeSync, phone.state.entriesByWordId.size]).toEqual([0, 0]);
  expect(await listSavedEntries(otherAccount.api)).toEqual([]);
});

test('queued edits survive a 401 and are sent after the next sign-in', async ({
  account,
  phone,
  words: [word],
}) => {
  await phone.synchronize();
  await phone.saveWord(word);
  phone.account = { ...account, token: 'expired' };
  expect(await phone.synchronize()).toBe(false);
  phone.switchAccount(null);

  phone.switchAccount(account);
  await phone.synchronize();

  expect(await listSavedEntries(account.api)).toHaveLength(1);
});

for (const [direction, clockSkewMs] of Object.entries({ ahead: YEAR_MS, behind: -YEAR_MS })) {
  test(`the newest edit wins when a phone's clock is a year ${direction}`, async ({
    phone,
    tablet,
    words: [first, second],
  }) => {
    phone.clockSkewMs = clockSkewMs;
    await phone.saveWord(first);
    await phone.saveWord(second);
    await synchronizeAll(phone, tablet);

    await phone.reviewWord(first, 1);
    await tablet.reviewWord(first, 2);
    await tablet.reviewWord(second, 1);
    await phone.reviewWord(second, 2);
    await synchronizeAll(tablet, phone);

    expect([first, second].map((word) => tablet.getEntry(word).intervalDays)).toEqual([2, 2]);
  });

  test(`a word saved with the clock a year ${direction} is dated by the server's clock`, async ({
    account,
    words: [word],
  }) => {
    const phone = new SyncDevice(account);
    phone.clockSkewMs = clockSkewMs;

    await phone.saveWord(word);
    await phone.synchronize();

    expect(Math.abs(Date.parse(phone.getEntry(word).dueAt) - Date.now())).toBeLessThan(YEAR_MS / 365);
  });
}

test('an edit counts when the clock is set back a year while offline', async ({ phone, words: [word] }) => {
  await phone.saveWord(word);
  await phone.synchronize();

  phone.clockSkewMs = -YEAR_MS;
  await phone.reviewWord(word, 6);
  await phone.synchronize();

  expect(phone.getEntry(word).intervalDays).toBe(6);
});

test("one user's device cannot change another's records by id", async ({ account, phone, words: [word] }) => {
  await phone.saveWord(word);
  await phone.synchronize();
  const otherDevice = new SyncDevice(await createAccount());

  await otherDevice.engine.edit(() => [
    { type: 'writeEntry', entry: { ...phone.getEntry(word), intervalDays: 9 } },
  ]);
  await otherDevice.deleteWord(word);
  await otherDevice.synchronize();

  expect(await listSavedEntries(account.api)).toMatchObject([{ intervalDays: 0 }]);
});

test('a rejected edit is reported and does not block the next', async ({ account, phone, words: [word] }) => {
  await phone.saveWord({ word: { ...word.word, id: 'unknown-word' } });
  await phone.saveWord(word);

  await phone.synchronize();

  expect(phone.events).toMatchObject([{ type: 'editRejected', code: 'not_found' }]);
  expect([...phone.state.entriesByWordId.keys()]).toEqual([word.word.id]);
  expect(await listSavedEntries(account.api)).toHaveLength(1);
});

test('lookups made signed out save the word after sign-in, and report it once', async ({
  account,
  phone,
  words: [word],
}) => {
  phone.switchAccount(null);
  for (const session of ['a', 'b', 'c']) await phone.recordLookup(word, session);

  phone.switchAccount(account);
  await synchronizeAll(phone);

  expect(phone.events).toMatchObject([
    { type: 'wordsAutoSaved', entries: [{ wordId: word.word.id, origin: 'auto' }] },
  ]);
});

test('an automatic save is reported even when its response was lost', async ({ phone, words: [word] }) => {
  await phone.synchronize();
  for (const session of ['a', 'b', 'c']) await phone.recordLookup(word, session);
  Object.assign(phone, { remainingRequestCount: 2, losesResponse: true });
  await phone.synchronize();

  phone.remainingRequestCount = Infinity;
  phone.restart();
  await phone.synchronize();

  expect(phone.events).toMatchObject([{ type: 'wordsAutoSaved' }]);
});

test('an offline save shows the same word and source as the server later reports', async ({
  phone,
  words: [word],
}) => {
  await phone.synchronize();
  await phone.saveWord(word);
  const predictedEntry = phone.getEntry(word);

  await phone.synchronize();

  expect(phone.getEntry(word)).toEqual(predictedEntry);
});

test('corrupt stored records are downloaded again', async ({ phone, words: [word] }) => {
  await phone.saveWord(word);
  await phone.synchronize();
  for (const key of phone.storage.listKeys('/vocab/')) phone.storage.values.set(key, '[["trunc');

  phone.restart();
  await phone.synchronize();

  expect(phone.getEntry(word).word.hanzi).toBe(word.word.hanzi);
});

test('a sync that cannot be stored loses no edit after an offline restart', async ({
  phone,
  words: [word],
}) => {
  await phone.synchronize();
  await phone.saveWord(word);
  phone.storage.remainingWriteCount = 0;
  await phone.synchronize();

  phone.remainingRequestCount = 0;
  phone.restart();
  await phone.synchronize();

  expect(phone.getEntry(word)).toBeDefined();
});
