import express from 'express';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { createJsonCache, sendCachedJson } from './cached-json.js';

describe('JSON cache', () => {
  it('loads a value once for concurrent misses', async () => {
    const cache = createJsonCache(10_000);
    const loadValue = vi.fn(async () => ({ text: '好' }));

    await Promise.all([cache.getOrLoad('key', loadValue), cache.getOrLoad('key', loadValue)]);

    expect(loadValue).toHaveBeenCalledOnce();
  });

  it('does not keep a failure', async () => {
    const cache = createJsonCache(10_000);
    await expect(cache.getOrLoad('key', () => Promise.reject(new Error('Failure')))).rejects.toThrow(
      'Failure',
    );

    const { body } = await cache.getOrLoad('key', async () => 1);

    expect(String(body)).toBe('1');
  });

  it.each(['gzip', 'identity'])('sends a value larger than the cache as %s', async (encoding) => {
    const value = { text: '好'.repeat(100_000) };
    const json = await createJsonCache(100).getOrLoad('key', async () => value);
    const app = express().use((request, response) => sendCachedJson(request, response, json));

    await supertest(app).get('/').set('Accept-Encoding', encoding).expect(200, value);
  });
});
