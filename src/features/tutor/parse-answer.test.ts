import fc from 'fast-check';

import { getPlainText, parseAnswer } from './parse-answer';

describe('parseAnswer', () => {
  it('reads strong and emphasized text between hanzi', () => {
    expect(parseAnswer('用**“得”**和*de*')[0].spans).toEqual([
      { text: '用', style: 'plain' },
      { text: '“得”', style: 'strong' },
      { text: '和', style: 'plain' },
      { text: 'de', style: 'emphasis' },
    ]);
  });

  it('reads bullets and numbers as list markers', () => {
    expect(parseAnswer('Uses:\r\n\r\n- one\n* two\n3) three').map((block) => block.marker)).toEqual([
      null,
      '•',
      '•',
      '3.',
    ]);
  });

  it('shows a heading as strong text', () => {
    expect(parseAnswer('## Summary')).toEqual([
      { marker: null, spans: [{ text: 'Summary', style: 'strong' }] },
    ]);
  });

  it.each(['2 * 3 * 4', '<b>bold</b>', '[link](https://example.test)'])('keeps %s as text', (text) => {
    expect(parseAnswer(text)[0].spans).toEqual([{ text, style: 'plain' }]);
  });

  it('loses no letter of any answer', () => {
    const listLetters = (text) => text.match(/[a得]/g);
    const answers = fc.string({
      unit: fc.constantFrom('a', '得', '*', '**', '`', '# ', '- ', '1. ', ' ', '\n'),
    });

    fc.assert(
      fc.property(answers, (answer) => {
        const spans = parseAnswer(answer).flatMap((block) => block.spans);
        expect(listLetters(spans.map((span) => span.text).join(''))).toEqual(listLetters(answer));
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

it('gives screen readers the answer without Markdown marks', () => {
  expect(getPlainText('# Use\n\n- **得** follows a *verb*')).toBe('Use\n得 follows a verb');
});
