import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '3:2 2 3 5:2 6~5 3:2 2~3:4 0', chords: 'I I vi iii' },
  { melody: '2:2 3 5 3~2 1:2 6_~1 2:5 0', chords: 'V I ii V' },
  { melody: '3:2 5 3 6:3 5 3:2 2~1:4 0', chords: 'I vi iii vi' },
  { melody: '6_:2 1 2 3~5 2:2 1~6_ 1:5 0', chords: 'IV V IV I' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '三月小雨落江南',
      pinyin: 'sān yuè xiǎo yǔ luò jiāng nán',
      en: 'In March a light rain falls on Jiangnan',
      es: 'En marzo cae la llovizna sobre Jiangnan',
    },
    {
      hanzi: '桥上有人撑红伞',
      pinyin: 'qiáo shàng yǒu rén chēng hóng sǎn',
      en: 'On the bridge someone holds a red umbrella',
      es: 'En el puente alguien sostiene un paraguas rojo',
    },
    {
      hanzi: '你一回头我一笑',
      pinyin: 'nǐ yì huí tóu wǒ yí xiào',
      en: 'You turn your head, and I smile',
      es: 'Tú vuelves la cabeza y yo sonrío',
    },
    {
      hanzi: '故事从此说不完',
      pinyin: 'gù shi cóng cǐ shuō bù wán',
      en: 'From then on, the story never ends',
      es: 'Desde entonces la historia no tiene fin',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '小船慢慢离开岸',
      pinyin: 'xiǎo chuán màn màn lí kāi àn',
      en: 'The little boat slowly leaves the shore',
      es: 'La barca se aleja despacio de la orilla',
    },
    {
      hanzi: '两边灯火逐渐暗',
      pinyin: 'liǎng biān dēng huǒ zhú jiàn àn',
      en: 'The lights on both banks gradually dim',
      es: 'Las luces de ambos lados se apagan poco a poco',
    },
    {
      hanzi: '多年以后再经过',
      pinyin: 'duō nián yǐ hòu zài jīng guò',
      en: 'Years later I pass by again',
      es: 'Años después vuelvo a pasar',
    },
    {
      hanzi: '还是当时那条船',
      pinyin: 'hái shi dāng shí nà tiáo chuán',
      en: "It's still the same boat as back then",
      es: 'Sigue siendo la misma barca de entonces',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '5 6 1^:2 6:2 5 3 5 6:2 5:4 0', chords: 'I IV iii V' },
    { melody: '3 5 6:2 5:2 3 2 1 2:2 3:4 0', chords: 'vi iii IV I' },
    { melody: '2 3 5 6 1^:3 6 5 3:2 6:4 0', chords: 'V IV iii vi' },
    { melody: '5 3 2 3:3 2 1 6_ 2:2 1:4 0', chords: 'I vi V I' },
  ],
  lines: [
    {
      hanzi: '如果相遇是一种缘分',
      pinyin: 'rú guǒ xiāng yù shì yì zhǒng yuán fèn',
      en: 'If meeting is a kind of fate',
      es: 'Si encontrarse es cosa del destino',
    },
    {
      hanzi: '为何你却匆忙地转身',
      pinyin: 'wèi hé nǐ què cōng máng de zhuǎn shēn',
      en: 'Why did you turn away in such a hurry?',
      es: '¿Por qué te diste la vuelta con tanta prisa?',
    },
    {
      hanzi: '我把那把伞留在身边',
      pinyin: 'wǒ bǎ nà bǎ sǎn liú zài shēn biān',
      en: 'I keep that umbrella by my side',
      es: 'Guardo aquel paraguas a mi lado',
    },
    {
      hanzi: '等一场雨也等一个人',
      pinyin: 'děng yì chǎng yǔ yě děng yí ge rén',
      en: 'Waiting for the rain, and waiting for someone',
      es: 'Espero la lluvia y espero a alguien',
    },
  ],
};

export const theRedUmbrella: Score = {
  slug: 'the-red-umbrella',
  title: 'The Red Umbrella',
  titleHanzi: '一把红伞',
  genre: 'drama',
  tonic: 63,
  beatsPerMinute: 84,
  phraseLength: 16,
  leadProgram: PROGRAMS.flute,
  theme: { melody: '5 3 2 3:3 2 1 6_ 2:2 1:4 0', chords: 'I vi V I' },
  tracks: [
    { program: PROGRAMS.koto, lowestRoot: 51, velocity: 58, pattern: '0235-32-' },
    { program: PROGRAMS.cello, lowestRoot: 36, velocity: 50, pattern: '0---' },
    { program: PROGRAMS.harp, lowestRoot: 58, velocity: 46, pattern: '.2345432', isChorusOnly: true },
    { program: PROGRAMS.warmPad, lowestRoot: 51, velocity: 46, pattern: 'x---', isChorusOnly: true },
  ],
  drumTracks: [{ key: DRUM_KEYS.woodBlock, velocity: 40, pattern: '..x..xx.', isChorusOnly: true }],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
