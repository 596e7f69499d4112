import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '0 3 3 3 2 3:2 1 2 3:2 1:4 0', chords: 'vi vi IV IV' },
  { melody: '0 3 3 3 2 3:2 5 3 1:2 2:4 0', chords: 'I I V V' },
  { melody: '0 3 3 6 5 3:2 5 6 5:2 4:4 0', chords: 'vi vi IV IV' },
  { melody: '0 4 4 3 4 6:2 5 4 3:2 5:4 0', chords: 'ii ii V V' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '命运总是充满了挫折',
      pinyin: 'mìng yùn zǒng shì chōng mǎn le cuò zhé',
      en: 'Fate is always full of setbacks',
      es: 'El destino siempre está lleno de reveses',
    },
    {
      hanzi: '谁不曾在深夜里沉默',
      pinyin: 'shéi bù céng zài shēn yè lǐ chén mò',
      en: 'Who has never fallen silent in the dead of night?',
      es: '¿Quién no ha callado alguna vez en plena noche?',
    },
    {
      hanzi: '哪怕全世界都在嘲笑',
      pinyin: 'nǎ pà quán shì jiè dōu zài cháo xiào',
      en: 'Even if the whole world is jeering',
      es: 'Aunque el mundo entero se burle',
    },
    {
      hanzi: '我也绝不妥协不退缩',
      pinyin: 'wǒ yě jué bù tuǒ xié bú tuì suō',
      en: 'I will never compromise or shrink back',
      es: 'Jamás cederé ni retrocederé',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '感激那些艰难的岁月',
      pinyin: 'gǎn jī nà xiē jiān nán de suì yuè',
      en: "I'm grateful for those hard years",
      es: 'Agradezco aquellos años difíciles',
    },
    {
      hanzi: '让脆弱的心变得坚决',
      pinyin: 'ràng cuì ruò de xīn biàn de jiān jué',
      en: 'They made a fragile heart resolute',
      es: 'Volvieron firme un corazón frágil',
    },
    {
      hanzi: '从此不再犹豫和徘徊',
      pinyin: 'cóng cǐ bú zài yóu yù hé pái huái',
      en: 'From now on, no more hesitating or wavering',
      es: 'Desde ahora, no más dudas ni titubeos',
    },
    {
      hanzi: '全力以赴把自己超越',
      pinyin: 'quán lì yǐ fù bǎ zì jǐ chāo yuè',
      en: "I'll give my all to surpass myself",
      es: 'Lo daré todo para superarme',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '6 7 1^:2 1^:2 7 6 5:2 6 3:4 0', chords: 'IV IV I vi' },
    { melody: '6 7 1^:2 1^ 2^ 1^:2 7 6 5:5 0', chords: 'IV IV V V' },
    { melody: '5 6 7:2 7:2 1^ 7 5:2 3 6:4 0', chords: 'iii iii vi vi' },
    { melody: '6 1^ 2^:2 1^:2 7 6 5:2 7 6:4 0', chords: 'IV V iii vi' },
  ],
  lines: [
    {
      hanzi: '黎明之前最需要信仰',
      pinyin: 'lí míng zhī qián zuì xū yào xìn yǎng',
      en: 'Faith is needed most before daybreak',
      es: 'Antes del alba es cuando más falta hace la fe',
    },
    {
      hanzi: '伤口终究会长出翅膀',
      pinyin: 'shāng kǒu zhōng jiū huì zhǎng chū chì bǎng',
      en: 'In the end, wings will grow from the wounds',
      es: 'Al final, de las heridas nacerán alas',
    },
    {
      hanzi: '就算前途依然很渺茫',
      pinyin: 'jiù suàn qián tú yī rán hěn miǎo máng',
      en: 'Even if the future is still uncertain',
      es: 'Aunque el futuro siga siendo incierto',
    },
    {
      hanzi: '也要追求灿烂的光芒',
      pinyin: 'yě yào zhuī qiú càn làn de guāng máng',
      en: 'I will still pursue the brilliant light',
      es: 'Seguiré buscando la luz radiante',
    },
  ],
};

export const beforeDaybreak: Score = {
  slug: 'before-daybreak',
  title: 'Before Daybreak',
  titleHanzi: '黎明之前',
  genre: 'drama',
  tonic: 59,
  beatsPerMinute: 92,
  phraseLength: 16,
  leadProgram: PROGRAMS.frenchHorn,
  theme: { melody: '6 1^ 2^:2 1^:2 7 6 5:2 7 6:4 0', chords: 'IV V iii vi' },
  tracks: [
    { program: PROGRAMS.piano, lowestRoot: 50, velocity: 58, pattern: 'x-x-x-x-' },
    { program: PROGRAMS.pizzicatoStrings, lowestRoot: 45, velocity: 56, pattern: '00200232' },
    { program: PROGRAMS.fingerBass, lowestRoot: 31, velocity: 76, pattern: '0-0-0-00' },
    { program: PROGRAMS.strings, lowestRoot: 57, velocity: 60, pattern: 'x---', isChorusOnly: true },
  ],
  drumTracks: [
    { key: DRUM_KEYS.kick, velocity: 78, pattern: 'x..xx...' },
    { key: DRUM_KEYS.snare, velocity: 70, pattern: '..x...x.', isChorusOnly: true },
    { key: DRUM_KEYS.ride, velocity: 46, pattern: 'xxxxxxxx', isChorusOnly: true },
    { key: DRUM_KEYS.lowTom, velocity: 62, pattern: '.............xxx' },
  ],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
