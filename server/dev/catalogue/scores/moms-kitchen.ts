import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '3:2 4:2 5:2 5:4 3:2 2:4 1:2 3:4 0:2', chords: 'I iii V I' },
  { melody: '4:2 5:2 6:2 5:4 3:2 4:2~3:2 1:2 2:4 0:2', chords: 'IV I ii V' },
  { melody: '3:2 4:2 5:2 1^:4 6:2 5:4 3:2 6:4 0:2', chords: 'I vi iii IV' },
  { melody: '6:2 5:2 4:2 3:4 1:2 2:2~3:2 2:2 1:4 0:2', chords: 'IV I V I' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '小时候放学跑回家',
      pinyin: 'xiǎo shí hou fàng xué pǎo huí jiā',
      en: 'When I was little, I ran home after school',
      es: 'De niña, volvía corriendo a casa al salir de clase',
    },
    {
      hanzi: '厨房里总是有妈妈',
      pinyin: 'chú fáng lǐ zǒng shì yǒu mā ma',
      en: 'Mom was always in the kitchen',
      es: 'Mamá siempre estaba en la cocina',
    },
    {
      hanzi: '她一边做饭一边问',
      pinyin: 'tā yì biān zuò fàn yì biān wèn',
      en: 'As she cooked, she would ask',
      es: 'Mientras cocinaba, me preguntaba',
    },
    {
      hanzi: '今天在学校开心吗',
      pinyin: 'jīn tiān zài xué xiào kāi xīn ma',
      en: 'Did you have fun at school today?',
      es: '¿Lo has pasado bien hoy en la escuela?',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '现在她有了白头发',
      pinyin: 'xiàn zài tā yǒu le bái tóu fa',
      en: 'Now she has gray hair',
      es: 'Ahora ella tiene canas',
    },
    {
      hanzi: '每天还等我的电话',
      pinyin: 'měi tiān hái děng wǒ de diàn huà',
      en: 'And still waits for my call every day',
      es: 'Y aún espera mi llamada cada día',
    },
    {
      hanzi: '这一次让我来做饭',
      pinyin: 'zhè yí cì ràng wǒ lái zuò fàn',
      en: 'This time, let me do the cooking',
      es: 'Esta vez deja que cocine yo',
    },
    {
      hanzi: '您就坐下来喝杯茶',
      pinyin: 'nín jiù zuò xia lái hē bēi chá',
      en: 'You just sit down and have a cup of tea',
      es: 'Tú siéntate y tómate una taza de té',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '6:2 6:2 7:2 1^:6 7:2 6:2 7:2 5:4 0:2', chords: 'IV IV V iii' },
    { melody: '6:2 5:2 4:2 6:6 5:2 4:2 2:2 3:4 0:2', chords: 'ii ii V I' },
    { melody: '6:2 6:2 7:2 1^:6 2^:2 1^:2 7:2 6:4 0:2', chords: 'IV IV V vi' },
    { melody: '4:2 5:2 6:2 5:4 3:2 4:2 2:4 1:4 0:2', chords: 'ii I V I' },
  ],
  lines: [
    {
      hanzi: '一碗面条一碗热汤',
      pinyin: 'yì wǎn miàn tiáo yì wǎn rè tāng',
      en: 'A bowl of noodles, a bowl of hot soup',
      es: 'Un tazón de fideos, un tazón de sopa caliente',
    },
    {
      hanzi: '陪我长大给我力量',
      pinyin: 'péi wǒ zhǎng dà gěi wǒ lì liang',
      en: 'Were with me as I grew and gave me strength',
      es: 'Me vieron crecer y me dieron fuerza',
    },
    {
      hanzi: '无论走到什么地方',
      pinyin: 'wú lùn zǒu dào shén me dì fang',
      en: 'Wherever I may go',
      es: 'Vaya adonde vaya',
    },
    {
      hanzi: '都忘不了那个厨房',
      pinyin: 'dōu wàng bu liǎo nà ge chú fáng',
      en: 'I can never forget that kitchen',
      es: 'Nunca podré olvidar aquella cocina',
    },
  ],
};

export const momsKitchen: Score = {
  slug: 'moms-kitchen',
  title: "Mom's Kitchen",
  titleHanzi: '妈妈的厨房',
  genre: 'ballad',
  tonic: 60,
  beatsPerMinute: 132,
  phraseLength: 24,
  leadProgram: PROGRAMS.clarinet,
  theme: { melody: '4:2 5:2 6:2 5:4 3:2 4:2 2:4 1:4 0:2', chords: 'ii I V I' },
  tracks: [
    { program: PROGRAMS.nylonGuitar, lowestRoot: 48, velocity: 66, pattern: '023432' },
    { program: PROGRAMS.acousticBass, lowestRoot: 33, velocity: 72, pattern: '0-----' },
    { program: PROGRAMS.vibraphone, lowestRoot: 57, velocity: 42, pattern: '..x-x-', isChorusOnly: true },
    { program: PROGRAMS.slowStrings, lowestRoot: 53, velocity: 44, pattern: 'x-----', isChorusOnly: true },
  ],
  drumTracks: [{ key: DRUM_KEYS.ride, velocity: 34, pattern: 'x.x.x.', isChorusOnly: true }],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
