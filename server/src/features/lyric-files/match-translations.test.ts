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

  it('returns the texts that fit no line', () => {
    expect(matchText('One\nTwo\nThree\nFour').unmatchedTexts).toEqual(['Four']);
  });
});
