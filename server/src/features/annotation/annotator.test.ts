import { expect, it } from 'vitest';

import { annotate } from '../../../test/annotation-fixture.js';
import { testAnnotator } from '../../../test/dictionary-fixture.js';

it('returns from the worker thread the tokens of each line under its corrections', async () => {
  const correction = { start: 0, text: '还', pinyin: 'huán' };

  const lines = await testAnnotator.annotateLines(['还好', '还好'], { corrections: [[], [correction]] });

  expect(lines).toEqual([annotate('还好'), annotate('还好', [correction])]);
});
