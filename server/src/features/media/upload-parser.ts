import type { Request, RequestHandler } from 'express';
import multer, { MulterError, type StorageEngine } from 'multer';

import { ApiError } from '../../http/api-error.js';
import { createFileTooLargeError } from './file-size.js';

/** Room for the boundaries and part headers of a multipart body. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

function toUploadError(error: Error, maxBytes: number): Error {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
    return createFileTooLargeError(maxBytes);
  const isSystemError = 'syscall' in error;
  return isSystemError ? error : new ApiError('invalid_request', `Invalid multipart body: ${error.message}`);
}

/** Reads the multipart part `file`. Multer removes a partly written file when the upload fails or aborts. */
export function createUploadParser(maxBytes: number, storage: StorageEngine): RequestHandler {
  const parseUpload = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');

  return (request, response, next) => {
    if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
      return next(createFileTooLargeError(maxBytes));
    }
    void parseUpload(request, response, (error: unknown) => {
      next(error instanceof Error ? toUploadError(error, maxBytes) : undefined);
    });
  };
}

export function getUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) throw new ApiError('invalid_request', 'The multipart part "file" is missing');
  return request.file;
}
