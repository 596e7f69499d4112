export const TEST_API_URL = 'http://api.tonelark.test';

interface RecordedRequest {
  query: Record<string, string>;
  headers: Headers;
  body: unknown;
}

/** Returns a JSON body for status 200, or a Response for anything else. */
type RouteHandler = (request: RecordedRequest) => unknown;

const handlersByRoute = new Map<string, RouteHandler>();

/**
 * Answers one route, such as "GET /songs/song-1", and returns a mock that records its requests.
 * A request to any other route fails as it would without a connection.
 */
export function mockApiRoute(route: string, handler: RouteHandler): jest.Mock<unknown, [RecordedRequest]> {
  const handlerMock = jest.fn(handler);
  handlersByRoute.set(route, handlerMock);
  return handlerMock;
}

export function createErrorResponse(status: number, code: string, details?: unknown): Response {
  return createJsonResponse(status, { error: { code, message: `Test error ${code}`, details } });
}

/** Replaces `fetch` and removes every mocked route. */
export function installFakeApi(): void {
  handlersByRoute.clear();
  globalThis.fetch = (input) => answerRequest(input as Request);
}

async function answerRequest(request: Request): Promise<Response> {
  const url = new URL(request.url);
  const handler = handlersByRoute.get(`${request.method} ${url.pathname}`);
  if (!handler) throw new TypeError(`No mocked route for ${request.method} ${url.pathname}`);

  const bodyText = await request.text();
  const result = await handler({
    query: Object.fromEntries(url.searchParams),
    headers: request.headers,
    body: bodyText === '' ? undefined : JSON.parse(bodyText),
  });
  return result instanceof Response ? result : createJsonResponse(200, result);
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}
