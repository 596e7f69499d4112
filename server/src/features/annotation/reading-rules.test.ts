import { describe, expect, it } from 'vitest';

import { getTestLanguageData } from '../../../test/annotation-fixture.js';
import { foldHanzi } from './character-folding.js';
import { matchesPattern } from './pattern-matching.js';
import { parsePattern } from './pattern-parser.js';
import { SETTLED_OUTCOME, SPLIT_OUTCOME } from './reading-rules.js';
import { segmentLine } from './segmentation.js';
import { findNode } from './word-trie.js';

const classes = new Map([['@pet', ['猫', '狗']]]);

/** Tests the pattern on the word 只 in the line. */
function matchLine(pattern, line) {
  const segments = segmentLine(getTestLanguageData(), line, { corrections: [], rejectedSpans: [] });
  return matchesPattern(
    parsePattern(pattern.split(' '), classes),
    segments,
    segments.findIndex(({ text }) => text === '只'),
  );
}

describe('patterns', () => {
  it.each([
    ['两|三 _', '三只猫', '我只爱'],
    ['_ @pet', '只狗', '只爱'],
    ['_ *鸟', '只小鸟', '只鸟笼'],
    ['_ 鸟*', '只鸟笼', '只小鸟'],
    [':r _', '我只', '三只'],
    ['_ 爱你', '只爱你', '只爱我'],
    ['^ _ $', '我，只，你', '我只，你'],
    ['_ 黑? 狗', '只狗', '只白狗'],
    ['_ !猫', '只狗', '只猫'],
    ['_ . 你', '只爱你', '只你'],
    ['_ ... 猫', '只爱你的猫', '只爱你，猫'],
  ])('matches "%s" in %s but not in %s', (pattern, matchingLine, otherLine) => {
    expect([matchLine(pattern, matchingLine), matchLine(pattern, otherLine)]).toEqual([true, false]);
  });

  it.each([
    ['猫', 'has no target'],
    ['_ @unknown', '@unknown is not defined'],
    ['_ :unknown', 'invalid member ":unknown"'],
  ])('rejects "%s"', (pattern, message) => {
    expect(() => parsePattern(pattern.split(' '), classes)).toThrow(message);
  });
});

describe('rule files', () => {
  function listTargets() {
    const { rulesByWord, trie, foldingTable } = getTestLanguageData();
    const findWords = (text) => findNode(trie, foldHanzi(text, foldingTable))?.words ?? [];
    // The rules of 着 also decide between the words that its traditional form 著 stands for.
    const findRivals = (word) => word.entries.flatMap((entry) => findWords(entry.traditional));
    return [...rulesByWord].map(([text, rules]) => ({
      text,
      rules,
      words: findWords(text).flatMap(findRivals),
    }));
  }

  it('names only dictionary words', () => {
    expect(
      listTargets()
        .filter(({ words }) => words.length === 0)
        .map(({ text }) => text),
    ).toEqual([]);
  });

  it('has no rule whose outcome none of its words can have', () => {
    const isPossible = (outcome, word) =>
      word.reading === outcome || word.entries.some((entry) => entry.traditional === outcome);
    const usablePatterns = new Set(
      listTargets().flatMap(({ rules, words }) =>
        rules
          .filter(
            ({ outcome }) =>
              [SPLIT_OUTCOME, SETTLED_OUTCOME].includes(outcome) ||
              words.some((word) => isPossible(outcome, word)),
          )
          .map((rule) => rule.pattern),
      ),
    );

    const unusableRules = listTargets().flatMap(({ text, rules }) =>
      rules.filter((rule) => !usablePatterns.has(rule.pattern)).map((rule) => `${text} ${rule.outcome}`),
    );

    expect(unusableRules).toEqual([]);
  });
});
