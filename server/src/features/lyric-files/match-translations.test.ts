import { describe, expect, it } from 'vitest';
import { matchTranslations } from './match-translations.js';
import { parseLyrics } from './parse-lyrics.js';

const targets = [
  { hanzi: '你好', startMs: 1000 },
  { hanzi: '再见', startMs: 5000 },
  { hanzi: '你好', startMs: 9000 },
];

async function matchText(text: string): Promise<ReturnType<typeof matchTranslations>> {
  return matchTranslations((await parseLyrics(text)).lines, targets);
}

describe('matchTranslations', () => {
  it('matches untimed text by position', async () => {
    expect((await matchText('Hola\nAdiós')).translations).toEqual(['Hola', 'Adiós', null]);
  });

  it('matches timed text by the nearest start', async () => {
    expect((await matchText('[00:05.20]Goodbye')).translations).toEqual([null, 'Goodbye', null]);
  });

  it('matches bilingual text by lyric, repeated lines included', async () => {
    expect((await matchText('你好\nHello')).translations).toEqual(['Hello', null, 'Hello']);
  });

  it('returns the texts that fit no line', async () => {
    expect((await matchText('One\nTwo\nThree\nFour')).unmatchedTexts).toEqual(['Four']);
  });
});
