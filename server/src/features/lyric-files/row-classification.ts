import { countHanzi } from '../../text/hanzi.js';

const CREDIT_ROLE = [
  '[作填]? ?[词詞] ?曲?|[作谱譜编編]? ?曲|[作填]?[词詞]人|作曲人|(?:演|原|翻|主)唱者?|歌手|歌名|歌曲|专辑|專輯',
  '(?:音[乐樂]|配唱)?[制製]作人?|[监監][制製]|出品[人方]?|[发發]行方?|企[划劃]|[统統][筹籌]|翻[译譯]',
  '(?:混音|[录錄]音|母[带帶](?:[处處]理|[后後]期)?)(?:工程)?[师師室棚]?|和[声聲音](?:[编編][写寫])?',
  '[电電木]?吉他|[贝貝]斯|鼓手?|[钢鋼]琴|[键鍵][盘盤]|弦[乐樂](?:[编編][写寫])?|OP|SP',
  '配唱|策[划劃]|文案|[鸣鳴][谢謝]|[后後]期|封面|(?:人[声聲]|音[频頻])[编編][辑輯]|(?:[制製]作|[发發]行|出品)公司',
  '[录錄]音工作室|(?:音[乐樂]|[艺藝][术術])[总總][监監]|[大中小]提琴|古[筝箏]|二胡|琵琶|笛子|打[击擊][乐樂]',
  '(?:lyrics|music|written|composed|arranged|produced|mixed) by|lyrics|lyricist|composer|arranger|producer',
].join('|');

// One or more roles (作词/作曲), optionally with an English label (作词 Lyricist), then a colon.
const CREDIT_PATTERN = new RegExp(
  `^[[【(（]?(?:${CREDIT_ROLE})(?: ?[/、&／] ?(?:${CREDIT_ROLE})){0,5}(?: ?[a-z][a-z ]{0,24})?\\s{0,4}[:：]`,
  'i',
);
const DUET_PREFIX_PATTERN = /^(?:[男女合][声聲唱]?\s*[:：]|[(（]\s*[男女合][声聲唱]?\s*[)）]\s*[:：]?)/;
const SECTION_LABEL_PATTERN =
  /^[[【(（](?:intro|verse|pre-?chorus|chorus|hook|bridge|interlude|outro|主歌|副歌|[前间間尾]奏) ?\d*[\]】)）]$/i;

// Pinyin tools from China write ɑ (U+0251) and ɡ (U+0261) for a and g.
const VOWELS_PATTERN = /[aɑeiouü]+/;
// U+0306, the breve, is a common substitute for the third tone's caron.
const TONE_MARKS_PATTERN = /[\u0304\u0301\u030c\u0306\u0300]/g;
const NON_SPANISH_TONE_MARK_PATTERN = /[\u0304\u030c\u0306\u0300]/;
const INITIAL = '(?:[zcs]h|[bpmfdtnlgɡkhjqxrzcsyw])';
const CODA = '(?:n[gɡ]?)?r?';
const WORD_START_PATTERN = new RegExp(`^${INITIAL}?$`);
const SYLLABLE_BOUNDARY_PATTERN = new RegExp(`^${CODA}${INITIAL}?$`);
const WORD_END_PATTERN = new RegExp(`^${CODA}$`);

export function isCredit(text: string): boolean {
  // Roles are often padded to one width, as in 作  词.
  return CREDIT_PATTERN.test(text.replace(/\s+/g, ' '));
}

export function isSectionLabel(text: string): boolean {
  return SECTION_LABEL_PATTERN.test(text);
}

/** False for a translation that names someone in hanzi, such as "I still miss 小雨". */
export function isMostlyHanzi(text: string): boolean {
  return countHanzi(text) > getTonelessWords(text).length;
}

export function getDuetPrefixLength(text: string): number {
  return DUET_PREFIX_PATTERN.exec(text)?.[0].length ?? 0;
}

function getTonelessWords(text: string): string[] {
  const toneless = text.normalize('NFD').replace(TONE_MARKS_PATTERN, '').normalize('NFC');
  return toneless.toLowerCase().match(/\p{Script=Latin}+/gu) ?? [];
}

function isPinyinWord(word: string): boolean {
  const [first = '', ...boundaries] = word.split(VOWELS_PATTERN);
  const last = boundaries.pop();
  if (last === undefined) return word === 'r';
  return (
    WORD_START_PATTERN.test(first) &&
    boundaries.every((boundary) => SYLLABLE_BOUNDARY_PATTERN.test(boundary)) &&
    WORD_END_PATTERN.test(last)
  );
}

/**
 * Spanish shares the acute accent with the second tone and has many words that spell valid syllables
 * ("mamá"), so a row whose only marks are acute must also have one syllable per hanzi of `lyric`.
 */
export function isToneMarkedPinyin(text: string, lyric: string): boolean {
  const toneMarks = text.normalize('NFD').match(TONE_MARKS_PATTERN)?.join('');
  const lyricWords = new Set(getTonelessWords(lyric));
  const words = getTonelessWords(text).filter((word) => !lyricWords.has(word));
  if (toneMarks === undefined || !words.every(isPinyinWord)) return false;
  const syllableCount = words.join(' ').split(VOWELS_PATTERN).length - 1;
  return NON_SPANISH_TONE_MARK_PATTERN.test(toneMarks) || syllableCount === countHanzi(lyric);
}
