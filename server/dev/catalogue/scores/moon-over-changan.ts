import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '6_ 1 2 3:3 2 1 2:2 6_:5 0', chords: 'vi vi IV vi' },
  { melody: '6_ 1 2 3:3 5 3 1:2 2:5 0', chords: 'vi I V V' },
  { melody: '3 5 3 2:3 1 2 3:2 1~6_:4 0', chords: 'I V vi vi' },
  { melody: '2 3 2 1:3 6_ 5_ 1:2 6_:5 0', chords: 'ii IV iii vi' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '黄昏的风吹过城墙',
      pinyin: 'huáng hūn de fēng chuī guò chéng qiáng',
      en: 'The dusk wind blows over the city wall',
      es: 'El viento del ocaso sopla sobre la muralla',
    },
    {
      hanzi: '将军骑马去了远方',
      pinyin: 'jiāng jūn qí mǎ qù le yuǎn fāng',
      en: 'The general has ridden far away',
      es: 'El general partió a caballo a tierras lejanas',
    },
    {
      hanzi: '一封家书，写了三年',
      pinyin: 'yì fēng jiā shū xiě le sān nián',
      en: 'One letter home took three years to write',
      es: 'Tardó tres años en escribir una carta a casa',
    },
    {
      hanzi: '寄不到思念的故乡',
      pinyin: 'jì bú dào sī niàn de gù xiāng',
      en: 'It cannot reach the homeland he misses',
      es: 'No llega a la tierra natal que añora',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '沙漠的夜落满了霜',
      pinyin: 'shā mò de yè luò mǎn le shuāng',
      en: 'The desert night is covered in frost',
      es: 'La noche del desierto se cubre de escarcha',
    },
    {
      hanzi: '英雄也会偷偷悲伤',
      pinyin: 'yīng xióng yě huì tōu tōu bēi shāng',
      en: 'Even heroes grieve in secret',
      es: 'Hasta los héroes sufren a escondidas',
    },
    {
      hanzi: '当年对你许的诺言',
      pinyin: 'dāng nián duì nǐ xǔ de nuò yán',
      en: 'The promise I made you all those years ago',
      es: 'La promesa que te hice en aquellos años',
    },
    {
      hanzi: '一辈子都不敢遗忘',
      pinyin: 'yí bèi zi dōu bù gǎn yí wàng',
      en: 'I dare not forget as long as I live',
      es: 'No me atreveré a olvidarla en toda la vida',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '3:2 5:2 6:4 6 5 3~5 6:3 0', chords: 'vi vi IV IV' },
    { melody: '5:2 6:2 3:3 2 1 2:2 3:4 0', chords: 'V iii I iii' },
    { melody: '2 3 5:2 6:2 5 3 2 1 2:5 0', chords: 'V vi V V' },
    { melody: '3:2 2 3 1:2 6_:2 5_:2 6_:5 0', chords: 'vi IV iii vi' },
  ],
  lines: [
    {
      hanzi: '长安月照在心上',
      pinyin: 'cháng ān yuè zhào zài xīn shàng',
      en: "The moon of Chang'an shines on my heart",
      es: "La luna de Chang'an brilla en mi corazón",
    },
    {
      hanzi: '一半温柔一半凉',
      pinyin: 'yí bàn wēn róu yí bàn liáng',
      en: 'Half of it tender, half of it cold',
      es: 'Mitad tierna, mitad fría',
    },
    {
      hanzi: '等到天下恢复了和平',
      pinyin: 'děng dào tiān xià huī fù le hé píng',
      en: 'When peace is restored to the land',
      es: 'Cuando vuelva la paz al mundo',
    },
    {
      hanzi: '我就回到你身旁',
      pinyin: 'wǒ jiù huí dào nǐ shēn páng',
      en: 'I will return to your side',
      es: 'Regresaré a tu lado',
    },
  ],
};

export const moonOverChangan: Score = {
  slug: 'moon-over-changan',
  title: "Moon over Chang'an",
  titleHanzi: '长安月',
  genre: 'drama',
  tonic: 66,
  beatsPerMinute: 78,
  phraseLength: 16,
  leadProgram: PROGRAMS.shakuhachi,
  theme: { melody: '3:2 2 3 1:2 6_:2 5_:2 6_:5 0', chords: 'vi IV iii vi' },
  tracks: [
    { program: PROGRAMS.harp, lowestRoot: 47, velocity: 64, pattern: '0234-32-' },
    { program: PROGRAMS.slowStrings, lowestRoot: 42, velocity: 50, pattern: '0---' },
    { program: PROGRAMS.koto, lowestRoot: 59, velocity: 46, pattern: '3.2.0.23', isChorusOnly: true },
    { program: PROGRAMS.strings, lowestRoot: 54, velocity: 48, pattern: 'x---', isChorusOnly: true },
  ],
  drumTracks: [{ key: DRUM_KEYS.lowTom, velocity: 64, pattern: 'x.....xx', isChorusOnly: true }],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
