import { createHash } from 'node:crypto';

/** Returns the SHA-256 digest as 64 hexadecimal digits. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
