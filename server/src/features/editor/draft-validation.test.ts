import { describe, expect, it } from 'vitest';

import { createDraftRow } from './draft-rows.js';
import { findDraftProblems } from './draft-validation.js';

function listProblems(lineOverrides) {
  const details = { title: 'Home', titleHanzi: '回家', artist: '林小样', genre: 'ballad' };
  const lines = lineOverrides.map((overrides, index) => ({
    id: `line-${index}`,
    startMs: 0,
    endMs: 1000,
    hanzi: '好',
    translationEn: 'Good',
    tokens: [{ text: '好', pinyin: 'hǎo', tones: [3] }],
    ...overrides,
  }));
  const media = { audioName: 'a.m4a', artworkName: 'a.jpg', durationMs: 10_000 };
  const problems = findDraftProblems({ ...createDraftRow(details, new Date()), ...media, lines });
  return problems.map(({ lineNumber, field, code }) => `${lineNumber} ${field} ${code}`);
}

describe('findDraftProblems', () => {
  it('lists every required field of an empty draft', () => {
    const fields = findDraftProblems(createDraftRow({}, new Date())).map(({ field }) => field);

    expect(fields).toEqual(['title', 'titleHanzi', 'artist', 'genre', 'artwork', 'audio', 'lines']);
  });

  it.each([
    ['adjacent lines that end with the audio', [{}, { startMs: 1000, endMs: 10_000 }]],
    ['open ends', [{ endMs: null }, { startMs: 9999, endMs: null }]],
    [
      'an untranslated English line',
      [{ hanzi: 'La', translationEn: '', tokens: [{ text: 'La', pinyin: '', tones: [] }] }],
    ],
  ])('accepts %s', (_title, lines) => {
    expect(listProblems(lines)).toEqual([]);
  });

  it.each([
    ['2 startMs overlap', [{}, { startMs: 999, endMs: 2000 }]],
    ['1 endMs invalid_duration', [{ startMs: 1000 }]],
    [
      '1 endMs invalid_duration',
      [
        { startMs: 2000, endMs: null },
        { startMs: 1000, endMs: null },
      ],
    ],
    ['1 endMs past_audio_end', [{ endMs: 10_001 }]],
    ['1 startMs past_audio_end', [{ startMs: 10_000, endMs: null }]],
    ['1 startMs required', [{ startMs: null }]],
    ['1 hanzi required', [{ hanzi: '', tokens: [] }]],
    ['1 translationEn required', [{ translationEn: '' }]],
    ['1 tokens invalid_pinyin', [{ tokens: [{ text: '好', pinyin: '', tones: [] }] }]],
    ['1 tokens invalid_pinyin', [{ tokens: [{ text: '好', pinyin: 'hǎo ma', tones: [3, 5] }] }]],
  ])('reports line %s', (expected, lines) => {
    expect(listProblems(lines)).toEqual([expected]);
  });
});
