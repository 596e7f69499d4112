import { eq } from 'drizzle-orm';

import type { Database } from '../../db/database.js';
import { dataImports } from '../../db/schema/dictionary.js';
import { hashText } from '../../text/hash-text.js';

/**
 * Runs `importData` unless the data set `name` was completely imported with the same `contents`.
 * Returns whether it ran. The hash is stored last, so an interrupted import runs again.
 */
export async function importIfChanged(
  database: Database,
  { name, contents }: { name: string; contents: string[] },
  importData: () => Promise<void>,
): Promise<boolean> {
  const contentHash = hashText(contents.join('\0'));
  const [lastImport] = await database.select().from(dataImports).where(eq(dataImports.name, name));
  if (lastImport?.contentHash === contentHash) return false;

  await importData();
  await database
    .insert(dataImports)
    .values({ name, contentHash })
    .onDuplicateKeyUpdate({ set: { contentHash } });
  return true;
}
