import { readdirSync, readFileSync } from 'node:fs';

const dataDirectory = new URL('../../../data/', import.meta.url);

/** Returns the relative paths of the TXT and TSV files under a data directory, in name order. */
export function listDataFiles(relativeDirectory: string): string[] {
  return readdirSync(new URL(relativeDirectory, dataDirectory), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(?:txt|tsv)$/.test(name))
    .sort()
    .map((name) => relativeDirectory + name);
}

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

/** Reads rows of "value word word…" as the values of each word. */
export function readValuesByWord(relativePath: string): Map<string, string[]> {
  const valuesByWord = new Map<string, string[]>();
  for (const [value = '', ...words] of readDataRows(relativePath)) {
    for (const word of words) valuesByWord.set(word, [...(valuesByWord.get(word) ?? []), value]);
  }
  return valuesByWord;
}
