import { describe, expect, it } from 'vitest';

import { insertWords } from '../../../test/dictionary-fixture.js';
import { createDraftLines, createEditorFixture } from '../../../test/editor-fixture.js';
import { annotateExamples, storeExamples } from '../examples/example-store.js';

const newWord = {
  hanzi: '纸云雀',
  traditional: '紙雲雀',
  pinyin: 'zhi3 yun2 que4',
  meaningsEn: ['paper lark'],
};

describe('editing the dictionary', () => {
  it('lists every reading of a token', async () => {
    const { server, editor } = await createEditorFixture();
    await insertWords(server.database, ['还']);

    const { body } = await editor.get('/editor/words/alternatives').query({ simplified: '还' }).expect(200);

    expect(body.alternatives.map(({ pinyin }) => pinyin)).toEqual(['hái', 'huán']);
  });

  it('gives a reading its Spanish meanings', async () => {
    const { editor } = await createEditorFixture();
    await editor
      .post('/editor/words')
      .send({ ...newWord, meaningsEs: ['alondra de papel'] })
      .expect(201);

    const { body } = await editor.get('/editor/words/alternatives').query({ simplified: newWord.hanzi });

    expect(body.alternatives).toMatchObject([{ meaningsEs: ['alondra de papel'] }]);
  });

  it('annotates with a word that an editor added', async () => {
    const { editor, saveDraft } = await createEditorFixture();

    const { body: word } = await editor.post('/editor/words').send(newWord).expect(201);

    const { lines } = await saveDraft({ lines: createDraftLines(['纸云雀']) });
    expect(lines[0].tokens).toMatchObject([{ wordId: word.id, pinyin: 'zhǐ yún què' }]);
  });

  it('refuses a word that exists', async () => {
    const { editor } = await createEditorFixture();
    await editor.post('/editor/words').send(newWord);

    const { body } = await editor.post('/editor/words').send(newWord).expect(409);

    expect(body.error.code).toBe('word_exists');
  });

  it('refuses pinyin with a missing syllable', async () => {
    const { editor } = await createEditorFixture();

    const { body } = await editor
      .post('/editor/words')
      .send({ ...newWord, pinyin: 'zhǐ yún' })
      .expect(422);

    expect(body.error.code).toBe('invalid_pinyin');
  });

  it('serves an edited meaning to learners at once', async () => {
    const { server, editor } = await createEditorFixture();
    const [{ id, meaningsEn }] = await insertWords(server.database, ['朋友']);
    await server.client.get(`/words/${id}`).expect(200);

    await editor
      .patch(`/editor/words/${id}`)
      .send({ meaningsEs: ['amigo'] })
      .expect(200);

    expect((await server.client.get(`/words/${id}`)).body).toMatchObject({
      meaningsEn,
      meaningsEs: ['amigo'],
    });
  });

  it.each([
    [[true, true], { visibleCount: 0, hiddenCount: 1 }],
    [[true, false], { visibleCount: 1, hiddenCount: 0 }],
  ])('after isHidden %j, lists the example as %j', async (values, expectedCounts) => {
    const { server, editor } = await createEditorFixture();
    const [{ id }] = await insertWords(server.database, ['朋友']);
    const sentence = {
      hanzi: '他是朋友。',
      en: 'He is a friend.',
      es: null,
      source: 'project',
      credit: null,
    };
    const annotated = await annotateExamples(server.annotator, [sentence]);
    await server.services.catalogue.applyChange((transaction) => storeExamples(transaction, annotated));
    const [example] = (await server.client.get(`/words/${id}`)).body.examples;

    for (const isHidden of values)
      await editor.patch(`/editor/examples/${example.id}`).send({ isHidden }).expect(204);

    expect({
      visibleCount: (await server.client.get(`/words/${id}`)).body.examples.length,
      hiddenCount: (await editor.get(`/editor/words/${id}/hidden-examples`)).body.examples.length,
    }).toEqual(expectedCounts);
  });

  it('answers 404 for approving an unknown word', async () => {
    const { editor } = await createEditorFixture();

    await editor.post('/editor/words/unknown/approve').expect(404);
  });

  it('publishes a character without a reading once an editor has added it', async () => {
    const { editor, saveDraft, completeDraft } = await createEditorFixture();
    const { lines, problems } = await completeDraft(createDraftLines(['你𲎯']));
    expect(problems).toMatchObject([{ code: 'invalid_pinyin' }]);

    await editor
      .post('/editor/words')
      .send({ hanzi: '𲎯', traditional: '𲎯', pinyin: 'hao3', meaningsEn: ['good'] })
      .expect(201);
    const { body } = await editor
      .post('/editor/lyrics/annotate')
      .send({ lines: ['你𲎯'], corrections: [[{ start: 1, text: '𲎯', pinyin: 'hǎo' }]] });

    expect((await saveDraft({ lines: [{ ...lines[0], ...body.lines[0] }] })).problems).toEqual([]);
  });

  it("lists the draft's words with what they lack", async () => {
    const { server, editor, path, saveDraft } = await createEditorFixture();
    await insertWords(server.database, ['朋友']);
    const { lines } = await saveDraft({ lines: createDraftLines(['朋友，𪚥']) });

    const { body } = await editor.get(`${path}/words`).expect(200);

    expect(body).toMatchObject({
      words: [{ word: { hanzi: '朋友' }, missing: ['meaningsEs', 'example'] }],
      unknownTokens: [{ lineId: lines[0].id, tokenIndex: 2, text: '𪚥' }],
    });
  });
});
