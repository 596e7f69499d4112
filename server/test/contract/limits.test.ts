import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { limits } from '../../src/limits.js';
import { createDraftLines, createEditorFixture } from '../editor-fixture.js';

const TEXTS_PAST_LIMITS = [
  ['501 lines', Array(501).fill('啦'), 'body.lines'],
  ['a line of 201 characters', ['啦'.repeat(201)], 'body.lines[0]'],
];

describe('an upload past its size limit', () => {
  it.each([
    ['audio', limits.audioBytes],
    ['artwork', limits.artworkBytes],
  ])('is refused before its body is sent: %s', async (kind, maxBytes) => {
    const { server, path } = await createEditorFixture();
    const { token } = await server.signIn({ role: 'editor' });
    const upload = request(`${server.url}${path}/${kind}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'multipart/form-data; boundary=part',
        'content-length': maxBytes * 1.5,
      },
    });

    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    const body = await json(response);
    upload.destroy();

    expect(body.error).toMatchObject({ code: 'file_too_large', details: { maxBytes } });
  });
});

describe('lyrics', () => {
  it('of 500 lines of 200 characters can be saved', async () => {
    const { saveDraft } = await createEditorFixture();

    const draft = await saveDraft({
      lines: createDraftLines(Array(500).fill('我们一起回家'.padEnd(200, '.'))),
    });

    expect(draft.lines).toHaveLength(500);
  });

  it.each(TEXTS_PAST_LIMITS)('with %s are not saved', async (_title, texts, expectedPath) => {
    const { editor, path, draft } = await createEditorFixture();

    const { body } = await editor
      .put(path)
      .send({ ...draft, lines: createDraftLines(texts) })
      .expect(400);

    expect(body.error.message).toContain(expectedPath);
  });

  it.each(TEXTS_PAST_LIMITS)('with %s are not annotated', async (_title, lines, expectedPath) => {
    const { editor } = await createEditorFixture();

    const { body } = await editor.post('/editor/lyrics/annotate').send({ lines }).expect(400);

    expect(body.error.message).toContain(expectedPath);
  });
});
