import { zipObject } from 'es-toolkit';

const INITIALS: Record<string, string> = zipObject(
  'b p m f d t n l g k h j q x zh ch sh r z c s'.split(' '),
  [...'ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙ'],
);

const FINALS: Record<string, string> = {
  ...zipObject('a o e ai ei ao ou an en ang eng er'.split(' '), [...'ㄚㄛㄜㄞㄟㄠㄡㄢㄣㄤㄥㄦ']),
  ...zipObject(
    'i ia ie iao iu iou ian in iang ing iong'.split(' '),
    'ㄧ ㄧㄚ ㄧㄝ ㄧㄠ ㄧㄡ ㄧㄡ ㄧㄢ ㄧㄣ ㄧㄤ ㄧㄥ ㄩㄥ'.split(' '),
  ),
  ...zipObject(
    'u ua uo uai ui uei uan un uen uang ong ueng'.split(' '),
    'ㄨ ㄨㄚ ㄨㄛ ㄨㄞ ㄨㄟ ㄨㄟ ㄨㄢ ㄨㄣ ㄨㄣ ㄨㄤ ㄨㄥ ㄨㄥ'.split(' '),
  ),
  ...zipObject('ü üe üan ün'.split(' '), 'ㄩ ㄩㄝ ㄩㄢ ㄩㄣ'.split(' ')),
};

const TONE_MARKS = /[\u0300\u0301\u0304\u030c]/g;

/** Converts a tone-marked pinyin syllable to toneless zhuyin, by which gcin-voice names its recordings. */
export function convertToZhuyin(pinyin: string): string {
  const spelling = pinyin
    .normalize('NFD')
    .replace(TONE_MARKS, '')
    .normalize('NFC')
    .replace(/^yu/, 'ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1ü');
  const initial = /^([zcs]h|[^aeiouü])/.exec(spelling)?.[0] ?? '';
  const hasApicalVowel = /^([zcs]h?|r)i$/.test(spelling);
  const final = hasApicalVowel ? '' : FINALS[spelling.slice(initial.length)];
  if (final === undefined) throw new RangeError(`pinyin "${pinyin}" is not a Mandarin syllable`);
  return (INITIALS[initial] ?? '') + final;
}
