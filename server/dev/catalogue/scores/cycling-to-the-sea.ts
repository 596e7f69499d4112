import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '0 5_ 1 2 3:2 3:2 2 1:2 2:3 0:2', chords: 'I I V V' },
  { melody: '0 6_ 1 2 3:2 3:2 4 3:2 1:3 0:2', chords: 'vi vi IV IV' },
  { melody: '0 5_ 1 2 3:2 5:2 5 3:2 2:3 0:2', chords: 'I I V V' },
  { melody: '0 6_ 1 2 4:2 3:2 2 1:2 2:3 0:2', chords: 'IV IV V V' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '夏天的太阳起得早',
      pinyin: 'xià tiān de tài yang qǐ de zǎo',
      en: 'The summer sun gets up early',
      es: 'El sol de verano se levanta temprano',
    },
    {
      hanzi: '我把地图放进书包',
      pinyin: 'wǒ bǎ dì tú fàng jìn shū bāo',
      en: 'I put the map in my backpack',
      es: 'Meto el mapa en la mochila',
    },
    {
      hanzi: '骑着自行车过小河',
      pinyin: 'qí zhe zì xíng chē guò xiǎo hé',
      en: 'Riding my bike across the stream',
      es: 'Cruzo el arroyo en bicicleta',
    },
    {
      hanzi: '路边的花都对我笑',
      pinyin: 'lù biān de huā dōu duì wǒ xiào',
      en: 'All the flowers by the road smile at me',
      es: 'Todas las flores del camino me sonríen',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '经过公园经过车站',
      pinyin: 'jīng guò gōng yuán jīng guò chē zhàn',
      en: 'Past the park, past the station',
      es: 'Pasamos el parque, pasamos la estación',
    },
    {
      hanzi: '大海马上就会出现',
      pinyin: 'dà hǎi mǎ shàng jiù huì chū xiàn',
      en: 'The sea will appear any moment now',
      es: 'El mar aparecerá enseguida',
    },
    {
      hanzi: '虽然很累虽然很远',
      pinyin: 'suī rán hěn lèi suī rán hěn yuǎn',
      en: "Although it's tiring, although it's far",
      es: 'Aunque cansa, aunque está lejos',
    },
    {
      hanzi: '有你在就变得简单',
      pinyin: 'yǒu nǐ zài jiù biàn de jiǎn dān',
      en: 'With you here, it becomes easy',
      es: 'Contigo aquí, se vuelve fácil',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '6 6:2 5:2 6:2 5 3 2:2 5:3 0:2', chords: 'IV IV V V' },
    { melody: '5 5:2 3:2 5:2 3 2 1:2 3:3 0:2', chords: 'iii iii vi vi' },
    { melody: '4 4 5 6:4 0 5 5 6 7:4 0', chords: 'IV IV V V' },
    { melody: '1^:2 6 5 3:2 5 3 2:2 1:4 0:2', chords: 'IV V I I' },
  ],
  lines: [
    {
      hanzi: '我们骑车去看大海',
      pinyin: 'wǒ men qí chē qù kàn dà hǎi',
      en: "We're cycling off to see the sea",
      es: 'Vamos en bici a ver el mar',
    },
    {
      hanzi: '心情像风一样愉快',
      pinyin: 'xīn qíng xiàng fēng yí yàng yú kuài',
      en: 'Our hearts as cheerful as the wind',
      es: 'Con el ánimo tan alegre como el viento',
    },
    {
      hanzi: '天那么蓝云那么白',
      pinyin: 'tiān nà me lán yún nà me bái',
      en: 'The sky so blue, the clouds so white',
      es: 'El cielo tan azul, las nubes tan blancas',
    },
    {
      hanzi: '最好的时间是现在',
      pinyin: 'zuì hǎo de shí jiān shì xiàn zài',
      en: 'The best time is now',
      es: 'El mejor momento es ahora',
    },
  ],
};

export const cyclingToTheSea: Score = {
  slug: 'cycling-to-the-sea',
  title: 'Cycling to the Sea',
  titleHanzi: '骑车去看海',
  genre: 'chart',
  tonic: 64,
  beatsPerMinute: 116,
  phraseLength: 16,
  leadProgram: PROGRAMS.flute,
  theme: { melody: '1^:2 6 5 3:2 5 3 2:2 1:4 0:2', chords: 'IV V I I' },
  tracks: [
    { program: PROGRAMS.steelGuitar, lowestRoot: 52, velocity: 56, pattern: 'x-xx-xxx' },
    { program: PROGRAMS.fingerBass, lowestRoot: 31, velocity: 82, pattern: '0-000-02' },
    {
      program: PROGRAMS.electricPiano,
      lowestRoot: 58,
      velocity: 50,
      pattern: 'x--x--x-',
      isChorusOnly: true,
    },
  ],
  drumTracks: [
    { key: DRUM_KEYS.kick, velocity: 80, pattern: 'x..xx...' },
    { key: DRUM_KEYS.snare, velocity: 62, pattern: '..x...x.' },
    { key: DRUM_KEYS.hiHat, velocity: 46, pattern: 'xxxxxxxx' },
    { key: DRUM_KEYS.tambourine, velocity: 48, pattern: '.x.x.x.x', isChorusOnly: true },
  ],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
