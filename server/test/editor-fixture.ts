import { vi } from 'vitest';

import { createAudio, createImage } from './media-fixture.js';
import { createTestServer } from './test-server.js';

export const draftDetails = {
  title: 'Home',
  titleHanzi: '回家',
  artist: '林小样',
  genre: 'ballad',
  credit: '',
};

/** Lines of 2 s each, from 1 s on. */
export function createDraftLines(texts) {
  return texts.map((hanzi, index) => ({
    startMs: 1000 + index * 2000,
    endMs: 3000 + index * 2000,
    hanzi,
    translationEn: `Line ${index + 1}`,
    translationEs: '',
  }));
}

/** A server, a signed-in editor and an empty draft. Each helper returns the draft after its call. */
export async function createEditorFixture(serverOptions) {
  const server = await createTestServer(serverOptions);
  const { client: editor } = await server.signIn({ role: 'editor' });
  const { body: draft } = await editor.post('/editor/songs').send(draftDetails).expect(201);
  const path = `/editor/songs/${draft.id}`;

  const getDraft = async () => (await editor.get(path).expect(200)).body;
  const uploadFile = (kind, bytes, name = 'upload') =>
    editor.post(`${path}/${kind}`).attach('file', bytes, name);

  async function saveDraft(changes) {
    const save = { ...(await getDraft()), ...changes };
    return (await editor.put(path).send(save).expect(200)).body;
  }

  async function publishDraft() {
    const { revision } = await getDraft();
    return (await editor.post(`${path}/publish`).send({ revision }).expect(200)).body;
  }

  async function completeDraft(lines = createDraftLines(['你好', '再见'])) {
    await uploadFile('audio', createAudio('m4a')).expect(200);
    await uploadFile('artwork', await createImage()).expect(200);
    return saveDraft({ lines });
  }

  function waitForConversion() {
    const getConvertedDraft = async () => {
      const current = await getDraft();
      return !current.isConverting && current;
    };
    return vi.waitUntil(getConvertedDraft, { timeout: 60_000 });
  }

  return {
    server,
    editor,
    draft,
    path,
    getDraft,
    saveDraft,
    uploadFile,
    completeDraft,
    publishDraft,
    waitForConversion,
  };
}
