import { describe, expect, it } from 'vitest';

import { applyWordTimes } from './token-times.js';

const line = {
  startMs: 1000,
  endMs: 4000,
  hanzi: '𠮷不怕水',
  tokens: [{ text: '𠮷' }, { text: '不怕' }, { text: '水' }],
  segments: [
    { text: '𠮷不', startMs: 1000, endMs: 2000 },
    { text: '怕水', startMs: 3000, endMs: null },
  ],
};

function listTimes(overrides = {}) {
  return applyWordTimes({ ...line, ...overrides }).map(
    ({ startMs, endMs }) => startMs && `${startMs}-${endMs}`,
  );
}

describe('applyWordTimes', () => {
  it('divides a segment among the tokens that share it', () => {
    expect(listTimes()).toEqual(['1000-1500', '1500-3500', '3500-4000']);
  });

  it('keeps word times inside a nudged line', () => {
    expect(listTimes({ startMs: 1200 })[0]).toBe('1200-1600');
  });

  it.each([
    ['text', { hanzi: '𠮷不怕火' }],
    ['timing', { startMs: 20_000, endMs: 24_000 }],
  ])('gives no word times after the %s has changed', (_title, overrides) => {
    expect(listTimes(overrides)).toEqual([undefined, undefined, undefined]);
  });
});
