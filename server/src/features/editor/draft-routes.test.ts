import { describe, expect, it } from 'vitest';

import { insertWords } from '../../../test/dictionary-fixture.js';
import { createDraftLines, createEditorFixture, draftDetails } from '../../../test/editor-fixture.js';
import { createAudio, createImage, listMediaFiles } from '../../../test/media-fixture.js';
import { createRoutes } from '../../routes.js';

describe('editor access', () => {
  it('refuses learners and signed-out callers on every /editor route', async () => {
    const { server, draft } = await createEditorFixture();
    const { client: learner } = await server.signIn();
    const routes = createRoutes(server.dependencies, server.services).routes.filter(({ path }) =>
      path.startsWith('/editor'),
    );

    expect(routes.length).toBeGreaterThan(20);
    for (const { method, path } of routes) {
      const url = path.replace(/\{\w+\}/g, draft.id);
      await learner[method](url).expect(403);
      await server.client[method](url).expect(401);
    }
  });
});

describe('saving a draft', () => {
  it('stores untimed lines and generates their ids and tokens', async () => {
    const { saveDraft } = await createEditorFixture();
    const line = { ...createDraftLines(['你好'])[0], startMs: null, endMs: null };

    const { lines } = await saveDraft({ lines: [line] });

    expect(lines).toMatchObject([{ ...line, id: expect.any(String), tokens: [{ pinyin: 'nǐ hǎo' }] }]);
  });

  it('lets exactly one of two concurrent saves through', async () => {
    const { editor, draft, path, getDraft } = await createEditorFixture();

    const responses = await Promise.all(
      ['A', 'B'].map((title) => editor.put(path).send({ ...draft, title })),
    );

    const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
    expect([accepted.status, refused.status, refused.body.error.code]).toEqual([200, 409, 'draft_stale']);
    expect((await getDraft()).title).toBe(accepted.body.title);
  });

  it('accepts a save from the session whose last response was lost', async () => {
    const { editor, draft, path } = await createEditorFixture();
    await editor
      .put(path)
      .send({ ...draft, editSessionId: 'first' })
      .expect(200);

    await editor
      .put(path)
      .send({ ...draft, editSessionId: 'second' })
      .expect(409);
    await editor
      .put(path)
      .send({ ...draft, editSessionId: 'first' })
      .expect(200);
  });

  it('keeps line ids when the lyrics are replaced by a corrected file', async () => {
    const { saveDraft } = await createEditorFixture();
    const [hello, typo] = (await saveDraft({ lines: createDraftLines(['你好', '在见']) })).lines;

    const { lines } = await saveDraft({ lines: createDraftLines(['早上好', '再见', '你好']) });

    expect(lines.slice(1).map(({ id }) => id)).toEqual([typo.id, hello.id]);
  });

  it('refuses duplicate line ids', async () => {
    const { editor, draft, path } = await createEditorFixture();
    const lines = createDraftLines(['你好', '再见']).map((line) => ({ ...line, id: 'same' }));

    await editor
      .put(path)
      .send({ ...draft, lines })
      .expect(400);
  });
});

