import { fileURLToPath } from 'node:url';

export function getStarterFilePath(fileName) {
  return fileURLToPath(new URL(`../dev/catalogue/songs/waiting-for-you/${fileName}`, import.meta.url));
}

export async function saveDraftLine(editorClient, draft, hanzi) {
  const details = { title: 'Draft', titleHanzi: '草稿', artist: 'Studio', genre: 'ballad', credit: '' };
  const lines = [{ startMs: 0, endMs: 4000, hanzi, translationEn: 'Translation', translationEs: '' }];
  const { body } = await editorClient
    .put(`/editor/songs/${draft.id}`)
    .send({ revision: draft.revision, ...details, lines })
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
