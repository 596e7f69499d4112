import fc from 'fast-check';

import { splitScriptRuns } from './script-runs';

it('keeps Chinese punctuation and supplementary ideographs in the hanzi run', () => {
  expect(splitScriptRuns('Say 你好，𠮷! nǐ')).toEqual([
    { text: 'Say ', isHanzi: false },
    { text: '你好，𠮷', isHanzi: true },
    { text: '! nǐ', isHanzi: false },
  ]);
});

it('returns runs that concatenate to the input', () => {
  const concatenateRuns = (text: string) =>
    splitScriptRuns(text)
      .map((run) => run.text)
      .join('');

  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => expect(concatenateRuns(text)).toBe(text)),
    { seed: 1 },
  );
});
