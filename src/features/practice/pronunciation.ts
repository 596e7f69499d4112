const TONE_MARK_PATTERN = /[\u0300\u0301\u0304\u030C]/g;
const INITIAL_PATTERN = /^(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?/;

/** Initials that learners confuse with each other. */
const INITIAL_GROUPS = [
  ['b', 'p'],
  ['d', 't'],
  ['g', 'k', 'h'],
  ['m', 'n'],
  ['n', 'l', 'r'],
  ['j', 'q', 'zh', 'ch', 'z', 'c'],
  ['x', 'sh', 's'],
];

/** Removes the tones, which singing hides, and the erhua suffix, which singers often drop. Keeps ü. */
function listSyllables(pinyin: string): string[] {
  const tonelessPinyin = pinyin
    .toLowerCase()
    .normalize('NFD')
    .replace(TONE_MARK_PATTERN, '')
    .normalize('NFC');
  return tonelessPinyin.split(' ').filter((syllable) => syllable !== 'r');
}

/** Equal for two words that sound the same when sung. */
export function getHomophoneKey(pinyin: string): string {
  return listSyllables(pinyin).join('');
}

function splitSyllable(syllable: string): { initial: string; final: string } {
  const final = syllable.replace(INITIAL_PATTERN, '');
  return { initial: syllable.slice(0, syllable.length - final.length), final };
}

function getInitialDistance(first: string, second: string): number {
  if (first === second) return 0;
  return INITIAL_GROUPS.some((group) => group.includes(first) && group.includes(second)) ? 0.5 : 1;
}

/** Drops the medial and merges -n with -ng, so that an, ian and uang rhyme. */
function getRhyme(final: string): string {
  return final.replace(/^[iuü](?=[aeo])/, '').replace(/ng$/, 'n');
}

function getFinalDistance(first: string, second: string): number {
  if (first === second) return 0;
  return getRhyme(first) === getRhyme(second) ? 0.5 : 1;
}

/** From 0 to 2 for each syllable of firstPinyin: 0 when it sounds the same, 2 when nothing is alike. */
export function getSoundDistance(firstPinyin: string, secondPinyin: string): number {
  const secondSyllables = listSyllables(secondPinyin);
  return listSyllables(firstPinyin).reduce((distance, syllable, index) => {
    const first = splitSyllable(syllable);
    const second = splitSyllable(secondSyllables[index] ?? '');
    return (
      distance +
      getInitialDistance(first.initial, second.initial) +
      getFinalDistance(first.final, second.final)
    );
  }, 0);
}
