import { createLine, createToken, createWord } from '@test/song-fixtures';

import { advanceRound, getPlaybackRange, getScore, recordChoice } from './round';

const answer = createToken('山', 'shān');
const distractor = createToken('三', 'sān');

function createQuestion(lineIndex) {
  return {
    token: answer,
    word: createWord(answer),
    options: [answer, distractor],
    line: createLine(lineIndex, [answer]),
    leadInLine: createLine(lineIndex - 1, []),
  };
}

function createFinishedRound(results) {
  return {
    questions: results.map((_, index) => createQuestion(index + 1)),
    choices: results.map((isCorrect) => (isCorrect ? answer : distractor)),
    questionIndex: results.length,
  };
}

const newRound = { questions: [createQuestion(1), createQuestion(2)], choices: [], questionIndex: 0 };

it('keeps the first choice for a question', () => {
  expect(recordChoice(recordChoice(newRound, distractor), answer).choices).toEqual([distractor]);
});

it('does not advance past an open question', () => {
  expect(advanceRound(newRound).questionIndex).toBe(0);
});

it('starts playback at the lead-in line', () => {
  expect(getPlaybackRange(createQuestion(3), createQuestion(1))).toEqual({ startMs: 5000, endMs: 9000 });
});

it('does not repeat the previous question as a lead-in', () => {
  expect(getPlaybackRange(createQuestion(3), createQuestion(2))).toEqual({ startMs: 7000, endMs: 9000 });
});

it('ends a streak at a miss and keeps the best one', () => {
  expect(getScore(createFinishedRound([true, true, false, true]))).toMatchObject({
    currentStreak: 1,
    bestStreak: 2,
  });
});

it.each([
  [10, 3],
  [9, 2],
  [7, 2],
  [4, 1],
  [3, 0],
])('awards %d correct answers of 10 with %d stars', (correctCount, expectedStarCount) => {
  const results = Array.from({ length: 10 }, (_, index) => index < correctCount);
  expect(getScore(createFinishedRound(results)).starCount).toBe(expectedStarCount);
});
