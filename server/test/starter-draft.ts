import { fileURLToPath } from 'node:url';

import { createDraftLines, draftDetails } from './editor-fixture.js';

export function getStarterFilePath(fileName) {
  return fileURLToPath(new URL(`../dev/catalogue/songs/waiting-for-you/${fileName}`, import.meta.url));
}

export async function saveDraftLine(editorClient, draft, hanzi) {
  const { body } = await editorClient
    .put(`/editor/songs/${draft.id}`)
    .send({ revision: draft.revision, ...draftDetails, lines: createDraftLines([hanzi]) })
    .expect(200);
  return body;
}

/** Creates a one-line draft with a starter song's audio and cover, through the API. */
export async function createPublishableDraft(editorClient) {
  const { body: draft } = await editorClient.post('/editor/songs').send({});
  await editorClient.post(`/editor/songs/${draft.id}/audio`).attach('file', getStarterFilePath('audio.m4a'));
  await editorClient
    .post(`/editor/songs/${draft.id}/artwork`)
    .attach('file', getStarterFilePath('cover.jpg'));
  return saveDraftLine(editorClient, draft, '你好');
}
