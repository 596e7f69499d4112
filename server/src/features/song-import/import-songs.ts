import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';

import { OperatorError } from '../../operator-error.js';
import { type ImportOutcome, importSong, readSongSource, type SongImportOptions } from './song-importer.js';
import { SongFileError } from './song-source.js';

interface ImportProgress {
  /** 1-based. */
  songNumber: number;
  songCount: number;
  directoryName: string;
  outcome: ImportOutcome | 'failed';
  /** The file, relative to the imported directory, and the cause. */
  failure?: string;
}

async function listSongDirectories(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot read the directory ${directory} (${error.code}).`);
  });
  if (names.includes('song.json')) return [directory];

  const songDirectories: string[] = [];
  for (const name of names.filter((entry) => !/^(?:\.|__MACOSX$)/.test(entry)).sort()) {
    const stats = await stat(join(directory, name)).catch(() => null);
    if (!stats?.isFile()) songDirectories.push(join(directory, name));
  }
  if (songDirectories.length === 0) throw new OperatorError(`${directory} has no song directories.`);
  return songDirectories;
}

/** Imports each subdirectory of `directory` as one song. A song that fails does not stop the others. */
export async function importSongs(
  options: SongImportOptions,
  directory: string,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportProgress[]> {
  const songDirectories = await listSongDirectories(directory);
  const directoryNameBySongKey = new Map<string, string>();

  async function importDirectory(
    songDirectory: string,
  ): Promise<Pick<ImportProgress, 'outcome' | 'failure'>> {
    try {
      const source = await readSongSource(songDirectory);
      const duplicateName = directoryNameBySongKey.get(source.songKey);
      if (duplicateName) {
        throw new SongFileError(
          source.files.metadata,
          `titleHanzi and artist are the same as in ${duplicateName}`,
        );
      }
      directoryNameBySongKey.set(source.songKey, basename(songDirectory));
      return { outcome: await importSong(options, source) };
    } catch (error) {
      if (!(error instanceof SongFileError)) throw error;
      return {
        outcome: 'failed',
        failure: `${relative(dirname(songDirectory), error.path)}: ${error.message}`,
      };
    }
  }

  const results: ImportProgress[] = [];
  for (const songDirectory of songDirectories) {
    const progress = {
      songNumber: results.length + 1,
      songCount: songDirectories.length,
      directoryName: basename(songDirectory),
      ...(await importDirectory(songDirectory)),
    };
    results.push(progress);
    onProgress(progress);
  }
  return results;
}

export function formatProgress({
  songNumber,
  songCount,
  directoryName,
  outcome,
  failure,
}: ImportProgress): string {
  return `[${songNumber}/${songCount}] ${outcome} ${failure ?? directoryName}`;
}
