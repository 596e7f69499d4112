import { ApiError } from './api/api-error';
import { fetchWithOfflineCache, SLOW_RESPONSE_MS } from './offline-query';
import { queryClient } from './query-client';

const QUERY_KEY = ['song-lines', 'song-1'];
const offlineError = new ApiError('offline', 'No connection');
const notFoundError = new ApiError('not_found', 'Unpublished', 404);

const cacheLines = () => fetchWithOfflineCache(QUERY_KEY, async () => ['你好']);
const failRequest = (error) => fetchWithOfflineCache(QUERY_KEY, () => Promise.reject(error));

/** Starts a query whose request stays open until `respond` is called. */
async function startSlowQuery() {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  const result = queryClient.prefetchQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchWithOfflineCache(QUERY_KEY, () => response),
  });
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);
  return { respond, result };
}

jest.useFakeTimers();

it.each([
  offlineError,
  new ApiError('timeout', 'No response'),
  new ApiError('internal_error', 'Server error', 500),
  new ApiError('unknown', 'Bad gateway', 502),
])('returns the last fetched value after the error "$code"', async (error) => {
  await cacheLines();

  expect(await failRequest(error)).toEqual(['你好']);
});

it('rethrows the connection error when nothing is cached', async () => {
  await expect(failRequest(offlineError)).rejects.toBe(offlineError);
});

it('does not hide a refusal by the server behind a cached value', async () => {
  await cacheLines();

  await expect(failRequest(notFoundError)).rejects.toBe(notFoundError);
});

it('removes the cached value of an unpublished song', async () => {
  await cacheLines();
  await failRequest(notFoundError).catch(() => undefined);

  await expect(failRequest(offlineError)).rejects.toBe(offlineError);
});

it('shows the cached value while the server does not answer', async () => {
  await cacheLines();

  await startSlowQuery();

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['你好']);
});

it('replaces the cached value with a late response', async () => {
  await cacheLines();
  const { respond, result } = await startSlowQuery();

  respond(['再见']);
  await result;

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['再见']);
});
