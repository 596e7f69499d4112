import { createSongContent } from '@test/song-content-fixture';
import { createSong, createToken } from '@test/song-fixtures';
import fc from 'fast-check';

import { generateQuestions, MAX_QUESTION_COUNT } from './questions';
import { getSimplifiedText, maskTokens } from './word-matching';

/** Each row is one sound: its words are homophones when sung. */
const WORDS_BY_SOUND = [
  ['时间 shí jiān', '事件 shì jiàn', '实践 shí jiàn'],
  ['他 tā', '她 tā', '塔 tǎ'],
  ['天 tiān', '甜 tián'],
  ['后 hòu', '候 hòu'],
  ['哪儿 nǎ r', '那 nà'],
  ['城市 chéng shì', '诚实 chéng shí'],
  ['天空 tiān kōng'],
  ...['年 nián', '点 diǎn', '钱 qián', '马 mǎ', '山 shān', '雨 yǔ', '风 fēng', '花 huā'].map((entry) => [
    entry,
  ]),
  ...['月亮 yuè liang', '眼睛 yǎn jing', '朋友 péng you', '故事 gù shi', '的 de'].map((entry) => [entry]),
];
const vocabulary = WORDS_BY_SOUND.flatMap((entries, soundIndex) =>
  entries.map((entry) => {
    const [text, ...syllables] = entry.split(' ');
    return { soundIndex, token: createToken(text, syllables.join(' '), { estimatedLevel: 2 }) };
  }),
);
const wordTokens = vocabulary.map(({ token }) => token);

const getToken = (text) => wordTokens.find((token) => token.text === text) ?? createToken(text);
const getSoundIndex = ({ text }) => vocabulary.find(({ token }) => token.text === text)?.soundIndex;
const listAnswers = (questions) => questions.map(({ token }) => token.text);

/** Lines are space-separated words. */
function createContent(lineTexts, options = {}) {
  const tokensByLine = lineTexts.map((lineText) => lineText.split(' ').map(getToken));
  return createSongContent(tokensByLine, { exampleTokens: wordTokens, ...options });
}

function generateForLines(lineTexts, { statuses = {}, seed = 1, ...options } = {}) {
  return generateQuestions(createContent(lineTexts, options), (token) => statuses[token.text] ?? 'new', seed);
}

describe('for any song', () => {
  const tokenArbitrary = fc.constantFrom(...wordTokens, createToken('，'), createToken('oh '));
  const contentArbitrary = fc
    .tuple(
      fc.array(fc.array(tokenArbitrary, { maxLength: 4 }), { maxLength: 30, size: 'max' }),
      fc.subarray(wordTokens),
    )
    .map(([tokensByLine, exampleTokens]) => createSongContent(tokensByLine, { exampleTokens }));

  function checkRounds(checkRound) {
    fc.assert(
      fc.property(contentArbitrary, fc.integer(), (content, seed) => {
        checkRound(
          generateQuestions(content, () => 'new', seed),
          content,
          seed,
        );
      }),
      { seed: 20270110, numRuns: 100 },
    );
  }

  const checkQuestions = (checkQuestion) => checkRounds((questions) => questions.forEach(checkQuestion));

  it('returns the same round for the same seed', () => {
    checkRounds((questions, content, seed) => {
      expect(generateQuestions(content, () => 'new', seed)).toEqual(questions);
    });
  });

  it('offers four options that all sound different, tones aside', () => {
    checkQuestions(({ options }) => {
      expect(options).toHaveLength(4);
      expect(new Set(options.map(getSoundIndex)).size).toBe(4);
    });
  });

  it('offers the answer and nothing else that sounds like a word of the played lines', () => {
    checkQuestions(({ options, token, line, leadInLine }) => {
      const sungSounds = [...line.tokens, ...(leadInLine?.tokens ?? [])].map(getSoundIndex);
      expect(options.filter((option) => sungSounds.includes(getSoundIndex(option)))).toEqual([token]);
    });
  });

  it('leaves no trace of the answer in a masked line', () => {
    checkQuestions(({ token, line, leadInLine }) => {
      for (const { tokens } of [line, leadInLine ?? line]) {
        expect(getSimplifiedText(maskTokens(tokens, [token.simplified], createToken('_')))).not.toContain(
          token.simplified,
        );
      }
    });
  });

  it("shows no answer in another question's line", () => {
    checkQuestions(({ token, line }, _, questions) => {
      const revealingLines = questions
        .map((other) => other.line)
        .filter(({ hanzi }) => hanzi.includes(token.text));
      expect(revealingLines).toEqual([line]);
    });
  });

  it('asks in song order', () => {
    checkRounds((questions) => {
      const lineIndexes = questions.map(({ line }) => line.index);
      expect(lineIndexes).toEqual([...lineIndexes].sort((left, right) => left - right));
    });
  });
});

