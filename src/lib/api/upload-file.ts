import { ApiError, parseErrorResponse } from './api-error';
import { getApiAuthentication, resolveMediaUrl } from './client';

export const UPLOAD_IDLE_TIMEOUT_MS = 30_000;

export interface LocalFile {
  uri: string;
  name: string;
  mimeType?: string;
  byteCount?: number;
}

export type CreateUploadBody = (file: LocalFile) => Promise<FormData>;

interface Upload {
  path: string;
  file: LocalFile;
  maxBytes: number;
  createBody: CreateUploadBody;
  /** Receives a value from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** React Native reads the part from `uri` natively, so the bytes never pass through JavaScript. */
export const createNativeUploadBody: CreateUploadBody = async ({ uri, name, mimeType }) => {
  const body = new FormData();
  // Android refuses a file part without a type. The DOM typings lack React Native's form of a part.
  body.append('file', { uri, name, type: mimeType || 'application/octet-stream' } as unknown as Blob);
  return body;
};

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendBody(body: FormData, token: string | null, upload: Upload): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    function abortRequest(error: ApiError): void {
      reject(error);
      request.abort();
    }

    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(
        () => abortRequest(new ApiError('timeout', `No upload progress within ${UPLOAD_IDLE_TIMEOUT_MS} ms`)),
        UPLOAD_IDLE_TIMEOUT_MS,
      );
    }

    request.open('POST', resolveMediaUrl(upload.path));
    request.responseType = 'json';
    if (token !== null) request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.upload.onprogress = ({ loaded, total }) => {
      restartIdleTimer();
      if (total > 0) upload.onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(new ApiError('offline', `Upload to ${upload.path} failed`));
    request.onloadend = () => clearTimeout(idleTimer);
    upload.signal?.addEventListener('abort', () => abortRequest(new ApiError('unknown', 'Upload aborted')));
    restartIdleTimer();
    request.send(body);
  });
}

/** Posts `file` as the multipart part "file". It times out only while it makes no progress. */
export async function uploadFile<Result>(upload: Upload): Promise<Result> {
  const { file, maxBytes } = upload;
  if ((file.byteCount ?? 0) > maxBytes) {
    throw new ApiError('file_too_large', `byteCount (${file.byteCount}) exceeds maxBytes (${maxBytes})`);
  }
  const authentication = getApiAuthentication();
  const token = authentication?.getToken() ?? null;
  const { status, response } = await sendBody(await upload.createBody(file), token, upload);
  if (status >= 200 && status < 300) return response as Result;
  if (status === 401 && token !== null) authentication?.onUnauthorized(token);
  throw parseErrorResponse(status, response);
}
