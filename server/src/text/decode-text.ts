import chardet from 'chardet';
import iconv from 'iconv-lite';

/** Decodes a text file in its detected encoding (such as UTF-8, UTF-16, GB18030 or Big5), without the BOM. */
export function decodeText(bytes: Uint8Array): string {
  return iconv.decode(bytes, chardet.detect(bytes) ?? 'utf-8');
}
