import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_VALUE_BYTES, readStoredValue, writeStoredValue } from './storage';

it('reads back a written value', async () => {
  await writeStoredValue('word', { hanzi: '𠮷' });

  expect(await readStoredValue('word')).toEqual({ hanzi: '𠮷' });
});

it('reads corrupt JSON as absent', async () => {
  jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce('{"hanzi":');

  expect(await readStoredValue('word')).toBeNull();
});

it('measures the size limit in UTF-8 bytes', async () => {
  const text = '汉'.repeat(MAX_VALUE_BYTES / 2);

  await expect(writeStoredValue('lyrics', text)).rejects.toThrow('"lyrics" has 1500002 bytes');
});
