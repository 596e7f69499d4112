import { createTranslate } from './fixtures';

export function openLinePage(page, screenName, line) {
  return page.goto(`/${screenName}?songId=${line.songId}&lineId=${line.id}`);
}

export async function askQuestion(page, text, t = createTranslate('en')) {
  await page.getByLabel(t('tutor.placeholder')).fill(text);
  await page.getByRole('button', { name: t('tutor.send'), exact: true }).click();
}

export async function consumeQuota(account, line, questionCount) {
  for (let index = 0; index < questionCount; index++) {
    await account.api.post('/tutor', { data: { lineId: line.id, text: 'Why?' }, failOnStatusCode: true });
  }
}
