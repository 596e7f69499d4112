import { stat } from 'node:fs/promises';

import { ApiError } from '../../http/api-error.js';

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError('file_too_large', `The file exceeds the limit of ${maxBytes / 1024 / 1024} MB`, {
    maxBytes,
  });
}

export async function assertFileSize(path: string, maxBytes: number): Promise<void> {
  if ((await stat(path)).size > maxBytes) throw createFileTooLargeError(maxBytes);
}
