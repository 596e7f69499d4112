import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';

const HASH_LENGTH = 32;
const ABANDONED_FILE_AGE_MS = 24 * 60 * 60 * 1000;

export const MEDIA_NAME_PATTERN = /^[0-9a-f]{32}\.(?:m4a|jpg)$/;

/** Files named by the hash of their content, in a directory that all instances share. */
export interface MediaStore {
  directory: string;
  /** Holds uploads and partial output. It is inside `directory`, so that a rename from it is atomic. */
  temporaryDirectory: string;
  /** Stores the file that `write` creates and returns its name. A failure leaves nothing on disk. */
  storeFile(extension: 'm4a' | 'jpg', write: (path: string) => Promise<unknown>): Promise<string>;
  hasFile(name: string): Promise<boolean>;
  removeFile(name: string): Promise<void>;
  /** Creates `temporaryDirectory` if needed, and removes the files that a killed process left in it. */
  removeAbandonedFiles(): Promise<void>;
}

export function getMediaUrl(name: string): string {
  return `/media/${name}`;
}

export async function hashFiles(paths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const path of paths) {
    for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  }
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

export function createMediaStore(mediaDirectory: string): MediaStore {
  const directory = resolve(mediaDirectory);
  const temporaryDirectory = join(directory, 'temporary');

  return {
    directory,
    temporaryDirectory,

    async storeFile(extension, write) {
      await mkdir(temporaryDirectory, { recursive: true });
      const temporaryPath = join(temporaryDirectory, randomUUID());
      try {
        await write(temporaryPath);
        const name = `${await hashFiles([temporaryPath])}.${extension}`;
        await rename(temporaryPath, join(directory, name));
        return name;
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async hasFile(name) {
      return (await stat(join(directory, name)).catch(() => null)) !== null;
    },

    async removeFile(name) {
      await rm(join(directory, name), { force: true });
    },

    async removeAbandonedFiles() {
      await mkdir(temporaryDirectory, { recursive: true });
      for (const name of await readdir(temporaryDirectory)) {
        const path = join(temporaryDirectory, name);
        const stats = await stat(path).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS) await rm(path, { force: true });
      }
    },
  };
}
