import { DRUM_KEYS, PROGRAMS } from './general-midi.js';
import type { Phrase, Score, Section } from './score.js';

const versePhrases: Phrase[] = [
  { melody: '6_ 6_ 1:2 6_ 1 2:2 3 2:2 6_:3 0:2', chords: 'vi vi ii ii' },
  { melody: '5_ 5_ 2:2 2 3 2:2 1 2:2 3:3 0:2', chords: 'V V I I' },
  { melody: '6_ 6_ 1:2 6_ 1 3:2 5 3:2 2:3 0:2', chords: 'vi vi ii ii' },
  { melody: '2 2 4:2 3 2 1:2 2 3:2 5:3 0:2', chords: 'ii IV V V' },
];

const firstVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '星期一的地铁挤满人',
      pinyin: 'xīng qī yī de dì tiě jǐ mǎn rén',
      en: 'On Monday the subway is packed with people',
    },
    {
      hanzi: '星期二开会开到头疼',
      pinyin: 'xīng qī èr kāi huì kāi dào tóu téng',
      en: "On Tuesday I'm in meetings until my head aches",
    },
    {
      hanzi: '星期三的咖啡有点冷',
      pinyin: 'xīng qī sān de kā fēi yǒu diǎn lěng',
      en: 'On Wednesday the coffee is a bit cold',
    },
    {
      hanzi: '星期四累得没有精神',
      pinyin: 'xīng qī sì lèi de méi yǒu jīng shen',
      en: "On Thursday I'm so tired I have no energy",
    },
  ],
};

const secondVerse: Section = {
  kind: 'verse',
  phrases: versePhrases,
  lines: [
    {
      hanzi: '星期五终于发了工资',
      pinyin: 'xīng qī wǔ zhōng yú fā le gōng zī',
      en: 'On Friday I finally get paid',
    },
    {
      hanzi: '先给妈妈买一条裙子',
      pinyin: 'xiān gěi mā ma mǎi yì tiáo qún zi',
      en: "First I'll buy Mom a dress",
    },
    {
      hanzi: '再跟爸爸学着包饺子',
      pinyin: 'zài gēn bà ba xué zhe bāo jiǎo zi',
      en: 'Then learn from Dad how to wrap dumplings',
    },
    {
      hanzi: '这才是我想要的日子',
      pinyin: 'zhè cái shì wǒ xiǎng yào de rì zi',
      en: 'Now this is the life I want',
    },
  ],
};

const chorus: Section = {
  kind: 'chorus',
  phrases: [
    { melody: '0 6 6 5:2 6:3 5 3 2:2 3:3 0', chords: 'IV IV iii iii' },
    { melody: '0 4 4 3:2 4:3 3 2 1:2 3:3 0', chords: 'ii ii I I' },
    { melody: '0 6 6 5:2 6:3 5 3 5:2 6:3 0', chords: 'IV IV iii vi' },
    { melody: '0 4 3 2:2 5:3 3 2 6_:2 1:3 0', chords: 'ii V I I' },
  ],
  lines: [
    {
      hanzi: '这个周末我不加班',
      pinyin: 'zhè ge zhōu mò wǒ bù jiā bān',
      en: "This weekend I'm not working overtime",
    },
    {
      hanzi: '关掉电脑不看邮件',
      pinyin: 'guān diào diàn nǎo bú kàn yóu jiàn',
      en: 'Computer off, no reading emails',
    },
    {
      hanzi: '约几个朋友吃晚饭',
      pinyin: 'yuē jǐ ge péng you chī wǎn fàn',
      en: "I'll ask a few friends out to dinner",
    },
    {
      hanzi: '生活应该浪漫一点',
      pinyin: 'shēng huó yīng gāi làng màn yì diǎn',
      en: 'Life should be a little more romantic',
    },
  ],
};

export const noOvertime: Score = {
  slug: 'no-overtime',
  title: 'No Overtime This Weekend',
  titleHanzi: '周末不加班',
  genre: 'chart',
  tonic: 65,
  beatsPerMinute: 108,
  phraseLength: 16,
  leadProgram: PROGRAMS.altoSax,
  theme: { melody: '0 4 3 2:2 5:3 3 2 6_:2 1:3 0', chords: 'ii V I I' },
  tracks: [
    { program: PROGRAMS.electricPiano, lowestRoot: 53, velocity: 62, pattern: 'x-.x-.x.' },
    { program: PROGRAMS.slapBass, lowestRoot: 31, velocity: 70, pattern: '0.30.023' },
    { program: PROGRAMS.cleanGuitar, lowestRoot: 57, velocity: 50, pattern: '.x.x.x.x' },
    { program: PROGRAMS.brass, lowestRoot: 57, velocity: 52, pattern: 'x..x....', isChorusOnly: true },
  ],
  drumTracks: [
    { key: DRUM_KEYS.kick, velocity: 82, pattern: 'x.x.x.x.' },
    { key: DRUM_KEYS.clap, velocity: 58, pattern: '..x...x.' },
    { key: DRUM_KEYS.hiHat, velocity: 52, pattern: '.x.x.x.x' },
    { key: DRUM_KEYS.tambourine, velocity: 42, pattern: 'xxxxxxxx', isChorusOnly: true },
  ],
  sections: [firstVerse, chorus, secondVerse, chorus],
};