describe('publishing', () => {
  it('hides a draft from learners', async () => {
    const { server, draft, completeDraft } = await createEditorFixture();

    await completeDraft();

    await server.client.get(`/songs/${draft.id}/lines`).expect(404);
  });

  it('serves the lines and the HSK range to learners', async () => {
    const { server, draft, completeDraft, publishDraft } = await createEditorFixture();
    await insertWords(server.database, ['再见']);
    const saved = await completeDraft(createDraftLines(['再见']));

    expect(await publishDraft()).toMatchObject({ status: 'published', hasUnpublishedChanges: false });

    const { body: song } = await server.client.get(`/songs/${draft.id}`).expect(200);
    const { body } = await server.client.get(`/songs/${draft.id}/lines`).expect(200);
    expect(song).toMatchObject({ title: 'Home', hskMin: 1, hskMax: 1 });
    expect(body.lines).toMatchObject([{ id: saved.lines[0].id, hanzi: '再见', translationEs: null }]);
  });

  it('refuses a draft with problems, and lists them', async () => {
    const { editor, path, completeDraft } = await createEditorFixture();
    const [first, second] = createDraftLines(['你好', '再见']);
    const { revision, problems } = await completeDraft([first, { ...second, startMs: 2999 }]);

    const { body } = await editor.post(`${path}/publish`).send({ revision }).expect(422);

    expect(body.error).toMatchObject({ code: 'draft_invalid', details: { problems } });
    expect(problems).toMatchObject([{ code: 'overlap', lineNumber: 2 }]);
  });

  it('refuses a revision that the editor has not seen', async () => {
    const { editor, path, completeDraft } = await createEditorFixture();
    const { revision } = await completeDraft();

    await editor
      .post(`${path}/publish`)
      .send({ revision: revision - 1 })
      .expect(409);
  });

  it('keeps later edits from learners until the next publish', async () => {
    const { server, draft, completeDraft, saveDraft, publishDraft } = await createEditorFixture();
    const getTitle = async () => (await server.client.get(`/songs/${draft.id}`)).body.title;
    await completeDraft();
    await publishDraft();

    await saveDraft({ title: 'Going Home' });
    expect(await getTitle()).toBe('Home');

    await publishDraft();
    expect(await getTitle()).toBe('Going Home');
  });

  it("publishes nothing when a line has another song's line id", async () => {
    const { server, editor, completeDraft, publishDraft } = await createEditorFixture();
    const published = await completeDraft();
    await publishDraft();
    const { body: copy } = await editor.post('/editor/songs').send(draftDetails);
    const copyPath = `/editor/songs/${copy.id}`;
    await editor.post(`${copyPath}/audio`).attach('file', createAudio('m4a'), 'a.m4a');
    await editor.post(`${copyPath}/artwork`).attach('file', await createImage(), 'a.png');
    await editor.put(copyPath).send({ ...copy, lines: published.lines });

    await editor.post(`${copyPath}/publish`).send({ revision: 2 }).expect(409);

    await server.client.get(`/songs/${copy.id}`).expect(404);
  });

  it('withdraws the lyrics of an unpublished song', async () => {
    const { server, editor, draft, path, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();
    await publishDraft();

    const { body } = await editor.post(`${path}/unpublish`).expect(200);

    expect(body.status).toBe('unpublished');
    await server.client.get(`/songs/${draft.id}/lines`).expect(404);
  });

  it('previews the lines exactly as they are published', async () => {
    const { server, editor, draft, path, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();

    const { body: preview } = await editor.get(`${path}/preview`).expect(200);

    await server.client.get(preview.song.audioUrl).expect(200);
    await publishDraft();
    expect(preview.lines).toEqual((await server.client.get(`/songs/${draft.id}/lines`)).body.lines);
  });
});

describe('deleting a draft', () => {
  it('removes it and its media', async () => {
    const { server, editor, path, completeDraft } = await createEditorFixture();
    await completeDraft();

    await editor.delete(path).expect(204);

    await editor.get(path).expect(404);
    expect(listMediaFiles(server)).toEqual([]);
  });

  it('refuses a song that was ever published', async () => {
    const { editor, path, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();
    await publishDraft();
    await editor.post(`${path}/unpublish`);

    await editor.delete(path).expect(409);
  });
});

describe('listing drafts', () => {
  it('pages through drafts that changed at the same instant', async () => {
    const { server, editor } = await createEditorFixture();
    server.clock.advanceTime(1000);
    for (let index = 0; index < 34; index++)
      await server.services.draftService.createDraft({ title: `${index}` });

    const { body: first } = await editor.get('/editor/songs').expect(200);
    const { body: second } = await editor
      .get('/editor/songs')
      .query({ cursor: first.nextCursor })
      .expect(200);

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
    expect(second.nextCursor).toBeNull();
  });

  it.each([
    [{ query: '林小樣' }, ['Home']],
    [{ query: '%' }, []],
    [{ status: 'published' }, ['Home']],
    [{ status: 'draft' }, ['Other']],
  ])('filters by %o', async (query, expectedTitles) => {
    const { editor, completeDraft, publishDraft } = await createEditorFixture();
    await completeDraft();
    await publishDraft();
    await editor.post('/editor/songs').send({ title: 'Other' }).expect(201);

    const { body } = await editor.get('/editor/songs').query(query).expect(200);

    expect(body.items.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
