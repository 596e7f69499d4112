import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createTranslate, expect } from './fixtures';

const songDirectory = resolve(__dirname, '../../server/dev/catalogue/songs/cycling-to-the-sea');

export const mediaPaths = { audio: `${songDirectory}/audio.m4a`, artwork: `${songDirectory}/cover.jpg` };

/** Tests share one database, so each song gets a title that no other test finds. */
export function createTitle() {
  return `纸飞机 ${randomUUID().slice(0, 4)}`;
}

export function createLine(hanzi, startMs = null, endMs = null, translationEn = '') {
  return { hanzi, startMs, endMs, translationEn, translationEs: '' };
}

/** Creates a draft with details, audio and artwork, through an editor's `api`. */
export async function createDraft(api, lines) {
  const details = {
    titleHanzi: createTitle(),
    title: 'Paper Plane',
    artist: '林小雨',
    genre: 'chart',
    credit: '',
  };
  const { id, revision } = await (await api.post('/editor/songs', { data: details })).json();
  for (const [kind, path] of Object.entries(mediaPaths)) {
    const file = { name: kind, mimeType: 'application/octet-stream', buffer: await readFile(path) };
    await expect(await api.post(`/editor/songs/${id}/${kind}`, { multipart: { file } })).toBeOK();
  }
  await expect(await api.put(`/editor/songs/${id}`, { data: { revision, ...details, lines } })).toBeOK();
  await expect.poll(async () => (await fetchDraft(api, id)).isConverting).toBe(false);
  return fetchDraft(api, id);
}

export async function fetchDraft(api, id) {
  return (await api.get(`/editor/songs/${id}`)).json();
}

export async function chooseFile(page, button, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(file);
}

export function openTab(page, tab, t = createTranslate('en')) {
  return page.getByRole('radio', { name: t(`songEditor.tabs.${tab}`), exact: true }).click();
}

export function getDraftLine(page, lineIndex) {
  return page.getByTestId(`draft-line-${lineIndex}`);
}

export function waitUntilSaved(page, t = createTranslate('en')) {
  return expect(page.getByText(t('songEditor.saveStatus.saved'), { exact: true })).toBeVisible();
}

export async function pressDone(page, t = createTranslate('en')) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.done') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
