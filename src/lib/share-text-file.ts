import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from './services';

/** The file stays in the cache directory, because on Android the receiving app can read it after the sheet closes. */
export async function shareTextFile({ name, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
}
