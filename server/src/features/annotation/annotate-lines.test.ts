import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { annotate, getPinyinAt, joinTokens } from '../../../test/annotation-fixture.js';
import { getTestLexicon, getWordId } from '../../../test/dictionary-fixture.js';
import { formatPinyin } from '../lexicon/readings.js';

const HANZI = /\p{sc=Han}/u;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const lineArbitrary = fc.string({
  maxLength: 30,
  unit: fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(...'我你的了得地着还都会长一不个人只为重行儿头发著乾髮後𠮷𪚥々〇⼀'),
    },
    {
      weight: 2,
      arbitrary: fc.constantFrom(' ', '，', 'a', '3', '.', "'", '\u0301', '\ufe0f', '\ud800', '🎵'),
    },
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

describe('token invariants', () => {
  it('concatenates to exactly the line', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) => joinTokens(annotate(line), 'text', '') === line),
      PROPERTY_OPTIONS,
    );
  });

  it('never mixes hanzi and other characters in a token', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) =>
        annotate(line).every(
          ({ text }) => new Set([...text].map((character) => HANZI.test(character))).size === 1,
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives each hanzi one syllable and one tone, and other characters none', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) => {
        for (const { text, pinyin, tones } of annotate(line)) {
          const hanziCount = HANZI.test(text) ? [...text].length : 0;
          expect(pinyin === '' ? [] : pinyin.split(' ')).toHaveLength(hanziCount);
          expect(tones).toHaveLength(hanziCount);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the number of characters in both scripts', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) =>
        annotate(line).every(({ text, simplified, traditional }) =>
          [simplified, traditional].every((form) => [...form].length === [...text].length),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('links every token that is a dictionary word to one of its readings', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) => {
        for (const { simplified, wordId } of annotate(line).filter((token) => token.wordId)) {
          const words = getTestLexicon().wordsBySimplified.get(simplified);
          expect(words.map((word) => getWordId(simplified, formatPinyin(word.reading)))).toContain(wordId);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('makes any corrected span of hanzi one token', () => {
    const hanziText = fc.string({ unit: fc.constantFrom(...'我都会长大一个人𠮷'), maxLength: 5 });
    fc.assert(
      fc.property(hanziText, hanziText.filter(Boolean), hanziText, (before, text, after) => {
        const tokens = annotate(before + text + after, [{ start: [...before].length, text }]);
        const textsBefore = tokens.map((_token, index) => joinTokens(tokens.slice(0, index), 'text', ''));
        expect(tokens[textsBefore.indexOf(before)].text).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('segmentation', () => {
  it.each([
    '我/还/在/这里/等/你',
    '春天/的/花/都/开/了',
    '一切/都/会/过去',
    '三/个/人/喝/茶',
    '我/不/想/走',
    "我/说/don't/ /stop",
  ])('splits %s', (expected) => {
    expect(joinTokens(annotate(expected.replaceAll('/', '')), 'text', '/')).toBe(expected);
  });

  it('returns no token for an empty line', () => {
    expect(annotate('')).toEqual([]);
  });
});

describe('readings', () => {
  it.each([
    ['我受不了了', 3, 'liǎo'],
    ['我受不了了', 4, 'le'],
    ['等一会儿', 3, 'r'],
    ['我的儿子', 2, 'ér'],
    ['你的答案', 2, 'dá'],
    ['我去过两次', 2, 'guo'],
    ['有3只猫', 2, 'zhī'],
    ['有 3 只猫', 4, 'zhī'],
    ['OK把书还给我', 4, 'huán'],
    ['𠮷还给我', 1, 'huán'],
    ['他的著作', 2, 'zhù'],
    ['看著你', 1, 'zhe'],
    ['她的髮', 2, 'fà'],
    ['人々', 1, 'rén'],
  ])('reads %s at index %i as %s', (line, index, expected) => {
    expect(getPinyinAt(line, index)).toBe(expected);
  });

  it('gives two readings of one character different word ids', () => {
    const tokens = annotate('还没还');
    expect([tokens.at(0).wordId, tokens.at(-1).wordId]).toEqual([
      getWordId('还', 'hái'),
      getWordId('还', 'huán'),
    ]);
  });

  it('flags a reading that the context does not settle', () => {
    expect(annotate('长')[0].isLowConfidence).toBe(true);
  });

  it('does not flag words that have one reading', () => {
    expect(annotate('我们喜欢音乐').filter((token) => token.isLowConfidence)).toEqual([]);
  });

  it('marks a character without a known reading for the editor', () => {
    expect(annotate('𪚥')).toMatchObject([{ pinyin: '?', wordId: null, isLowConfidence: true }]);
  });
});

describe('scripts', () => {
  it.each([
    ['发现白头发', '發現白頭髮'],
    ['皇后在后面', '皇后在後面'],
    ['吃一碗面', '吃一碗麵'],
    ['心里的十里路', '心裡的十里路'],
    ['看着著名的画', '看著著名的畫'],
    ['眼泪干了', '眼淚乾了'],
    ['你想干什么', '你想幹什麼'],
    ['只有两只猫', '只有兩隻貓'],
  ])('converts between %s and %s with the same words', (simplified, traditional) => {
    const withoutText = (line) =>
      annotate(line).map((token) => [token.simplified, token.traditional, token.pinyin, token.wordId]);

    expect(joinTokens(annotate(simplified), 'traditional', '')).toBe(traditional);
    expect(withoutText(traditional)).toEqual(withoutText(simplified));
  });

  it('does not flag a word only because it is written in traditional script', () => {
    expect(annotate('這會說話').filter((token) => token.isLowConfidence)).toEqual([]);
  });

  it('keeps the traditional variant that the editor wrote', () => {
    expect(joinTokens(annotate('夢裏'), 'traditional', '')).toBe('夢裏');
  });
});
