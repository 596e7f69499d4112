import { createErrorResponse, mockApiRoute, TEST_API_URL } from '@test/fake-api';

import { callApi, REQUEST_TIMEOUT_MS, resolveMediaUrl, setApiAuthentication } from './client';

const listSongs = () => callApi((api) => api.GET('/songs'));
const onUnauthorized = jest.fn();

beforeEach(() => setApiAuthentication({ getToken: () => 'token-1', onUnauthorized }));
afterEach(() => jest.useRealTimers());

it('sends the bearer token', async () => {
  const route = mockApiRoute('GET /songs', () => ({ items: [], nextCursor: null }));

  await listSongs();

  expect(route.mock.lastCall?.[0].headers.get('Authorization')).toBe('Bearer token-1');
});

it("throws the server's error code, status and details", async () => {
  mockApiRoute('GET /songs', () => createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 5 }));

  await expect(listSongs()).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    details: { retryAfterSeconds: 5 },
  });
});

it("reports a proxy's HTML error page as unknown", async () => {
  mockApiRoute('GET /songs', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(listSongs()).rejects.toMatchObject({ code: 'unknown', status: 502 });
});

it('reports a network failure as offline', async () => {
  await expect(listSongs()).rejects.toMatchObject({ code: 'offline', status: null });
});

it('passes the rejected token to onUnauthorized', async () => {
  mockApiRoute('GET /songs', () => createErrorResponse(401, 'unauthorized'));

  await expect(listSongs()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('aborts a request that exceeds the timeout', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (request) =>
    new Promise((_resolve, reject) => (request as Request).signal.addEventListener('abort', reject));

  const result = listSongs().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it.each([
  ['/media/a.m4a', `${TEST_API_URL}/media/a.m4a`],
  ['file:///cover.jpg', 'file:///cover.jpg'],
])('resolves the media URL %s', (url, expectedUrl) => {
  expect(resolveMediaUrl(url)).toBe(expectedUrl);
});
