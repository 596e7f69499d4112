import { describe, expect, it } from 'vitest';

import { annotate, joinTokens } from '../../../test/annotation-fixture.js';
import { getWordId } from '../../../test/dictionary-fixture.js';
import { tokenCorrectionSchema } from './annotation-request.js';

describe('corrections', () => {
  it('applies a chosen reading and links its word', () => {
    const [, token] = annotate('我还好', [{ start: 1, text: '还', pinyin: 'huán' }]);
    expect(token).toMatchObject({ pinyin: 'huán', wordId: getWordId('还', 'huán'), isLowConfidence: false });
  });

  it('recomputes the tone of 不 before a corrected reading', () => {
    expect(annotate('不倒', [{ start: 1, text: '倒', pinyin: 'dao4' }])[0].pinyin).toBe('bú');
  });

  it('keeps the tone that the editor gave 一 itself', () => {
    expect(annotate('一班', [{ start: 0, text: '一', pinyin: 'yī' }])[0].pinyin).toBe('yī');
  });

  it('links a word whose corrected pinyin has the spoken tone of 一', () => {
    expect(annotate('一样', [{ start: 0, text: '一样', pinyin: 'yí yàng' }])[0].wordId).toBe(
      getWordId('一样', 'yī yàng'),
    );
  });

  it('splits a word', () => {
    expect(joinTokens(annotate('马上', [{ start: 0, text: '马' }]), 'text', '/')).toBe('马/上');
  });

  it('merges characters that are no word into a token without a word id', () => {
    expect(annotate('云雀歌', [{ start: 0, text: '云雀歌' }])).toMatchObject([
      { pinyin: 'yún què gē', traditional: '雲雀歌', wordId: null },
    ]);
  });

  it('applies a chosen sense', () => {
    expect(annotate('面', [{ start: 0, text: '面', traditional: '麵' }])[0].traditional).toBe('麵');
  });

  it('ignores a correction whose text is no longer at its offset', () => {
    expect(annotate('你我还好', [{ start: 1, text: '还', pinyin: 'huán' }])).toEqual(annotate('你我还好'));
  });

  it('applies the later of two overlapping corrections', () => {
    const corrections = [
      { start: 0, text: '我爱' },
      { start: 1, text: '爱你' },
    ];
    expect(joinTokens(annotate('我爱你', corrections), 'text', '/')).toBe('我/爱你');
  });

  it.each([
    { start: 0, text: '还好', pinyin: 'hái' },
    { start: 0, text: '还', pinyin: 'hello' },
    { start: 0, text: 'OK' },
    { start: 0, text: '面', traditional: '麵條' },
  ])('rejects the invalid correction %j', (correction) => {
    expect(tokenCorrectionSchema.safeParse(correction).success).toBe(false);
  });
});

describe('added words', () => {
  const addedWords = [{ hanzi: '云雀歌', traditional: '雲雀歌', pinyin: 'yún què gē' }];

  it.each(['唱云雀歌', '唱雲雀歌'])('finds an added word in %s', (line) => {
    expect(annotate(line, [], addedWords)[1]).toMatchObject({
      simplified: '云雀歌',
      wordId: getWordId('云雀歌', 'yún què gē'),
    });
  });

  it('does not keep added words for later requests', () => {
    annotate('云雀歌', [], addedWords);
    expect(joinTokens(annotate('云雀歌'), 'text', '/')).toBe('云雀/歌');
  });

  it('uses an added reading of a known word only when it is chosen', () => {
    const addedReading = [{ hanzi: '谁', traditional: '誰', pinyin: 'shuí' }];

    expect(annotate('谁', [], addedReading)[0].pinyin).toBe('shéi');
    expect(annotate('谁', [{ start: 0, text: '谁', pinyin: 'shuí' }], addedReading)[0].wordId).toBe(
      getWordId('谁', 'shuí'),
    );
  });
});
