import { countBy } from 'es-toolkit';

import { readVariable } from '../config.js';
import { words } from '../db/schema/dictionary.js';
import { createAnnotator } from '../features/annotation/annotator.js';
import { createMediaStore } from '../features/media/media-store.js';
import { resolveRequests } from '../features/requests/request-records.js';
import { formatProgress, importSongs } from '../features/song-import/import-songs.js';
import { createCatalogue } from '../features/songs/catalogue.js';
import { createSongPublisher } from '../features/songs/song-publisher.js';
import { OperatorError } from '../operator-error.js';
import { getPathArgument, runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const directory = getPathArgument('npm run import:songs -- DIRECTORY');
  const mediaStore = createMediaStore(readVariable(process.env, 'MEDIA_DIRECTORY'));
  // A song's HSK range is computed from the dictionary when it is published.
  if ((await database.$count(words)) === 0) {
    throw new OperatorError('The dictionary is empty: run "npm run import:dictionary" first.');
  }

  const dependencies = { database, annotator: createAnnotator(), getCurrentTime: () => new Date() };
  const songPublisher = createSongPublisher({
    ...dependencies,
    catalogue: createCatalogue(dependencies),
    onPublish: resolveRequests,
  });
  const results = await importSongs({ ...dependencies, mediaStore, songPublisher }, directory, (progress) =>
    console.log(formatProgress(progress)),
  ).finally(() => dependencies.annotator.close());

  const { added = 0, updated = 0, unchanged = 0, failed = 0 } = countBy(results, ({ outcome }) => outcome);
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${failed} failed.`);
  if (failed > 0) throw new OperatorError(results.flatMap(({ failure }) => failure ?? []).join('\n'));
});
