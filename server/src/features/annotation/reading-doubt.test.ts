import { describe, expect, it } from 'vitest';

import { getTestLanguageData } from '../../../test/annotation-fixture.js';
import { annotateLines } from './annotate-lines.js';

function listFlaggedWords(line, options = {}) {
  return annotateLines(getTestLanguageData(), { lines: [line], ...options })[0]
    .filter((token) => token.isLowConfidence)
    .map((token) => token.text);
}

describe('isLowConfidence', () => {
  it('flags a word that another likely segmentation reads differently', () => {
    expect(listFlaggedWords('把钟声调慢')).toContain('声调');
  });

  it('does not flag an ambiguous boundary that changes no reading', () => {
    expect(listFlaggedWords('研究生命')).toEqual([]);
  });

  it('flags a word on whose reading the two dictionaries disagree', () => {
    expect(listFlaggedWords('泄露')).toEqual(['泄露']);
  });

  it('flags a polyphone that leads widely in a context that is not settled', () => {
    expect(listFlaggedWords('树又长出新叶')).toContain('长');
  });

  it('does not flag polyphones in settled contexts', () => {
    expect(listFlaggedWords('我还在看着你的眼睛')).toEqual([]);
  });

  it('flags a settled context when a rule supports another reading', () => {
    expect(listFlaggedWords('谁来看这扇门')).toContain('看');
  });

  it('flags a rare reading only in the context of its zero-weight rule', () => {
    expect([listFlaggedWords('风吹草低见牛羊'), listFlaggedWords('我想见你')]).toEqual([['见'], []]);
  });

  it('omits weak doubt with ignoresWeakDoubt', () => {
    expect(listFlaggedWords('泄露', { ignoresWeakDoubt: true })).toEqual([]);
  });

  it('keeps strong doubt with ignoresWeakDoubt', () => {
    expect(listFlaggedWords('长', { ignoresWeakDoubt: true })).toEqual(['长']);
  });
});
