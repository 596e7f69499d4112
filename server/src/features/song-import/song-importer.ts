import { basename } from 'node:path';

import { and, asc, desc, eq, or } from 'drizzle-orm';

import { type DraftRow, songDrafts } from '../../db/schema/drafts.js';
import type { Dependencies } from '../../dependencies.js';
import { publishDraftRow } from '../editor/draft-publisher.js';
import {
  createDetailColumns,
  createDraftRow,
  getDraftRow,
  lockDraftRow,
  updateDraftRow,
} from '../editor/draft-rows.js';
import { removeUnusedMedia } from '../editor/unused-media.js';
import { hashFiles, type MediaStore } from '../media/media-store.js';
import { storeArtwork } from '../media/store-artwork.js';
import { storeAudio, type StoredAudio } from '../media/store-audio.js';
import type { SongPublisher } from '../songs/song-publisher.js';
import { readSongLines } from './song-lines.js';
import {
  attributeErrors,
  findSongFiles,
  readSongMetadata,
  SongFileError,
  type SongFiles,
  type SongMetadata,
} from './song-source.js';

export type ImportOutcome = 'added' | 'updated' | 'unchanged';

export interface SongImportOptions extends Pick<Dependencies, 'database' | 'annotator' | 'getCurrentTime'> {
  mediaStore: MediaStore;
  songPublisher: SongPublisher;
}

interface SongSource {
  directory: string;
  files: SongFiles;
  metadata: SongMetadata;
  songKey: string;
  importColumns: { importDirectoryName: string; importAudioHash: string; importContentHash: string };
}

export async function readSongSource(directory: string): Promise<SongSource> {
  const files = await findSongFiles(directory);
  const metadata = await readSongMetadata(files.metadata);
  const importColumns = await attributeErrors(directory, async () => ({
    importDirectoryName: basename(directory),
    importAudioHash: await hashFiles([files.audio]),
    importContentHash: await hashFiles([files.metadata, files.lyrics, files.cover]),
  }));
  return { directory, files, metadata, songKey: createDetailColumns(metadata).songKey, importColumns };
}

/** Finds the song by title and artist or, if those were corrected, by its directory name and audio. */
async function findSavedRow(
  { database }: SongImportOptions,
  { songKey, importColumns }: SongSource,
): Promise<DraftRow | null> {
  const isSameSource = and(
    eq(songDrafts.importDirectoryName, importColumns.importDirectoryName),
    eq(songDrafts.importAudioHash, importColumns.importAudioHash),
  )!;
  const [match] = await database
    .select({ id: songDrafts.id })
    .from(songDrafts)
    .where(or(eq(songDrafts.songKey, songKey), isSameSource))
    .orderBy(desc(isSameSource), asc(songDrafts.id))
    .limit(1);
  return match ? getDraftRow(database, match.id) : null;
}

async function findStoredAudio(
  mediaStore: MediaStore,
  savedRow: DraftRow | null,
  source: SongSource,
): Promise<StoredAudio | null> {
  if (savedRow?.importAudioHash !== source.importColumns.importAudioHash) return null;
  const { audioName, durationMs } = savedRow;
  return audioName && durationMs && (await mediaStore.hasFile(audioName)) ? { audioName, durationMs } : null;
}

function assertNotEdited(row: DraftRow, directory: string): void {
  if (!row.isEdited) return;
  const message = `An editor has changed this song (id ${row.id}), so it was not overwritten; continue in the editor`;
  throw new SongFileError(directory, message);
}

async function publishRow(
  options: SongImportOptions,
  row: DraftRow,
  isNew: boolean,
  source: SongSource,
): Promise<void> {
  await attributeErrors(source.files.lyrics, () =>
    publishDraftRow(options.songPublisher, row, async (transaction) => {
      if (isNew) {
        await transaction.insert(songDrafts).values(row);
      } else {
        assertNotEdited(await lockDraftRow(transaction, row.id), source.directory);
        await updateDraftRow(transaction, row.id, row);
      }
    }),
  );
}

/** Publishes one song directory through the editor's validation, and leaves it editable there. */
export async function importSong(options: SongImportOptions, source: SongSource): Promise<ImportOutcome> {
  const { database, mediaStore } = options;
  const { files, metadata, importColumns } = source;
  const savedRow = await findSavedRow(options, source);
  const storedAudio = await findStoredAudio(mediaStore, savedRow, source);
  const isSameContent = savedRow?.importContentHash === importColumns.importContentHash;
  if (
    isSameContent &&
    storedAudio &&
    savedRow.artworkName &&
    (await mediaStore.hasFile(savedRow.artworkName))
  ) {
    return 'unchanged';
  }
  if (savedRow) assertNotEdited(savedRow, source.directory);

  const row: DraftRow = {
    ...(savedRow ?? createDraftRow(metadata, options.getCurrentTime())),
    ...createDetailColumns(metadata),
    ...importColumns,
    lines: await readSongLines(options, files, metadata, savedRow?.lines ?? []),
    revision: (savedRow?.revision ?? 0) + 1,
    hasUnpublishedChanges: false,
    updatedAt: options.getCurrentTime(),
  };
  try {
    Object.assign(row, await attributeErrors(files.cover, () => storeArtwork(mediaStore, files.cover)));
    Object.assign(
      row,
      storedAudio ?? (await attributeErrors(files.audio, () => storeAudio(mediaStore, files.audio))),
    );
    await publishRow(options, row, savedRow === null, source);
  } catch (error) {
    await removeUnusedMedia(database, mediaStore, [row.audioName, row.artworkName]);
    throw error;
  }
  // The previous artwork stays, because saved words show it.
  await removeUnusedMedia(database, mediaStore, [savedRow?.audioName]);
  return savedRow?.importContentHash ? 'updated' : 'added';
}
