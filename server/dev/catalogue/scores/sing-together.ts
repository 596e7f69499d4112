import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '1 1 3 3 5:2 6:2 5:6 0:2', chords: 'I I I V' },
  { melody: '6 6 5 3 4:2 3:2 2:6 0:2', chords: 'IV ii V V' },
  { melody: '1 1 3 3 5:2 3:2 6:6 0:2', chords: 'I I IV IV' },
  { melody: '5 5 4 3 2:2 3:2 1:6 0:2', chords: 'V V I I' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '今天天气非常好',
      pinyin: 'jīn tiān tiān qì fēi cháng hǎo',
      en: 'The weather is really nice today',
      es: 'Hoy hace muy buen tiempo',
    },
    {
      hanzi: '我的猫还在睡觉',
      pinyin: 'wǒ de māo hái zài shuì jiào',
      en: 'My cat is still sleeping',
      es: 'Mi gato sigue durmiendo',
    },
    {
      hanzi: '你打电话对我说',
      pinyin: 'nǐ dǎ diàn huà duì wǒ shuō',
      en: 'You call me and say',
      es: 'Me llamas y me dices',
    },
    {
      hanzi: '我们一起去唱歌',
      pinyin: 'wǒ men yì qǐ qù chàng gē',
      en: "Let's go and sing together",
      es: 'Vamos a cantar juntos',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '中午我们吃米饭',
      pinyin: 'zhōng wǔ wǒ men chī mǐ fàn',
      en: 'At noon we eat rice',
      es: 'A mediodía comemos arroz',
    },
    {
      hanzi: '下午一起去商店',
      pinyin: 'xià wǔ yì qǐ qù shāng diàn',
      en: 'In the afternoon we go to the shop together',
      es: 'Por la tarde vamos juntos a la tienda',
    },
    {
      hanzi: '买了苹果和西瓜',
      pinyin: 'mǎi le píng guǒ hé xī guā',
      en: "We've bought apples and a watermelon",
      es: 'Hemos comprado manzanas y una sandía',
    },
    {
      hanzi: '晚上七点就回家',
      pinyin: 'wǎn shang qī diǎn jiù huí jiā',
      en: 'At seven in the evening we go home',
      es: 'A las siete de la tarde volvemos a casa',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '5:2 3:2 5:2 3:2 6 6 1^:2 5:3 0', chords: 'I I IV I' },
    { melody: '6 6 5 5 3:2 1:2 2:6 0:2', chords: 'IV I V V' },
    { melody: '3 3 5:2 5:3 0 4 4 6:2 6:3 0', chords: 'I I IV IV' },
    { melody: '5 6 5 3 2:2 3:2 1:6 0:2', chords: 'I V I I' },
  ],
  lines: [
    {
      hanzi: '来吧来吧我的朋友',
      pinyin: 'lái ba lái ba wǒ de péng you',
      en: 'Come on, come on, my friend',
      es: 'Ven, ven, amigo mío',
    },
    {
      hanzi: '我想和你一起走',
      pinyin: 'wǒ xiǎng hé nǐ yì qǐ zǒu',
      en: 'I want to walk with you',
      es: 'Quiero caminar contigo',
    },
    {
      hanzi: '你爱跳舞我爱唱歌',
      pinyin: 'nǐ ài tiào wǔ wǒ ài chàng gē',
      en: 'You love to dance, I love to sing',
      es: 'A ti te encanta bailar, a mí cantar',
    },
    {
      hanzi: '因为有你真快乐',
      pinyin: 'yīn wèi yǒu nǐ zhēn kuài lè',
      en: "I'm so happy because I have you",
      es: 'Soy muy feliz porque te tengo a ti',
    },
  ],
};

export const singTogether: Score = {
  slug: 'sing-together',
  title: "Let's Sing Together",
  titleHanzi: '一起唱歌',
  genre: 'chart',
  tonic: 62,
  beatsPerMinute: 104,
  phraseLength: 16,
  leadProgram: PROGRAMS.glockenspiel,
  theme: { melody: '5 6 5 3 2:2 3:2 1:6 0:2', chords: 'I V I I' },
  tracks: [
    { program: PROGRAMS.nylonGuitar, lowestRoot: 52, velocity: 58, pattern: 'x-xx.xx-' },
    { program: PROGRAMS.acousticBass, lowestRoot: 33, velocity: 80, pattern: '0-.02-0.' },
    { program: PROGRAMS.marimba, lowestRoot: 62, velocity: 54, pattern: '0.21.23.', isChorusOnly: true },
  ],
  drumTracks: [
    { key: DRUM_KEYS.kick, velocity: 72, pattern: 'x...x...' },
    { key: DRUM_KEYS.clap, velocity: 54, pattern: '..x...x.', isChorusOnly: true },
    { key: DRUM_KEYS.shaker, velocity: 44, pattern: 'xxxxxxxx' },
  ],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
