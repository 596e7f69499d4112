import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { decodeText, TextEncodingError } from './decode-text.js';

const ENGLISH_TEXT = 'I am waiting for you in the rain, and there is nothing that I would rather do.\n';

describe('decodeText', () => {
  it.each([
    ['gbk', '我们在这里等你回来\n你是我心中的一首歌\n'],
    ['big5', '我們在這裡等你回來\n你是我心中的一首歌\n'],
  ])('decodes %s lyrics that are outnumbered by English text', (encoding, lyrics) => {
    const text = lyrics + ENGLISH_TEXT.repeat(4);

    expect(decodeText(iconv.encode(text, encoding))).toBe(text);
  });

  it('decodes Spanish in Windows-1252', () => {
    const text = '¿Él está aquí? ¡¡¡Qué canción más pequeña!!! Mañana cantarán “también” allí.\n'.repeat(5);

    expect(decodeText(iconv.encode(text, 'windows-1252'))).toBe(text);
  });

  it.each([
    ['gbk', '[00:01.00]你好世界'],
    ['big5', '[00:01.00]早班車開過了小橋'],
    ['windows-1251', '[00:01.00]Я жду тебя под дождём'],
  ])('refuses %s text that it would misread: %s', (encoding, text) => {
    expect(() => decodeText(iconv.encode(text, encoding))).toThrow(TextEncodingError);
  });
});
