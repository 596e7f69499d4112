import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '0 3 3 2 3 5:3 2 2 1 2:4 0', chords: 'I I V V' },
  { melody: '0 1 1 7_ 1 3:3 7_ 7_ 6_ 7_:4 0', chords: 'vi vi iii iii' },
  { melody: '0 6_ 1 2 1 4:3 3 2 1 3~5:3 0', chords: 'IV IV I I' },
  { melody: '0 4 3 4 3 1:3 6_ 1 3 2:4 0', chords: 'ii IV ii V' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '窗外的小雨还没有停',
      pinyin: 'chuāng wài de xiǎo yǔ hái méi yǒu tíng',
      en: "The drizzle outside the window still hasn't stopped",
      es: 'La llovizna tras la ventana aún no ha parado',
    },
    {
      hanzi: '城市的夜晚特别安静',
      pinyin: 'chéng shì de yè wǎn tè bié ān jìng',
      en: 'The city is especially quiet at night',
      es: 'La noche de la ciudad está especialmente tranquila',
    },
    {
      hanzi: '桌上的红茶慢慢变冷',
      pinyin: 'zhuō shàng de hóng chá màn màn biàn lěng',
      en: 'The black tea on the table slowly goes cold',
      es: 'El té negro de la mesa se enfría poco a poco',
    },
    {
      hanzi: '我想听见你的脚步声',
      pinyin: 'wǒ xiǎng tīng jiàn nǐ de jiǎo bù shēng',
      en: 'I want to hear your footsteps',
      es: 'Quiero oír tus pasos',
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '你写的信我读了又读',
      pinyin: 'nǐ xiě de xìn wǒ dú le yòu dú',
      en: "I've read the letter you wrote again and again",
      es: 'He leído una y otra vez la carta que escribiste',
    },
    {
      hanzi: '每一个字都那么清楚',
      pinyin: 'měi yí ge zì dōu nà me qīng chu',
      en: 'Every single word is so clear',
      es: 'Cada palabra es tan clara',
    },
    {
      hanzi: '月亮照着你回家的路',
      pinyin: 'yuè liang zhào zhe nǐ huí jiā de lù',
      en: 'The moon is lighting your way home',
      es: 'La luna ilumina tu camino a casa',
    },
    {
      hanzi: '想到你我就觉得幸福',
      pinyin: 'xiǎng dào nǐ wǒ jiù jué de xìng fú',
      en: 'Just thinking of you makes me happy',
      es: 'Con solo pensar en ti me siento feliz',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '3 5 5 6 1^:2 7:2 6:2 5:5 0', chords: 'I iii IV V' },
    { melody: '3 5 6:2 5 3 5:2 2:2 3:5 0', chords: 'vi I V iii' },
    { melody: '4 5 6:2 1^:2 7 6 5:2 3:5 0', chords: 'IV IV iii vi' },
    { melody: '4 3 4:2 5:2 3:2 2:2 1:5 0', chords: 'ii V I I' },
  ],
  lines: [
    {
      hanzi: '我在这里等你回来',
      pinyin: 'wǒ zài zhè lǐ děng nǐ huí lai',
      en: "I'm here, waiting for you to come back",
      es: 'Estoy aquí, esperando a que vuelvas',
    },
    {
      hanzi: '等到春天的花都开',
      pinyin: 'děng dào chūn tiān de huā dōu kāi',
      en: 'Waiting until all the spring flowers bloom',
      es: 'Esperando a que se abran todas las flores de primavera',
    },
    {
      hanzi: '不管时间走得多快',
      pinyin: 'bù guǎn shí jiān zǒu de duō kuài',
      en: 'No matter how fast time goes by',
      es: 'Por muy rápido que pase el tiempo',
    },
    {
      hanzi: '我的心一直都在',
      pinyin: 'wǒ de xīn yì zhí dōu zài',
      en: 'My heart is always here',
      es: 'Mi corazón siempre está aquí',
    },
  ],
};

export const waitingForYou: Score = {
  slug: 'waiting-for-you',
  title: 'Waiting for You',
  titleHanzi: '等你回来',
  genre: 'ballad',
  tonic: 61,
  beatsPerMinute: 80,
  phraseLength: 16,
  leadProgram: PROGRAMS.piano,
  theme: { melody: '4 3 4:2 5:2 3:2 2:2 1:5 0', chords: 'ii V I I' },
  tracks: [
    { program: PROGRAMS.piano, lowestRoot: 49, velocity: 62, pattern: '02343212' },
    { program: PROGRAMS.acousticBass, lowestRoot: 33, velocity: 74, pattern: '0--0-.0-' },
    { program: PROGRAMS.slowStrings, lowestRoot: 53, velocity: 56, pattern: 'x---', isChorusOnly: true },
  ],
  drumTracks: [
    { key: DRUM_KEYS.sideStick, velocity: 58, pattern: '..x...x.', isChorusOnly: true },
    { key: DRUM_KEYS.kick, velocity: 66, pattern: 'x..xx...', isChorusOnly: true },
    { key: DRUM_KEYS.shaker, velocity: 38, pattern: 'xxxxxxxx', isChorusOnly: true },
  ],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
