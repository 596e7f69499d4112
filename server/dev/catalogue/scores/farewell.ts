import { PROGRAMS } from './general-midi.js';
import type { Score, Section } from './score.js';

const verse: Section = {
  kind: 'verse',
  phrases: [
    { melody: '5:2 3~5 1^:4 6:2 1^:2 5:3 0', chords: 'I I IV I' },
    { melody: '5:2 1~2 3:2 2~1 2:6 0:2', chords: 'I I V V' },
    { melody: '5:2 3~5 1^:3 7 6:2 1^:2 5:3 0', chords: 'I I IV I' },
    { melody: '5:2 2~3 4:3 7_ 1:6 0:2', chords: 'V V I I' },
  ],
  lines: [
    {
      hanzi: '长亭外，古道边',
      pinyin: 'cháng tíng wài gǔ dào biān',
      en: 'Beyond the pavilion, beside the ancient road',
      es: 'Más allá del pabellón, junto al viejo camino',
    },
    {
      hanzi: '芳草碧连天',
      pinyin: 'fāng cǎo bì lián tiān',
      en: 'Fragrant grass stretches green to the sky',
      es: 'La hierba fragante verdea hasta el cielo',
    },
    {
      hanzi: '晚风拂柳笛声残',
      pinyin: 'wǎn fēng fú liǔ dí shēng cán',
      en: 'The evening breeze brushes the willows as a flute fades',
      es: 'La brisa de la tarde roza los sauces y se apaga una flauta',
    },
    {
      hanzi: '夕阳山外山',
      pinyin: 'xī yáng shān wài shān',
      en: 'The sun sets over hills beyond hills',
      es: 'El sol se pone tras montes y más montes',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '6:2 1^:2 1^:4 7:2 6~7 1^:3 0', chords: 'IV IV V I' },
    { melody: '6~7 1^~6 6~5 3~1 2:6 0:2', chords: 'IV I V V' },
    { melody: '5:2 3~5 1^:3 7 6:2 1^:2 5:3 0', chords: 'I I IV I' },
    { melody: '5:2 2~3 4:3 7_ 1:6 0:2', chords: 'V V I I' },
  ],
  lines: [
    {
      hanzi: '天之涯，地之角',
      pinyin: 'tiān zhī yá dì zhī jiǎo',
      en: 'To the edge of the sky, to the ends of the earth',
      es: 'En el confín del cielo, en el último rincón de la tierra',
    },
    {
      hanzi: '知交半零落',
      pinyin: 'zhī jiāo bàn líng luò',
      en: 'Half of my dear friends are scattered',
      es: 'La mitad de mis amigos se ha dispersado',
    },
    {
      hanzi: '一壶浊酒尽余欢',
      pinyin: 'yì hú zhuó jiǔ jìn yú huān',
      en: 'With a jug of cloudy wine we enjoy what joy remains',
      es: 'Con una jarra de vino turbio apuramos la alegría que queda',
    },
    {
      hanzi: '今宵别梦寒',
      pinyin: 'jīn xiāo bié mèng hán',
      en: 'Tonight my dreams of parting will be cold',
      es: 'Esta noche serán fríos los sueños de despedida',
    },
  ],
};

export const farewell: Score = {
  slug: 'farewell',
  title: 'Farewell',
  titleHanzi: '送别',
  genre: 'ballad',
  authorCredit: 'Words by Li Shutong (1915), tune by John P. Ordway (1851), both in the public domain.',
  tonic: 62,
  beatsPerMinute: 82,
  phraseLength: 16,
  leadProgram: PROGRAMS.violin,
  theme: { melody: '5:2 2~3 4:3 7_ 1:6 0:2', chords: 'V V I I' },
  tracks: [
    { program: PROGRAMS.piano, lowestRoot: 45, velocity: 58, pattern: '02320232' },
    { program: PROGRAMS.cello, lowestRoot: 36, velocity: 46, pattern: '0---' },
    { program: PROGRAMS.musicBox, lowestRoot: 67, velocity: 40, pattern: '3-2-1-2-', isChorusOnly: true },
    { program: PROGRAMS.slowStrings, lowestRoot: 53, velocity: 48, pattern: 'x---', isChorusOnly: true },
  ],
  drumTracks: [],
  sections: [verse, chorus, verse],
};
