import { createDraftLine, createEditorToken } from '@test/draft-fixtures';

import {
  findNextUncertainLocation,
  findTokenSpan,
  listMerges,
  listSplits,
  replaceTokens,
} from './token-edits';

const line = createDraftLine('a', {
  tokens: [createEditorToken('𠮷', 'jí'), createEditorToken('纸飞机', 'zhǐ fēi jī'), createEditorToken('，')],
});

it('offers every split, with offsets in code points', () => {
  expect(listSplits(findTokenSpan(line, 1)!)).toEqual([
    [
      { start: 1, text: '纸' },
      { start: 2, text: '飞机' },
    ],
    [
      { start: 1, text: '纸飞' },
      { start: 3, text: '机' },
    ],
  ]);
});

it('offers no merge with punctuation', () => {
  expect(listMerges(line, findTokenSpan(line, 1)!)).toEqual([{ start: 0, text: '𠮷纸飞机' }]);
});

it('steps to the next uncertain reading, and wraps around after the last', () => {
  const lines = [createDraftLine('first'), line, createDraftLine('last')];
  expect(findNextUncertainLocation(lines, { lineId: 'first', offset: 1 })).toEqual({
    lineId: 'last',
    offset: 1,
  });
  expect(findNextUncertainLocation(lines, { lineId: 'last', offset: 1 })).toEqual({
    lineId: 'first',
    offset: 1,
  });
});

it('finds no next reading when only the current one is uncertain', () => {
  expect(findNextUncertainLocation([createDraftLine('a')], { lineId: 'a', offset: 1 })).toBeNull();
});

it('discards tokens for a line whose text has since changed', () => {
  expect(replaceTokens([line], new Map([['a', [createEditorToken('纸', 'zhǐ')]]]))[0]).toBe(line);
});
