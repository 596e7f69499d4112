import { createDraft, createDraftLine } from '@test/draft-fixtures';
import fc from 'fast-check';

import { applyPatch, createPatch } from './draft-patch';
import { type DraftLine, toDraftContent } from './draft-types';

function createContent(lines: DraftLine[]) {
  return toDraftContent(createDraft({ lines }));
}

const contentArbitrary = fc
  .tuple(fc.subarray([...'abcdefgh']), fc.array(fc.constantFrom('', 'one', 'two')))
  .map(([ids, texts]) =>
    createContent(ids.map((id, index) => createDraftLine(id, { translationEn: texts[index] ?? '' }))),
  );

it('reproduces any edit from its stored patch', () => {
  fc.assert(
    fc.property(contentArbitrary, contentArbitrary, (base, next) => {
      expect(applyPatch(base, JSON.parse(JSON.stringify(createPatch(base, next))))).toEqual(next);
    }),
    { seed: 1 },
  );
});

it('changes nothing when the target already has the edit', () => {
  fc.assert(
    fc.property(
      contentArbitrary,
      contentArbitrary,
      (base, next) => applyPatch(next, createPatch(base, next)) === next,
    ),
    { seed: 1 },
  );
});

it('merges changes to different fields of one line', () => {
  const patch = createPatch(
    createContent([createDraftLine('a')]),
    createContent([createDraftLine('a', { startMs: 500 })]),
  );

  const { lines } = applyPatch(createContent([createDraftLine('a', { translationEn: 'Theirs' })]), patch);

  expect(lines).toMatchObject([{ startMs: 500, translationEn: 'Theirs' }]);
});

it('restores an edited line that the target deleted', () => {
  const [first, last] = [createDraftLine('a'), createDraftLine('c')];
  const patch = createPatch(
    createContent([first, createDraftLine('b'), last]),
    createContent([first, createDraftLine('b', { translationEn: 'Mine' }), last]),
  );

  const { lines } = applyPatch(createContent([first, last]), patch);

  expect(lines).toMatchObject([{ id: 'a' }, { id: 'b', hanzi: '我还', translationEn: 'Mine' }, { id: 'c' }]);
});