describe('choice of the answer', () => {
  const seeds = Array.from({ length: 20 }, (_, index) => index);

  it.each([
    [{ 山: 'due', 雨: 'saved', 风: 'new', 花: 'known' }, '山'],
    [{ 山: 'known', 雨: 'saved', 风: 'new', 花: 'known' }, '雨'],
    [{ 山: 'known', 雨: 'known', 风: 'new', 花: 'known' }, '风'],
  ])('with statuses %j asks for %s', (statuses, expectedAnswer) => {
    const answers = seeds.flatMap((seed) =>
      listAnswers(generateForLines(['山 雨 风 花'], { statuses, seed })),
    );
    expect(new Set(answers)).toEqual(new Set([expectedAnswer]));
  });

  it('varies the position of the answer with the seed', () => {
    const questions = seeds.flatMap((seed) => generateForLines(['山'], { seed }));
    expect(new Set(questions.map(({ options, token }) => options.indexOf(token))).size).toBe(4);
  });

  it('limits the length of a round', () => {
    expect(generateForLines(wordTokens.map((token) => token.text))).toHaveLength(MAX_QUESTION_COUNT);
  });

  it('asks about a repeated line once', () => {
    expect(generateForLines(['山 雨', '山 雨', '山 雨'])).toHaveLength(1);
  });

  it('skips a word of the title', () => {
    const song = createSong({ titleHanzi: '高山' });
    expect(listAnswers(generateForLines(['山', '雨'], { song }))).toEqual(['雨']);
  });

  it('skips a word that is part of another word of its line', () => {
    expect(listAnswers(generateForLines(['天 天空'], { statuses: { 天: 'due' } }))).toEqual(['天空']);
  });

  it('skips particles and lines without hanzi', () => {
    expect(generateForLines(['的', 'oh yeah'])).toEqual([]);
  });
});

describe('choice of distractors', () => {
  const listOptions = ([question]) => question.options.map(({ text }) => text).sort();

  it('prefers similar sounds', () => {
    const exampleTokens = ['年', '点', '钱', '马', '雨', '花'].map(getToken);
    expect(listOptions(generateForLines(['天'], { exampleTokens }))).toEqual(['天', '年', '点', '钱'].sort());
  });

  it('prefers the same number of syllables', () => {
    const [{ options }] = generateForLines(['时间']);
    expect(options.map(({ tones }) => tones.length)).toEqual([2, 2, 2, 2]);
  });

  it('does not offer two readings of one character', () => {
    const exampleTokens = [
      createToken('还', 'hái', { wordId: 'hai', estimatedLevel: 2 }),
      createToken('还', 'huán', { wordId: 'huan', estimatedLevel: 2 }),
      ...['马', '月亮'].map(getToken),
    ];
    expect(listOptions(generateForLines(['山'], { exampleTokens }))).toEqual(
      ['山', '还', '马', '月亮'].sort(),
    );
  });

  it('asks nothing when fewer than three distractors exist', () => {
    expect(generateForLines(['山', '雨'], { exampleTokens: [] })).toEqual([]);
  });
});
