import { readFileSync } from 'node:fs';

export const dataDirectory = new URL('../../../data/', import.meta.url);

export function readDataText(relativePath: string): string {
  return readFileSync(new URL(relativePath, dataDirectory), 'utf8');
}

/** Returns the whitespace-separated fields of each line, without blank lines and "#" comment lines. */
export function readDataRows(relativePath: string): string[][] {
  return readDataText(relativePath)
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => line.split(/\s+/));
}

/** Data files join the syllables of a reading with "-", because whitespace separates their fields. */
export function parseReadingField(field: string): string {
  return field.replaceAll('-', ' ');
}
