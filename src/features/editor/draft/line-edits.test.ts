import { createDraftLine } from '@test/draft-fixtures';

import {
  applyTranslations,
  approveTranslations,
  createImportedLineInputs,
  isAiDrafted,
  setTranslation,
} from './line-edits';

it('clears the AI mark of the edited language only', () => {
  const line = createDraftLine('a', { aiDraftedLanguages: ['en', 'es'] });
  expect(setTranslation(line, 'en', 'Checked').aiDraftedLanguages).toEqual(['es']);
});

it('approves a repeat only if its translations are the same', () => {
  const lines = ['Same', 'Same', 'Other'].map((translationEn, index) =>
    createDraftLine(`line-${index}`, { translationEn, aiDraftedLanguages: ['en'] }),
  );
  expect(approveTranslations(lines, lines[0]!).map(isAiDrafted)).toEqual([false, false, true]);
});

it('keeps the translation of a line that an import does not match', () => {
  const lines = [createDraftLine('a', { translationEs: 'Mía' })];
  expect(applyTranslations(lines, 'es', new Map([['a', null]]))).toEqual(lines);
});

it('imports translations into the chosen language and keeps the other', () => {
  const importedLines = [{ hanzi: '我还', startMs: 0, endMs: null, translation: 'Aún yo' }];

  const inputs = createImportedLineInputs(
    importedLines,
    [createDraftLine('a', { translationEn: 'Still me' })],
    'es',
  );

  expect(inputs).toEqual([
    { hanzi: '我还', startMs: 0, endMs: null, translationEn: 'Still me', translationEs: 'Aún yo' },
  ]);
});

describe('importing a repeated line again', () => {
  const currentLines = [
    createDraftLine('a', { startMs: 1000, endMs: 2000, translationEn: 'First' }),
    createDraftLine('b', { startMs: 5000, translationEn: 'Second' }),
  ];

  function importRepeats(startTimes: (number | null)[]) {
    const importedLines = startTimes.map((startMs) => ({ hanzi: '我还', startMs, endMs: null }));
    return createImportedLineInputs(importedLines, currentLines, 'en');
  }

  it('keeps the times of each repeat when the import has none', () => {
    expect(importRepeats([null, null, null])).toMatchObject([
      { startMs: 1000, endMs: 2000 },
      { startMs: 5000, endMs: null },
      { startMs: null, endMs: null },
    ]);
  });

  it('takes the times of a timed import', () => {
    expect(importRepeats([300])).toMatchObject([{ startMs: 300, endMs: null }]);
  });

  it('keeps the translation of each repeat, and gives a new repeat the first', () => {
    const translations = importRepeats([0, 1000, 2000]).map(({ translationEn }) => translationEn);
    expect(translations).toEqual(['First', 'Second', 'First']);
  });
});
