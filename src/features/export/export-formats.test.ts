import fc from 'fast-check';

import { createWordEntry, sourcedEntry } from '@test/vocab-fixtures';

import { formatAnkiFile } from './anki-format';
import { formatPlecoFile } from './pleco-format';

const settings = { script: 'simplified', uiLanguage: 'en', showToneColors: false } as const;
const awkwardText = fc
  .array(fc.constantFrom('\t', '\n', '\r', '\u2028', '\uEAB1', '"', '<b>', '#', '//', '=', '-', 'a', ' '))
  .map((parts) => `${parts.join('')}z`);

function createEntryWithText(text: string) {
  const sourceLine = { ...sourcedEntry.sourceLine!, translationEn: text };
  return { ...sourcedEntry, word: { ...sourcedEntry.word, meaningsEn: [text] }, sourceLine };
}

function parseRecords(content: string) {
  const lines = content.split(/[\n\r\u2028]/).filter((line) => !/^(#|\/\/|$)/.test(line));
  return lines.map((line) => line.split('\t'));
}

describe('Anki', () => {
  it('writes the headers, then a note with front, back, tags and GUID', () => {
    expect(formatAnkiFile([sourcedEntry], settings).split('\n')).toEqual([
      '#separator:Tab',
      '#html:true',
      '#notetype:Basic',
      '#deck:Tonelark',
      '#tags column:3',
      '#guid column:4',
      "<span lang='zh-Hans'>时间</span>\t" +
        "<b>shíjiān</b><br>time; period<br><br><span lang='zh-Hans'>时间快</span><br>shíjiān kuài<br>" +
        "<i>Time is fast</i><br><small><span lang='zh-Hans'>等你回来</span></small>\t" +
        'Tonelark HSK2\ttonelark-word-时间',
      '',
    ]);
  });

  it('names no columns, so that Anki maps them by position in any language', () => {
    expect(formatAnkiFile([sourcedEntry], settings)).not.toContain('#columns');
  });

  it('follows the script, language and tone colour settings', () => {
    const content = formatAnkiFile([sourcedEntry], {
      script: 'traditional',
      uiLanguage: 'es',
      showToneColors: true,
    });

    expect(content).toMatch(/zh-Hant'>時間<.*color:#1B7A3D'>shí<.*tiempo.*時間快.*El tiempo vuela.*等你回來/);
  });

  it('escapes HTML, quotes and media tags', () => {
    const content = formatAnkiFile([createEntryWithText('<img> & "[sound:a]')], settings);

    expect(content).toContain('<i>&#60;img&#62; &#38; &#34;&#91;sound:a]</i>');
  });
});

describe('Pleco', () => {
  it('writes the category, then both scripts, numbered pinyin and the definition with its line', () => {
    expect(formatPlecoFile([sourcedEntry], settings)).toBe(
      '//Tonelark\n时间[時間]\tshi2jian1\ttime; period ♪ 时间快 shíjiān kuài – Time is fast 《等你回来》\n',
    );
  });

  it.each([
    ['女的', 'nǚ de', 'nv3de5'],
    ['哪儿', 'nǎ r', 'na3r5'],
  ])('spells %s (%s) as %s', (hanzi, pinyin, expected) => {
    const content = formatPlecoFile([createWordEntry(hanzi, pinyin)], settings);

    expect(parseRecords(content)).toEqual([[hanzi, expected, 'meaning']]);
  });
});

it.each([
  ['Anki', formatAnkiFile, 4],
  ['Pleco', formatPlecoFile, 3],
])('no text adds a record, a field, a formula or markup to the %s file', (_name, formatFile, fieldCount) => {
  fc.assert(
    fc.property(awkwardText, (text) => {
      const records = parseRecords(formatFile([createEntryWithText(text)], settings));

      expect(records).toEqual([Array(fieldCount).fill(expect.stringMatching(/^[^"=+@-][^\uEAB1]*$/))]);
    }),
    { seed: 1 },
  );
});
