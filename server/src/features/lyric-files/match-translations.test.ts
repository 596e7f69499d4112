import { describe, expect, it } from 'vitest';

import { matchTranslations } from './match-translations.js';
import { parseLyrics } from './parse-lyrics.js';

const targets = [
  { hanzi: '你好', startMs: 1000 },
  { hanzi: '再见', startMs: 5000 },
  { hanzi: '你好', startMs: 9000 },
];

function matchText(text: string): ReturnType<typeof matchTranslations> {
  return matchTranslations(parseLyrics(text).lines, targets);
}

describe('matchTranslations', () => {
  it('matches untimed text by position', () => {
    expect(matchText('Hola\nAdiós').translations).toEqual(['Hola', 'Adiós', null]);
  });

  it('matches timed text by the nearest start', () => {
    expect(matchText('[00:05.20]Goodbye').translations).toEqual([null, 'Goodbye', null]);
  });

  it('matches bilingual text by lyric, repeated lines included', () => {
    expect(matchText('你好\nHello').translations).toEqual(['Hello', null, 'Hello']);
  });

  it('matches a translation that has a name in hanzi', () => {
    expect(matchText('Hola\nHasta luego, 小雨\nHola').translations).toEqual([
      'Hola',
      'Hasta luego, 小雨',
      'Hola',
    ]);
  });

  it('returns a Chinese row of a translation-only text as unmatched', () => {
    expect(matchText('[00:01.00]Hello\n[00:05.00]再见').unmatchedTexts).toEqual(['再见']);
  });

  it('returns the texts that fit no line', () => {
    expect(matchText('One\nTwo\nThree\nFour').unmatchedTexts).toEqual(['Four']);
  });
});
