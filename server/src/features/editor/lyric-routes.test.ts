import { fileURLToPath } from 'node:url';

import { describe, expect, it } from 'vitest';

import { getWordId } from '../../../test/dictionary-fixture.js';
import { createDraftLines, createEditorFixture } from '../../../test/editor-fixture.js';
import { limits } from '../../limits.js';

function getFixturePath(name) {
  return fileURLToPath(new URL(`../../../test/fixtures/lyric-files/${name}`, import.meta.url));
}

async function annotateLine(editor, line, { previousTokens = [], corrections = [] } = {}) {
  const request = { lines: [line], previousTokens: [previousTokens], corrections: [corrections] };
  return (await editor.post('/editor/lyrics/annotate').send(request).expect(200)).body.lines[0].tokens;
}

describe('importing lyrics', () => {
  it('parses a Big5 file', async () => {
    const { editor } = await createEditorFixture();

    const { body } = await editor
      .post('/editor/lyrics/import')
      .attach('file', getFixturePath('12-big5.lrc'))
      .expect(200);

    expect(body.lines[0]).toEqual({ startMs: 3000, endMs: 7000, hanzi: '也許腳踏車認得路' });
  });

  it('names the line of a mistyped time', async () => {
    const { editor } = await createEditorFixture();

    const { body } = await editor
      .post('/editor/lyrics/import')
      .attach('file', getFixturePath('22-error-bad-time.lrc'))
      .expect(422);

    expect(body.error).toMatchObject({ code: 'invalid_timestamp', details: { line: 2 } });
  });

  it('accepts an untimed file only on request', async () => {
    const { editor } = await createEditorFixture();
    const path = getFixturePath('21-error-untimed.lrc');

    await editor.post('/editor/lyrics/import').attach('file', path).expect(422);
    await editor.post('/editor/lyrics/import?untimed=allow').attach('file', path).expect(200);
  });

  it('refuses a file over 1 MB', async () => {
    const { editor } = await createEditorFixture();

    await editor
      .post('/editor/lyrics/import')
      .attach('file', Buffer.alloc(limits.lyricFileBytes + 1), 'a.lrc')
      .expect(413);
  });

  it('refuses a request with no file', async () => {
    const { editor } = await createEditorFixture();

    await editor.post('/editor/lyrics/import').expect(400);
  });

  it('assigns pasted translations to the lines', async () => {
    const { editor } = await createEditorFixture();
    const { body: pasted } = await editor
      .post('/editor/lyrics/parse')
      .send({ text: 'Hola\n\nAdiós' })
      .expect(200);

    const { body } = await editor
      .post('/editor/lyrics/match-translations')
      .send({ sourceLines: pasted.lines, lines: createDraftLines(['你好', '再见']) })
      .expect(200);

    expect(body).toEqual({ translations: ['Hola', 'Adiós'], unmatchedTexts: [] });
  });
});

describe('annotating lyrics', () => {
  const corrections = [{ start: 1, text: '还', pinyin: 'huán' }];
  const correctedToken = { text: '还', pinyin: 'huán', wordId: getWordId('还', 'huán'), isCorrected: true };

  it.each(['我还在等', '𠮷说我还在等', '我还在这里等', '你还要走'])(
    'keeps a corrected reading in %s',
    async (line) => {
      const { editor } = await createEditorFixture();
      const previousTokens = await annotateLine(editor, '我还在等', { corrections });

      const tokens = await annotateLine(editor, line, { previousTokens });

      expect(tokens.filter(({ isCorrected }) => isCorrected)).toMatchObject([correctedToken]);
    },
  );

  it('keeps a corrected reading when the lyrics are imported again', async () => {
    const { editor, saveDraft } = await createEditorFixture();
    const [line] = createDraftLines(['我还在等']);
    await saveDraft({
      lines: [{ ...line, tokens: await annotateLine(editor, line.hanzi, { corrections }) }],
    });

    const { lines } = await saveDraft({ lines: [line] });

    expect(lines[0].tokens[1]).toMatchObject(correctedToken);
  });

  it('merges tokens that were split', async () => {
    const { editor } = await createEditorFixture();
    const split = [...'朋友'].map((text, start) => ({ start, text }));
    const previousTokens = await annotateLine(editor, '朋友', { corrections: split });

    const tokens = await annotateLine(editor, '朋友', {
      previousTokens,
      corrections: [{ start: 0, text: '朋友' }],
    });

    expect([previousTokens.length, tokens.length]).toEqual([2, 1]);
  });
});
