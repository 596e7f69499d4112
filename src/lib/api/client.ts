import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseErrorResponse } from './api-error';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

interface ApiAuthentication {
  getToken: () => string | null;
  /** Receives the rejected token, which may no longer be the current one. */
  onUnauthorized: (token: string) => void;
}

interface ApiResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type SuccessData<Result extends ApiResult> = Exclude<Result['data'], undefined>;

let baseUrl = '';
let authentication: ApiAuthentication | null = null;

export function setApiUrl(apiUrl: string): void {
  baseUrl = apiUrl.replace(/\/+$/, '');
}

export function setApiAuthentication(nextAuthentication: ApiAuthentication): void {
  authentication = nextAuthentication;
}

export function getApiAuthentication(): ApiAuthentication | null {
  return authentication;
}

/** Makes the server's root-relative media URLs absolute. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? baseUrl + url : url;
}

/**
 * Sends one request and returns its response body, or throws an ApiError.
 *
 * @example const song = await callApi((api) => api.GET('/songs/{id}', { params: { path: { id } } }));
 */
export async function callApi<Result extends ApiResult>(
  sendRequest: (api: Client<paths>) => Promise<Result>,
): Promise<SuccessData<Result>> {
  const token = authentication?.getToken() ?? null;
  const { data, error, response } = await sendWithTimeout(sendRequest, token);
  if (response.ok) return data as SuccessData<Result>;

  if (response.status === 401 && token !== null) authentication?.onUnauthorized(token);
  throw parseErrorResponse(response.status, error);
}

async function sendWithTimeout<Result>(
  sendRequest: (api: Client<paths>) => Promise<Result>,
  token: string | null,
): Promise<Result> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  const api = createClient<paths>({
    baseUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    signal: abortController.signal,
  });

  try {
    return await sendRequest(api);
  } catch (error) {
    throw abortController.signal.aborted
      ? new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError('offline', `Request to ${baseUrl} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
