import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../test/test-server.js';
import { OperatorError } from '../../operator-error.js';
import { parseTatoebaPairs, readTatoebaFile } from './tatoeba-file.js';

const VALID_ROW = '1\t我喜欢这只猫。\t2\tI like this cat.';

async function writeTemporaryFile(contents) {
  const path = join(await createTemporaryDirectory(), 'pairs.tsv');
  await writeFile(path, contents);
  return path;
}

describe('parseTatoebaPairs', () => {
  it('groups the translations of a sentence in file order', () => {
    const { sentences } = parseTatoebaPairs(`${VALID_ROW}\r\n1\t我喜欢这只猫。\t3\tI love this cat.\r\n`);

    expect(sentences).toEqual([
      { id: '1', hanzi: '我喜欢这只猫。', translations: ['I like this cat.', 'I love this cat.'] },
    ]);
  });

  it('keeps quotation marks as text', () => {
    const { sentences } = parseTatoebaPairs('1\t他说他很冷。\t2\t"It is cold," he said.');

    expect(sentences[0].translations).toEqual(['"It is cold," he said.']);
  });

  it('removes the quoting that a spreadsheet adds', () => {
    const { sentences } = parseTatoebaPairs('1\t他说他很冷。\t2\t"""It is cold,"" he said."');

    expect(sentences[0].translations).toEqual(['"It is cold," he said.']);
  });

  it('reads the download that has Mandarin second', () => {
    const { sentences } = parseTatoebaPairs('2\tI like this cat.\t1\t我喜欢这只猫。');

    expect(sentences).toEqual(parseTatoebaPairs(VALID_ROW).sentences);
  });

  it.each([
    ['en', 'Where is the cat?'],
    ['es', '¿Dónde está el gato?'],
  ])('detects language %s', (language, translation) => {
    expect(parseTatoebaPairs(`1\t猫在哪儿？\t2\t${translation}`).language).toBe(language);
  });

  it.each(['Où est le chat ?', 'Wo ist die Katze?', 'Onde está o gato?'])(
    'rejects the language of "%s"',
    (translation) => {
      expect(() => parseTatoebaPairs(`1\t猫在哪儿？\t2\t${translation}`)).toThrow(/English or Spanish/);
    },
  );

  it('reports the line numbers of invalid rows', () => {
    const { invalidLineNumbers } = parseTatoebaPairs(`id\tzh\tid\ten\n${VALID_ROW}\n\n3\t我很冷。`);

    expect(invalidLineNumbers).toEqual([1, 4]);
  });

  it('names the expected columns when no row is valid', () => {
    expect(() => parseTatoebaPairs('1\tcmn\t我很冷。')).toThrow(/4 tab-separated columns/);
  });

  it('accounts for every non-blank line', () => {
    const lineArbitrary = fc.oneof(fc.constant(VALID_ROW), fc.string({ unit: 'grapheme' }));
    const property = fc.property(fc.array(lineArbitrary), (otherLines) => {
      const lines = [VALID_ROW, ...otherLines];

      const { sentences, invalidLineNumbers } = parseTatoebaPairs(lines.join('\n'));

      const pairCount = sentences.flatMap((sentence) => sentence.translations).length;
      expect(pairCount + invalidLineNumbers.length).toBe(lines.filter((line) => line.trim()).length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('readTatoebaFile', () => {
  it.each(['utf-8', 'utf-16le'])('decodes %s with a BOM', async (encoding) => {
    const path = await writeTemporaryFile(iconv.encode(VALID_ROW, encoding, { addBOM: true }));

    expect(await readTatoebaFile(path)).toEqual(parseTatoebaPairs(VALID_ROW));
  });

  it('reports a missing file as an operator error', async () => {
    const path = join(await createTemporaryDirectory(), 'missing.tsv');

    await expect(readTatoebaFile(path)).rejects.toThrow(OperatorError);
  });

  it('refuses a file over 100 MB', async () => {
    const path = await writeTemporaryFile('');
    await truncate(path, 100 * 1024 * 1024 + 1);

    await expect(readTatoebaFile(path)).rejects.toThrow(/the limit is 104857600/);
  });
});
