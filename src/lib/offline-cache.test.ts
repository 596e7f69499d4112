import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_CACHE_BYTES, readCachedValue, writeCachedValue } from './offline-cache';
import { MAX_VALUE_BYTES, readStoredValue, writeStoredValue } from './storage';

/** Five of these fit in the cache; a sixth does not. */
const LARGE_VALUE = 'x'.repeat(MAX_CACHE_BYTES / 5 - 1000);

function writeLargeValues(keys: string[]): Promise<unknown> {
  return Promise.all(keys.map((key) => writeCachedValue(key, LARGE_VALUE)));
}

it('stores a value above the size limit of one stored value', async () => {
  const lyrics = '汉𠮷"'.repeat(MAX_VALUE_BYTES / 4);

  await writeCachedValue('lines', lyrics);

  expect((await readCachedValue('lines')) === lyrics).toBe(true);
});

it('evicts the least recently written entry', async () => {
  await writeLargeValues(['a', 'b', 'c', 'd', 'e', 'a', 'f']);

  const values = await Promise.all(['a', 'b', 'c'].map(readCachedValue));

  expect(values.map((value) => value !== null)).toEqual([true, false, true]);
});

it("never evicts the learner's own data", async () => {
  await writeStoredValue('vocabulary', ['时间']);

  await writeLargeValues(['a', 'b', 'c', 'd', 'e', 'f']);

  expect(await readStoredValue('vocabulary')).toEqual(['时间']);
});

it('accepts writes again after one fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Database or disk is full'));
  await writeCachedValue('first', 1);

  await writeCachedValue('second', 2);

  expect(await readCachedValue('second')).toBe(2);
});
