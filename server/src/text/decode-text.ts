import chardet from 'chardet';
import iconv from 'iconv-lite';

import { OperatorError } from '../operator-error.js';

const CHINESE_ENCODINGS = new Set(['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030', 'Big5']);
/** chardet gives this confidence to every encoding in which the bytes are merely valid. */
const INCONCLUSIVE_CONFIDENCE = 10;
/** GBK or Big5 read as Windows-1252: consecutive symbols and accented letters, which Western text never has. */
const MOJIBAKE_PATTERN = /[¢-¾À-ÿ]{3}|[¢-©¬-¹][@-~][¢-©¬-¹]/;

export class TextEncodingError extends OperatorError {
  constructor() {
    super('The file is not text in UTF-8, UTF-16, GBK or Big5, or is too short to tell. Save it as UTF-8.');
  }
}

/** Decodes UTF-8, UTF-16, GBK, Big5 or Windows-1252, without the BOM. Throws `TextEncodingError` for mojibake. */
export function decodeText(bytes: Uint8Array): string {
  // chardet's first match for a GBK file with English translations is often a Western encoding.
  const match = chardet
    .analyse(bytes)
    .find(({ name, confidence }) => CHINESE_ENCODINGS.has(name) && confidence > INCONCLUSIVE_CONFIDENCE);
  const text = iconv.decode(bytes, match?.name ?? 'windows-1252');
  if (!match && MOJIBAKE_PATTERN.test(text)) throw new TextEncodingError();
  return text;
}
