import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';

import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';

const compress = promisify(gzip);
const decompress = promisify(gunzip);

/** A larger body is kept only compressed, in a tenth of the memory; nearly every client accepts gzip. */
const MAX_UNCOMPRESSED_BYTES = 128 * 1024;

/** A response body that is serialized and compressed once and then sent many times. */
export class CachedJson<Value> {
  /** Ties the buffer to the route's response type. */
  declare readonly valueType: Value;

  constructor(
    readonly body: Buffer | null,
    readonly gzipBody: Buffer,
    readonly etag: string,
  ) {}
}

export interface JsonCache<Value> {
  /** `key` must change whenever the value does. Concurrent misses share one `loadValue` call. */
  getOrLoad(key: string, loadValue: () => Promise<Value>): Promise<CachedJson<Value>>;
}

async function serializeJson<Value>(value: Value): Promise<CachedJson<Value>> {
  const body = Buffer.from(JSON.stringify(value));
  const etag = `W/"${createHash('sha1').update(body).digest('base64url')}"`;
  // The copy releases the 16 KB chunk that zlib's result is a view of.
  const gzipBody = Buffer.from(await compress(body));
  return new CachedJson(body.length <= MAX_UNCOMPRESSED_BYTES ? body : null, gzipBody, etag);
}

export function createJsonCache<Value>(maxBytes: number): JsonCache<Value> {
  const cache = new LRUCache<string, CachedJson<Value>, () => Promise<Value>>({
    maxSize: maxBytes,
    sizeCalculation: ({ body, gzipBody }) => (body?.length ?? 0) + gzipBody.length,
    // An entry evicted while it loads must still answer the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: loadValue }) => serializeJson(await loadValue()),
  });
  return { getOrLoad: (key, loadValue) => cache.forceFetch(key, { context: loadValue }) };
}

export async function sendCachedJson(
  request: Request,
  response: Response,
  json: CachedJson<unknown>,
): Promise<void> {
  response.setHeader('Cache-Control', 'no-cache');
  response.setHeader('ETag', json.etag);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.vary('Accept-Encoding');
  const acceptsGzip = request.acceptsEncodings('gzip') === 'gzip';
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  response.send(acceptsGzip ? json.gzipBody : (json.body ?? (await decompress(json.gzipBody))));
}
