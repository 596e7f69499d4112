import { fileURLToPath } from 'node:url';

import type { Dependencies } from '../src/dependencies.js';
import { importDictionary } from '../src/features/dictionary/dictionary-import.js';
import { importProjectContent } from '../src/features/examples/project-content-import.js';
import { importTracks } from '../src/features/requests/track-import.js';
import { formatProgress, importSongs } from '../src/features/song-import/import-songs.js';
import type { Services } from '../src/services.js';
import { seedTestLogins } from './test-logins.js';

const SONGS_DIRECTORY = fileURLToPath(new URL('catalogue/songs', import.meta.url));

/** Loads the dictionary, the starter catalogue and the test logins. Each step skips what is already done. */
export async function seedDatabase(dependencies: Dependencies, services: Services): Promise<void> {
  const importOptions = { ...dependencies, catalogue: services.catalogue, reportProgress: console.log };
  await importDictionary(importOptions);
  await importProjectContent(importOptions);
  await importSongs({ ...dependencies, ...services }, SONGS_DIRECTORY, (progress) => {
    if (progress.outcome !== 'unchanged') console.log(`Songs: ${formatProgress(progress)}`);
  });
  await importTracks(dependencies.database, new URL('tracks.tsv', import.meta.url));
  await seedTestLogins(dependencies.database);
}
