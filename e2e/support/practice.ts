import { createTranslate, expect } from './fixtures';

export function getOptions(page) {
  return page.getByTestId('practice-option');
}

export async function startPractice(page, song, t = createTranslate('en')) {
  await page.goto(`/song/${song.id}/practice`);
  await page.getByRole('button', { name: t('practice.intro.start') }).click();
}

/** Works the answer out from the lyrics: the option that completes a line of the song. */
export async function readQuestion(page, song, t = createTranslate('en')) {
  const blankLabel = t('practice.blank');
  const maskedText = await page.getByRole('group', { name: blankLabel }).getAttribute('aria-label');
  const optionLabels = await getOptions(page).evaluateAll((options) =>
    options.map((option) => option.ariaLabel),
  );
  const optionTexts = optionLabels.map((label) => label.split(',')[0]);
  const findLine = (text) =>
    song.lines.find((line) => line.hanzi === maskedText.replaceAll(blankLabel, text));
  const answerIndex = optionTexts.findIndex(findLine);
  expect(answerIndex, `an option of ${optionTexts} that completes ${maskedText}`).not.toBe(-1);

  return {
    answer: optionTexts[answerIndex],
    line: findLine(optionTexts[answerIndex]),
    correctOption: getOptions(page).nth(answerIndex),
    incorrectOption: getOptions(page).nth((answerIndex + 1) % optionTexts.length),
  };
}

export function getContinueButton(page, t = createTranslate('en')) {
  return page.getByRole('button', { name: new RegExp(`${t('practice.next')}|${t('practice.finish')}`) });
}

/** Answers the remaining questions, the first missCount of them incorrectly, and returns those. */
export async function finishRound(page, song, missCount, t = createTranslate('en')) {
  const missedQuestions = [];
  let isLastQuestion = false;
  while (!isLastQuestion) {
    const question = await readQuestion(page, song, t);
    const shouldMiss = missedQuestions.length < missCount;
    if (shouldMiss) missedQuestions.push(question);
    await (shouldMiss ? question.incorrectOption : question.correctOption).click();
    isLastQuestion = await page.getByRole('button', { name: t('practice.finish') }).isVisible();
    await getContinueButton(page, t).click();
  }
  return missedQuestions;
}
